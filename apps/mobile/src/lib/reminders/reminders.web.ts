import {
  reminderId,
  type Clock,
  type ReminderPermission,
  type Reminders,
  type ReminderWords,
} from '@journal/core';

const CHECK_EVERY_MS = 15_000;

async function currentPermission(): Promise<ReminderPermission> {
  if (typeof Notification === 'undefined') return 'unavailable';
  // Not `Notification.permission`, which holds up the page while it asks the browser.
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A page cannot schedule anything, so it watches the clock for as long as its tab is open. */
export function createReminders(clock: Clock): Reminders {
  const pending = new Map<string, { cycleId: string | null; words: ReminderWords }>();
  let tapListener: ((cycleId: string | null) => void) | null = null;

  function show(cycleId: string | null, { title, body }: ReminderWords): void {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      tapListener?.(cycleId);
    };
  }

  setInterval(() => {
    const nowId = reminderId(clock.now());
    for (const [id, { cycleId, words }] of pending) {
      if (id > nowId) continue;
      pending.delete(id);
      show(cycleId, words);
    }
  }, CHECK_EVERY_MS);

  return {
    worksWhileClosed: false,
    permission: currentPermission,
    async requestPermission() {
      if ((await currentPermission()) === 'undetermined') await Notification.requestPermission();
      return currentPermission();
    },
    async schedule(cycleId, fireAt, _kind, words) {
      if ((await currentPermission()) !== 'granted') return { status: 'denied' };
      const id = reminderId(fireAt);
      pending.set(id, { cycleId, words });
      return { status: 'scheduled', id };
    },
    async cancel(ids) {
      for (const id of ids) pending.delete(id);
    },
    pendingIds: async () => [...pending.keys()],
    sendNow: async (words) => show(null, words),
    onTap(listener) {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
  };
}
