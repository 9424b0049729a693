import type { Answer } from '@journal/core';
import type { AsExpectedSummary } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, MenuGroup, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import AsExpectedChart from './AsExpectedChart';
import { countsText, type OpenFigure } from './figureWords';

const ANSWERS_BY_WORTH: Record<number, Answer> = { 1: 'yes', 0.5: 'partly', 0: 'no' };

interface AsExpectedCardProps {
  summary: AsExpectedSummary;
  withChart: boolean;
  onOpen: OpenFigure;
}

/** How often things went as expected when the user was sure, or at all if they never were. */
export default function AsExpectedCard({ summary, withChart, onOpen }: AsExpectedCardProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const base = summary.sure.total > 0 ? 'sure' : 'all';
  const { count, total, halves } = summary[base];
  const sentence =
    total === 1
      ? t(`insights.asExpected.once.${base}.${ANSWERS_BY_WORTH[count] ?? 'no'}`)
      : t(`insights.asExpected.${base}`, { part: count, count: total });

  return (
    <MenuGroup>
      <Touchable
        accessibilityHint={t('insights.figureHint')}
        onPress={() => onOpen('asExpected', base === 'sure' ? { confidence: 'high' } : {})}
        className="flex-row items-center gap-2 py-4 pl-4 pr-3"
      >
        <View className="flex-1 gap-1">
          <Text variant="subheading">{sentence}</Text>
          {halves && halves.earlier.total > 0 && halves.recent.total > 0 && (
            <Text variant="meta">
              {t('insights.asExpected.halves', {
                earlier: countsText(halves.earlier, words),
                recent: countsText(halves.recent, words),
              })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="hint" />
      </Touchable>
      {withChart && <AsExpectedChart summary={summary} onOpen={onOpen} />}
    </MenuGroup>
  );
}
