import type { Day } from '../days';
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
  // Grouped by day, because sorting thousands of items through a callback is slow without a JIT.
  const byDay = new Map<Day, AgendaItem[]>();
  for (const { cycles, importance } of decisions) {
    for (const { id, dueDate, letter, review } of cycles) {
      if (review) continue;
      const item: AgendaItem = { cycleId: id, dueDate, importance, letter: letter?.state ?? 'none' };
      const sameDay = byDay.get(dueDate);
      if (sameDay) sameDay.push(item);
      else byDay.set(dueDate, [item]);
    }
  }
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []);
}
