import type { Day } from '../days';
import { firstDayOf, monthOf, type Month } from './months';
import { byUrgency, cycleEntries } from '../journal/cycles';
import type { CycleEntry, Decision } from '../journal/records';
import { newestDecisionsFirst } from '../views/decisionList';
import { dayOfDecision } from '../views/timeline';

/** The cycles that fall due on one day, counted. */
export interface DayMarks {
  waiting: number;
  reviewed: number;
  /** Letters that are still sealed. */
  sealed: number;
}

/** Only the days on which something falls due. A reviewed cycle stays on its due day. */
export function markMonth(decisions: readonly Decision[], month: Month): Map<Day, DayMarks> {
  const [first, last] = [firstDayOf(month), `${month}-31`];
  const days = new Map<Day, DayMarks>();
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      if (cycle.dueDate < first || cycle.dueDate > last) continue;
      const marks = days.get(cycle.dueDate) ?? { waiting: 0, reviewed: 0, sealed: 0 };
      marks[cycle.review ? 'reviewed' : 'waiting']++;
      if (cycle.letter?.state === 'sealed') marks.sealed++;
      days.set(cycle.dueDate, marks);
    }
  }
  return days;
}

/** What still waits comes first. */
export function dueOn(decisions: readonly Decision[], day: Day): CycleEntry[] {
  return cycleEntries(decisions, (cycle) => cycle.dueDate === day).sort(
    (a, b) => Number(a.cycle.review !== null) - Number(b.cycle.review !== null) || byUrgency(a, b),
  );
}

export function decidedOn(decisions: readonly Decision[], day: Day): Decision[] {
  return newestDecisionsFirst(decisions.filter((decision) => dayOfDecision(decision) === day));
}

export interface NearestDays {
  previous: Day | null;
  next: Day | null;
}

/** The due days on either side of `day`, reviewed or not. */
export function nearestReviewDays(decisions: readonly Decision[], day: Day): NearestDays {
  let previous: Day | null = null;
  let next: Day | null = null;
  for (const decision of decisions) {
    for (const { dueDate } of decision.cycles) {
      if (dueDate < day && (!previous || dueDate > previous)) previous = dueDate;
      if (dueDate > day && (!next || dueDate < next)) next = dueDate;
    }
  }
  return { previous, next };
}

export function reviewMonths(decisions: readonly Decision[]): Set<Month> {
  return new Set(decisions.flatMap(({ cycles }) => cycles.map(({ dueDate }) => monthOf(dueDate))));
}

/** The day that a month opens on: today, else its first due day, else the 1st. */
export function landingDay(decisions: readonly Decision[], month: Month, today: Day): Day {
  if (monthOf(today) === month) return today;
  return [...markMonth(decisions, month).keys()].sort()[0] ?? firstDayOf(month);
}
