import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

interface PipsProps {
  label: string;
  value: Rating;
  color: string;
  labelColor: string;
}

/** A rating as five dots. One that was never given draws nothing. */
export default function Pips({ label, value, color, labelColor }: PipsProps): ReactNode {
  const { t } = useWords();
  if (value === null) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${t('common.outOfFive', { value })}`}
      className="max-w-full gap-0.5"
    >
      <Text variant="caption" style={{ color: labelColor }}>
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {[1, 2, 3, 4, 5].map((step) => (
          <View
            key={step}
            className="size-2.5 rounded-full border"
            style={
              step <= value
                ? { borderColor: color, backgroundColor: color }
                : { borderColor: color, opacity: 0.45 }
            }
          />
        ))}
        <Text variant="label" className="ml-1 tabular-nums" style={{ color }}>
          {value}
        </Text>
      </View>
    </View>
  );
}
