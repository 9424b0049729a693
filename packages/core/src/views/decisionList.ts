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

/** A decision's row under each filter, worked out once so that a keystroke of search only has to pick rows. */
export interface ListedDecision extends Partial<Record<StatusFilter, DatedEntry>> {
  decision: Decision;
}

interface DatedEntry extends DecisionEntry {
  day: Day;
}

/** A decision is under each status that one of its cycles has, with that cycle. Overdue counts as due. */
export function listDecisions(decisions: readonly Decision[], today: Day): ListedDecision[] {
  return newestDecisionsFirst(decisions).map((decision) => {
    const cycles = decision.cycles.length > 1 ? [...decision.cycles].sort(byAttention) : decision.cycles;
    const day = dayOfDecision(decision);
    const listed: ListedDecision = { decision, all: { decision, cycle: cycles[0], day } };
    for (const cycle of cycles) {
      const status = statusOf(cycle, today);
      listed[status === 'overdue' ? 'due' : status] ??= { decision, cycle, day };
    }
    return listed;
  });
}

export function groupByStatus(listed: readonly ListedDecision[]): Record<StatusFilter, DatedEntry[]> {
  const groups: Record<StatusFilter, DatedEntry[]> = { all: [], due: [], scheduled: [], reviewed: [] };
  for (const { all, due, scheduled, reviewed } of listed) {
    if (all) groups.all.push(all);
    if (due) groups.due.push(due);
    if (scheduled) groups.scheduled.push(scheduled);
    if (reviewed) groups.reviewed.push(reviewed);
  }
  return groups;
}
