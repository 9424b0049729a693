import type { ReviewDraft } from './drafts';
import type { CycleEntry, ReviewFields } from './records';
import { BLANK_REVIEW, reviewFieldsOf } from './reviews';

export function firstReviewDraft({ decision, cycle }: CycleEntry): ReviewDraft {
  return {
    kind: 'review',
    decisionId: decision.id,
    cycleId: cycle.id,
    fields: reviewFieldsOf(cycle.review ?? BLANK_REVIEW),
    basis: cycle.review,
    revealed: cycle.review !== null,
  };
}

/** Moving on to any answer about the result turns the old expectation over, and it never turns back. */
export function answerReview(draft: ReviewDraft, answers: Partial<ReviewFields>): ReviewDraft {
  const fields = { ...draft.fields, ...answers };
  if (draft.revealed) fields.rememberedConfidence = draft.fields.rememberedConfidence;
  const movedOn = 'satisfaction' in answers || 'regret' in answers || 'soundness' in answers;
  return { ...draft, fields, revealed: draft.revealed || movedOn };
}
