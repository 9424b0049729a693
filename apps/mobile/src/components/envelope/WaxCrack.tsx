import type { ReactNode } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import type { Seal } from '@/theme/skins';

import { through } from './choreography';
import SealLayer from './SealLayer';
import { placed } from './shapes';

interface WaxCrackProps {
  seal: Seal;
  unit: number;
  hold: SharedValue<number>;
  snap: SharedValue<number>;
  /** The point of the hold at which this stretch gives way. */
  at: number;
  path: string;
}

export default function WaxCrack({ seal, unit, hold, snap, at, path }: WaxCrackProps): ReactNode {
  const showing = useAnimatedStyle(() => ({
    opacity: snap.get() > 0 ? 0 : through(hold.get(), [at, at + 0.04]),
  }));
  return (
    <SealLayer unit={unit} motion={showing}>
      <G fill="none" strokeLinecap="round">
        <Path d={path} stroke={seal.light} strokeWidth={0.8} transform={placed(0.2, 0.8)} />
        <Path d={path} stroke={seal.dark} strokeWidth={1.2} />
        <Path d={path} stroke="#000" strokeOpacity={0.5} strokeWidth={0.5} />
      </G>
    </SealLayer>
  );
}
