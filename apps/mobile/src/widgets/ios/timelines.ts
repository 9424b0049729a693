import { addDays, epochMsAt, type Moment } from '@journal/core';
import { widgetDayOn, type WidgetPlan } from '@journal/core/widgets';
import { yieldToUi } from '@journal/storage';
import type { WidgetTimelineEntry } from 'expo-widgets';

import { WIDGET_NAMES, type WidgetView, type WidgetName } from '../widgetView';
import { widgetViewOf } from '../widgetViews';

type Timelines = Record<WidgetName, WidgetTimelineEntry<WidgetView>[]>;

/** Covers a 90-day cycle without the app running. No more, because WidgetKit renders all entries ahead, in little memory. */
const TIMELINE_DAYS = 98;
const DAYS_PER_SLICE = 7;

/** An entry for each local midnight, today's included, then a placeholder that stays until the app runs. */
export async function buildTimelines(plan: WidgetPlan, now: Moment): Promise<Timelines> {
  const timelines: Timelines = { ReviewCountdown: [], NextReviewDay: [], ReviewWeek: [] };
  for (let ahead = 0; ahead <= TIMELINE_DAYS; ahead++) {
    if (ahead % DAYS_PER_SLICE === 0) await yieldToUi();
    const day = addDays(now.day, ahead);
    const date = new Date(epochMsAt(now.zone, day, '00:00'));
    const widgetDay = ahead < TIMELINE_DAYS ? widgetDayOn(plan.agenda, day) : null;
    for (const name of WIDGET_NAMES)
      timelines[name].push({ date, props: widgetViewOf(name, widgetDay, plan) });
  }
  return timelines;
}
