import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

interface TurnOverProps {
  /** False for a card that already lay face up. */
  plays: boolean;
  children: ReactNode;
}

/** Lays its content down like a card that is being turned face up. */
export default function TurnOver({ plays, children }: TurnOverProps): ReactNode {
  const reduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(plays ? 0 : 1));

  useEffect(() => {
    const motion = Animated.timing(progress, {
      toValue: 1,
      duration: 460,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [progress]);

  const rotateX = progress.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '0deg'] });
  const motion = reduced ? { opacity: progress } : { transform: [{ perspective: 900 }, { rotateX }] };
  return <Animated.View style={[{ transformOrigin: 'top' }, motion]}>{children}</Animated.View>;
}
