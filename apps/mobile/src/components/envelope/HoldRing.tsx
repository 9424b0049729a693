import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { through } from './choreography';
import Layer from './Layer';
import { SEAL_Y, WIDTH } from './shapes';

interface HoldRingProps {
  color: string;
  unit: number;
  hold: SharedValue<number>;
  snap: SharedValue<number>;
}

const RADIUS = 42;
const REACH = RADIUS + 2;
const VIEW_BOX = `${-REACH} ${-REACH} ${2 * REACH} ${2 * REACH}`;

/** Fills by transforms alone: two half rings turn into view, each behind a window of half the circle. */
export default function HoldRing({ color, unit, hold, snap }: HoldRingProps): ReactNode {
  const reach = Math.round(REACH * unit);
  const side = 2 * reach;
  const whole = useAnimatedStyle(() => ({
    opacity: through(hold.get(), [0, 0.08]) * (1 - through(snap.get(), [0, 0.45])),
    transform: [{ scale: 1 + 0.5 * Math.sqrt(snap.get()) }],
  }));
  const first = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.min(hold.get(), 0.5) * 360}deg` }],
  }));
  const second = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.max(hold.get(), 0.5) * 360}deg` }],
  }));

  const place = { left: (WIDTH / 2) * unit - reach, top: SEAL_Y * unit - reach };
  const halfRing = (
    <Svg width={side} height={side} viewBox={VIEW_BOX}>
      <Path
        d={`M0 ${RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${-RADIUS}`}
        fill="none"
        stroke={color}
        strokeWidth={2.6}
      />
    </Svg>
  );

  return (
    <Layer style={[{ position: 'absolute', ...place }, whole]}>
      <Svg width={side} height={side} viewBox={VIEW_BOX}>
        <Circle r={RADIUS} fill="none" stroke={color} strokeOpacity={0.2} strokeWidth={2.6} />
      </Svg>
      <View className="absolute inset-y-0 right-0 overflow-hidden" style={{ width: reach }}>
        <Layer style={[{ width: side, marginLeft: -reach }, first]}>{halfRing}</Layer>
      </View>
      <View className="absolute inset-y-0 left-0 overflow-hidden" style={{ width: reach }}>
        <Layer style={[{ width: side }, second]}>{halfRing}</Layer>
      </View>
    </Layer>
  );
}
