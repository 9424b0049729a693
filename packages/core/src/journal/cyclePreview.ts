import { PLANS } from '../billing/limits';
import { addDays, daysBetween, type Day } from '../days';
import type { Cycle, Decision } from './records';

/** A typed length as a number, and NaN for anything but a whole one. Takes `1,000` and full-width digits. */
export function readDayCount(typed: string): number {
  const text = typed.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

/** The picker holds a typed number of days or a picked date. A date stays the same when midnight passes. */
export function pickedDay(choice: string): Day | null {
  return /^\d{4}-\d\d-\d\d$/.test(choice) ? choice : null;
}

export function readCycleLength(choice: string, startDate: Day): number {
  const day = pickedDay(choice);
  return day ? daysBetween(startDate, day) : readDayCount(choice);
}

/** The shortest usual length that would not give a decision a review day which it already has. */
export function firstFreeLength({ cycles }: Decision, today: Day): number | undefined {
  return PLANS.pro.cyclePresets.find((days) =>
    cycles.every(({ dueDate }) => dueDate !== addDays(today, days)),
  );
}

export interface CyclePreview {
  dueDate: Day;
  /** Only a cycle that began earlier can be given a day that has already come. */
  passed: boolean;
  otherReviews: number;
}

/** How many unreviewed cycles fall on each day. */
export function countReviewsByDay(decisions: readonly Decision[]): ReadonlyMap<Day, number> {
  const counts = new Map<Day, number>();
  for (const { cycles } of decisions) {
    for (const { dueDate, review } of cycles)
      if (!review) counts.set(dueDate, (counts.get(dueDate) ?? 0) + 1);
  }
  return counts;
}

/** What a length would mean for a new cycle, or for the one that is `changing`. */
export function previewCycle(
  lengthDays: number,
  reviewsByDay: ReadonlyMap<Day, number>,
  today: Day,
  changing?: Cycle,
): CyclePreview {
  const dueDate = addDays(changing?.startDate ?? today, lengthDays);
  const itself = changing?.dueDate === dueDate ? 1 : 0;
  return { dueDate, passed: dueDate <= today, otherReviews: (reviewsByDay.get(dueDate) ?? 0) - itself };
}
