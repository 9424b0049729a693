import { LOUDEST } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Paper } from '@/theme/skins';

const BAR = 3;
const PITCH = 5;

interface WaveformProps {
  height: number;
  /** The levels to draw, given how many bars fit. */
  levelsFor(bars: number): readonly number[];
  /** The bars that have been heard take the accent; the others are a faint wash. */
  isHeard(bar: number, bars: number): boolean;
  paper: Paper;
}

export default function Waveform({ height, levelsFor, isHeard, paper }: WaveformProps): ReactNode {
  const [width, setWidth] = useState(0);
  const count = Math.floor(width / PITCH);
  const strokes = levelsFor(count).map((level, index) => {
    const length = Math.max(0.1, (level / LOUDEST) * (height - BAR));
    return `M${index * PITCH + BAR / 2} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const path = (heard: boolean): string => strokes.filter((_, bar) => isHeard(bar, count) === heard).join('');
  const pen = { strokeWidth: BAR, strokeLinecap: 'round' } as const;

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={path(false)} stroke={paper.faded} strokeOpacity={0.45} {...pen} />
        <Path d={path(true)} stroke={paper.accent} {...pen} />
      </Svg>
    </View>
  );
}
