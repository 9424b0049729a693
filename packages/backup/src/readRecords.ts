import type { JournalRecord } from '@journal/core';
import type { LocalJournal } from '@journal/sync/merge';

/** Leaves out a record that cannot be read, which must not keep the others out of a backup. */
export async function readRecords(local: LocalJournal, ids: string[]): Promise<JournalRecord[]> {
  const records = await local.transact((transaction) =>
    transaction
      .readMany(ids)
      .catch(() => Promise.all(ids.map((id) => transaction.read(id).catch(() => null)))),
  );
  return records.filter((record) => record !== null);
}
