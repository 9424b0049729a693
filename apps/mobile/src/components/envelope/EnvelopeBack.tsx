import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import LinerFace from './LinerFace';
import type { PartProps } from './PaperFace';
import { MOUTH } from './shapes';

/** The inside, seen through the pocket's mouth. */
export default function EnvelopeBack({ look, fine }: PartProps): ReactNode {
  return (
    <G>
      <Path d={MOUTH} fill={look.paper} />
      <LinerFace
        look={look}
        fine={fine}
        shape="M15 0H285V16L168 96L150 101L132 96L15 16Z"
        shade={[0.16, 0.7]}
      />
    </G>
  );
}
