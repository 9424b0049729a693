import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ReviewedEntry } from './mirror';
import type { PlanLimits } from '../billing/limits';
import type { Day, Instant } from '../days';
import { canAddCycle, compareText } from '../journal/cycles';
import { BLANK_DECISION } from '../journal/fields';
import { keptFields, reasoningOf } from '../journal/keptFields';
import { notesOf } from '../journal/notes';
import type { Cycle, CycleEntry, Note, Review } from '../journal/records';

export type StoryEvent = { day: Day; at: Instant } & (
  { kind: 'note'; note: Note } | { kind: 'review'; cycle: Cycle; review: Review }
);

/** Whether the cycle kept anything besides its expectation. */
export function hasReasoning({ decision, cycle }: CycleEntry): boolean {
  return !isEqual(reasoningOf(keptFields(decision, cycle)), reasoningOf(BLANK_DECISION));
}

/** The notes and other reviews that lead up to this cycle's review, oldest first. An interim review is still open. */
export function eventsBefore({ decision, cycle }: CycleEntry): StoryEvent[] {
  const notes = notesOf(decision).map((note): StoryEvent => ({
    kind: 'note',
    day: note.writtenOn,
    at: note.writtenAt,
    note,
  }));
  const reviews = decision.cycles.flatMap((other): StoryEvent[] => {
    const { review } = other;
    if (!review || other.id === cycle.id) return [];
    return [{ kind: 'review', day: review.reviewedOn, at: review.reviewedAt, cycle: other, review }];
  });
  const until = cycle.review && !cycle.review.interim ? cycle.review.reviewedAt : null;
  return [...notes, ...reviews]
    .filter(({ at }) => until === null || at <= until)
    .sort((a, b) => compareText(a.day + a.at, b.day + b.at));
}

/** The decision's next review day after this cycle's, if it has one. */
export function nextCycleAfter({ decision, cycle }: CycleEntry): Cycle | undefined {
  const later = decision.cycles.filter(({ dueDate }) => dueDate > cycle.dueDate);
  return later.sort((a, b) => compareText(a.dueDate, b.dueDate))[0];
}

/** After "Too early to tell", where the plan allows another cycle and none is set. */
export function offersNextLook(entry: ReviewedEntry, limits: PlanLimits): boolean {
  return entry.review.interim && canAddCycle(entry.decision, limits) && !nextCycleAfter(entry);
}
