import type { Instant } from '@journal/core';
import { onDevice, openSlot, SYNC_SLOT, type SyncMark } from '@journal/storage';

import { clock, disk } from '@/lib/services';

export interface SyncTimes {
  /** When a pass last left nothing out. */
  syncedAt: Instant | null;
  unsentSince: Instant | null;
}

/** No call rejects: sync goes on where these cannot be stored. */
interface SyncTimesLog {
  load(): Promise<void>;
  noteAccount(account: string): Promise<void>;
  noteTurnedOn(): Promise<void>;
  noteUnsent(): Promise<void>;
  notePass(outcome: { whole: boolean; allSent: boolean }): Promise<void>;
}

const slot = openSlot(disk, SYNC_SLOT);

export function createSyncTimes(deviceId: string, show: (times: SyncTimes) => void): SyncTimesLog {
  const loaded = slot.read();
  let mark: SyncMark | undefined;

  async function change(
    changesTo: (held: SyncMark, now: Instant) => Partial<SyncMark> | null,
  ): Promise<void> {
    const stored = await loaded;
    const held = mark ?? onDevice(deviceId, stored, { syncedAt: null });
    const changes = changesTo(held, clock.now().instant);
    const next = (mark = { ...held, ...changes });
    show({ syncedAt: next.syncedAt, unsentSince: next.unsentSince ?? null });
    if (changes) await slot.update(() => next).catch(() => undefined);
  }

  return {
    load: () => change(() => null),
    noteAccount: (account) =>
      change((held) => (held.account === account ? null : { account, syncedAt: null })),
    noteTurnedOn: () => change((_, now) => ({ unsentSince: now })),
    noteUnsent: () => change((held, now) => (held.unsentSince ? null : { unsentSince: now })),
    notePass: ({ whole, allSent }) =>
      change((held, now) => ({
        syncedAt: whole ? now : held.syncedAt,
        unsentSince: allSent ? null : (held.unsentSince ?? now),
      })),
  };
}
