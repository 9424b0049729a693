import { compareText, type Review, type StoredCycle, type StoredLetter } from '@journal/core';
import { groupBy } from 'es-toolkit/array/groupBy';

import { digest } from '../digest';
import { canonicalReview, termsOf, type Terms } from './canonical';
import { byPrecedence, concurrentVersions } from './versions';

// A cycle and its twins are split into letters, reviews and terms, and rebuilt from them. The result does not
// depend on which device held what, so the order of merges cannot matter.

const TWIN_MARK = '_twin-';

/** The id that a cycle shares with its twins. */
export const familyOf = (cycleId: string): string => cycleId.split(TWIN_MARK)[0] ?? cycleId;

type Lettered = StoredCycle & { letter: StoredLetter };
type Reviewed = StoredCycle & { review: Review };

/** A cycle that has no id yet. `key` identifies its letter or review. */
interface CycleBranch extends Pick<StoredCycle, 'letter' | 'review'> {
  key: string;
  terms: Terms;
}

/** Typed so that each group is known to have a first item. */
const groups = <T>(items: readonly T[], keyOf: (item: T) => string): [string, [T, ...T[]]][] =>
  Object.entries(groupBy(items, keyOf) as Record<string, [T, ...T[]]>);

// A backup copies a draft with its letter's id, so two phones can seal different words under one id.
const letterKey = (letter: StoredLetter): string => `letter ${letter.sealedAt} ${letter.id}`;
const reviewKey = (review: Review): string => `review ${review.reviewedAt} ${review.id}`;

function byOpening({ letter: a }: Lettered, { letter: b }: Lettered): number {
  if (a.state === 'opened' && b.state === 'opened') {
    return compareText(a.openedAt + a.openedOn, b.openedAt + b.openedOn);
  }
  return compareText(a.state, b.state);
}

function reviewBranches(family: StoredCycle[]): Map<string, CycleBranch> {
  const reviewed = family.filter((cycle): cycle is Reviewed => cycle.review !== null);
  const branches = new Map<string, CycleBranch>();
  for (const [key, copies] of groups(reviewed, ({ review }) => reviewKey(review))) {
    concurrentVersions(copies.map(({ review }) => canonicalReview(review)))
      // Not by precedence, which would swap two twins whenever the second is corrected again.
      .sort((a, b) => compareText(Object.keys(a.revision).join(), Object.keys(b.revision).join()))
      .forEach((review, place) => {
        const placed = place === 0 ? key : `${key} ${place}`;
        branches.set(placed, { key: placed, terms: termsOf(copies[0]), letter: null, review });
      });
  }
  return branches;
}

/** A letter keeps the terms that it was sealed with, and the first review that was written after reading it. */
function branchesOf(family: StoredCycle[]): CycleBranch[] {
  const reviews = reviewBranches(family);
  const lettered = family.filter((cycle): cycle is Lettered => cycle.letter !== null);
  const letters = groups(lettered, ({ letter }) => letterKey(letter)).map(([key, copies]): CycleBranch => {
    const [first] = copies.sort(byOpening);
    // Copies differ in these only where a cycle made under a wrong clock was counted again.
    const [latest = termsOf(first)] = copies.map(termsOf).sort(byPrecedence);
    const [sealedOn = first.letter.sealedOn] = copies.map(({ letter }) => letter.sealedOn).sort();
    const [answer = ''] = copies.flatMap(({ review }) => (review ? reviewKey(review) : [])).sort();
    const { review, terms } = reviews.get(answer) ?? { review: null, terms: latest };
    reviews.delete(answer);
    return { key, terms, letter: { ...first.letter, sealedOn }, review };
  });
  return [...letters, ...reviews.values()];
}

function mergeFamily(id: string, family: [StoredCycle, ...StoredCycle[]], removed: boolean): StoredCycle[] {
  const branches = branchesOf(family);
  const latest = family.map(termsOf).reduce((a, b) => (byPrecedence(a, b) <= 0 ? a : b));
  if (!removed && !branches.some(({ terms }) => byPrecedence(terms, latest) === 0)) {
    branches.push({ key: '', terms: latest, letter: null, review: null });
  }
  return branches
    .sort((a, b) => byPrecedence(a.terms, b.terms) || compareText(a.key, b.key))
    .map(({ key, terms, letter, review }, place) => ({
      id: place === 0 ? id : id + TWIN_MARK + digest(key),
      ...terms,
      letter,
      review,
    }));
}

/** A removed cycle stays only for a letter or review that another device had put into it. */
export function mergeCycles(cycles: readonly StoredCycle[], removedIds: readonly string[]): StoredCycle[] {
  const order = ({ startDate, dueDate, id }: StoredCycle): string => startDate + dueDate + id;
  return groups(cycles, ({ id }) => familyOf(id))
    .flatMap(([id, family]) =>
      mergeFamily(
        id,
        family,
        removedIds.some((removed) => familyOf(removed) === id),
      ),
    )
    .sort((a, b) => compareText(order(a), order(b)));
}
