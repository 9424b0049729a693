import type { ReactNode } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { WidgetView, WidgetColors } from '../widgetView';
import { envelopeSvg } from './envelopeSvg';
import WidgetLine from './WidgetLine';

/** The countdown and the next review day. */
export default function FigureWidget({
  view,
  colors,
}: {
  view: WidgetView;
  colors: WidgetColors;
}): ReactNode {
  const { ritual, letter } = view;
  return (
    <FlexWidget style={{ width: 'match_parent', alignItems: ritual ? 'center' : 'flex-start' }}>
      {ritual && (
        <SvgWidget
          svg={envelopeSvg(colors.paper, colors.background, letter ? colors.wax : null)}
          style={{ width: 42, height: 30, marginBottom: 6 }}
        />
      )}
      {!ritual && letter && (
        <SvgWidget
          svg={envelopeSvg(colors.wax, colors.background, null)}
          style={{ width: 20, height: 14, marginBottom: 6 }}
        />
      )}
      <WidgetLine text={view.heading} size={13} color={colors.muted} ritual={ritual} />
      {view.figure !== '' && <WidgetLine text={view.figure} size={26} color={colors.ink} ritual={ritual} />}
      <WidgetLine text={view.caption} size={14} color={colors.ink} ritual={ritual} lines={2} />
    </FlexWidget>
  );
}
