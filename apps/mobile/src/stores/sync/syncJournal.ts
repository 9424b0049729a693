import { accept, type Result } from '@journal/core';
import { openSlot, SYNC_PROGRESS_SLOT } from '@journal/storage';
import type { LocalJournal } from '@journal/sync';

import { disk } from '@/lib/services';

import { useDeviceStore } from '../deviceStore';
import { dropObsoleteDrafts } from '../drafts/draftStore';
import { decisionById, applyToStore, transact, useJournalStore } from '../journal/journalStore';
import { changeLibrary, useLibraryStore } from '../library/libraryStore';
import { withSurfacesPaused } from '../surfaces/followJournal';

function orThrow<T>(result: Result<T, string>): T {
  if (!result.ok) throw new Error(result.refusal.code);
  return result.value;
}

/** The stores, as sync and a restore merge into them. */
export function localJournal(): LocalJournal {
  return {
    deviceId: useDeviceStore.getState().deviceId,
    files: disk.files,
    progress: openSlot(disk, SYNC_PROGRESS_SLOT),
    view: () => ({ ...useJournalStore.getState(), ...useLibraryStore.getState() }),
    holds: (id) => decisionById(id) !== undefined || useJournalStore.getState().deletedIds.has(id),
    transact: async (task) => orThrow(await transact(async (transaction) => accept(await task(transaction)))),
    inBulk: withSurfacesPaused,

    applyToStore(written) {
      applyToStore(written);
      void dropObsoleteDrafts();
    },

    async changeLibrary(change) {
      orThrow(await changeLibrary((held) => accept(change(held))));
    },
  };
}
