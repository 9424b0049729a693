import type { Day, Library, MediaFile, OwnLabel } from '@journal/core';
import { mergeLibraries } from '@journal/sync/merge';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Change } from './changes';
import { mediaPath } from './file/payloads';
import type { Inspection } from './inspect';
import { TYPICAL_RECORD_BYTES } from './save';

export interface RestoreOptions {
  /** Also takes decisions whose letters lost a photo or voice note to damage. */
  includeIncomplete?: boolean;
}

/** What a restore would do, in counts alone. */
export interface RestorePreview {
  madeOn: Day | null;
  newDecisions: number;
  updatedDecisions: number;
  sealedLetters: number;
  /** Decisions here that had been deleted where the backup was made, and the sealed letters that go with them. */
  deletedDecisions: number;
  destroyedLetters: number;
  /** Decisions in the backup that have been deleted here, and do not come back. */
  stayDeleted: number;
  /** Letters already here that get a missing photo or voice note back. */
  repairedLetters: number;
  /** Letters that arrive without a photo or voice note: the file never had it, or the user accepts its loss. */
  incompleteLetters: number;
  libraryItems: number;
  changesAnything: boolean;
  /** Damage has cost something, so the user should keep the file and look for another copy. */
  partial: boolean;
  /** About how much space it takes. */
  bytes: number;
  /** Null for an intact file. `lostRecords` is null where the file no longer says how many it had. */
  damage: { lostRecords: number | null; incompleteDecisions: number } | null;
}

/** Where the backup holds this file, at the size that its letter names. */
export function mediaOffset({ media }: Inspection, id: string, { file, bytes }: MediaFile): number | null {
  const place = media.get(mediaPath(id, file));
  return place?.bytes === bytes ? place.offset : null;
}

function isIncomplete({ media }: Inspection, { id, kind, lacking }: Change): boolean {
  if (kind === 'media' || lacking.length === 0) return false;
  return lacking.flat().some(({ file }) => !media.has(mediaPath(id, file)));
}

export function isTaken(inspection: Inspection, change: Change, options: RestoreOptions): boolean {
  return options.includeIncomplete === true || !isIncomplete(inspection, change);
}

/** About how many bytes the change writes: the record twice, with its spare copy, and its media. */
export function bytesOfChange(inspection: Inspection, { id, kind, lacking }: Change): number {
  const recordBytes = kind === 'media' ? 0 : 2 * TYPICAL_RECORD_BYTES;
  if (lacking.length === 0) return recordBytes;
  const media = lacking.flat().filter((file) => mediaOffset(inspection, id, file) !== null);
  return recordBytes + sumBy(media, ({ bytes }) => bytes);
}

function changedItems(held: Library, arrived: Library | null): OwnLabel[] {
  const itemsOf = (library: Library): OwnLabel[] => [
    ...library.tags,
    ...library.emotions,
    ...library.templates,
  ];
  const before = new Map(itemsOf(held).map((item) => [item.id, item]));
  return itemsOf(mergeLibraries(held, arrived ?? held)).filter((item) => !isEqual(item, before.get(item.id)));
}

export function previewRestore(
  inspection: Inspection,
  heldLibrary: Library,
  options: RestoreOptions = {},
): RestorePreview {
  const { summary, library, readRecords, damaged, stayDeleted, batches } = inspection;
  const all = batches.flatMap(({ changes }) => changes);
  const taken = all.filter((change) => isTaken(inspection, change, options));
  const byKind: Partial<Record<Change['kind'], Change[]>> = groupBy(taken, ({ kind }) => kind);
  const { new: added = [], updated = [], deleted = [], media = [] } = byKind;
  const arriving = added.concat(updated);
  const lettersWith = (changes: Change[], found: boolean): number =>
    sumBy(changes, ({ id, lacking }) => {
      if (lacking.length === 0) return 0;
      const matches = (file: MediaFile): boolean => (mediaOffset(inspection, id, file) !== null) === found;
      return lacking.filter((files) => files.some(matches)).length;
    });
  const items = changedItems(heldLibrary, library);
  const bytes = sumBy(taken, (change) => bytesOfChange(inspection, change));
  const damage = {
    lostRecords: summary && Math.max(0, summary.records - readRecords),
    incompleteDecisions: all.filter((change) => isIncomplete(inspection, change)).length,
  };

  return {
    madeOn: summary?.madeOn ?? null,
    newDecisions: added.length,
    updatedDecisions: updated.length,
    sealedLetters: sumBy(arriving, (change) => change.sealedLetters),
    deletedDecisions: deleted.length,
    destroyedLetters: sumBy(deleted, (change) => change.sealedLetters),
    stayDeleted,
    repairedLetters: lettersWith(media, true),
    incompleteLetters: lettersWith(arriving, false),
    libraryItems: items.filter((item) => !item.deleted).length,
    changesAnything: bytes > 0 || items.length > 0,
    partial: !library || damage.lostRecords !== 0 || damage.incompleteDecisions > 0,
    bytes,
    damage: damaged || damage.incompleteDecisions > 0 ? damage : null,
  };
}
