import { selectSyncStatus, syncNow, useSyncStore } from '@/stores/sync/syncStore';

import { launch, quit, settle } from './app';
import { disk } from './fakeServices';

export const status = () => selectSyncStatus(useSyncStore.getState());

export async function until(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 5));
}

export async function launchSyncing(decisions = [], pro = false) {
  await launch({ decisions, pro, settings: { cloudSync: true } });
  await syncNow();
  await settle();
}

/** Takes a system backup. The result ends the app and puts the backup back, leaving the keychain as it is. */
export async function backUpPhone() {
  await settle();
  const [values, folders] = [new Map(disk.values), [...disk.folders].map(([id, files]) => [id, [...files]])];
  return async () => {
    await quit();
    disk.reset();
    for (const [key, text] of values) disk.values.set(key, text);
    for (const [id, files] of folders) disk.folders.set(id, new Map(files));
  };
}
