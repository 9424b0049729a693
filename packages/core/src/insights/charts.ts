import { RATING_STEPS } from './breakdown';
import { figuresOf, type Average } from './figures';
import { quarterOf, type Period } from './periods';
import { reviewedIn } from './reports';
import { addMonths, firstDayOf, monthOf } from '../calendar/months';
import type { ReviewedEntry } from '../views/mirror';

const CHARTED_QUARTERS = 6;

export interface QuarterOutcome {
  period: Period;
  satisfaction: Average;
}

export interface RatingPair {
  confidence: number;
  satisfaction: number;
  count: number;
}

/** The quarters up to the latest rated review, oldest first, with the empty ones kept in their place. */
export function outcomesOverTime(entries: readonly ReviewedEntry[]): QuarterOutcome[] {
  let latest = '';
  for (const { review } of entries) {
    if (review.satisfaction !== null && review.reviewedOn > latest) latest = review.reviewedOn;
  }
  if (!latest) return [];
  return Array.from({ length: CHARTED_QUARTERS }, (_, index) => {
    const period = quarterOf(firstDayOf(addMonths(monthOf(latest), (index + 1 - CHARTED_QUARTERS) * 3)));
    return { period, satisfaction: figuresOf(reviewedIn(entries, period)).satisfaction };
  });
}

/** How often each confidence met each satisfaction, without the pairs that never did. */
export function ratingPairs(entries: readonly ReviewedEntry[]): RatingPair[] {
  const pairs = RATING_STEPS.map((confidence) =>
    RATING_STEPS.map((satisfaction) => ({ confidence, satisfaction, count: 0 })),
  );
  for (const { cycle, review } of entries) {
    const { confidence } = cycle.expectation;
    if (confidence === null || review.satisfaction === null) continue;
    const pair = pairs[confidence - 1]?.[review.satisfaction - 1];
    if (pair) pair.count++;
  }
  return pairs.flat().filter(({ count }) => count > 0);
}
