import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import LinerFace from './LinerFace';
import type { PartProps } from './PaperFace';
import { BODY } from './shapes';

/** The inside, seen through the pocket's mouth. */
export default function EnvelopeBack({ look, fine }: PartProps): ReactNode {
  return (
    <G>
      <Path d={BODY} fill={look.paper} />
      <LinerFace look={look} fine={fine} shape="M15 0H285V126H15Z" shade={[0.2, 0.6]} />
    </G>
  );
}
