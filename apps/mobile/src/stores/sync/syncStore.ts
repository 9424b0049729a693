import type { Result } from '@journal/core';

import { cloud } from '@/lib/services';

import { attemptWrite } from '../attempt';
import { updateSettings, useSettingsStore } from '../settingsStore';
import type { SyncSession } from './syncSession';
import { useSyncStore } from './syncState';

export * from './syncState';

let current: { stopper: AbortController; session: Promise<SyncSession> } | null = null;

function stop(): void {
  current?.stopper.abort();
  current = null;
}

function followSetting(justTurnedOn: boolean): void {
  const wanted = useSettingsStore.getState().settings.cloudSync && cloud.service !== null;
  if (wanted === (current !== null)) return;
  useSyncStore.setState(useSyncStore.getInitialState());
  if (!wanted) return stop();
  const stopper = new AbortController();
  const session = import('./syncSession').then(({ startSyncSession }) =>
    startSyncSession(stopper.signal, justTurnedOn),
  );
  current = { stopper, session };
}

/** The engine and the cloud's library are loaded only while sync is on. */
export function watchSync(): () => void {
  followSetting(false);
  const unsubscribe = useSettingsStore.subscribe(() => followSetting(true));
  return () => {
    unsubscribe();
    stop();
  };
}

/** The user's own request, so the system may ask for consent. The status tells how it went. */
export async function syncNow(): Promise<void> {
  if (!current) return;
  await cloud.askForAccess().catch(() => undefined);
  await (await current?.session)?.now();
}

/** Turning it off deletes nothing, here or in the cloud. */
export async function setCloudSync(cloudSync: boolean): Promise<Result<void>> {
  const saved = await updateSettings({ cloudSync });
  if (saved.ok) void syncNow();
  return saved;
}

/** Merges this journal with that of the account that sync has paused at. */
export async function adoptCloudAccount(): Promise<Result<void>> {
  const adopted = await attemptWrite(async () => (await current?.session)?.adoptAccount());
  if (adopted.ok) await syncNow();
  return adopted;
}

/** For files that no device can replace. The status tells whether they went. */
export function discardDamagedCloudFiles(): Promise<Result<void>> {
  return attemptWrite(async () => {
    (await current?.session)?.discardDamaged();
    await syncNow();
  });
}
