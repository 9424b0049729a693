import { isTombstone, type JournalRecord } from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isRecordFile, isRowFile, writeOfFile, type Entry } from './recordFiles';
import { RECORD_FORMAT } from '../formats';
import { recordKey } from '../keys';
import type { Disk } from '../ports';
import { copyOf, faultAmong, readCopy, type Copy, type FaultCause } from '../storedText';

/** Joins two copies of one record without losing from either. It is sync's rule, handed in by the app. */
export type MergeRecords = (a: JournalRecord, b: JournalRecord) => JournalRecord;

type RecordCopy = Copy<JournalRecord>;

/** All that this device holds of one record. */
export interface Copies {
  row: RecordCopy;
  /** By name, the latest write first. */
  files: Map<string, RecordCopy>;
  /** Everything in the folder. Null where it could not be listed. */
  names: string[] | null;
  /** The copies that could be read, merged. */
  value: JournalRecord | null;
  /** The copy that already holds `value`, if one does. */
  whole: Entry | null;
  /** The main copy was lost or behind, so `value` comes from a spare. */
  recovered: boolean;
  /** Why there is no value. Null also where nothing was ever stored. */
  fault: FaultCause | null;
}

export const isGood = (copy: RecordCopy | undefined): copy is Entry => copy?.state === 'ok';

function ofRecord(id: string, copy: RecordCopy): RecordCopy {
  return isGood(copy) && copy.value.id !== id ? { state: 'damaged', text: copy.text } : copy;
}

export const parseRow = (id: string, text: string | null): RecordCopy =>
  ofRecord(id, copyOf(RECORD_FORMAT, text));

export async function readRow({ keyValue }: Disk, id: string): Promise<RecordCopy> {
  return ofRecord(id, await readCopy(RECORD_FORMAT, () => keyValue.getItem(recordKey(id))));
}

/** Gives back `held` itself where `other` adds nothing. A merge also sorts, so both sides of the test are merged. */
export function mergeInto(held: JournalRecord, other: JournalRecord, merge: MergeRecords): JournalRecord {
  const merged = merge(held, other);
  return isEqual(merged, held) || isEqual(merged, merge(held, held)) ? held : merged;
}

/** A delete writes its spare first. Beside the live copies that it had yet to replace, it never took place. */
function withoutUnfinishedDelete(main: Entry, spares: Entry[]): Entry[] {
  const live = spares.filter(({ value }) => !isTombstone(value));
  return live.length > 0 ? live : spares.filter(({ write }) => write > main.write);
}

/** Reads without writing, and never rejects. */
export async function readCopies(disk: Disk, id: string, merge: MergeRecords): Promise<Copies> {
  const [row, names] = await Promise.all([readRow(disk, id), disk.files.names(id).catch(() => null)]);
  const files = new Map<string, RecordCopy>();
  for (const name of names?.filter(isRecordFile).sort((a, b) => writeOfFile(b) - writeOfFile(a)) ?? [])
    files.set(name, ofRecord(id, await readCopy(RECORD_FORMAT, () => disk.files.readText(id, name))));

  const spares = [...files.values()].filter(isGood);
  const rowFiles = [...files].flatMap(([name, copy]) => (isRowFile(name) ? [copy] : []));
  const main = [row, ...rowFiles].find(isGood);
  const fault = faultAmong([row, ...files.values(), { state: names ? 'absent' : 'unreadable' }]);
  const first = main ?? spares[0];
  if (!first || row.state === 'newer' || (!main && fault === 'newer'))
    return { row, files, names, value: null, whole: null, recovered: false, fault };

  const value = (main ? withoutUnfinishedDelete(main, spares) : spares)
    .filter(({ text }) => text !== first.text)
    .reduce((held, spare) => mergeInto(held, spare.value, merge), first.value);
  const whole = value === first.value ? first : null;
  return { row, files, names, value, whole, recovered: !main || !whole, fault: null };
}
