import { LOUDEST } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BAR = 3;
const PITCH = 5;

interface WaveformProps {
  height: number;
  /** The levels to draw, given how many bars fit. */
  levelsFor(bars: number): readonly number[];
  /** The share of the bars, from the left, that is drawn in `color`. The others are a wash of `restColor`. */
  litShare(bars: number): number;
  color: string;
  restColor: string;
}

export default function Waveform({
  height,
  levelsFor,
  litShare,
  color,
  restColor,
}: WaveformProps): ReactNode {
  const [width, setWidth] = useState(0);
  const count = Math.floor(width / PITCH);
  const lit = Math.round(litShare(count) * count);
  const strokes = levelsFor(count).map((level, index) => {
    const length = Math.max(0.1, (level / LOUDEST) * (height - BAR));
    return `M${index * PITCH + BAR / 2} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const pen = { strokeWidth: BAR, strokeLinecap: 'round' } as const;

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={strokes.slice(lit).join('')} stroke={restColor} strokeOpacity={0.5} {...pen} />
        <Path d={strokes.slice(0, lit).join('')} stroke={color} {...pen} />
      </Svg>
    </View>
  );
}
