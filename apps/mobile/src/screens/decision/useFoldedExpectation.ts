import { dueQueue, firstReviewDraft, type Decision } from '@journal/core';

import { useToday } from '@/hooks/useToday';
import { getDraft, saveDraft, selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

interface FoldedExpectation {
  /** A due review will ask how sure the user remembers being, so nothing may show it yet. */
  folded: boolean;
  /** Counts as turning the review's card over. */
  unfold: () => void;
}

export function useFoldedExpectation(decision: Decision): FoldedExpectation {
  const due = dueQueue([decision], useToday()).filter(
    ({ cycle: { expectation } }) => expectation.outcome !== '' || expectation.confidence !== null,
  );
  const folded = useDraftStore((state) =>
    due.some(({ cycle }) => !selectDraft(state, 'review', cycle.id)?.revealed),
  );

  function unfold(): void {
    for (const entry of due) {
      void saveDraft({ ...(getDraft('review', entry.cycle.id) ?? firstReviewDraft(entry)), revealed: true });
    }
  }

  return { folded, unfold };
}
