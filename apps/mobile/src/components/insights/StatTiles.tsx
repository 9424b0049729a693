import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { cn, TONES, type Tone } from '@/theme';

interface StatTilesProps {
  tiles: { label: string; value: number; tone: Tone }[];
}

export default function StatTiles({ tiles }: StatTilesProps): ReactNode {
  const large = useLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ label, value, tone }) => (
        <Card
          key={label}
          accessible
          className={cn('grow items-center gap-0.5 px-1', large ? 'basis-40' : 'basis-[5rem]')}
        >
          <Text variant="display" className={cn('tabular-nums', TONES[tone].text)}>
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
