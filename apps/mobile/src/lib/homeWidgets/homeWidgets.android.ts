import { requestWidgetUpdate } from 'react-native-android-widget';

import { drawWidget } from '@/widgets/android/drawWidget';
import { WIDGET_NAMES } from '@/widgets/widgetView';

import type { HomeWidgets } from './homeWidgetsPort';

export const homeWidgets: HomeWidgets = {
  available: true,
  async show(plan, now) {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget: () => drawWidget(widgetName, plan, now.day) });
    }
  },
  showLiveActivity: null,
};
