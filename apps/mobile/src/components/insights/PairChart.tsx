import { RATING_STEPS, type RatingPair } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type Action } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import ChartCard from './ChartCard';
import ChartLabel from './ChartLabel';
import type { OpenFigure } from './figureWords';

const SMALLEST = 18;
const LARGEST = 36;
const AXIS = { width: 16 };
const TOP_DOWN = [...RATING_STEPS].reverse();

interface PairChartProps {
  pairs: RatingPair[];
  onOpen: OpenFigure;
}

/** Confidence across and satisfaction up, with a disc wherever reviews fall. */
export default function PairChart({ pairs, onOpen }: PairChartProps): ReactNode {
  const { t } = useI18n();
  const most = Math.max(2, ...pairs.map(({ count }) => count));

  const markOf = (pair: RatingPair): Action => ({
    label: t('insights.charts.pairs.line', { ...pair }),
    onPress: () =>
      onOpen('satisfaction', {
        confidence: String(pair.confidence),
        satisfaction: String(pair.satisfaction),
      }),
  });

  function disc(confidence: number, satisfaction: number): ReactNode {
    const pair = pairs.find((each) => each.confidence === confidence && each.satisfaction === satisfaction);
    if (!pair) return null;
    const size = SMALLEST + ((LARGEST - SMALLEST) * pair.count) / most;
    const { label, onPress } = markOf(pair);
    return (
      <Touchable aria-label={label} onPress={onPress} className="flex-1 items-center justify-center">
        <View className="justify-center rounded-full bg-action" style={{ minWidth: size, height: size }}>
          <ChartLabel className="font-semibold text-on-action">{pair.count}</ChartLabel>
        </View>
      </Touchable>
    );
  }

  return (
    <ChartCard
      title={t('insights.charts.pairs.title')}
      caption={t('insights.charts.pairs.caption')}
      marks={pairs.map(markOf)}
    >
      <View style={{ gap: 3 }}>
        <ChartLabel className="self-start font-medium">↑ {t('common.fields.satisfaction')}</ChartLabel>
        {TOP_DOWN.map((satisfaction) => (
          <View key={satisfaction} className="flex-row items-center" style={{ gap: 3 }}>
            <View style={AXIS}>
              <ChartLabel>{satisfaction}</ChartLabel>
            </View>
            {RATING_STEPS.map((confidence) => (
              <View
                key={confidence}
                className={cn(
                  'flex-1 rounded-md border',
                  confidence === satisfaction ? 'border-action bg-action-tint' : 'border-sunken bg-sunken',
                )}
                style={{ height: LARGEST + 10 }}
              >
                {disc(confidence, satisfaction)}
              </View>
            ))}
          </View>
        ))}
        <View className="flex-row" style={{ gap: 3 }}>
          <View style={AXIS} />
          {RATING_STEPS.map((confidence) => (
            <ChartLabel key={confidence} className="flex-1">
              {confidence}
            </ChartLabel>
          ))}
        </View>
        <ChartLabel className="self-end font-medium">{t('common.fields.confidence')} →</ChartLabel>
      </View>
    </ChartCard>
  );
}
