import type { Day } from '../days';
import { compareText, statusOf } from '../journal/cycles';
import type { Cycle, Decision } from '../journal/records';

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

/** A decision with the cycle that its row shows. A merge can leave it none. */
export interface DecisionEntry {
  decision: Decision;
  cycle: Cycle | undefined;
}

/** A decision is under each status that one of its cycles has, with that cycle. Overdue counts as due. */
export function groupByStatus(
  decisions: readonly Decision[],
  today: Day,
): Record<StatusFilter, DecisionEntry[]> {
  const groups: Record<StatusFilter, DecisionEntry[]> = { all: [], due: [], scheduled: [], reviewed: [] };
  for (const decision of decisions) {
    const cycles = decision.cycles.length > 1 ? [...decision.cycles].sort(byAttention) : decision.cycles;
    groups.all.push({ decision, cycle: cycles[0] });
    for (const cycle of cycles) {
      const status = statusOf(cycle, today);
      const group = groups[status === 'overdue' ? 'due' : status];
      if (group.at(-1)?.decision !== decision) group.push({ decision, cycle });
    }
  }
  return groups;
}
