import { dayOfDecision } from './timeline';
import { inDayGroups, type Day } from '../days';
import { compareText, statusOf } from '../journal/cycles';
import type { Cycle, Decision } from '../journal/records';

export const STATUS_FILTERS = ['all', 'due', 'scheduled', 'reviewed'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Unreviewed cycles, nearest first, then the reviewed ones, latest first. */
export function byAttention(a: Cycle, b: Cycle): number {
  if (a.review && b.review) return compareText(b.dueDate, a.dueDate);
  return Number(Boolean(a.review)) - Number(Boolean(b.review)) || compareText(a.dueDate, b.dueDate);
}

/** By the day decided, and within a day by when each was written. */
export function newestDecisionsFirst(decisions: readonly Decision[]): Decision[] {
  return inDayGroups(decisions, dayOfDecision)
    .reverse()
    .flatMap((sameDay) =>
      sameDay.sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id)),
    );
}

/** Puts each year, as text, before its first item. The items must be latest first. */
export function withYearHeadings<Item extends object>(
  items: readonly Item[],
  dayOf: (item: Item) => Day,
): (Item | string)[] {
  const lines: (Item | string)[] = [];
  let year: string | undefined;
  for (const item of items) {
    const day = dayOf(item);
    // Every day of a year sorts after the year itself.
    if (year === undefined || day < year) lines.push((year = day.slice(0, 4)));
    lines.push(item);
  }
  return lines;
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
  const groupOf = { ...groups, overdue: groups.due };
  for (const decision of decisions) {
    const cycles = decision.cycles.length > 1 ? [...decision.cycles].sort(byAttention) : decision.cycles;
    const first = { decision, cycle: cycles[0] };
    groups.all.push(first);
    // Search runs this at each keystroke, and without a JIT an iterator for each decision doubles its time.
    for (let place = 0, cycle = cycles[0]; cycle; cycle = cycles[++place]) {
      const group = groupOf[statusOf(cycle, today)];
      if (place === 0) group.push(first);
      else if (group.at(-1)?.decision !== decision) group.push({ decision, cycle });
    }
  }
  return groups;
}
