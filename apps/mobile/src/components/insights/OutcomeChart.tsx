import { meanOf, periodId, type PeriodOutcome } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type Action } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import ChartCard from './ChartCard';
import ChartLabel from './ChartLabel';
import { meanText, periodName, type OpenFigure } from './figureWords';

const POINT_HEIGHT = 24;
const PLOT_HEIGHT = POINT_HEIGHT * 5 + 40;
/** More would be too narrow to tap, so they go on to a further line. */
const BARS_ACROSS = 6;

interface OutcomeChartProps {
  outcomes: PeriodOutcome[];
  onOpen: OpenFigure;
}

export default function OutcomeChart({ outcomes, onOpen }: OutcomeChartProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const byYear = outcomes[0]?.period.quarter === null;
  const width = `${Math.floor(1000 / Math.min(outcomes.length, BARS_ACROSS)) / 10}%` as const;

  const markOf = ({ period, satisfaction }: PeriodOutcome): Action => ({
    label: t('insights.charts.outcomes.line', {
      period: periodName(period, words),
      value: meanText(satisfaction),
      count: satisfaction.count,
    }),
    onPress: () => onOpen('satisfaction', { period: periodId(period) }),
  });

  function bar(outcome: PeriodOutcome, index: number): ReactNode {
    const { period, satisfaction } = outcome;
    const rated = satisfaction.count > 0;
    const drawing = (
      <>
        <View
          className="mb-1 items-center justify-end border-b border-line-strong"
          style={{ height: PLOT_HEIGHT, gap: 2 }}
        >
          <ChartLabel className={rated ? 'font-semibold text-ink' : undefined}>
            {meanText(satisfaction)}
          </ChartLabel>
          {rated && <ChartLabel>({satisfaction.count})</ChartLabel>}
          {/* The track is the whole scale, so a low bar reads as low. */}
          <View className="w-3/5 justify-end rounded-t-md bg-sunken" style={{ height: POINT_HEIGHT * 5 }}>
            <View
              className="rounded-t-md bg-action"
              style={{ height: (meanOf(satisfaction) ?? 0) * POINT_HEIGHT }}
            />
          </View>
        </View>
        {!byYear && <ChartLabel>{t('insights.charts.quarter', { ...period })}</ChartLabel>}
        {(byYear || index === 0 || period.quarter === 1) && <ChartLabel>{period.year}</ChartLabel>}
      </>
    );
    const { label, onPress } = markOf(outcome);
    return (
      <View key={index} style={{ width }}>
        {drawing}
        {rated && (
          <Touchable aria-label={label} onPress={onPress} className="absolute inset-0 active:bg-card" />
        )}
      </View>
    );
  }

  return (
    <ChartCard
      title={t('insights.charts.outcomes.title')}
      caption={t(`insights.charts.outcomes.${byYear ? 'byYear' : 'byQuarter'}`)}
      marks={outcomes.filter(({ satisfaction }) => satisfaction.count > 0).map(markOf)}
    >
      <View className="-mx-2 flex-row flex-wrap gap-y-3">{outcomes.map(bar)}</View>
    </ChartCard>
  );
}
