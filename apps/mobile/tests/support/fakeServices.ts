import { countingIds, ManualClock, MemoryReminders } from '@journal/core/testing';
import { MemoryDisk } from '@journal/storage/testing';

import { resetAuthenticator } from './fakeAuthenticator';
import { createFakeBackupFiles, setSystemBackupFolder } from './fakeBackupFiles';
import { createFakeBilling, resetBilling } from './fakeBilling';
import { resetCalendar } from './fakeCalendar';
import { resetCloud } from './fakeCloud';
import { resetWidgets } from './fakeWidgets';

// Stands in for src/lib/services.ts: a phone that a test owns.

export { webCipher as cipher } from '@journal/backup/testing';
export * from './fakeAuthenticator';
export { systemBackupFolder } from './fakeBackupFiles';
export * from './fakeCalendar';
export * from './fakeCloud';
export * from './fakeWidgets';

const secrets = new Map();
const presenceListeners = new Set();
const reconnectListeners = new Set();

export const clock = new ManualClock();
export const disk = new MemoryDisk();
export const newId = countingIds();
export const reminders = new MemoryReminders(clock);
export const backupFiles = createFakeBackupFiles(disk);
export const billing = createFakeBilling(disk, clock);
export { yieldToUi as afterPaint } from '@journal/storage';
export const sweepSharedFiles = async () => undefined;
/** Screen tests put the real one here, which needs the native stand-ins. */
export const recorder = { recoverTake: async () => 'lost' };
export const recoverTake = (take, store) => recorder.recoverTake(take, store);
export const system = { languageTag: 'en-US' };
export const systemLanguageTag = () => system.languageTag;

export const deviceSecrets = {
  get: async (name) => secrets.get(name) ?? null,
  set: async (name, value) => void secrets.set(name, value),
  clear: () => secrets.clear(),
};

/** A test sets `restored` where the keychain came back with the data. */
export const installMark = {
  restored: false,
  read: async () => (installMark.restored ? 'restored' : 'placed'),
  place: async () => void (installMark.restored = false),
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

/** One entry for each caller that is keeping the screen on. */
export const wakeLocks = new Set();
export function keepAwake() {
  const lock = {};
  wakeLocks.add(lock);
  return () => void wakeLocks.delete(lock);
}

export const network = {
  onReconnect(listener) {
    reconnectListeners.add(listener);
    return () => reconnectListeners.delete(listener);
  },
  reconnect() {
    for (const listener of [...reconnectListeners]) listener();
  },
};

export function resetPhone() {
  for (const reset of [resetAuthenticator, resetBilling, resetCalendar, resetCloud, resetWidgets]) reset();
  clock.set('2027-01-06', '12:00', 'UTC');
  disk.reset();
  backupFiles.reset();
  setSystemBackupFolder(null);
  reminders.reset();
  secrets.clear();
  installMark.restored = false;
  wakeLocks.clear();
  system.languageTag = 'en-US';
}
