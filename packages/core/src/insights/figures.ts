import type { Decision } from '../journal/records';
import type { ReviewedEntry } from '../views/mirror';

export const HIGH_CONFIDENCE = 4;
export const HIGH_REGRET = 4;
const LOW_SATISFACTION = 2;
const MISMATCH_GAP = 2;

/** A share that keeps its counts, so that they can be shown beside it. */
export interface Rate {
  count: number;
  total: number;
}

export interface Average {
  sum: number;
  /** How many gave a rating. */
  count: number;
}

export interface Figures {
  reviews: number;
  satisfaction: Average;
  regret: Average;
  overconfidence: Rate;
  mismatch: Rate;
}

export function percentOf({ count, total }: Rate): number | null {
  return total === 0 ? null : Math.round((count * 100) / total);
}

/** To one decimal place. */
export function meanOf({ sum, count }: Average): number | null {
  return count === 0 ? null : Math.round((sum * 10) / count) / 10;
}

export function reviewedEntries(decisions: readonly Decision[]): ReviewedEntry[] {
  const entries: ReviewedEntry[] = [];
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      if (cycle.review) entries.push({ decision, cycle, review: cycle.review });
    }
  }
  return entries;
}

export function countOnTime(entries: readonly ReviewedEntry[]): number {
  return entries.filter(({ cycle, review }) => review.reviewedOn === cycle.dueDate).length;
}

/** Confidence is the cycle's copy. A review counts only towards the figures whose ratings it has. */
export function figuresOf(entries: readonly ReviewedEntry[]): Figures {
  const satisfaction = { sum: 0, count: 0 };
  const regret = { sum: 0, count: 0 };
  let [compared, overconfident, mismatched] = [0, 0, 0];
  for (const { cycle, review } of entries) {
    if (review.regret !== null) {
      regret.sum += review.regret;
      regret.count++;
    }
    if (review.satisfaction === null) continue;
    satisfaction.sum += review.satisfaction;
    satisfaction.count++;

    const { confidence } = cycle.expectation;
    if (confidence === null) continue;
    compared++;
    if (confidence >= HIGH_CONFIDENCE && review.satisfaction <= LOW_SATISFACTION) overconfident++;
    if (Math.abs(confidence - review.satisfaction) >= MISMATCH_GAP) mismatched++;
  }
  return {
    reviews: entries.length,
    satisfaction,
    regret,
    overconfidence: { count: overconfident, total: compared },
    mismatch: { count: mismatched, total: compared },
  };
}
