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

const sealedMedia = new WeakMap<Decision, LetterMedia[]>();

/** Memory does not know what a sealed letter holds, so such a record is read, once for each version. */
export async function listLetterMedia(
  local: LocalJournal,
  pace: () => Promise<void>,
): Promise<LetterMedia[]> {
  const letters: LetterMedia[] = [];
  for (const decision of local.view().decisions) {
    if (decision.cycles.some(hasSealedLetter) && !sealedMedia.has(decision)) {
      // One record that cannot be read must not keep every other letter out of a backup.
      const record = await local.transact((transaction) => transaction.read(decision.id)).catch(() => null);
      if (record) sealedMedia.set(decision, letterMediaOf(record));
    }
    letters.push(...(sealedMedia.get(decision) ?? letterMediaOf(decision)));
    await pace();
  }
  return letters;
}
