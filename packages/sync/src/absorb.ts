import type { JournalRecord, Library } from '@journal/core';

import { mergeLibraries } from './merge/library';
import type { LocalJournal } from './ports';
import { summarizeLibrary } from './summaries';

/** Decision ids. One that brought nothing new is in none of the lists. */
export interface AbsorbResult {
  added: string[];
  changed: string[];
  failed: string[];
}

/**
 * Merges records from the cloud or a backup with what is stored at that moment, in one transaction. One that
 * cannot be stored does not keep the others out.
 */
export function absorbRecords(local: LocalJournal, arrived: JournalRecord[]): Promise<AbsorbResult> {
  return local.transact(async (transaction) => {
    const { written, failedIds: failed } = await transaction.merge(arrived);
    const ids = written.map(({ id }) => id);
    const result = {
      added: ids.filter((id) => !local.holds(id)),
      changed: ids.filter((id) => local.holds(id)),
      failed,
    };
    if (written.length > 0) local.applyToStore(written);
    return result;
  });
}

/** Whether the library changed. Rejects where it cannot be stored. */
export async function absorbLibrary(local: LocalJournal, arrived: Library): Promise<boolean> {
  let changed = false;
  await local.changeLibrary((held) => {
    const merged = mergeLibraries(held, arrived);
    changed = summarizeLibrary(merged) !== summarizeLibrary(held);
    return changed ? merged : held;
  });
  return changed;
}
