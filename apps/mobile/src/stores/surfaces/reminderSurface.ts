import { planReminders, type PlannedReminder, type ReminderWords } from '@journal/core';

import { t } from '@/i18n';
import { reminders } from '@/lib/services';

import { useReminderStore } from './reminderStore';
import type { SurfaceInput } from './surface';

/** What the system was last told in full, so that a save which changes no reminder costs no calls. */
let toldSignature = '';

function wordsFor({ kind, cycleIds }: PlannedReminder): ReminderWords {
  return {
    title: t(`reminders.words.${kind}.title`),
    body: t(`reminders.words.${kind}.body`, { count: cycleIds.length }),
  };
}

async function place(reminder: PlannedReminder): Promise<boolean> {
  const { cycleIds, fireAt, kind } = reminder;
  const cycleId = cycleIds.length === 1 ? (cycleIds[0] ?? null) : null;
  const answer = await reminders.schedule(cycleId, fireAt, kind, wordsFor(reminder)).catch(() => null);
  return answer?.status === 'scheduled';
}

async function cancelUnplanned(plan: PlannedReminder[]): Promise<boolean> {
  const planned = new Set(plan.map((reminder) => reminder.id));
  try {
    await reminders.cancel((await reminders.pendingIds()).filter((id) => !planned.has(id)));
    return true;
  } catch {
    return false;
  }
}

export async function reminderSurface({
  agenda,
  complete,
  fromScratch,
  now,
  settings,
  limits,
  language,
}: SurfaceInput): Promise<void> {
  const permission = await reminders.permission().catch(() => null);
  if (!permission) {
    toldSignature = '';
    return useReminderStore.setState({ failed: true });
  }
  const plan = planReminders(agenda, now, settings, limits);
  const signature = JSON.stringify([plan, permission, language, now.zone, complete]);
  if (signature === toldSignature && !fromScratch) return;
  toldSignature = '';

  // A stale reminder that cannot be cancelled must not keep the new ones from being placed.
  const tidy = !complete || (await cancelUnplanned(plan));
  // Android lists saved requests and not live alarms, so even the pending ones are placed again.
  const scheduled: PlannedReminder[] = [];
  for (const reminder of permission === 'granted' ? plan : []) {
    if (await place(reminder)) scheduled.push(reminder);
  }
  const failed = permission === 'granted' && scheduled.length < plan.length;
  if (tidy && !failed) toldSignature = signature;
  useReminderStore.setState({ permission, scheduled, failed });
}
