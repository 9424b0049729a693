import { partition } from 'es-toolkit/array/partition';

import { addDays, inDayGroups, type Day } from '../days';
import { byUrgency, cycleEntries } from '../journal/cycles';
import type { CycleEntry, Decision } from '../journal/records';

export const UPCOMING_DAYS = 30;

export interface TodayGroups {
  /** Due today, with a letter. */
  ready: CycleEntry[];
  overdue: CycleEntry[];
  /** Due today without a letter, then the next 30 days. */
  upcoming: CycleEntry[];
  /** Everything that "Review all due" goes through, in its order. */
  due: CycleEntry[];
  /** The cycles beyond Upcoming. */
  later: { count: number; first: CycleEntry } | null;
}

export function groupToday(decisions: readonly Decision[], today: Day): TodayGroups {
  const horizon = addDays(today, UPCOMING_DAYS);
  const open = cycleEntries(decisions, (cycle) => !cycle.review);
  const [soon, later] = partition(open, ({ cycle }) => cycle.dueDate <= horizon);
  const near = inDayGroups(soon, ({ cycle }) => cycle.dueDate).flatMap((sameDay) => sameDay.sort(byUrgency));
  const first = later.length > 0 && later.reduce((a, b) => (byUrgency(b, a) < 0 ? b : a));
  return {
    ready: near.filter(({ cycle }) => cycle.dueDate === today && cycle.letter),
    overdue: near.filter(({ cycle }) => cycle.dueDate < today),
    upcoming: near.filter(({ cycle }) => cycle.dueDate > today || (cycle.dueDate === today && !cycle.letter)),
    due: near.filter(({ cycle }) => cycle.dueDate <= today),
    later: first ? { count: later.length, first } : null,
  };
}
