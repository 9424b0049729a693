import type { Day, Decision } from '@journal/core';

import type { SlotSpec } from './slot';

/** For each day, the decisions whose first unreviewed cycle is due on it, as ids with a space between. */
export type DueIndex = Record<Day, string>;

/** A cache that lets Today be drawn before a large journal has loaded. Nothing is ever saved or removed on its word. */
export const DUE_INDEX_SLOT: SlotSpec<DueIndex> = {
  name: 'due-index',
  isValid: (value): value is DueIndex =>
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((ids) => typeof ids === 'string'),
  initial: {},
};

export function dueIndexOf(decisions: readonly Decision[]): DueIndex {
  const byDay = new Map<Day, string[]>();
  for (const { id, cycles } of decisions) {
    let first: Day | undefined;
    for (const { dueDate, review } of cycles) if (!review && (!first || dueDate < first)) first = dueDate;
    if (first && !byDay.get(first)?.push(id)) byDay.set(first, [id]);
  }
  // Sorted, so that the order in which records were loaded does not make it look changed.
  return Object.fromEntries([...byDay].map(([day, ids]) => [day, ids.sort().join(' ')]));
}

/** Those due by `day`, and those of the first day after it, which Today counts down to. */
export function idsDueBy(index: DueIndex, day: Day): string[] {
  const days = Object.keys(index).sort();
  const last = days.find((due) => due > day) ?? day;
  return [...new Set(days.flatMap((due) => (due <= last ? (index[due]?.split(' ') ?? []) : [])))];
}
