import { cycleEntries } from './cycles';
import type { Day } from '../days';
import type { CycleEntry, Decision } from './records';
import type { ReviewedEntry } from '../views/mirror';

interface BatchOutcome {
  /** In the order of the queue. */
  reviewed: ReviewedEntry[];
  /** As Today counts them: also those that fell due after the batch began. */
  stillDue: number;
}

function entriesOf(queue: readonly string[], decisions: readonly Decision[]): (CycleEntry | undefined)[] {
  const queued = new Set(queue);
  const entries = cycleEntries(decisions, (cycle) => queued.has(cycle.id));
  const byId = new Map(entries.map((entry) => [entry.cycle.id, entry]));
  return queue.map((cycleId) => byId.get(cycleId));
}

/** Passes over what another device has reviewed or deleted meanwhile. The queue's length means the end. */
export function nextInBatch(queue: readonly string[], after: number, decisions: readonly Decision[]): number {
  const next = entriesOf(queue, decisions).findIndex(
    (entry, index) => index > after && entry !== undefined && !entry.cycle.review,
  );
  return next < 0 ? queue.length : next;
}

export function batchOutcome(
  queue: readonly string[],
  decisions: readonly Decision[],
  today: Day,
): BatchOutcome {
  const reviewed = entriesOf(queue, decisions).flatMap((entry) =>
    entry?.cycle.review ? [{ ...entry, review: entry.cycle.review }] : [],
  );
  const due = cycleEntries(decisions, ({ review, dueDate }) => !review && dueDate <= today);
  return { reviewed, stillDue: due.length };
}
