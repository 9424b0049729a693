import {
  answerReview,
  firstReviewDraft,
  type CycleEntry,
  type ReviewDraft,
  type ReviewFields,
} from '@journal/core';
import { useRef, useState } from 'react';

import { getDraft, saveDraft } from '@/stores/draftStore';

interface ReviewDraftHandle {
  draft: ReviewDraft;
  answer: (answers: Partial<ReviewFields>) => void;
  reveal: () => void;
}

/** Every change is stored at once. The form keeps its own copy, which outlasts the save that erases the draft. */
export function useReviewDraft(entry: CycleEntry): ReviewDraftHandle {
  const [draft, setDraft] = useState(() => getDraft('review', entry.cycle.id) ?? firstReviewDraft(entry));
  // An input method can commit its text in the same tick as a tap on a rating.
  const latest = useRef(draft);

  function keep(next: ReviewDraft): void {
    latest.current = next;
    setDraft(next);
    void saveDraft(next);
  }

  return {
    draft,
    answer: (answers) => keep(answerReview(latest.current, answers)),
    reveal: () => keep({ ...latest.current, revealed: true }),
  };
}
