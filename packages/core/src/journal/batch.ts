import { cycleEntries } from './cycles';
import type { CycleEntry, Decision } from './records';
import type { ReviewedEntry } from '../views/mirror';

interface BatchOutcome {
  /** In the order of the queue. */
  reviewed: ReviewedEntry[];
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

export function batchOutcome(queue: readonly string[], decisions: readonly Decision[]): BatchOutcome {
  const outcome: BatchOutcome = { reviewed: [], stillDue: 0 };
  for (const entry of entriesOf(queue, decisions)) {
    if (entry?.cycle.review) outcome.reviewed.push({ ...entry, review: entry.cycle.review });
    else if (entry) outcome.stillDue++;
  }
  return outcome;
}
