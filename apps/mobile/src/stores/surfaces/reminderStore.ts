import type { PlannedReminder, ReminderPermission } from '@journal/core';
import { create } from 'zustand';

import { t } from '@/i18n';
import { reminders } from '@/lib/services';

interface ReminderState {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  worksWhileClosed: boolean;
  /** What the system has accepted, in order of time. */
  scheduled: PlannedReminder[];
  /** The system turned down part of the plan. It is tried again on the next foreground or save. */
  failed: boolean;
  /** A tapped reminder that has not been followed yet. `cycleId` is null where it covered several. */
  tapped: { cycleId: string | null } | null;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  worksWhileClosed: reminders.worksWhileClosed,
  scheduled: [],
  failed: false,
  tapped: null,
}));

export async function askForReminders(): Promise<ReminderPermission> {
  const permission = await reminders.requestPermission().catch((): ReminderPermission => 'unavailable');
  useReminderStore.setState({ permission });
  return permission;
}

export async function sendTestReminder(): Promise<boolean> {
  if ((await askForReminders()) !== 'granted') return false;
  return reminders
    .sendNow({ title: t('reminders.words.test.title'), body: t('reminders.words.test.body') })
    .then(
      () => true,
      () => false,
    );
}

export function watchReminderTaps(): () => void {
  return reminders.onTap((cycleId) => useReminderStore.setState({ tapped: { cycleId } }));
}

export function clearReminderTap(): void {
  useReminderStore.setState({ tapped: null });
}
