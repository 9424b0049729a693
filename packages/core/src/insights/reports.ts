import { countOnTime, figuresOf, reviewedEntries, type Average, type Rate } from './figures';
import { biasSnapshotOf, type BiasSnapshot } from './overview';
import { isWithin, quarterOf, QUARTERS, type Period } from './periods';
import { monthOf, firstDayOf, type Month } from '../calendar/months';
import { cycleEntries } from '../journal/cycles';
import type { Decision } from '../journal/records';
import type { Label } from '../library/library';
import type { ReviewedEntry } from '../views/mirror';

interface PeriodCount {
  period: Period;
  reviews: number;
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
  /** Out of the period's reviews. An overdue cycle has no day of review, so it is in no period. */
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

/** The years and quarters that have a review, latest first. */
export function reportYears(entries: readonly ReviewedEntry[]): ReportYear[] {
  const byMonth = new Map<Month, number>();
  for (const { review } of entries) {
    const month = monthOf(review.reviewedOn);
    byMonth.set(month, (byMonth.get(month) ?? 0) + 1);
  }
  const months = [...byMonth].map(([month, reviews]) => ({ ...quarterOf(firstDayOf(month)), reviews }));
  const countOf = (period: Period): PeriodCount => ({
    period,
    reviews: months
      .filter(({ year, quarter }) => year === period.year && quarter === (period.quarter ?? quarter))
      .reduce((sum, { reviews }) => sum + reviews, 0),
  });
  return [...new Set(months.map(({ year }) => year))]
    .sort((a, b) => b - a)
    .map((year) => ({
      ...countOf({ year, quarter: null }),
      quarters: QUARTERS.map((quarter) => countOf({ year, quarter }))
        .filter(({ reviews }) => reviews > 0)
        .reverse(),
    }));
}

export function reportOf(
  decisions: readonly Decision[],
  period: Period,
  emotions: readonly Label[],
): PeriodReport {
  const within = isWithin(period);
  const entries = reviewedIn(reviewedEntries(decisions), period);
  const { reviews, satisfaction, regret } = figuresOf(entries);
  const opened = cycleEntries(
    decisions,
    ({ letter }) => letter?.state === 'opened' && within(letter.openedOn),
  );
  return {
    period,
    decisions: decisions.filter(({ createdOn }) => within(createdOn)).length,
    reviews,
    openedLetters: opened.length,
    onTime: { count: countOnTime(entries), total: reviews },
    satisfaction,
    regret,
    bias: biasSnapshotOf(entries, emotions),
  };
}
