import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export default function ProgressBar({ label, share }: ProgressBarProps): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="meta" className="tabular-nums">{`${label} · ${percent}%`}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View className="h-full rounded-full bg-action" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
