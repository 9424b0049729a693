import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Skin } from '@/theme/skins';

import { through, type Marks } from './choreography';
import HoldRing from './HoldRing';
import Layer from './Layer';
import MovingEnvelope from './MovingEnvelope';
import SealLayer from './SealLayer';
import SealPulse from './SealPulse';
import { WIDTH } from './shapes';
import WaxCrack from './WaxCrack';
import WaxCrumb from './WaxCrumb';
import WaxSeal from './WaxSeal';

interface BreakingEnvelopeProps {
  skin: Skin;
  marks: Marks;
  inscription: string;
  /** Each runs from 0 to 1, in this order: the hold, the breaking of the wax, and the opening. */
  hold: SharedValue<number>;
  snap: SharedValue<number>;
  progress: SharedValue<number>;
}

const CRACKS = [
  { at: 0.33, path: 'M-13 5.5L-7-1L1-1.5L4-5.5' },
  { at: 0.58, path: 'M-21 6L-13 5.5l1 4M4-5.5L13-7L18-12.5M1-1.5l3 4l-.5 3' },
  { at: 0.82, path: 'M-28 11.5L-21 6l-2-5M18-12.5L26-15M13-7l5 2M-7-1l-3-5l1-3' },
];
const CRUMBS = [
  { x: -25, toss: 70, size: 1 },
  { x: -15, toss: 115, size: 0.6 },
  { x: -6, toss: 40, size: 0.75 },
  { x: 10, toss: 95, size: 0.5 },
  { x: 19, toss: 55, size: 1.15 },
  { x: 27, toss: 105, size: 0.7 },
];

/** The envelope of the ritual. Its seal cracks under the hold, and half of it leaves with the flap. */
function BreakingEnvelope({
  skin,
  marks,
  inscription,
  hold,
  snap,
  progress,
}: BreakingEnvelopeProps): ReactNode {
  const reduced = useReducedMotion();
  const { seal } = skin;
  const unit = marks.envelope.width / WIDTH;

  const straining = useAnimatedStyle(() => {
    const strain = reduced ? 0 : hold.get() * (1 - through(snap.get(), [0, 0.4]));
    const tremor = Math.sin(hold.get() * 110) * strain ** 3;
    return { transform: [{ translateX: 0.9 * tremor }, { scale: 1 + 0.045 * strain }] };
  });
  const intact = useAnimatedStyle(() => ({ opacity: snap.get() > 0 ? 0 : 1 }));
  const upper = useAnimatedStyle(() => {
    const parted = through(snap.get(), [-0.15, 0.2]) * Math.sign(snap.get());
    return {
      opacity: Math.sign(snap.get()),
      transform: [{ translateY: -2.2 * unit * parted }, { rotate: `${-3 * parted}deg` }],
    };
  });
  const lower = useAnimatedStyle(() => {
    const parted = through(snap.get(), [-0.15, 0.2]) * Math.sign(snap.get());
    return {
      opacity: Math.sign(snap.get()),
      transform: [{ translateY: 3 * unit * parted }, { rotate: `${4 * parted}deg` }],
    };
  });

  return (
    <Layer style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, straining]}>
      <MovingEnvelope
        skin={skin}
        marks={marks}
        progress={progress}
        inscription={inscription}
        onFlap={
          <SealLayer unit={unit} motion={upper}>
            <WaxSeal seal={seal} fine half="upper" />
          </SealLayer>
        }
      >
        {!reduced && <SealPulse color={seal.ring} unit={unit} hold={hold} />}
        <SealLayer unit={unit} motion={lower}>
          <WaxSeal seal={seal} fine half="lower" />
        </SealLayer>
        <SealLayer unit={unit} motion={intact}>
          <WaxSeal seal={seal} fine />
        </SealLayer>
        {CRACKS.map((crack) => (
          <WaxCrack key={crack.at} {...crack} seal={seal} unit={unit} hold={hold} snap={snap} />
        ))}
        <HoldRing color={seal.ring} unit={unit} hold={hold} snap={snap} />
        {CRUMBS.map((crumb) => (
          <WaxCrumb key={crumb.x} {...crumb} seal={seal} unit={unit} snap={snap} />
        ))}
      </MovingEnvelope>
    </Layer>
  );
}

export default memo(BreakingEnvelope);
