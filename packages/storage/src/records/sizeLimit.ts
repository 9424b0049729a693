import { LIMITS, type JournalRecord } from '@journal/core';

import { exceedsBytes } from '../codec';

/** Android stores a row of any size, but cannot read one of over 2 MB back. */
const ROW_BYTES = 1_800_000;
const SHORT_REVIEW_CHARACTERS = 2500;
const BOOKKEEPING = new Set(['revision', 'state', 'openedAt', 'openedOn', 'removedCycleIds', 'deleted']);

export const fitsInRow = (text: string): boolean => !exceedsBytes(text, ROW_BYTES);
export const isOverLimit = (text: string): boolean => exceedsBytes(text, LIMITS.recordBytes);

function contentSize(record: JournalRecord): number {
  const isShort = (review: unknown): boolean => JSON.stringify(review).length <= SHORT_REVIEW_CHARACTERS;
  return JSON.stringify(record, (key, value: unknown) =>
    BOOKKEEPING.has(key) || (key === 'review' && isShort(value)) ? undefined : value,
  ).length;
}

/** False for opening a letter, a short review, and taking something out. Neither size nor a full disk stops those. */
export function addsContent(before: JournalRecord | null, after: JournalRecord): boolean {
  return !before || contentSize(after) > contentSize(before);
}
