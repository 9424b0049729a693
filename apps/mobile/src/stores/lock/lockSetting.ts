import { lockAtStart, type LockEvidence, type LockStart, type Result } from '@journal/core';
import { LOCK_WAS_ON_SLOT, openSlot } from '@journal/storage';

import { deviceSecrets, disk } from '@/lib/services';

import { attemptWrite } from '../attempt';
import { useJournalStore } from '../journal/journalStore';
import { useSettingsStore } from '../settingsStore';

// Not tied to the device id: that is made anew when the keychain fails to answer, which must not lift the lock.
const SECRET_NAME = 'app-lock';
const wasOnSlot = openSlot(disk, LOCK_WAS_ON_SLOT);

function isFreshInstall(): boolean {
  const { decisions, deletedIds, faults } = useJournalStore.getState();
  const records = decisions.length + deletedIds.size + faults.length;
  return records === 0 && !useSettingsStore.getState().settings.onboarded;
}

/** Call it once the journal and the settings have loaded. */
export async function readLockSetting(): Promise<LockStart> {
  const [setting, wasOn] = await Promise.all([
    deviceSecrets.get(SECRET_NAME).then(
      (value): LockEvidence['setting'] => (value === 'on' ? 'on' : 'off'),
      () => 'unreadable' as const,
    ),
    wasOnSlot.read().catch(() => false),
  ]);
  return lockAtStart({ setting, wasOn, freshInstall: isFreshInstall() });
}

export function writeLockSetting(on: boolean): Promise<Result<void>> {
  return attemptWrite(async () => {
    await deviceSecrets.set(SECRET_NAME, on ? 'on' : 'off');
    // The keychain decides, so a full disk does not undo the change.
    await wasOnSlot.update(() => on).catch(() => undefined);
  });
}
