import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';

import { RATING_STEPS } from './breakdown';
import { figuresOf, type Average } from './figures';
import { quarterOf, type Period } from './periods';
import type { ReviewedEntry } from '../views/mirror';

const MOST_QUARTERS = 6;
/** One bar alone would fill the chart. */
const FEWEST_QUARTERS = 4;

export interface PeriodOutcome {
  period: Period;
  satisfaction: Average;
}

export interface RatingPair {
  confidence: number;
  satisfaction: number;
  count: number;
}

/** Every rated review, by quarter or, where those would be many, by year. An empty period keeps its place. */
export function outcomesOverTime(entries: readonly ReviewedEntry[]): PeriodOutcome[] {
  // Quarters are numbered from the year 0.
  const byQuarter = groupBy(
    entries.filter(({ review }) => review.satisfaction !== null),
    ({ review }) => {
      const { year, quarter } = quarterOf(review.reviewedOn);
      return year * 4 + (quarter ?? 1) - 1;
    },
  );
  const numbers = Object.keys(byQuarter).map(Number);
  if (numbers.length === 0) return [];
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  const outcome = (period: Period, quarters: number[]): PeriodOutcome => ({
    period,
    satisfaction: figuresOf(quarters.flatMap((number) => byQuarter[number] ?? [])).satisfaction,
  });

  if (last - first >= MOST_QUARTERS) {
    return range(Math.floor(first / 4), Math.floor(last / 4) + 1).map((year) =>
      outcome({ year, quarter: null }, range(year * 4, year * 4 + 4)),
    );
  }
  return range(Math.min(first, last + 1 - FEWEST_QUARTERS), last + 1).map((number) =>
    outcome({ year: Math.floor(number / 4), quarter: (number % 4) + 1 }, [number]),
  );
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
