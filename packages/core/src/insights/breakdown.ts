import { figuresOf, type Figures } from './figures';
import { idsOfLabel } from '../library/labels';
import type { Label } from '../library/library';
import { fullReviews, type ReviewedEntry } from '../views/mirror';

export const RATING_STEPS: readonly number[] = [1, 2, 3, 4, 5];

interface ConfidenceGroup extends Figures {
  confidence: number;
}

interface LabelGroup extends Figures {
  label: Label;
}

/** Surest first, without the levels that no review has. */
export function byConfidence(entries: readonly ReviewedEntry[]): ConfidenceGroup[] {
  const full = fullReviews(entries);
  return RATING_STEPS.map((confidence) => ({
    confidence,
    ...figuresOf(full.filter(({ cycle }) => cycle.expectation.confidence === confidence)),
  }))
    .filter(({ reviews }) => reviews > 0)
    .reverse();
}

/** Most reviewed first. A review counts under each of its decision's labels. */
export function byLabel(
  entries: readonly ReviewedEntry[],
  field: 'tagIds' | 'emotionIds',
  labels: readonly Label[],
): LabelGroup[] {
  const groups = labels.map((label) => ({ label, members: [] as ReviewedEntry[] }));
  const membersById = new Map(
    groups.flatMap(({ label, members }) => idsOfLabel(label).map((id) => [id, members])),
  );
  for (const entry of fullReviews(entries)) {
    for (const id of entry.decision[field]) {
      const members = membersById.get(id);
      if (members?.at(-1) !== entry) members?.push(entry);
    }
  }
  return groups
    .map(({ label, members }) => ({ label, ...figuresOf(members) }))
    .filter(({ reviews }) => reviews > 0)
    .sort((a, b) => b.reviews - a.reviews);
}
