import { RATING_STEPS } from './breakdown';
import { HIGH_CONFIDENCE, type Rate } from './figures';
import { inDayGroups } from '../days';
import { compareText } from '../journal/cycles';
import type { Answer } from '../journal/records';
import { fullReviews, type ReviewedEntry } from '../views/mirror';

const ANSWERS_FOR_HALVES = 6;
const ANSWER_WORTH: Record<Answer, number> = { yes: 1, partly: 0.5, no: 0 };

export const HALVES = ['earlier', 'recent'] as const;
export type Half = (typeof HALVES)[number];

export interface AsExpectedRate extends Rate {
  /** Null until there are enough answers to compare. */
  halves: Record<Half, Rate> | null;
}

export interface AsExpectedSummary {
  all: AsExpectedRate;
  /** With confidence 4 or 5. */
  sure: AsExpectedRate;
  /** Surest first, without the levels that have no answer. */
  levels: (AsExpectedRate & { confidence: number })[];
}

/** The reviews that say whether it went as expected, and whose cycle recorded a confidence. Oldest first. */
export function answeredAsExpected(entries: readonly ReviewedEntry[]): ReviewedEntry[] {
  const answered = fullReviews(entries).filter(
    ({ cycle, review }) => review.asExpected !== null && cycle.expectation.confidence !== null,
  );
  return inDayGroups(answered, ({ review }) => review.reviewedOn).flatMap((sameDay) =>
    sameDay.sort((a, b) => compareText(a.review.reviewedAt + a.cycle.id, b.review.reviewedAt + b.cycle.id)),
  );
}

/** An odd one in the middle is recent. */
export function halvesOf(answered: readonly ReviewedEntry[]): Record<Half, ReviewedEntry[]> {
  const middle = Math.floor(answered.length / 2);
  return { earlier: answered.slice(0, middle), recent: answered.slice(middle) };
}

function rateOf(entries: readonly ReviewedEntry[], least: number, most: number): Rate {
  const rate = { count: 0, total: 0 };
  for (const { cycle, review } of entries) {
    const confidence = cycle.expectation.confidence ?? 0;
    if (confidence < least || confidence > most) continue;
    rate.count += ANSWER_WORTH[review.asExpected ?? 'no'];
    rate.total++;
  }
  return rate;
}

export function asExpectedOf(entries: readonly ReviewedEntry[]): AsExpectedSummary {
  const answered = answeredAsExpected(entries);
  const { earlier, recent } = halvesOf(answered);

  function between(least: number, most: number): AsExpectedRate {
    const halves = { earlier: rateOf(earlier, least, most), recent: rateOf(recent, least, most) };
    return {
      count: halves.earlier.count + halves.recent.count,
      total: halves.earlier.total + halves.recent.total,
      halves: answered.length >= ANSWERS_FOR_HALVES ? halves : null,
    };
  }

  return {
    all: between(1, 5),
    sure: between(HIGH_CONFIDENCE, 5),
    levels: RATING_STEPS.map((confidence) => ({ confidence, ...between(confidence, confidence) }))
      .filter(({ total }) => total > 0)
      .reverse(),
  };
}
