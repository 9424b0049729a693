import { isTombstone, type JournalRecord } from '@journal/core';

import { encode } from '../codec';
import { RECORD_FORMAT } from '../formats';
import type { GoodCopy } from '../storedText';

// Both platforms wipe AsyncStorage when it is corrupt, so each record has a spare in its decision's folder. Where
// the row cannot hold the record, a `record-` file takes the row's place, so that there are still two copies.

/** A record with its stored text and the count of its writes. */
export type Entry = GoodCopy<JournalRecord>;

const RECORD_FILE = /^(?:spare|deleted|record)-(\d+)\.json$/;

export function entryOf(value: JournalRecord, write: number): Entry {
  return { state: 'ok', value, write, text: encode(RECORD_FORMAT, { write, value }) };
}

export function spareName({ write, value }: Entry): string {
  return `${isTombstone(value) ? 'deleted' : 'spare'}-${write}.json`;
}

export const rowFileName = ({ write }: Entry): string => `record-${write}.json`;
export const isRowFile = (name: string): boolean => name.startsWith('record-');
export const isRecordFile = (name: string): boolean => RECORD_FILE.test(name);
export const writeOfFile = (name: string): number => Number(RECORD_FILE.exec(name)?.[1] ?? 0);
