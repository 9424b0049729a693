import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { placed } from './shapes';

interface SoftShadowProps {
  shape: string;
  color: string;
  /** How far it spreads, and how far down it falls. */
  spread: number;
  drop: number;
  /** Faint outlines, stacked. A blur filter would be drawn on the CPU on a phone. */
  layers: number;
  strength: number;
}

export default function SoftShadow({
  shape,
  color,
  spread,
  drop,
  layers,
  strength,
}: SoftShadowProps): ReactNode {
  return (
    <G fill="none" stroke={color} strokeOpacity={strength / layers} strokeLinejoin="round">
      {Array.from({ length: layers }, (_, layer) => {
        const reach = ((layer + 1) / layers) ** 1.6;
        return (
          <Path key={layer} d={shape} strokeWidth={2 * spread * reach} transform={placed(0, drop * reach)} />
        );
      })}
    </G>
  );
}
