import type { ReviewDraft } from './drafts';
import type { CycleEntry, ReviewFields } from './records';
import { BLANK_REVIEW, reviewFieldsOf } from './reviews';

export function firstReviewDraft({ decision, cycle }: CycleEntry): ReviewDraft {
  return {
    kind: 'review',
    decisionId: decision.id,
    cycleId: cycle.id,
    fields: reviewFieldsOf(cycle.review ?? BLANK_REVIEW),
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

/** False for a draft that was saved as it is, and whose erasing was cut short. */
export function changesReview({ fields }: ReviewDraft, saved: ReviewFields): boolean {
  const tidied = { ...fields, actualOutcome: fields.actualOutcome.trim(), lesson: fields.lesson.trim() };
  return JSON.stringify(reviewFieldsOf(tidied)) !== JSON.stringify(reviewFieldsOf(saved));
}
