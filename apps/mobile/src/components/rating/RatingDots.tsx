import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn, usePalette } from '@/theme';

interface RatingDotsProps {
  label: string;
  value: Rating;
  color?: string;
  labelColor?: string;
  /** Puts the label and the dots on one line. */
  inline?: boolean;
}

/** A rating as five dots. One that was never given draws nothing. */
export default function RatingDots({
  label,
  value,
  color,
  labelColor,
  inline = false,
}: RatingDotsProps): ReactNode {
  const { t } = useI18n();
  const palette = usePalette();
  if (value === null) return null;
  const ink = color ?? palette.action;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${t('common.outOfFive', { value })}`}
      className={cn(
        'max-w-full gap-y-0.5',
        inline && 'flex-row flex-wrap items-center justify-between gap-x-3',
      )}
    >
      <Text
        variant={inline ? 'meta' : 'caption'}
        className="shrink"
        style={{ color: labelColor ?? palette.muted }}
      >
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {[1, 2, 3, 4, 5].map((step) => (
          <View
            key={step}
            className="size-2.5 rounded-full border"
            style={
              step <= value ? { borderColor: ink, backgroundColor: ink } : { borderColor: ink, opacity: 0.45 }
            }
          />
        ))}
        <Text variant="label" className="ml-1 tabular-nums" style={{ color: ink }}>
          {value}
        </Text>
      </View>
    </View>
  );
}
