import type { Result } from '@journal/core';

import { cloud } from '@/lib/services';

import { attemptWrite } from '../attempt';
import { updateSettings, useSettingsStore } from '../settingsStore';
import type { SyncSession } from './syncSession';
import { useSyncStore } from './syncState';

export * from './syncState';

let current: { stopper: AbortController; session: SyncSession } | null = null;

function stop(): void {
  current?.stopper.abort();
  current = null;
}

function followSetting(): void {
  if (!useSettingsStore.getState().settings.cloudSync || !cloud.service) return stop();
  if (current) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run the engine's code at every start
  const { startSyncSession } = require('./syncSession') as typeof import('./syncSession');
  useSyncStore.setState(useSyncStore.getInitialState());
  const stopper = new AbortController();
  current = { stopper, session: startSyncSession(stopper.signal) };
}

/** The engine and the cloud's library are loaded only while sync is on. */
export function watchSync(): () => void {
  followSetting();
  const unsubscribe = useSettingsStore.subscribe(followSetting);
  return () => {
    unsubscribe();
    stop();
  };
}

/** The user's own request, so the system may ask for consent. The status tells how it went. */
export async function syncNow(): Promise<void> {
  if (!current) return;
  await cloud.askForAccess().catch(() => undefined);
  await current?.session.now();
}

/** Turning it off deletes nothing, here or in the cloud. */
export async function setCloudSync(cloudSync: boolean): Promise<Result<void>> {
  const saved = await updateSettings({ cloudSync });
  if (saved.ok) void syncNow();
  return saved;
}

/** Merges this journal with that of the account that the phone has now. */
export async function adoptCloudAccount(): Promise<Result<void>> {
  const forgotten = await attemptWrite(async () => current?.session.forgetAccount());
  if (forgotten.ok) await syncNow();
  return forgotten;
}
