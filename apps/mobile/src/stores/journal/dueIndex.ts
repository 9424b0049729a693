import { addDays, UPCOMING_DAYS, type Decision } from '@journal/core';
import { DUE_INDEX_SLOT, dueIndexOf, idsDueBy, openSlot, readRecords } from '@journal/storage';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { clock, disk } from '@/lib/services';

import { showPartOfJournal, useJournalStore } from './journalStore';

/** A smaller journal loads whole in about the time that its index would take. */
const INDEXED_FROM = 200;

const slot = openSlot(disk, DUE_INDEX_SLOT);
let indexed: readonly Decision[] | null = null;

/**
 * Loads only what Today shows, from the records themselves. The index just says which, so a stale one can leave a
 * row out until the whole journal follows, and nothing worse. Gives false where there is nothing to show early.
 */
export async function loadDueDecisions(): Promise<boolean> {
  const ids = idsDueBy(await slot.read(), addDays(clock.now().day, UPCOMING_DAYS));
  const records = await readRecords(disk, ids);
  // A record that is gone means a wipe or a restore, which only the whole load can sort out.
  return records.length === ids.length && showPartOfJournal(records);
}

export async function saveDueIndex(): Promise<void> {
  const { decisions, partial } = useJournalStore.getState();
  if (partial || decisions === indexed) return;
  const index = dueIndexOf(decisions.length >= INDEXED_FROM ? decisions : []);
  await slot.update((held) => (isEqual(held, index) ? held : index));
  indexed = decisions;
}
