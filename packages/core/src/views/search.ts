import { fieldsWith } from '../journal/fields';
import type { Decision } from '../journal/records';

const SEARCHED_FIELDS = fieldsWith('searchable');

// A save replaces its decision's object, so an entry can never go stale.
const searchTexts = new WeakMap<Decision, string>();

function searchTextOf(decision: Decision): string {
  const known = searchTexts.get(decision);
  if (known !== undefined) return known;

  const parts = SEARCHED_FIELDS.flatMap((name) => decision[name]);
  for (const note of decision.notes) parts.push(note.text);
  for (const { expectation, letter, review } of decision.cycles) {
    if (expectation.outcome !== decision.expectedOutcome) parts.push(expectation.outcome);
    if (letter?.state === 'opened') parts.push(letter.content.text);
    if (review) parts.push(review.actualOutcome, review.lesson);
  }
  const text = parts.join('\n').toLowerCase();
  searchTexts.set(decision, text);
  return text;
}

/** Builds the index ahead of the first keystroke. Searching works without it. */
export function prepareSearch(decisions: readonly Decision[]): void {
  for (const decision of decisions) searchTextOf(decision);
}

/** Keeps the decisions that hold every word, as a part of any word: Chinese has no spaces to split on. */
export function searchDecisions(decisions: readonly Decision[], query: string): readonly Decision[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  return words.reduce(
    (found, word) => found.filter((decision) => searchTextOf(decision).includes(word)),
    decisions,
  );
}
