import { omit } from 'es-toolkit/object/omit';

import type { ReviewDraft, ReviewSubject } from './drafts';
import type { Cycle, CycleEntry, ReviewFields } from './records';
import { BLANK_REVIEW, reviewFieldsOf, sameAnswers } from './reviews';

export function reviewSubjectOf(cycle: Cycle): ReviewSubject {
  const { letter } = cycle;
  return { ...omit(cycle, ['id', 'review']), letter: letter && { id: letter.id, sealedAt: letter.sealedAt } };
}

export function firstReviewDraft({ decision, cycle }: CycleEntry): ReviewDraft {
  return {
    kind: 'review',
    decisionId: decision.id,
    cycleId: cycle.id,
    fields: reviewFieldsOf(cycle.review ?? BLANK_REVIEW),
    basis: cycle.review,
    ...(!cycle.review && { subject: reviewSubjectOf(cycle) }),
    revealed: cycle.review !== null,
  };
}

/** Once the card has turned, the remembered confidence is fixed. Only a correction may clear it. */
export function answerReview(draft: ReviewDraft, answers: Partial<ReviewFields>): ReviewDraft {
  const fields = { ...draft.fields, ...answers };
  const cleared = draft.basis !== null && fields.rememberedConfidence === null;
  if (draft.revealed && !cleared) fields.rememberedConfidence = draft.fields.rememberedConfidence;
  return { ...draft, fields };
}

/** Whether a draft holds anything that the saved review lacks. One that only marks a letter as read does not. */
export function differsFromSaved({ fields, basis }: ReviewDraft, saved: ReviewFields): boolean {
  return !sameAnswers(saved, fields) && !sameAnswers(basis ?? BLANK_REVIEW, fields);
}

/** Opened is not read: the app may have been left during the opening, or the letter opened on another device. */
export function isUnreadLetter({ letter, review }: Cycle, readLetterId: string | undefined): boolean {
  return letter !== null && review === null && letter.id !== readLetterId;
}
