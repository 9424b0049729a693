import { REVIEWS_FOR_PATTERNS, type BiasSnapshot } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconDisc, MenuGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import FigureRow from './FigureRow';
import { countsText, DASH, type OpenFigure } from './figureWords';
import RateRow from './RateRow';

interface BiasCardProps {
  bias: BiasSnapshot | null;
  /** Those that count towards it. */
  reviews: number;
  /** There are further reviews, which were too early to tell. */
  hasInterim: boolean;
  /** The period is over, so no more reviews can join it. */
  ended?: boolean;
  onOpen: OpenFigure;
}

export default function BiasCard({
  bias,
  reviews,
  hasInterim,
  ended = false,
  onOpen,
}: BiasCardProps): ReactNode {
  const words = useI18n();
  const { t } = words;

  const interimNote = hasInterim && (
    <Text variant="caption" className={cn(!ended && 'text-center')}>
      {t('insights.interimLeftOut')}
    </Text>
  );

  if (!bias && ended) {
    return (
      <Card>
        <Text variant="meta">
          {t('insights.tooFewThen', { least: REVIEWS_FOR_PATTERNS, count: reviews })}
        </Text>
        {interimNote}
      </Card>
    );
  }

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
        {interimNote}
      </Card>
    );
  }

  const { regretEmotion } = bias;
  const unnamed = regretEmotion.total > 0 && regretEmotion.count === 0;
  return (
    <MenuGroup>
      <RateRow kind="overconfidence" rate={bias.overconfidence} onOpen={onOpen} />
      <RateRow kind="mismatch" rate={bias.mismatch} onOpen={onOpen} />
      <FigureRow
        label={t('insights.figures.regretEmotion.name')}
        value={regretEmotion.emotions.map(({ label }) => label).join(t('insights.separator')) || DASH}
        counts={
          unnamed ? t('insights.noEmotion', { count: regretEmotion.total }) : countsText(regretEmotion, words)
        }
        onPress={() => onOpen('regretEmotion')}
      />
    </MenuGroup>
  );
}
