import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, usePalette, type Tone } from '@/theme';

/** `fill` is from 0 to 1. */
export default function FigureBar({ fill, tone }: { fill: number; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-line">
      <View
        className="h-full rounded-full"
        style={{ width: `${fill * 100}%`, backgroundColor: palette[TONES[tone].color] }}
      />
    </View>
  );
}
