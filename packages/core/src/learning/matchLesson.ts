import { titleTermsOf, type TitleTerms } from './titleTerms';
import type { Decision } from '../journal/records';
import type { Fold } from '../search/fold';
import type { ReviewedEntry } from '../views/mirror';

/** The share of two titles' telling words that they must have in common. */
const LEAST_OVERLAP = 0.31;

/** For each term, the lessons whose title has it, by their place in `lessons`. */
export interface TitleIndex {
  lessons: readonly ReviewedEntry[];
  places: Map<string, number[]>;
  /** How many telling words each title has. */
  sizes: number[];
  fold: Fold;
}

const knownTerms = new WeakMap<Decision, TitleTerms>();

/** Slow the first time for each decision. Call it ahead of `indexTitles`. */
export function pastTitleTerms({ decision }: ReviewedEntry, fold: Fold): TitleTerms {
  const terms = knownTerms.get(decision) ?? titleTermsOf(decision.title, fold);
  knownTerms.set(decision, terms);
  return terms;
}

export function indexTitles(lessons: readonly ReviewedEntry[], fold: Fold): TitleIndex {
  const places = new Map<string, number[]>();
  const sizes = lessons.map((lesson, place) => {
    const { terms, size } = pastTitleTerms(lesson, fold);
    for (const term of terms.keys()) if (!places.get(term)?.push(place)) places.set(term, [place]);
    return size;
  });
  return { lessons, places, sizes, fold };
}

/** The lesson whose title is most like this one, or null where none is close. Rare words count for more. */
export function lessonForTitle(
  { lessons, places, sizes, fold }: TitleIndex,
  title: string,
): ReviewedEntry | null {
  const shared = new Float64Array(lessons.length);
  const rarity = new Float64Array(lessons.length);
  const { terms, size } = titleTermsOf(title, fold);
  for (const [term, worth] of terms) {
    const holders = places.get(term) ?? [];
    const weight = worth * Math.log(1 + lessons.length / holders.length);
    for (const place of holders) {
      shared[place] = (shared[place] ?? 0) + worth;
      rarity[place] = (rarity[place] ?? 0) + weight;
    }
  }

  let [best, bestScore] = [-1, 0];
  for (let place = 0; place < lessons.length; place++) {
    const common = shared[place];
    if (!common) continue;
    const both = size + (sizes[place] ?? 0);
    const score = (rarity[place] ?? 0) / both;
    // Lessons are latest first, so the latest wins a tie.
    if ((2 * common) / both >= LEAST_OVERLAP && score > bestScore) [best, bestScore] = [place, score];
  }
  return lessons[best] ?? null;
}

/** The latest of the lessons that share the most tags. */
export function lessonForTags(
  lessons: readonly ReviewedEntry[],
  tagIds: readonly string[],
): ReviewedEntry | null {
  let [best, most]: [ReviewedEntry | null, number] = [null, 0];
  for (const lesson of lessons) {
    if (most === tagIds.length) break;
    let count = 0;
    for (const id of lesson.decision.tagIds) if (tagIds.includes(id)) count++;
    if (count > most) [best, most] = [lesson, count];
  }
  return best;
}
