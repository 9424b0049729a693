import { countingIds, ManualClock, MemoryReminders } from '@journal/core/testing';
import { MemoryDisk } from '@journal/storage/testing';

import { createTestBilling } from '@/lib/testBilling';

// Stands in for src/lib/services.ts: a phone that a test owns.

const secrets = new Map();
const presenceListeners = new Set();

export const clock = new ManualClock();
export const disk = new MemoryDisk();
export const newId = countingIds();
export const reminders = new MemoryReminders(clock);
export const billing = createTestBilling(disk, clock);
export const system = { languageTag: 'en-US' };
export const systemLanguageTag = () => system.languageTag;

export const deviceSecrets = {
  get: async (name) => secrets.get(name) ?? null,
  set: async (name, value) => void secrets.set(name, value),
  clear: () => secrets.clear(),
};

export const appPresence = {
  onChange(listener) {
    presenceListeners.add(listener);
    return () => presenceListeners.delete(listener);
  },
  become(presence) {
    for (const listener of [...presenceListeners]) listener(presence);
  },
};

export function resetPhone() {
  clock.set('2027-01-06', '12:00', 'UTC');
  disk.reset();
  reminders.reset();
  secrets.clear();
  system.languageTag = 'en-US';
}
