import { daysBetween, type Day } from '../days';
import { compareText } from '../journal/cycles';
import type { Cycle, CycleEntry } from '../journal/records';

export interface TimelineStop {
  kind: 'decided' | 'began' | 'sealed' | 'due' | 'opened' | 'reviewed' | 'today';
  day: Day;
  reached: boolean;
}

/** A cycle's life in order of day. Today is a stop until the review is saved. */
export function timelineOf({ decision, cycle }: CycleEntry, today: Day): TimelineStop[] {
  const { startDate, dueDate, letter, review } = cycle;
  const stops: TimelineStop[] = [];
  const add = (kind: TimelineStop['kind'], day: Day, reached = true): number =>
    stops.push({ kind, day, reached });

  add(startDate === decision.createdOn ? 'decided' : 'began', startDate);
  if (letter) add('sealed', letter.sealedOn);
  add('due', dueDate, Boolean(review) || dueDate <= today);
  if (letter?.state === 'opened') add('opened', letter.openedOn);
  if (review) add('reviewed', review.reviewedOn);
  else add('today', today);
  return stops.sort((a, b) => compareText(a.day, b.day));
}

/** How much of the wait is over, from 0 to 1. */
export function waitedShare({ startDate, lengthDays }: Cycle, today: Day): number {
  return Math.min(1, Math.max(0, daysBetween(startDate, today) / lengthDays));
}
