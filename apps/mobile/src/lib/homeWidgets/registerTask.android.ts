import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { widgetTask } from './widgetTask';

// Wrapped, so that the drawing code is loaded by the first widget and not by the app's start.
registerWidgetTaskHandler((task) => widgetTask(task));
