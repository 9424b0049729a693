import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import PaperFace, { type PartProps } from './PaperFace';
import { FLAP_EDGES, inset } from './shapes';

export default function FlapOutside({ look, fine, grain }: PartProps): ReactNode {
  const edge = FLAP_EDGES[look.flap];
  return (
    <G>
      <PaperFace look={look} fine={fine} grain={grain} shape={`${edge}Z`} lit={0.7} shaded={0.08} />
      {look.foil !== undefined && (
        <G fill="none" stroke={look.foil}>
          <Path d={edge} transform={inset(0.955)} strokeWidth={fine ? 1.2 : 3} />
          {fine && <Path d={edge} transform={inset(0.93)} strokeWidth={0.45} />}
        </G>
      )}
    </G>
  );
}
