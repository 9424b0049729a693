import { isTombstone, LIMITS, type JournalRecord, type Review } from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { exceedsBytes } from '../codec';

/** Android stores a row of any size, but cannot read one of over 2 MB back. */
const ROW_BYTES = 1_800_000;
const SHORT_REVIEW_CHARACTERS = 2500;
const BOOKKEEPING = new Set(['revision', 'state', 'openedAt', 'openedOn', 'removedCycleIds', 'deleted']);

export const fitsInRow = (text: string): boolean => !exceedsBytes(text, ROW_BYTES);
export const isOverLimit = (text: string): boolean => exceedsBytes(text, LIMITS.recordBytes);

function contentSize(record: JournalRecord): number {
  return JSON.stringify(record, (key, value: unknown) => (BOOKKEEPING.has(key) ? undefined : value)).length;
}

const reviewsOf = (record: JournalRecord): Review[] =>
  isTombstone(record) ? [] : record.cycles.flatMap(({ review }) => review ?? []);

/** The twin cycle that such a review may need comes with it, whatever its size. */
function savesShortReview(before: JournalRecord, after: JournalRecord): boolean {
  const earlier = reviewsOf(before);
  return reviewsOf(after).some(
    (review) =>
      JSON.stringify(review).length <= SHORT_REVIEW_CHARACTERS &&
      !earlier.some((one) => isEqual(one, review)),
  );
}

/** False for opening a letter, a short review, and taking something out. Neither size nor a full disk stops those. */
export function addsContent(before: JournalRecord | null, after: JournalRecord): boolean {
  return !before || (contentSize(after) > contentSize(before) && !savesShortReview(before, after));
}
