import { languageOfTag } from '@journal/core';
import { openSlot, WIDGET_SLOT } from '@journal/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { drawView, drawWidget } from '@/widgets/android/drawWidget';
import type { WidgetName } from '@/widgets/widgetView';
import { placeholderView } from '@/widgets/widgetViews';

import { systemClock } from '../device/clock';
import { privateFiles } from '../files/privateFiles';

/** Runs headless when a widget is added, resized or due an update. It never loads the journal. */
export async function widgetTask({ widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  const slot = openSlot({ keyValue: AsyncStorage, files: privateFiles }, WIDGET_SLOT);
  const plan = await slot.read().catch(() => null);
  renderWidget(
    plan
      ? drawWidget(widgetInfo.widgetName as WidgetName, plan, systemClock.now().day)
      : drawView(placeholderView({ language: languageOfTag(getLocales()[0].languageTag), ritualSkin: null })),
  );
}
