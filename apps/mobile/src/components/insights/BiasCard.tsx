import { REVIEWS_FOR_PATTERNS, type BiasSnapshot } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconDisc, MenuGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import FigureRow from './FigureRow';
import { countsText, DASH } from './figureWords';
import RateRow from './RateRow';

interface BiasCardProps {
  bias: BiasSnapshot | null;
  reviews: number;
}

export default function BiasCard({ bias, reviews }: BiasCardProps): ReactNode {
  const words = useI18n();
  const { t } = words;

  if (!bias) {
    return (
      <Card className="items-center py-6">
        <IconDisc icon="analytics-outline" tone="info" />
        <Text variant="strong" className="text-center">
          {t('insights.tooFew')}
        </Text>
        <View className="flex-row gap-1.5">
          {Array.from({ length: REVIEWS_FOR_PATTERNS }, (_, step) => (
            <View
              key={step}
              className={cn('h-1.5 w-8 rounded-full', step < reviews ? 'bg-action' : 'bg-line')}
            />
          ))}
        </View>
        <Text variant="meta">{t('insights.soFar', { part: reviews, total: REVIEWS_FOR_PATTERNS })}</Text>
      </Card>
    );
  }

  const { regretEmotion } = bias;
  return (
    <MenuGroup>
      <RateRow kind="overconfidence" rate={bias.overconfidence} />
      <RateRow kind="mismatch" rate={bias.mismatch} />
      <FigureRow
        label={t('insights.figures.regretEmotion.name')}
        value={regretEmotion.emotions.map(({ label }) => label).join(t('insights.separator')) || DASH}
        counts={countsText(regretEmotion, words)}
        working={[{ formula: t('insights.figures.regretEmotion.formula') }]}
      />
    </MenuGroup>
  );
}
