import type { Day } from '../days';
import { compareText, statusOf } from '../journal/cycles';
import type { Cycle, CycleEntry, Decision } from '../journal/records';

export const STATUS_FILTERS = ['all', 'due', 'scheduled', 'reviewed'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Unreviewed cycles, nearest first, then the reviewed ones, latest first. */
export function byAttention(a: Cycle, b: Cycle): number {
  if (a.review && b.review) return compareText(b.dueDate, a.dueDate);
  return Number(Boolean(a.review)) - Number(Boolean(b.review)) || compareText(a.dueDate, b.dueDate);
}

export function newestDecisionsFirst(decisions: readonly Decision[]): Decision[] {
  return [...decisions].sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id));
}

/** Each decision once, under the status of the cycle that most needs attention. Overdue counts as due. */
export function groupByStatus(
  decisions: readonly Decision[],
  today: Day,
): Record<StatusFilter, CycleEntry[]> {
  const groups: Record<StatusFilter, CycleEntry[]> = { all: [], due: [], scheduled: [], reviewed: [] };
  for (const decision of decisions) {
    const { cycles } = decision;
    const cycle = cycles.length > 1 ? [...cycles].sort(byAttention)[0] : cycles[0];
    if (!cycle) continue;
    const entry = { decision, cycle };
    const status = statusOf(cycle, today);
    groups.all.push(entry);
    groups[status === 'overdue' ? 'due' : status].push(entry);
  }
  return groups;
}
