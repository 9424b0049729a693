import type { Day } from '@journal/core';
import { glanceOn, type WidgetPlan } from '@journal/core/widgets';
import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import type { Face, FaceColors, WidgetName } from '../widgetView';
import { faceOf } from '../widgetViews';
import FigureFace from './FigureWidget';
import WeekFace from './WeekWidget';

// The library calls these components itself, so they can have no hooks or fragments and never return null.
function card(face: Face, colors: FaceColors): ReactElement {
  const Content = face.days.length > 0 ? WeekFace : FigureFace;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={face.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 24,
        backgroundColor: colors.ground,
      }}
    >
      <Content face={face} colors={colors} />
    </FlexWidget>
  );
}

export function drawFace(face: Face): WidgetRepresentation {
  return { light: card(face, face.light), dark: card(face, face.dark) };
}

export function drawWidget(name: WidgetName, plan: WidgetPlan, today: Day): WidgetRepresentation {
  return drawFace(faceOf(name, glanceOn(plan.agenda, today), plan));
}
