import { daysBetween, type Day } from '../days';
import { compareText } from '../journal/cycles';
import { notesOf } from '../journal/notes';
import type { Cycle, Decision, Letter, Note } from '../journal/records';

export type TimelineEvent = { key: string; day: Day } & (
  | { kind: 'cycle'; cycle: Cycle }
  | { kind: 'letter'; cycle: Cycle; letter: Letter }
  | { kind: 'note'; note: Note }
  | { kind: 'decided' }
);

/** The day that the user gave, or else the day of writing. */
export function dayOfDecision({ decidedOn, createdOn }: Decision): Day {
  return decidedOn ?? createdOn;
}

/** How many days after deciding it was written down. 0 where it was not written late. */
export function daysWrittenLate(decision: Decision): number {
  return Math.max(daysBetween(dayOfDecision(decision), decision.createdOn), 0);
}

/** A decision's notes, letters and cycles, latest first. A cycle stands on its day of review, done or ahead. */
export function timelineOf(decision: Decision): TimelineEvent[] {
  const timed: [instant: string, event: TimelineEvent][] = [];
  for (const cycle of decision.cycles) {
    const { id, letter, review } = cycle;
    if (letter) {
      timed.push([
        letter.sealedAt,
        { kind: 'letter', key: `letter ${id}`, day: letter.sealedOn, cycle, letter },
      ]);
    }
    timed.push([
      review?.reviewedAt ?? '',
      { kind: 'cycle', key: id, day: review?.reviewedOn ?? cycle.dueDate, cycle },
    ]);
  }
  for (const note of notesOf(decision)) {
    const key = note.id + JSON.stringify(note.revision);
    timed.push([note.writtenAt, { kind: 'note', key, day: note.writtenOn, note }]);
  }
  const events = timed
    .sort(([timeA, a], [timeB, b]) => compareText(a.day + timeA, b.day + timeB))
    .map(([, event]) => event)
    .reverse();
  return [...events, { kind: 'decided', key: 'decided', day: dayOfDecision(decision) }];
}

/** How much of the wait is over, from 0 to 1. */
export function waitedShare({ startDate, lengthDays }: Cycle, today: Day): number {
  return Math.min(1, Math.max(0, daysBetween(startDate, today) / lengthDays));
}
