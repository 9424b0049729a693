import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import PaperFace, { type PartProps } from './PaperFace';
import { BODY, BOTTOM_FOLD, SIDE_FOLDS } from './shapes';
import SoftShadow from './SoftShadow';
import { usePaintIds } from './usePaintIds';

export default function EnvelopePocket({ look, fine, grain }: PartProps): ReactNode {
  const { id, url } = usePaintIds();
  const shadow = { color: look.shade, layers: 6 };

  return (
    <G>
      <Defs>
        <ClipPath id={id('body')}>
          <Path d={BODY} />
        </ClipPath>
      </Defs>
      <G clipPath={url('body')}>
        {fine && <SoftShadow {...shadow} shape={SIDE_FOLDS} spread={6} drop={0} strength={0.3} />}
        <PaperFace look={look} fine={fine} grain={grain} shape={SIDE_FOLDS} lit={0.1} shaded={0.22} />
        {fine && <SoftShadow {...shadow} shape={BOTTOM_FOLD} spread={4} drop={0} strength={0.2} />}
        <PaperFace look={look} fine={fine} grain={grain} shape={BOTTOM_FOLD} lit={0.4} shaded={0.14} />
      </G>
    </G>
  );
}
