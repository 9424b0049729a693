import {
  answerReview,
  firstReviewDraft,
  sameAnswers,
  type Cycle,
  type CycleEntry,
  type ReviewDraft,
  type ReviewFields,
} from '@journal/core';
import { useRef, useState } from 'react';

import { getDraft, saveDraft } from '@/stores/drafts/draftStore';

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

/** Every change is stored at once. The form keeps its own copy, which outlasts the save that erases the draft. */
export function useReviewDraft(entry: CycleEntry): ReviewDraftHandle {
  // A correction that nothing has been typed into goes on showing the saved review, which sync may change.
  const [held, setHeld] = useState(
    () => waitingDraft(entry.cycle) ?? (entry.cycle.review ? null : firstReviewDraft(entry)),
  );
  const draft = held ?? firstReviewDraft(entry);
  // An input method can commit its text in the same tick as a tap on a rating.
  const latest = useRef(held);

  function keep(next: ReviewDraft): void {
    latest.current = next;
    setHeld(next);
    void saveDraft(next);
  }

  return {
    draft,
    answer: (answers) => keep(answerReview(latest.current ?? draft, answers)),
    reveal: () => keep({ ...(latest.current ?? draft), revealed: true }),
  };
}
