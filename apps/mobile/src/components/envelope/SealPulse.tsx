import { useEffect, type ReactNode } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { through } from './choreography';
import SealLayer from './SealLayer';

interface SealPulseProps {
  color: string;
  unit: number;
  hold: SharedValue<number>;
}

const BREATH_MS = 2800;

/** A slow ripple from the seal, which shows where to press. */
export default function SealPulse({ color, unit, hold }: SealPulseProps): ReactNode {
  const breath = useSharedValue(0);
  useEffect(() => {
    breath.set(withRepeat(withTiming(1, { duration: BREATH_MS, easing: Easing.out(Easing.quad) }), -1));
    return () => cancelAnimation(breath);
  }, [breath]);

  const rippling = useAnimatedStyle(() => ({
    opacity: 0.55 * Math.sin(Math.PI * breath.get()) * (1 - through(hold.get(), [0, 0.08])),
    transform: [{ scale: 0.8 + 0.45 * breath.get() }],
  }));

  return (
    <SealLayer unit={unit} motion={rippling}>
      <Circle r={40} fill="none" stroke={color} strokeWidth={0.9} />
    </SealLayer>
  );
}
