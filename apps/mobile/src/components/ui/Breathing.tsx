import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const BREATH_MS = 3600;

/** For what waits for the user. Wrap a picture in it, not a control: a moving target is hard to hit. */
export default function Breathing({ children }: PropsWithChildren): ReactNode {
  const reduced = useReducedMotion();
  const focused = useIsFocused();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reduced || !focused) return undefined;
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: BREATH_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [phase, reduced, focused]);

  const scale = phase.interpolate({
    inputRange: [0, 0.15, 0.4, 0.5, 0.6, 0.85, 1],
    outputRange: [1, 1.008, 1.045, 1.05, 1.045, 1.008, 1],
  });
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
