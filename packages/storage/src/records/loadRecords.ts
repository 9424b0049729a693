import type { JournalRecord } from '@journal/core';
import { chunk } from 'es-toolkit/array/chunk';

import { readCopies } from './copies';
import { writeOfFile } from './recordFiles';
import type { RecordTable } from './recordTable';
import { decode, type Versioned } from '../codec';
import { RECORD_FORMAT } from '../formats';
import { idOfRecordKey, isDecisionFolder, isRecordKey, recordKey } from '../keys';
import type { Disk, KeyValueStore } from '../ports';
import { isSetAsideName, type FaultCause } from '../storedText';

export interface LoadFault {
  /** Empty where the folders could not be listed, so that any record may be missing. */
  id: string;
  /** `missing` is a folder with photos or voice, and no copy of its record. */
  cause: FaultCause | 'missing';
}

export interface LoadReport {
  /** Records that are missing from the journal. Their bytes and media are untouched. */
  faults: LoadFault[];
  /** Records that came back from their spare copies. */
  restoredIds: string[];
}

// One multiGet of thousands of keys takes quadratic time.
export const CHUNK_SIZE = 200;

/** Hands over each good row as it is read, so that the stored text is never all in memory. Skips the others. */
async function readGoodRows(
  keyValue: KeyValueStore,
  keys: string[],
  keep: (entry: Versioned<JournalRecord>) => void,
): Promise<void> {
  // One bad row fails a whole multiGet, so the rest of its chunk is then read key by key.
  const readSingly = (some: string[]): Promise<(readonly [string, string | null])[]> =>
    Promise.all(some.map(async (key) => [key, await keyValue.getItem(key).catch(() => null)] as const));

  const read = (some: string[] = []): ReturnType<KeyValueStore['multiGet']> =>
    some.length > 0 ? keyValue.multiGet(some).catch(() => readSingly(some)) : Promise.resolve([]);

  const chunks = chunk(keys, CHUNK_SIZE);
  let reading = read(chunks[0]);
  for (let next = 1; next <= chunks.length; next++) {
    const rows = await reading;
    // The database reads the next chunk on its own thread while this one is parsed.
    reading = read(chunks[next]);
    for (const [key, text] of rows) {
      const decoded = decode(RECORD_FORMAT, text ?? '');
      if (decoded.state === 'ok' && decoded.value.id === idOfRecordKey(key)) keep(decoded);
    }
  }
}

/** For showing some records ahead of the load. Leaves out any whose row is not good. */
export async function readRecords({ keyValue }: Disk, ids: string[]): Promise<JournalRecord[]> {
  const records: JournalRecord[] = [];
  await readGoodRows(keyValue, ids.map(recordKey), ({ value }) => records.push(value));
  return records;
}

/** Writes nothing. A record without a good row is read from its files, and left to be mended. */
export async function loadRecords(
  table: RecordTable,
  keep: (record: JournalRecord) => void,
): Promise<LoadReport> {
  const { disk, writes } = table;
  const [allKeys, folders] = await Promise.all([
    disk.keyValue.getAllKeys(),
    disk.files.folders().catch(() => null),
  ]);
  const keys = allKeys.filter(isRecordKey);
  await readGoodRows(disk.keyValue, keys, ({ write, value }) => {
    writes.set(value.id, write);
    keep(value);
  });

  // Without the folders, a wiped store cannot be told from an empty one.
  const report: LoadReport = { faults: folders ? [] : [{ id: '', cause: 'unreadable' }], restoredIds: [] };
  const rowIds = writes.size < keys.length ? keys.map(idOfRecordKey) : [];
  const others = [...rowIds, ...(folders ?? []).filter(isDecisionFolder)].filter((id) => !writes.has(id));
  for (const id of new Set(others)) {
    const { value, whole, files, names, recovered, fault } = await readCopies(disk, id, table.merge);
    if (value) {
      writes.set(id, whole?.write ?? Math.max(0, ...[...files.keys()].map(writeOfFile)));
      keep(value);
      if (recovered) report.restoredIds.push(id);
    } else if (fault || names?.some((name) => !isSetAsideName(name))) {
      report.faults.push({ id, cause: fault ?? 'missing' });
    }
  }

  for (const id of report.restoredIds)
    for (const ids of [table.recovered, table.spares.unsettled]) ids.add(id);
  table.faulty = folders && new Set(report.faults.map(({ id }) => id));
  return report;
}
