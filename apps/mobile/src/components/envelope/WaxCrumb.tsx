import type { ReactNode } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import type { Seal } from '@/theme/skins';

import { through } from './choreography';
import SealLayer from './SealLayer';
import { placed } from './shapes';

interface WaxCrumbProps {
  seal: Seal;
  unit: number;
  snap: SharedValue<number>;
  /** Where on the crack it starts, how hard it is thrown upward, and its scale. */
  x: number;
  toss: number;
  size: number;
}

/** A chip that flies off as the seal breaks, and falls. */
export default function WaxCrumb({ seal, unit, snap, x, toss, size }: WaxCrumbProps): ReactNode {
  const falling = useAnimatedStyle(() => {
    const time = snap.get();
    return {
      opacity: time > 0 ? 1 - through(time, [0.65, 1]) : 0,
      transform: [
        { translateX: unit * x * (1 + 1.9 * time) },
        { translateY: unit * (170 * time * time - toss * time - 0.45 * x) },
        { rotate: `${x * 16 * time}deg` },
      ],
    };
  });
  return (
    <SealLayer unit={unit} motion={falling}>
      <G transform={placed(0, 0, size)}>
        <Path d="M-3-1L0-3L3-1L2 2L-2 2.5Z" fill={seal.wax} stroke={seal.dark} strokeWidth={0.3} />
        <Path d="M-3-1L0-3L1 0Z" fill={seal.light} />
      </G>
    </SealLayer>
  );
}
