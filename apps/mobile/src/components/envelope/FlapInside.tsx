import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import LinerFace from './LinerFace';
import PaperFace, { type PartProps } from './PaperFace';
import { FLAP_EDGES, inset, UPSIDE_DOWN } from './shapes';

/** The open flap, which stands above the hinge. */
export default function FlapInside({ look, fine, grain }: PartProps): ReactNode {
  const shape = `${FLAP_EDGES[look.flap]}Z`;
  return (
    <G transform={UPSIDE_DOWN}>
      <PaperFace
        look={{ ...look, stripes: undefined }}
        fine={fine}
        grain={grain}
        shape={shape}
        lit={0}
        shaded={0.06}
      />
      <G transform={inset(0.9)}>
        <LinerFace look={look} fine={fine} shape={shape} shade={[0.12, 0]} />
      </G>
    </G>
  );
}
