import { isTombstone, type JournalRecord, type StoredDecision, type Tombstone } from '@journal/core';
import { chunk } from 'es-toolkit/array/chunk';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isGood, parseRow } from './copies';
import { CHUNK_SIZE } from './loadRecords';
import { entryOf, type Entry } from './recordFiles';
import type { RecordTable } from './recordTable';
import { addsContent, fitsInRow, isOverLimit } from './sizeLimit';
import { RecordTooLargeError } from '../codec';
import { recordKey } from '../keys';
import { retryOnReserve } from '../reserve';
import { UnreadableError } from '../storedText';

export interface MergeOutcome {
  /** As they are now stored. A record that brought nothing is left out. */
  written: JournalRecord[];
  failedIds: string[];
}

/** What a task may do while it has the journal to itself. Each call but `merge` rejects where storage fails. */
export interface Transaction {
  /** Null where there is no such record. Falls back on spares, and rejects where no copy can be read. */
  read(id: string): Promise<JournalRecord | null>;
  /** Quicker for copying records out, since it looks at a spare only where the row fails. Not a basis for a write. */
  readMany(ids: string[]): Promise<(JournalRecord | null)[]>;
  /** A user's own change, given back as it is stored. One that adds to a record past the size limit is refused. */
  write(decision: StoredDecision): Promise<JournalRecord>;
  /** For new decisions. */
  writeMany(decisions: StoredDecision[]): Promise<void>;
  erase(tombstone: Tombstone): Promise<void>;
  /** Takes in records from the cloud or a backup, of any size, also where the copy here is damaged. */
  merge(records: JournalRecord[]): Promise<MergeOutcome>;
}

async function readRows(table: RecordTable, ids: string[]): Promise<Map<string, string | null>> {
  const rows = new Map<string, string | null>();
  for (const keys of chunk(ids.map(recordKey), CHUNK_SIZE))
    for (const [key, text] of await table.disk.keyValue.multiGet(keys).catch(() => [])) rows.set(key, text);
  return rows;
}

async function readMany(table: RecordTable, ids: string[]): Promise<(JournalRecord | null)[]> {
  const rows = await readRows(table, ids);
  const records: (JournalRecord | null)[] = [];
  for (const id of ids) {
    const row = parseRow(id, rows.get(recordKey(id)) ?? null);
    records.push(isGood(row) && !table.recovered.has(id) ? row.value : await table.read(id));
  }
  return records;
}

async function writeChange(table: RecordTable, decision: StoredDecision): Promise<JournalRecord> {
  const adds = async (): Promise<boolean> => addsContent(await table.read(decision.id), decision);
  try {
    return await table.write(decision, async (text) => {
      if (isOverLimit(text) && (await adds())) throw new RecordTooLargeError();
    });
  } catch (error) {
    if (error instanceof UnreadableError || (await adds())) throw error;
    return retryOnReserve(table.disk, () => table.write(decision), error);
  }
}

async function writeNew(table: RecordTable, decisions: StoredDecision[]): Promise<void> {
  for (const some of chunk(decisions, CHUNK_SIZE)) {
    const entries = some.map((decision) => entryOf(decision, (table.writes.get(decision.id) ?? 0) + 1));
    if (entries.some(({ text }) => isOverLimit(text))) throw new RecordTooLargeError();
    await table.insert(entries);
  }
}

async function erase(table: RecordTable, tombstone: Tombstone): Promise<void> {
  const write = (): Promise<unknown> => table.write(tombstone);
  await write().catch((error: unknown) => {
    if (error instanceof UnreadableError) throw error;
    return retryOnReserve(table.disk, write, error).catch(() => table.eraseToMakeRoom(tombstone));
  });
  await table.spares.flush(tombstone.id);
}

/** Null where the record brought nothing. */
async function mergeOne(table: RecordTable, arrived: JournalRecord): Promise<JournalRecord | null> {
  const held = await table.read(arrived.id).catch(() => null);
  if (isEqual(held, arrived)) return null;
  const merged = held ? table.merge(held, arrived) : arrived;
  if (isEqual(held, merged)) return null;
  if (!isTombstone(merged)) return table.write(merged);
  await erase(table, merged);
  return merged;
}

async function mergeAll(table: RecordTable, records: JournalRecord[]): Promise<MergeOutcome> {
  const unseen = records.filter((record) => !isTombstone(record) && table.isNew(record.id));
  const rows = await readRows(
    table,
    unseen.map(({ id }) => id),
  );
  const fresh = new Map<JournalRecord, Entry>();
  for (const record of unseen) {
    const key = recordKey(record.id);
    const entry = entryOf(record, 1);
    if (rows.get(key) === null && fitsInRow(entry.text)) fresh.set(record, entry);
    // A second record of this id is merged with the first.
    rows.delete(key);
  }
  // If the batch fails, its records are tried one by one.
  if (fresh.size > 0) await table.insert([...fresh.values()]).catch(() => fresh.clear());

  const outcome: MergeOutcome = { written: [...fresh.keys()], failedIds: [] };
  for (const record of records) {
    if (fresh.has(record)) continue;
    const known = table.writes.has(record.id);
    try {
      const merged = await mergeOne(table, record);
      // Part of a failed batch may be stored already, and is still news to the caller.
      const news = merged ?? (known ? null : await table.read(record.id));
      if (news) outcome.written.push(news);
    } catch {
      outcome.failedIds.push(record.id);
    }
  }
  return outcome;
}

export function transactionOn(table: RecordTable): Transaction {
  return {
    read: (id) => table.read(id),
    readMany: (ids) => readMany(table, ids),
    write: (decision) => writeChange(table, decision),
    writeMany: (decisions) => writeNew(table, decisions),
    erase: (tombstone) => erase(table, tombstone),
    merge: (records) => mergeAll(table, records),
  };
}
