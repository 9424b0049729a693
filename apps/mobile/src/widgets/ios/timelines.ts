import { addDays, epochMsAt, type Moment } from '@journal/core';
import { glanceOn, type WidgetPlan } from '@journal/core/widgets';
import { breathe } from '@journal/storage';
import type { WidgetTimelineEntry } from 'expo-widgets';

import { WIDGET_NAMES, type Face, type WidgetName } from '../widgetView';
import { faceOf } from '../widgetViews';

type Timelines = Record<WidgetName, WidgetTimelineEntry<Face>[]>;

/** Sees a 90-day cycle through without the app. WidgetKit draws every entry ahead, in little memory. */
const TIMELINE_DAYS = 98;
const DAYS_PER_BREATH = 7;

/** An entry for each local midnight, today's included, then a neutral one that stays until the app runs. */
export async function buildTimelines(plan: WidgetPlan, now: Moment): Promise<Timelines> {
  const timelines: Timelines = { ReviewCountdown: [], NextReviewDay: [], ReviewWeek: [] };
  for (let ahead = 0; ahead <= TIMELINE_DAYS; ahead++) {
    if (ahead % DAYS_PER_BREATH === 0) await breathe();
    const day = addDays(now.day, ahead);
    const date = new Date(epochMsAt(now.zone, day, '00:00'));
    const glance = ahead < TIMELINE_DAYS ? glanceOn(plan.agenda, day) : null;
    for (const name of WIDGET_NAMES) timelines[name].push({ date, props: faceOf(name, glance, plan) });
  }
  return timelines;
}
