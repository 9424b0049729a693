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

export function isOnTime({ cycle, review }: ReviewedEntry): boolean {
  return review.reviewedOn === cycle.dueDate;
}

export function isRegretted({ review }: ReviewedEntry): boolean {
  return review.regret !== null && review.regret >= HIGH_REGRET;
}

export function hasBothRatings({ cycle, review }: ReviewedEntry): boolean {
  return cycle.expectation.confidence !== null && review.satisfaction !== null;
}

export function isOverconfident({ cycle, review }: ReviewedEntry): boolean {
  const { confidence } = cycle.expectation;
  const { satisfaction } = review;
  return (
    confidence !== null &&
    confidence >= HIGH_CONFIDENCE &&
    satisfaction !== null &&
    satisfaction <= LOW_SATISFACTION
  );
}

export function isMismatched({ cycle, review }: ReviewedEntry): boolean {
  const { confidence } = cycle.expectation;
  const { satisfaction } = review;
  return confidence !== null && satisfaction !== null && Math.abs(confidence - satisfaction) >= MISMATCH_GAP;
}

/** Confidence is the cycle's copy. A review counts only towards the figures whose ratings it has. */
export function figuresOf(entries: readonly ReviewedEntry[]): Figures {
  const satisfaction = { sum: 0, count: 0 };
  const regret = { sum: 0, count: 0 };
  let [compared, overconfident, mismatched] = [0, 0, 0];
  for (const entry of entries) {
    const { review } = entry;
    if (review.regret !== null) {
      regret.sum += review.regret;
      regret.count++;
    }
    if (review.satisfaction === null) continue;
    satisfaction.sum += review.satisfaction;
    satisfaction.count++;

    if (!hasBothRatings(entry)) continue;
    compared++;
    if (isOverconfident(entry)) overconfident++;
    if (isMismatched(entry)) mismatched++;
  }
  return {
    reviews: entries.length,
    satisfaction,
    regret,
    overconfidence: { count: overconfident, total: compared },
    mismatch: { count: mismatched, total: compared },
  };
}
