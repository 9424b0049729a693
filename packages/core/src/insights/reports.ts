import { countBy } from 'es-toolkit/array/countBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { figuresOf, isOnTime, reviewedEntries, type Average, type Rate } from './figures';
import { biasSnapshotOf, type BiasSnapshot } from './overview';
import { isWithin, QUARTERS, yearOf, type Period } from './periods';
import { firstDayOf, monthOf, type Month } from '../calendar/months';
import type { Day } from '../days';
import { cycleEntries, statusOf } from '../journal/cycles';
import type { Decision } from '../journal/records';
import type { Label } from '../library/library';
import { fullReviews, type ReviewedEntry } from '../views/mirror';
import { dayOfDecision } from '../views/timeline';

/** The least rating that is worth naming a decision for. */
const NAMED_FROM = { satisfaction: 3, regret: 2 };

interface PeriodCount {
  period: Period;
  reviews: number;
  openedLetters: number;
}

interface ReportYear extends PeriodCount {
  quarters: PeriodCount[];
}

/** Figures alone: no title and none of the journal's prose, so that it can go on a card. */
export interface PeriodReport {
  period: Period;
  decisions: number;
  reviews: number;
  openedLetters: number;
  /** Without the interim ones. */
  fullReviews: number;
  /** Out of the period's reviews, and the cycles that fell due in it and are still overdue. */
  onTime: Rate;
  satisfaction: Average;
  regret: Average;
  bias: BiasSnapshot | null;
}

/** A review belongs to the period in which it was written, whenever it fell due. */
export function reviewedIn(entries: readonly ReviewedEntry[], period: Period): ReviewedEntry[] {
  const within = isWithin(period);
  return entries.filter(({ review }) => within(review.reviewedOn));
}

/** The years and quarters that have a review or an opened letter, latest first. */
export function reportYears(decisions: readonly Decision[]): ReportYear[] {
  const cycles = decisions.flatMap((decision) => decision.cycles);
  const reviews = countBy(
    cycles.flatMap(({ review }) => review?.reviewedOn ?? []),
    monthOf,
  );
  const letters = countBy(
    cycles.flatMap(({ letter }) => (letter?.state === 'opened' ? letter.openedOn : [])),
    monthOf,
  );

  function countOf(period: Period): PeriodCount {
    const within = isWithin(period);
    const total = (byMonth: Record<Month, number>): number =>
      sumBy(Object.entries(byMonth), ([month, count]) => (within(firstDayOf(month)) ? count : 0));
    return { period, reviews: total(reviews), openedLetters: total(letters) };
  }

  return uniq(Object.keys({ ...reviews, ...letters }).map(yearOf))
    .sort((a, b) => b - a)
    .map((year) => ({
      ...countOf({ year, quarter: null }),
      quarters: QUARTERS.map((quarter) => countOf({ year, quarter }))
        .filter((count) => count.reviews + count.openedLetters > 0)
        .reverse(),
    }));
}

/** The most satisfying review and the most regretted. The other rating settles a tie. */
export function highlightsOf(
  entries: readonly ReviewedEntry[],
): Record<keyof typeof NAMED_FROM, ReviewedEntry | undefined> {
  const highest = (
    rating: keyof typeof NAMED_FROM,
    other: keyof typeof NAMED_FROM,
  ): ReviewedEntry | undefined =>
    maxBy(
      entries.filter(({ review }) => (review[rating] ?? 0) >= NAMED_FROM[rating]),
      ({ review }) => (review[rating] ?? 0) * 10 - (review[other] ?? 2.5),
    );
  return { satisfaction: highest('satisfaction', 'regret'), regret: highest('regret', 'satisfaction') };
}

export function reportOf(
  decisions: readonly Decision[],
  period: Period,
  emotions: readonly Label[],
  today: Day,
): PeriodReport {
  const within = isWithin(period);
  const entries = reviewedIn(reviewedEntries(decisions), period);
  const { reviews, satisfaction, regret } = figuresOf(entries);
  const opened = cycleEntries(
    decisions,
    ({ letter }) => letter?.state === 'opened' && within(letter.openedOn),
  );
  const overdue = cycleEntries(
    decisions,
    (cycle) => statusOf(cycle, today) === 'overdue' && within(cycle.dueDate),
  );
  return {
    period,
    decisions: decisions.filter((decision) => within(dayOfDecision(decision))).length,
    reviews,
    openedLetters: opened.length,
    fullReviews: fullReviews(entries).length,
    onTime: { count: entries.filter(isOnTime).length, total: reviews + overdue.length },
    satisfaction,
    regret,
    bias: biasSnapshotOf(entries, emotions),
  };
}
