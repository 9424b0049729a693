import {
  answerReview,
  firstReviewDraft,
  sameAnswers,
  type Cycle,
  type CycleEntry,
  type ReviewDraft,
  type ReviewFields,
} from '@journal/core';
import { useState } from 'react';

import { useDraft } from '@/hooks/useDraft';
import { getDraft } from '@/stores/drafts/draftStore';

interface ReviewDraftHandle {
  draft: ReviewDraft;
  answer: (answers: Partial<ReviewFields>) => void;
  reveal: () => void;
}

/** None where the draft says what is saved already, as when its erasing was cut short. */
export function waitingDraft({ id, review }: Cycle): ReviewDraft | undefined {
  const draft = getDraft('review', id);
  return draft && review && sameAnswers(review, draft.fields) ? undefined : draft;
}

export function useReviewDraft(entry: CycleEntry): ReviewDraftHandle {
  // A first review stays blank if one arrives by sync. An untouched correction follows the saved review.
  const [blank] = useState(() => (entry.cycle.review ? null : firstReviewDraft(entry)));
  const { draft, update } = useDraft({
    waiting: waitingDraft(entry.cycle),
    untouched: blank ?? firstReviewDraft(entry),
    isUntouched: ({ basis, fields }) => basis !== null && sameAnswers(basis, fields),
  });

  return {
    draft,
    answer: (answers) => update((held) => answerReview(held, answers)),
    reveal: () => update((held) => ({ ...held, revealed: true })),
  };
}
