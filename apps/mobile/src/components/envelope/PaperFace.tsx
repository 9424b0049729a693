import type { ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { EnvelopeLook } from '@/theme/skins';

import { fibres, HEIGHT, stripeBars, WIDTH } from './shapes';
import { usePaintIds } from './usePaintIds';

export interface PartProps {
  look: EnvelopeLook;
  /** False for a small picture, where soft shadows and print would not be seen. */
  fine: boolean;
  /** The paper's fibres: the costliest detail, and seen only in a large picture. */
  grain: boolean;
}

interface PaperFaceProps extends PartProps {
  shape: string;
  /** How much light falls on its top left, and how much shade on its bottom right, from 0 to 1. */
  lit: number;
  shaded: number;
}

const BORDER = `M0 0H${WIDTH}V8H0ZM0 ${HEIGHT - 8}H${WIDTH}V${HEIGHT}H0ZM0 8H8V${HEIGHT - 8}H0ZM${WIDTH - 8} 8H${WIDTH}V${HEIGHT - 8}H${WIDTH - 8}Z`;
let drawnFibres: [dark: string, pale: string] | undefined;

/** One piece of the envelope's paper, with its light, grain and cut edge. */
export default function PaperFace({ look, fine, grain, shape, lit, shaded }: PaperFaceProps): ReactNode {
  const { id, url } = usePaintIds();
  const hairs = grain && paperGrain();

  return (
    <G>
      <Defs>
        <LinearGradient id={id('light')} x1="0.25" y1="0" x2="0.65" y2="1">
          <Stop offset="0" stopColor="#fff" stopOpacity={lit * look.sheen} />
          <Stop offset="0.5" stopColor="#fff" stopOpacity={0} />
          <Stop offset="0.5" stopColor={look.shade} stopOpacity={0} />
          <Stop offset="1" stopColor={look.shade} stopOpacity={shaded} />
        </LinearGradient>
        <ClipPath id={id('face')}>
          <Path d={shape} />
        </ClipPath>
        {look.stripes && (
          <ClipPath id={id('border')}>
            <Path d={BORDER} />
          </ClipPath>
        )}
      </Defs>
      <Path d={shape} fill={look.paper} />
      <G clipPath={url('face')}>
        {look.stripes?.map((color, parity) => (
          <Path key={color} d={stripeBars(parity)} fill={color} clipPath={url('border')} />
        ))}
        {hairs && (
          <G fill="none" strokeWidth={0.3} strokeLinecap="round">
            <Path d={hairs[0]} stroke={look.shade} strokeOpacity={0.11} />
            <Path d={hairs[1]} stroke="#fff" strokeOpacity={0.5 * look.sheen} />
          </G>
        )}
        <Path d={shape} fill={url('light')} stroke="#fff" strokeOpacity={look.sheen} strokeWidth={1.4} />
      </G>
      <Path d={shape} fill="none" stroke={look.shade} strokeOpacity={0.28} strokeWidth={fine ? 0.4 : 2} />
    </G>
  );
}

function paperGrain(): [string, string] {
  return (drawnFibres ??= [fibres(1), fibres(5000)]);
}
