import { daysBetween, inDayGroups, type Day } from '../days';
import { reviewedEntries } from '../insights/figures';
import { compareText } from '../journal/cycles';
import type { Decision, Review } from '../journal/records';
import type { Label } from '../library/library';
import type { Fold } from '../search/fold';
import { foldedNames, type Indexed } from '../search/searchIndex';
import { isBlank } from '../text/text';
import type { ReviewedEntry } from '../views/mirror';

/** A review of the last two weeks is still fresh in mind. */
const DAYS_TO_FORGET = 14;
/** Where a review has both, its lesson is shown more often than its letter. */
const DAYS_BETWEEN_LETTERS = 5;

const hasLesson = ({ review }: ReviewedEntry): boolean => !isBlank(review.lesson);
const latestFirst = (a: ReviewedEntry, b: ReviewedEntry): number =>
  compareText(b.review.reviewedAt, a.review.reviewedAt) || compareText(a.cycle.id, b.cycle.id);

/** The reviews that hold a lesson, latest first. */
export function lessonsOf(decisions: readonly Decision[]): ReviewedEntry[] {
  return inDayGroups(reviewedEntries(decisions).filter(hasLesson), ({ review }) => review.reviewedOn)
    .reverse()
    .flatMap((sameDay) => sameDay.sort(latestFirst));
}

const foldedLessons = new WeakMap<Review, { title: string; text: string }>();

/** Slow the first time for each lesson. Call it ahead of the first keystroke. */
export function foldedLessonOf({ decision, review }: ReviewedEntry, fold: Fold): string {
  const known = foldedLessons.get(review);
  if (known?.title === decision.title) return known.text;
  const text = fold(`${decision.title}\n${review.lesson}`);
  foldedLessons.set(review, { title: decision.title, text });
  return text;
}

/** A lesson is found by its own words, its decision's title and its tags. */
export function indexLessons(
  lessons: readonly ReviewedEntry[],
  tags: readonly Label[],
  fold: Fold,
): Indexed<ReviewedEntry>[] {
  const names = foldedNames(tags, fold);
  return lessons.map((item) => ({
    item,
    text: foldedLessonOf(item, fold),
    labels: item.decision.tagIds.map((id) => names.get(id)).join('\n'),
  }));
}

export interface Recollection extends ReviewedEntry {
  shows: 'lesson' | 'letter';
}

/** One past review with a lesson or a letter. It stays for the day, and each review day has its turn. */
export function recollectionOf(decisions: readonly Decision[], today: Day): Recollection | null {
  const kept = reviewedEntries(decisions).filter((entry) => entry.cycle.letter !== null || hasLesson(entry));
  const days = inDayGroups(kept, ({ review }) => review.reviewedOn).filter(
    ([entry]) => entry && daysBetween(entry.review.reviewedOn, today) >= DAYS_TO_FORGET,
  );
  const turn = daysBetween('1970-01-01', today);
  const sameDay = days[turn % days.length]?.sort(latestFirst);
  const entry = sameDay?.[Math.floor(turn / days.length) % sameDay.length];
  if (!entry) return null;
  const lettersTurn = entry.cycle.letter !== null && turn % DAYS_BETWEEN_LETTERS === 0;
  return { ...entry, shows: lettersTurn || !hasLesson(entry) ? 'letter' : 'lesson' };
}
