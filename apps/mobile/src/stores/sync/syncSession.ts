import { openSlot, SYNC_SLOT, type SyncMark } from '@journal/storage';
import { CloudError, createEngine, createSchedule, withinTime, type Backlog } from '@journal/sync';

import { appPresence, clock, cloud, disk, network } from '@/lib/services';

import { watchedJournal } from './localChanges';
import { useSyncStore, type SyncFault, type SyncState } from './syncState';

export interface SyncSession {
  now(): Promise<void>;
  /** Lets the next pass take whichever account the phone has. */
  forgetAccount(): Promise<void>;
}

/** Trying again cannot help with these. The user has to act, and coming back to the app starts a pass. */
const LASTING: readonly SyncFault[] = ['unavailable', 'signed-out', 'other-account'];

const slot = openSlot(disk, SYNC_SLOT);

const isWaiting = ({ sending, receiving, unsaved }: Backlog): boolean => sending || receiving || unsaved;

/** Syncs now, and after every change, return to the app and new connection, until `signal` ends it. */
export function startSyncSession(signal: AbortSignal): SyncSession {
  const { local, onChange: onLocalChange } = watchedJournal();
  const engine = createEngine(local, signal);

  function show(state: Partial<SyncState>): void {
    if (!signal.aborted) useSyncStore.setState(state);
  }

  async function mark(changes?: Partial<SyncMark>): Promise<SyncMark> {
    const { deviceId } = local;
    const marked = await slot.update((held) => {
      const own = held.deviceId === deviceId ? held : { ...SYNC_SLOT.initial, deviceId };
      return changes ? { ...own, ...changes } : own;
    });
    show({ syncedAt: marked.syncedAt });
    return marked;
  }

  async function pass(): Promise<Backlog | SyncFault> {
    const known = await mark();
    const { account, folder } = await withinTime(cloud.connect());
    // It may be someone else's, and a merge cannot be undone.
    if (known.account && known.account !== account) return 'other-account';
    if (!known.account) await mark({ account });
    show({ fault: null });

    const backlog = await engine(folder);
    if (!isWaiting(backlog)) await mark({ syncedAt: clock.now().instant });
    return backlog;
  }

  const schedule = createSchedule(async () => {
    show({ running: true, changed: false });
    const end = await pass().catch((error: unknown) =>
      error instanceof CloudError ? error.fault : 'unsaved',
    );
    if (typeof end === 'string') {
      show({ running: false, fault: end });
      return LASTING.includes(end) ? 'done' : 'again';
    }
    show({ running: false, backlog: end });
    return isWaiting(end) ? 'again' : 'done';
  }, signal);

  const stops = [
    onLocalChange(() => {
      show({ changed: true });
      schedule.soon();
    }),
    // Timers stop in the background, so a change that still waits leaves at once.
    appPresence.onChange((presence) => {
      if (presence === 'active' || useSyncStore.getState().changed) void schedule.now();
    }),
    network.onReconnect(() => void schedule.now()),
  ];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  void schedule.now();

  return {
    now: () => schedule.now(),
    forgetAccount: async () => void (await mark({ account: null, syncedAt: null })),
  };
}
