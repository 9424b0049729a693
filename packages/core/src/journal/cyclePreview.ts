import { cycleEntries } from './cycles';
import { addDays, type Day } from '../days';
import type { Cycle, Decision } from './records';

/** A typed length as a number, and NaN for anything but a whole one. Takes `1,000` and full-width digits. */
export function readDayCount(typed: string): number {
  const text = typed.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

export interface CyclePreview {
  dueDate: Day;
  /** Only a cycle that began earlier can be given a day that has already come. */
  passed: boolean;
  otherReviews: number;
}

/** What a length would mean for a new cycle, or for the one that is `changing`. */
export function previewCycle(
  lengthDays: number,
  decisions: readonly Decision[],
  today: Day,
  changing?: Cycle,
): CyclePreview {
  const dueDate = addDays(changing?.startDate ?? today, lengthDays);
  const others = cycleEntries(
    decisions,
    (cycle) => cycle.dueDate === dueDate && !cycle.review && cycle.id !== changing?.id,
  );
  return { dueDate, passed: dueDate <= today, otherReviews: others.length };
}
