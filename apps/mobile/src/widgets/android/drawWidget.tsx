import type { Day } from '@journal/core';
import { widgetDayOn, type WidgetPlan } from '@journal/core/widgets';
import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import type { WidgetView, WidgetColors, WidgetName } from '../widgetView';
import { widgetViewOf } from '../widgetViews';
import FigureWidget from './FigureWidget';
import WeekWidget from './WeekWidget';

// The library calls these components itself, so they can have no hooks or fragments and never return null.
function card(view: WidgetView, colors: WidgetColors): ReactElement {
  const Content = view.days.length > 0 ? WeekWidget : FigureWidget;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={view.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 24,
        backgroundColor: colors.background,
      }}
    >
      <Content view={view} colors={colors} />
    </FlexWidget>
  );
}

export function drawView(view: WidgetView): WidgetRepresentation {
  return { light: card(view, view.light), dark: card(view, view.dark) };
}

export function drawWidget(name: WidgetName, plan: WidgetPlan, today: Day): WidgetRepresentation {
  return drawView(widgetViewOf(name, widgetDayOn(plan.agenda, today), plan));
}
