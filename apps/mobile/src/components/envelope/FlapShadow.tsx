import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { PartProps } from './PaperFace';
import { BODY, FLAP_EDGES } from './shapes';
import SoftShadow from './SoftShadow';
import { usePaintIds } from './usePaintIds';

/** What the closed flap casts on the pocket. */
export default function FlapShadow({ look, fine }: PartProps): ReactNode {
  const { id, url } = usePaintIds();
  return (
    <G>
      <Defs>
        <ClipPath id={id('body')}>
          <Path d={BODY} />
        </ClipPath>
      </Defs>
      <G clipPath={url('body')}>
        <Path d={FLAP_EDGES[look.flap]} fill={look.shade} fillOpacity={0.2} />
        <SoftShadow
          shape={FLAP_EDGES[look.flap]}
          color={look.shade}
          spread={6}
          drop={5}
          layers={fine ? 12 : 2}
          strength={0.46}
        />
      </G>
    </G>
  );
}
