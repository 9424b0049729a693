import type { ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Seal } from '@/theme/skins';

import { CRACK, placed, PUDDLE, SEAL_HALVES } from './shapes';
import SoftShadow from './SoftShadow';
import { usePaintIds } from './usePaintIds';

interface WaxSealProps {
  seal: Seal;
  fine: boolean;
  /** One piece of a broken seal. */
  half?: keyof typeof SEAL_HALVES;
}

/** Drawn around the origin, and lit from the top left. */
export default function WaxSeal({ seal, fine, half }: WaxSealProps): ReactNode {
  const { id, url } = usePaintIds();
  const { wax, light, dark, emblem } = seal;

  const relief = (color: string, shift: number, opacity: number): ReactNode => (
    <G transform={placed(shift * 0.7, shift)} opacity={opacity}>
      <Path
        d={emblem.lines}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={emblem.solids} fill={color} />
      {fine && (
        <Circle
          r={17.2}
          fill="none"
          stroke={color}
          strokeWidth={1.1}
          strokeLinecap="round"
          strokeDasharray="0.01 2.692"
        />
      )}
    </G>
  );

  return (
    <G>
      <Defs>
        <LinearGradient id={id('raised')} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={light} />
          <Stop offset="0.45" stopColor={wax} />
          <Stop offset="1" stopColor={dark} />
        </LinearGradient>
        <LinearGradient id={id('sunk')} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0.1" stopColor={dark} />
          <Stop offset="0.6" stopColor={wax} />
          <Stop offset="1" stopColor={light} />
        </LinearGradient>
        <RadialGradient id={id('well')} cx="0.58" cy="0.62" r="0.62">
          <Stop offset="0" stopColor={dark} stopOpacity={0.08} />
          <Stop offset="0.7" stopColor={dark} stopOpacity={0.24} />
          <Stop offset="1" stopColor={dark} stopOpacity={0.7} />
        </RadialGradient>
        <ClipPath id={id('puddle')}>
          <Path d={PUDDLE} />
        </ClipPath>
        {half && (
          <ClipPath id={id('half')}>
            <Path d={SEAL_HALVES[half]} />
          </ClipPath>
        )}
      </Defs>
      <G clipPath={half && url('half')}>
        <SoftShadow
          shape={PUDDLE}
          color="#2a0f06"
          spread={2.8}
          drop={2.6}
          layers={fine ? 8 : 1}
          strength={fine ? 0.65 : 0.2}
        />
        <Path d={PUDDLE} fill={wax} />
        <G clipPath={url('puddle')} fill="none">
          {(fine ? [9, 7, 5, 3.5, 2] : [5]).map((width) => (
            <Path key={width} d={PUDDLE} stroke={url('raised')} strokeWidth={width} strokeOpacity={0.36} />
          ))}
          <Path d={PUDDLE} stroke={dark} strokeWidth={1} strokeOpacity={0.55} />
        </G>
        <Circle r={21} fill={url('well')} />
        {(fine ? [5.4, 3.8, 2.4, 1.2] : [3]).map((width) => (
          <Circle
            key={width}
            r={20 + width / 2}
            fill="none"
            stroke={url('sunk')}
            strokeWidth={width}
            strokeOpacity={0.42}
          />
        ))}
        {fine && relief(dark, 0.9, 0.85)}
        {relief(light, -0.5, 1)}
        {fine && relief(wax, 0.15, 0.66)}
        {fine && (
          <G fill="none" stroke="#fff" strokeLinecap="round">
            <Path d="M-24-11A26.4 26.4 0 0 1-8-25.2" strokeWidth={2.8} strokeOpacity={0.14} />
            <Path d="M-21.8-15A26.4 26.4 0 0 1-12-23.5" strokeWidth={1} strokeOpacity={0.55} />
            <Path d="M17.5 13A21.8 21.8 0 0 1 9 19.9" strokeWidth={0.7} strokeOpacity={0.4} />
          </G>
        )}
        {half && (
          <G clipPath={url('puddle')} fill="none" strokeLinejoin="round">
            <Path d={CRACK} stroke={half === 'lower' ? light : dark} strokeWidth={1.4} strokeOpacity={0.7} />
          </G>
        )}
      </G>
    </G>
  );
}
