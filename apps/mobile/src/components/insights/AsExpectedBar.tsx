import type { Rate } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Tone } from '@/theme';

import FigureBar from './FigureBar';
import { countsText, DASH } from './figureWords';

interface AsExpectedBarProps {
  /** Its row and column, for a screen reader. */
  name: string;
  rate: Rate;
  tone: Tone;
  onPress: () => void;
}

export default function AsExpectedBar({ name, rate, tone, onPress }: AsExpectedBarProps): ReactNode {
  const words = useI18n();
  if (rate.total === 0) {
    return (
      <View aria-hidden className="flex-1 justify-center">
        <Text variant="meta">{DASH}</Text>
      </View>
    );
  }
  const counts = countsText(rate, words);
  return (
    <Touchable
      aria-label={`${name}: ${counts}`}
      onPress={onPress}
      className="min-h-11 flex-1 justify-center gap-1"
    >
      <Text variant="label" className="font-medium tabular-nums">
        {counts}
      </Text>
      <FigureBar fill={rate.count / rate.total} tone={tone} />
    </Touchable>
  );
}
