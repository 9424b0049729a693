import { addDays, type Day } from '../days';
import { byUrgency } from '../journal/cycles';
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
  // Sorted a day at a time, which stays quick without a JIT when thousands are overdue.
  const byDay = new Map<Day, CycleEntry[]>();
  let laterCount = 0;
  let first: CycleEntry | undefined;
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      if (cycle.review) continue;
      const entry = { decision, cycle };
      if (cycle.dueDate > horizon) {
        laterCount++;
        if (!first || byUrgency(entry, first) < 0) first = entry;
        continue;
      }
      const sameDay = byDay.get(cycle.dueDate);
      if (sameDay) sameDay.push(entry);
      else byDay.set(cycle.dueDate, [entry]);
    }
  }

  const near = [...byDay.keys()].sort().flatMap((day) => byDay.get(day)?.sort(byUrgency) ?? []);
  return {
    ready: near.filter(({ cycle }) => cycle.dueDate === today && cycle.letter),
    overdue: near.filter(({ cycle }) => cycle.dueDate < today),
    upcoming: near.filter(({ cycle }) => cycle.dueDate > today || (cycle.dueDate === today && !cycle.letter)),
    due: near.filter(({ cycle }) => cycle.dueDate <= today),
    later: first ? { count: laterCount, first } : null,
  };
}
