import { uniq } from 'es-toolkit/array/uniq';

import type { Day } from '../days';
import { figuresOf, HIGH_CONFIDENCE, isOnTime, isRegretted, reviewedEntries, type Rate } from './figures';
import { compareText, statusOf } from '../journal/cycles';
import type { Decision } from '../journal/records';
import { hasLabel } from '../library/labels';
import type { Label } from '../library/library';
import { fullReviews, type ReviewedEntry } from '../views/mirror';

export const REVIEWS_FOR_PATTERNS = 3;

interface Overview {
  decisions: number;
  reviews: number;
  sealedLetters: number;
  /** Reviewed on the due day, out of reviewed and overdue. */
  onTime: Rate;
}

/** Every emotion that ties for first place, and on how many of the regretted decisions each was felt. */
interface RegretEmotion extends Rate {
  emotions: Label[];
}

export interface BiasSnapshot {
  overconfidence: Rate;
  mismatch: Rate;
  regretEmotion: RegretEmotion;
}

export function overviewOf(decisions: readonly Decision[], today: Day): Overview {
  const reviewed = reviewedEntries(decisions);
  let [overdue, sealedLetters] = [0, 0];
  for (const decision of decisions) {
    for (const cycle of decision.cycles) {
      if (statusOf(cycle, today) === 'overdue') overdue++;
      if (cycle.letter?.state === 'sealed') sealedLetters++;
    }
  }
  return {
    decisions: decisions.length,
    reviews: reviewed.length,
    sealedLetters,
    onTime: { count: reviewed.filter(isOnTime).length, total: reviewed.length + overdue },
  };
}

/** Counts what was felt when deciding, and each decision once however many of its reviews regret it. */
export function regretEmotionOf(
  entries: readonly ReviewedEntry[],
  emotions: readonly Label[],
): RegretEmotion {
  const regretted = uniq(entries.filter(isRegretted).map(({ decision }) => decision));
  const counts = emotions.map(
    (emotion) => regretted.filter(({ emotionIds }) => hasLabel(emotionIds, emotion)).length,
  );
  const count = Math.max(0, ...counts);
  return {
    emotions: emotions.filter((_, at) => count > 0 && counts[at] === count),
    count,
    total: regretted.length,
  };
}

/** Null while there are too few reviews. An emotion that was deleted from `emotions` is passed over. */
export function biasSnapshotOf(
  entries: readonly ReviewedEntry[],
  emotions: readonly Label[],
): BiasSnapshot | null {
  if (fullReviews(entries).length < REVIEWS_FOR_PATTERNS) return null;
  const { overconfidence, mismatch } = figuresOf(entries);
  return { overconfidence, mismatch, regretEmotion: regretEmotionOf(entries, emotions) };
}

/** Made with high confidence and much regretted: most regret first, then the newest review. */
export function regretList(entries: readonly ReviewedEntry[]): ReviewedEntry[] {
  return entries
    .filter((entry) => isRegretted(entry) && (entry.cycle.expectation.confidence ?? 0) >= HIGH_CONFIDENCE)
    .sort(
      ({ review: a }, { review: b }) =>
        (b.regret ?? 0) - (a.regret ?? 0) || compareText(b.reviewedAt, a.reviewedAt),
    );
}
