import {
  callCloud,
  CloudError,
  createEngine,
  createSchedule,
  isWholePass,
  isWorthRetrying,
  type Backlog,
} from '@journal/sync';

import { appPresence, cloud, network } from '@/lib/services';

import { createAccountGuard } from './accountGuard';
import { watchedJournal } from './localChanges';
import { useSyncStore, type SyncFault, type SyncState } from './syncState';
import { createSyncTimes } from './syncTimes';

export interface SyncSession {
  now(): Promise<void>;
  /** Lets the next pass go on with the account that sync has paused at. */
  adoptAccount(): Promise<void>;
  /** Lets the next pass remove the damaged files that the last one counted. */
  discardDamaged(): void;
}

/** Syncs now, and after every change, return to the app and new connection, until `signal` ends it. */
export function startSyncSession(signal: AbortSignal, justTurnedOn: boolean): SyncSession {
  const { local, onChange } = watchedJournal();
  const engine = createEngine(local, signal);
  const accounts = createAccountGuard(local.deviceId, justTurnedOn);
  const times = createSyncTimes(local.deviceId, show);

  function show(state: Partial<SyncState>): void {
    if (!signal.aborted) useSyncStore.setState(state);
  }

  async function pass(): Promise<Backlog | SyncFault> {
    await times.load();
    const connection = await callCloud(() => cloud.connect());
    const question = await accounts.check(connection.account);
    if (question) return question;
    await times.noteAccount(connection.account);
    // iCloud connects without a network, so only a finished pass shows that it can be reached.
    if (useSyncStore.getState().fault !== 'unreachable') show({ fault: null });

    const backlog = await engine(connection.folder, () => connection.isCurrent());
    const allSent = !backlog.sending && !useSyncStore.getState().changed;
    if (!signal.aborted) await times.notePass({ whole: isWholePass(backlog), allSent });
    return backlog;
  }

  const schedule = createSchedule(async () => {
    show({ running: true, changed: false });
    const end = await pass().catch((error: unknown) =>
      error instanceof CloudError ? error.fault : 'unsaved',
    );
    if (typeof end === 'string') {
      show({ running: false, fault: end });
      return end === 'unavailable' ? 'done' : 'again';
    }
    show({ running: false, fault: null, backlog: end });
    return isWorthRetrying(end) ? 'again' : 'done';
  }, signal);

  function listen(): void {
    const stops = [
      onChange(() => {
        show({ changed: true });
        void times.noteUnsent();
        schedule.soon();
      }),
      // Timers stop in the background, so a change that still waits leaves at once.
      appPresence.onChange((presence) => {
        if (presence === 'active' || useSyncStore.getState().changed) void schedule.now();
      }),
      network.onReconnect(() => void schedule.now()),
      cloud.onChange(() => schedule.soon()),
    ];
    signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  }

  // Sync may have been turned off again while this module loaded.
  if (!signal.aborted) listen();
  if (justTurnedOn) void times.noteTurnedOn();
  void schedule.now();

  return {
    now: () => schedule.now(),
    adoptAccount: () => accounts.adopt(),
    discardDamaged: () => engine.discardDamaged(),
  };
}
