import {
  answerReview,
  differsFromSaved,
  firstReviewDraft,
  sameAnswers,
  type Cycle,
  type CycleEntry,
  type ReviewDraft,
  type ReviewFields,
} from '@journal/core';
import { useState } from 'react';

import { useDraft } from '@/hooks/useDraft';
import { getDraft, selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

interface ReviewDraftHandle {
  draft: ReviewDraft;
  answer: (answers: Partial<ReviewFields>) => void;
  reveal: () => void;
}

/** None where it adds nothing to the saved review, as when its erasing was cut short. */
function unlessSaved(draft: ReviewDraft | undefined, { review }: Cycle): ReviewDraft | undefined {
  return draft && review && !differsFromSaved(draft, review) ? undefined : draft;
}

export function useHasWaitingDraft(cycle: Cycle): boolean {
  return useDraftStore((state) => unlessSaved(selectDraft(state, 'review', cycle.id), cycle) !== undefined);
}

export function useReviewDraft(entry: CycleEntry): ReviewDraftHandle {
  // A first review stays blank if one arrives by sync. An untouched correction follows the saved review.
  const [blank] = useState(() => (entry.cycle.review ? null : firstReviewDraft(entry)));
  const { draft, update } = useDraft({
    waiting: unlessSaved(getDraft('review', entry.cycle.id), entry.cycle),
    untouched: blank ?? firstReviewDraft(entry),
    isUntouched: ({ basis, fields }) => basis !== null && sameAnswers(basis, fields),
  });

  return {
    draft,
    answer: (answers) => update((held) => answerReview(held, answers)),
    reveal: () => update((held) => ({ ...held, revealed: true })),
  };
}
