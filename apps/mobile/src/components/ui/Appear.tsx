import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

interface AppearProps extends Omit<ViewProps, 'className'> {
  /** How far it travels upward as it fades in. */
  rise?: number;
  /** Grows in with a little overshoot: for a success. */
  springs?: boolean;
  delay?: number;
}

export default function Appear({
  rise = 12,
  springs = false,
  delay = 0,
  style,
  ...props
}: AppearProps): ReactNode {
  const reduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const easing = Easing.out(springs ? Easing.back(1.8) : Easing.cubic);
    const motion = Animated.timing(progress, {
      toValue: 1,
      delay,
      easing,
      duration: springs ? 420 : 240,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [progress, springs, delay]);

  const from = (start: number, end: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
  const transform = springs ? [{ scale: from(0.6, 1) }] : [{ translateY: from(rise, 0) }];
  return <Animated.View {...props} style={[style, { opacity: progress }, !reduced && { transform }]} />;
}
