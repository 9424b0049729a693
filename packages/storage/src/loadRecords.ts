import type { JournalRecord } from '@journal/core';

import { decode, encode, type Decoded, type Versioned } from './codec';
import { RECORD_FORMAT } from './formats';
import { idOfRecordKey, isRecordKey, recordKey, SLOT_FOLDER } from './keys';
import type { Disk } from './ports';
import { chunksOf } from './queue';
import { readSpare, setAside } from './spares';

export interface LoadFault {
  id: string;
  cause: 'damaged' | 'newer' | 'unreadable';
}

export interface LoadReport {
  /** Records that are missing from the journal. Their bytes and media are untouched. */
  faults: LoadFault[];
  /** Records that came back from their spare copies. */
  restoredIds: string[];
}

// One multiGet of thousands of keys takes quadratic time.
export const CHUNK_SIZE = 200;

export function decodeRecord(id: string, text: string): Decoded<JournalRecord> {
  const decoded = decode(RECORD_FORMAT, text);
  return decoded.state === 'ok' && decoded.value.id !== id ? { state: 'damaged' } : decoded;
}

/** Hands over each record as it is read, so that the stored text is never all in memory. */
export async function loadRecords(
  { keyValue, files }: Disk,
  keep: (entry: Versioned<JournalRecord>) => void,
): Promise<LoadReport> {
  const report: LoadReport = { faults: [], restoredIds: [] };

  async function restore(id: string, damagedText: string | null): Promise<void> {
    try {
      const spare = await readSpare(files, id);
      if (spare?.state !== 'ok') {
        if (spare || damagedText !== null) report.faults.push({ id, cause: spare?.state ?? 'damaged' });
        return;
      }
      if (damagedText !== null) await setAside(files, id, damagedText);
      await keyValue.setItem(recordKey(id), encode(RECORD_FORMAT, spare));
      keep(spare);
      report.restoredIds.push(id);
    } catch {
      report.faults.push({ id, cause: 'unreadable' });
    }
  }

  // One bad row fails a whole multiGet, so the rest of its chunk is then read key by key.
  async function readSingly(keys: string[]): Promise<[string, string | null][]> {
    const rows: [string, string | null][] = [];
    for (const key of keys) {
      await keyValue.getItem(key).then(
        (text) => rows.push([key, text]),
        () => report.faults.push({ id: idOfRecordKey(key), cause: 'unreadable' }),
      );
    }
    return rows;
  }

  // Without the folders, a wiped store cannot be told from an empty one.
  const listing = files.folders().catch(() => {
    report.faults.push({ id: '', cause: 'unreadable' });
    return [];
  });
  const keys = (await keyValue.getAllKeys()).filter(isRecordKey);
  for (const chunk of chunksOf(keys, CHUNK_SIZE)) {
    for (const [key, text] of await keyValue.multiGet(chunk).catch(() => readSingly(chunk))) {
      const id = idOfRecordKey(key);
      const decoded = decodeRecord(id, text ?? '');
      if (decoded.state === 'ok') keep(decoded);
      else if (decoded.state === 'newer') report.faults.push({ id, cause: 'newer' });
      else await restore(id, text ?? '');
    }
  }

  const stored = new Set(keys);
  for (const folder of await listing) {
    if (folder !== SLOT_FOLDER && !stored.has(recordKey(folder))) await restore(folder, null);
  }
  return report;
}
