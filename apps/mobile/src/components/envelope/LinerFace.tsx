import type { ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { PartProps } from './PaperFace';
import { FLAP_LENGTH, linerPrint } from './shapes';
import { usePaintIds } from './usePaintIds';

interface LinerFaceProps extends Omit<PartProps, 'grain'> {
  shape: string;
  /** The depth of its shade at the hinge, and a flap's length away. */
  shade: [near: number, far: number];
}

export default function LinerFace({ look, fine, shape, shade: [near, far] }: LinerFaceProps): ReactNode {
  const { id, url } = usePaintIds();
  const { liner } = look;

  return (
    <G>
      <Defs>
        <ClipPath id={id('liner')}>
          <Path d={shape} />
        </ClipPath>
        <LinearGradient id={id('depth')} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={FLAP_LENGTH}>
          <Stop offset="0" stopColor="#000" stopOpacity={near} />
          <Stop offset="1" stopColor="#000" stopOpacity={far} />
        </LinearGradient>
      </Defs>
      <Path d={shape} fill={liner.ground} />
      {fine && (
        <Path
          d={linerPrint(liner)}
          clipPath={url('liner')}
          fill="none"
          stroke={liner.ink}
          strokeOpacity={0.85}
          strokeWidth={0.6}
          strokeLinecap="round"
        />
      )}
      <Path d={shape} fill={url('depth')} />
    </G>
  );
}
