import type { ReactNode } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { Face, FaceColors } from '../widgetView';
import { envelopeSvg } from './envelopeSvg';
import FaceLine from './WidgetLine';

/** The countdown and the next review day. */
export default function FigureFace({ face, colors }: { face: Face; colors: FaceColors }): ReactNode {
  const { ritual, letter } = face;
  return (
    <FlexWidget style={{ width: 'match_parent', alignItems: ritual ? 'center' : 'flex-start' }}>
      {ritual && (
        <SvgWidget
          svg={envelopeSvg(colors.paper, colors.ground, letter ? colors.wax : null)}
          style={{ width: 42, height: 30, marginBottom: 6 }}
        />
      )}
      {!ritual && letter && (
        <SvgWidget
          svg={envelopeSvg(colors.wax, colors.ground, null)}
          style={{ width: 20, height: 14, marginBottom: 6 }}
        />
      )}
      <FaceLine text={face.heading} size={13} color={colors.faded} ritual={ritual} />
      {face.figure !== '' && <FaceLine text={face.figure} size={26} color={colors.ink} ritual={ritual} />}
      <FaceLine text={face.caption} size={14} color={colors.ink} ritual={ritual} lines={2} />
    </FlexWidget>
  );
}
