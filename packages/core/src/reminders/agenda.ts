import { inDayGroups, type Day } from '../days';
import { cycleEntries } from '../journal/cycles';
import type { Decision, Importance } from '../journal/records';

/** An unreviewed cycle as the world outside the app may know it: dates and states, and no words. */
export interface AgendaItem {
  cycleId: string;
  dueDate: Day;
  importance: Importance;
  letter: 'none' | 'sealed' | 'opened';
}

/** Nearest due day first. Notifications, calendar events and widgets are all built from this. */
export function buildAgenda(decisions: readonly Decision[]): AgendaItem[] {
  const items = cycleEntries(decisions, (cycle) => !cycle.review).map(({ decision, cycle }): AgendaItem => ({
    cycleId: cycle.id,
    dueDate: cycle.dueDate,
    importance: decision.importance,
    letter: cycle.letter?.state ?? 'none',
  }));
  return inDayGroups(items, ({ dueDate }) => dueDate).flat();
}
