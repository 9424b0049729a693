import { accept, type Library, type Result } from '@journal/core';
import type { LocalJournal } from '@journal/sync';

import { disk } from '@/lib/services';

import { useDeviceStore } from '../deviceStore';
import { dropObsoleteDrafts } from '../drafts/draftStore';
import { decisionById, applyToStore, transact, useJournalStore } from '../journal/journalStore';
import { changeLibrary, useLibraryStore } from '../library/libraryStore';
import { withSurfacesPaused } from '../surfaces/followJournal';

let remembering = false;
let mergedLibrary: Library | null = null;

function orThrow<T>(result: Result<T, string>): T {
  if (!result.ok) throw new Error(result.refusal.code);
  return result.value;
}

/** The stores, as the sync engine sees them. */
export function localJournal(): LocalJournal {
  return {
    deviceId: useDeviceStore.getState().deviceId,
    files: disk.files,
    view: () => ({ ...useJournalStore.getState(), ...useLibraryStore.getState() }),
    holds: (id) => decisionById(id) !== undefined || useJournalStore.getState().deletedIds.has(id),
    transact: async (task) => orThrow(await transact(async (transaction) => accept(await task(transaction)))),
    inBulk: withSurfacesPaused,

    applyToStore(written) {
      remembering = true;
      try {
        applyToStore(written);
      } finally {
        remembering = false;
      }
      void dropObsoleteDrafts();
    },

    async changeLibrary(change) {
      orThrow(
        await changeLibrary((held) => {
          mergedLibrary = change(held);
          return accept(mergedLibrary);
        }),
      );
    },
  };
}

/** Tells of changes made on this device, and not of those that sync brought. */
export function onLocalChange(listener: () => void): () => void {
  const stops = [
    useJournalStore.subscribe(
      (now, before) => now.decisions !== before.decisions && !remembering && listener(),
    ),
    useLibraryStore.subscribe(({ library }) => library !== mergedLibrary && listener()),
  ];
  return () => stops.forEach((stop) => stop());
}
