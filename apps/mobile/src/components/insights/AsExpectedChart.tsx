import { HALVES, type AsExpectedSummary } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import AsExpectedBar from './AsExpectedBar';
import type { OpenFigure } from './figureWords';

const ROW = 'flex-row flex-wrap items-center gap-x-3 py-1';
const BARS = 'shrink grow basis-[8rem] flex-row gap-3';

interface AsExpectedChartProps {
  summary: AsExpectedSummary;
  onOpen: OpenFigure;
}

/** A bar for each level of confidence or, with enough answers, an earlier bar beside a recent one. */
export default function AsExpectedChart({ summary, onOpen }: AsExpectedChartProps): ReactNode {
  const { t } = useI18n();
  // At large text a row's name moves above its bars.
  const nameColumn = useLargeText() ? 'basis-full' : 'basis-[5.5rem]';

  return (
    <View className="px-4 py-3">
      {summary.all.halves && (
        <View aria-hidden className={ROW}>
          <View className={nameColumn} />
          <View className={BARS}>
            {HALVES.map((half) => (
              <Text
                key={half}
                variant="caption"
                className={cn('flex-1 font-semibold', half === 'recent' && 'text-action')}
              >
                {t(`insights.asExpected.${half}`)}
              </Text>
            ))}
          </View>
        </View>
      )}
      {summary.levels.map(({ confidence, halves, ...rate }) => {
        const name = t('insights.facts.confidence', { value: confidence });
        const scope = { confidence: String(confidence) };
        return (
          <View key={confidence} className={ROW}>
            <Text aria-hidden variant="meta" className={nameColumn}>
              {name}
            </Text>
            <View className={BARS}>
              {halves ? (
                HALVES.map((half) => (
                  <AsExpectedBar
                    key={half}
                    name={`${name}, ${t(`insights.asExpected.${half}`)}`}
                    rate={halves[half]}
                    tone={half === 'recent' ? 'action' : 'neutral'}
                    onPress={() => onOpen('asExpected', { ...scope, half })}
                  />
                ))
              ) : (
                <AsExpectedBar
                  name={name}
                  rate={rate}
                  tone="action"
                  onPress={() => onOpen('asExpected', scope)}
                />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
