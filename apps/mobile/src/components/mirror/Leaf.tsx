import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/theme';

interface LeafProps {
  title: string;
  date: string;
  colors: { ground: string; title: string; date: string };
  /** Takes the whole width, above or below the other leaf. */
  wide: boolean;
  ratings: ReactNode;
  children: ReactNode;
}

/** One half of Then and Now. */
export default function Leaf({ title, date, colors, wide, ratings, children }: LeafProps): ReactNode {
  const stacked = useLargeText() || wide;

  return (
    <View
      className={cn('shrink grow gap-3 p-4', stacked ? 'basis-full' : 'basis-[9.5rem]')}
      style={{ backgroundColor: colors.ground }}
    >
      <View accessible>
        <Text
          variant="caption"
          className="font-bold uppercase tracking-widest"
          style={{ color: colors.title }}
        >
          {title}
        </Text>
        <Text variant="caption" className="tabular-nums" style={{ color: colors.date }}>
          {date}
        </Text>
      </View>
      <View className="grow gap-1">{children}</View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">{ratings}</View>
    </View>
  );
}
