import { buildWidgetAgenda, keepingEarlier, lettersReadyOn, type WidgetPlan } from '@journal/core/widgets';
import { openSlot, WIDGET_SLOT } from '@journal/storage';
import { create } from 'zustand';

import { disk, homeWidgets } from '@/lib/services';

import type { SurfaceInput } from './surface';

const slot = openSlot(disk, WIDGET_SLOT);

/** What the system was last given, so that a save which changes nothing shown costs no calls. */
const lastSent = create(() => ({ widgets: '', liveActivity: '' }));

async function showWidgets(current: WidgetPlan, { complete, now }: SurfaceInput): Promise<void> {
  const earlier = complete ? null : await slot.read();
  const plan = earlier
    ? { ...current, agenda: keepingEarlier(current.agenda, earlier.agenda, now.day) }
    : current;
  const planText = JSON.stringify(plan);
  const signature = [planText, now.day, now.zone].join();
  if (signature === lastSent.getState().widgets) return;

  lastSent.setState({ widgets: '' });
  // A full disk must not keep the widgets from being drawn, so neither waits for the other.
  const outcomes = await Promise.allSettled([
    slot.update((stored) => (JSON.stringify(stored) === planText ? stored : plan)),
    homeWidgets.show(plan, now),
  ]);
  if (outcomes.every(({ status }) => status === 'fulfilled')) lastSent.setState({ widgets: signature });
}

async function showLiveActivity(
  plan: WidgetPlan,
  { complete, fromScratch, limits, now }: SurfaceInput,
): Promise<void> {
  const count = limits.ritualWidgets ? lettersReadyOn(plan.agenda, now.day) : 0;
  if (count === 0 && limits.ritualWidgets && !complete) return;
  const signature = [count, plan.language, plan.ritualSkin].join();
  // The system ends a live activity after some hours, so each return to the app checks it again.
  if (signature === lastSent.getState().liveActivity && !fromScratch) return;

  lastSent.setState({ liveActivity: '' });
  await homeWidgets.showLiveActivity?.(count, plan);
  lastSent.setState({ liveActivity: signature });
}

export async function widgetSurface(input: SurfaceInput): Promise<void> {
  if (!homeWidgets.available) return;
  const { agenda, now, language, limits, settings } = input;
  const plan: WidgetPlan = {
    agenda: buildWidgetAgenda(agenda, now.day),
    language,
    ritualSkin: limits.ritualWidgets ? settings.skin : null,
  };
  await Promise.allSettled([showLiveActivity(plan, input), showWidgets(plan, input)]);
}
