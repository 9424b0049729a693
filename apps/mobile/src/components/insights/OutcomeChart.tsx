import { meanOf, periodId, type QuarterOutcome } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import ChartCard from './ChartCard';
import ChartLabel from './ChartLabel';
import { meanText, periodName } from './figureWords';

const POINT_HEIGHT = 24;
const PLOT_HEIGHT = POINT_HEIGHT * 5 + 22;

export default function OutcomeChart({ quarters }: { quarters: QuarterOutcome[] }): ReactNode {
  const words = useI18n();
  const { t } = words;
  const lines = quarters
    .filter(({ satisfaction }) => satisfaction.count > 0)
    .map(({ period, satisfaction }) =>
      t('insights.charts.outcomes.line', {
        period: periodName(period, words),
        value: meanText(satisfaction),
        count: satisfaction.count,
      }),
    );

  return (
    <ChartCard
      title={t('insights.charts.outcomes.title')}
      caption={t('insights.charts.outcomes.caption')}
      lines={lines}
    >
      <View className="flex-row">
        {quarters.map(({ period, satisfaction }, index) => (
          <View key={periodId(period)} className="flex-1" style={{ gap: 4 }}>
            <View
              className="items-center justify-end border-b border-line-strong"
              style={{ height: PLOT_HEIGHT, gap: 2 }}
            >
              <ChartLabel className={satisfaction.count > 0 ? 'font-semibold text-ink' : undefined}>
                {meanText(satisfaction)}
              </ChartLabel>
              <View
                className="w-3/5 rounded-t-md bg-action"
                style={{ height: (meanOf(satisfaction) ?? 0) * POINT_HEIGHT }}
              />
            </View>
            <View>
              <ChartLabel>Q{period.quarter}</ChartLabel>
              {(index === 0 || period.quarter === 1) && <ChartLabel>{period.year}</ChartLabel>}
            </View>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
