import {
  hasSealedLetter,
  mediaOf,
  type Day,
  type Decision,
  type Instant,
  type JournalRecord,
  type MediaFile,
} from '@journal/core';
import type { LocalJournal } from '@journal/sync/merge';
import { chunk } from 'es-toolkit/array/chunk';

import { readRecords } from './readRecords';

/** A letter's photos and voice note. It tells what a sealed letter holds, so it never reaches a screen. */
export interface LetterMedia {
  decisionId: string;
  sealed: boolean;
  sealedAt: Instant;
  dueDate: Day;
  files: MediaFile[];
}

/** Leaves out letters of text alone, and those whose content has been concealed. */
export function letterMediaOf(record: Decision | JournalRecord | null): LetterMedia[] {
  if (!record || 'deletedAt' in record) return [];
  return record.cycles.flatMap(({ letter, dueDate }) => {
    const files = letter && 'content' in letter ? mediaOf(letter.content) : [];
    if (!letter || files.length === 0) return [];
    const sealed = letter.state === 'sealed';
    return { decisionId: record.id, sealed, sealedAt: letter.sealedAt, dueDate, files };
  });
}

const READ_BATCH = 50;
const MEMORY_BATCH = 1000;

const sealedMedia = new WeakMap<Decision, LetterMedia[]>();

/** Memory does not know what a sealed letter holds, so such a record is read, once for each version. */
export async function listLetterMedia(
  local: LocalJournal,
  pace: () => Promise<void>,
): Promise<LetterMedia[]> {
  const { decisions } = local.view();
  const unknown = decisions.filter((one) => one.cycles.some(hasSealedLetter) && !sealedMedia.has(one));
  for (const batch of chunk(unknown, READ_BATCH)) {
    for (const record of await readRecords(
      local,
      batch.map(({ id }) => id),
    )) {
      const decision = batch.find(({ id }) => id === record.id);
      if (decision) sealedMedia.set(decision, letterMediaOf(record));
    }
    await pace();
  }
  const letters: LetterMedia[] = [];
  for (const batch of chunk(decisions, MEMORY_BATCH)) {
    letters.push(...batch.flatMap((decision) => sealedMedia.get(decision) ?? letterMediaOf(decision)));
    await pace();
  }
  return letters;
}
