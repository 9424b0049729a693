import type { Library } from '@journal/core';
import type { LocalJournal } from '@journal/sync';

import { localJournal } from './syncJournal';
import { useJournalStore } from '../journal/journalStore';
import { useLibraryStore } from '../library/libraryStore';

interface WatchedJournal {
  /** What is written through this one does not count as a change. */
  local: LocalJournal;
  onChange(this: void, listener: () => void): () => void;
}

/** Tells changes made on this device from those that sync brought. */
export function watchedJournal(): WatchedJournal {
  const journal = localJournal();
  let applying = false;
  let mergedLibrary: Library | null = null;

  return {
    local: {
      ...journal,
      changeLibrary: (change) => journal.changeLibrary((held) => (mergedLibrary = change(held))),
      applyToStore(written) {
        applying = true;
        try {
          journal.applyToStore(written);
        } finally {
          applying = false;
        }
      },
    },

    onChange(listener) {
      const stops = [
        useJournalStore.subscribe(
          (now, before) => now.decisions !== before.decisions && !applying && listener(),
        ),
        useLibraryStore.subscribe(({ library }) => library !== mergedLibrary && listener()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
