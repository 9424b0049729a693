import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import { cn } from '@/theme';

interface RatingLineProps {
  label: string;
  value: Rating;
  /** The class of a filled step. */
  fill?: string;
}

/** Draws nothing where it is unrated. */
export default function RatingLine({ label, value, fill = 'bg-action' }: RatingLineProps): ReactNode {
  const { t } = useWords();
  if (value === null) return null;
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label" className="shrink text-muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {[1, 2, 3, 4, 5].map((step) => (
          <View key={step} className={cn('h-1.5 w-4 rounded-full', step <= value ? fill : 'bg-line')} />
        ))}
        <Text variant="label" className="ml-1 tabular-nums">
          {t('common.outOfFive', { value })}
        </Text>
      </View>
    </View>
  );
}
