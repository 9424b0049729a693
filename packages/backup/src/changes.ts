import {
  hasSealedLetter,
  isTombstone,
  type Decision,
  type JournalRecord,
  type MediaFile,
} from '@journal/core';
import { mergeInto, missingMedia } from '@journal/storage';
import { mergeRecords, recordDigest, type LocalJournal } from '@journal/sync/merge';

import { letterMediaOf } from './letterMedia';

/** What merging one record of a backup would do on this device. */
export interface Change {
  id: string;
  /** `tombstone` is the delete of a decision that this device never had. `media` leaves the record as it is. */
  kind: 'new' | 'updated' | 'deleted' | 'tombstone' | 'media';
  /** Those that arrive, or for a delete those that are destroyed. */
  sealedLetters: number;
  /** For each letter, the files that this device lacks. */
  lacking: MediaFile[][];
}

function sealedLetterIds(record: Decision | JournalRecord | undefined): (string | undefined)[] {
  if (!record || 'deletedAt' in record) return [];
  return record.cycles.filter(hasSealedLetter).map(({ letter }) => letter?.id);
}

async function lackingMedia(
  { files }: LocalJournal,
  arrived: JournalRecord,
  stored: JournalRecord | null,
): Promise<MediaFile[][]> {
  // A file that a letter here already names is never replaced by one of another size.
  const sizes = new Map(
    letterMediaOf(stored).flatMap((letter) => letter.files.map((f) => [f.file, f.bytes])),
  );
  const lacking: MediaFile[][] = [];
  for (const letter of letterMediaOf(arrived)) {
    const wanted = letter.files.filter(({ file, bytes }) => (sizes.get(file) ?? bytes) === bytes);
    lacking.push(await missingMedia(files, arrived.id, wanted));
  }
  return lacking.filter((missing) => missing.length > 0);
}

/** Null where this device already has all of it. `held` is the decision as memory has it. Writes nothing. */
export async function findChange(
  local: LocalJournal,
  arrived: JournalRecord,
  held: Decision | undefined,
): Promise<Change | null> {
  const { id } = arrived;
  if (!held && local.holds(id)) return null;
  const heldSealed = sealedLetterIds(held);
  if (isTombstone(arrived)) {
    return { id, kind: held ? 'deleted' : 'tombstone', sealedLetters: heldSealed.length, lacking: [] };
  }

  const differs = held !== undefined && recordDigest(held) !== recordDigest(arrived);
  const stored = differs
    ? await local.transact((transaction) => transaction.read(id)).catch(() => null)
    : null;
  const merged = stored ? mergeInto(stored, arrived, mergeRecords) : arrived;
  const lacking = await lackingMedia(local, arrived, stored);
  const sealedLetters = sealedLetterIds(merged).filter((letterId) => !heldSealed.includes(letterId)).length;
  if (!held) return { id, kind: 'new', sealedLetters, lacking };
  if (recordDigest(merged) !== recordDigest(held)) return { id, kind: 'updated', sealedLetters, lacking };
  return lacking.length > 0 ? { id, kind: 'media', sealedLetters: 0, lacking } : null;
}
