import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Day } from '../days';
import { checkLength, checkRating } from './fieldChecks';
import { hasSealedLetter } from './letters';
import type { RuleContext } from '../ports';
import { nextRevision, type Cycle, type ReviewFields, type StoredCycle } from './records';
import { accept, refuse, type Refusal, type Result } from '../result';
import { isBlank } from '../text/text';

/** Its order settles ties in a merge, so add at the end. */
export const BLANK_REVIEW: ReviewFields = {
  actualOutcome: '',
  satisfaction: null,
  regret: null,
  lesson: '',
  emotionId: null,
  rememberedConfidence: null,
  soundness: null,
  asExpected: null,
  interim: false,
};

const REVIEW_FIELDS = Object.keys(BLANK_REVIEW) as (keyof ReviewFields)[];

export function reviewFieldsOf(source: ReviewFields): ReviewFields {
  return pick(source, REVIEW_FIELDS);
}

/** An interim review stores none of these, so that no figure can count them. */
const UNJUDGED = pick(BLANK_REVIEW, ['satisfaction', 'regret', 'soundness', 'asExpected']);

function tidyAnswers(answers: ReviewFields): ReviewFields {
  const { actualOutcome, lesson } = answers;
  const trimmed = { actualOutcome: actualOutcome.trim(), lesson: lesson.trim() };
  return reviewFieldsOf({ ...answers, ...trimmed, ...(answers.interim && UNJUDGED) });
}

/** Whether making this review an interim one would take a rating away. */
export function hasJudgement(review: ReviewFields): boolean {
  return !isEqual(review, { ...review, ...UNJUDGED });
}

/** Whether saving `typed` would leave `held` as it is. */
export function sameAnswers(held: ReviewFields, typed: ReviewFields): boolean {
  return isEqual(tidyAnswers(typed), reviewFieldsOf(held));
}

/** The second lock, and "ritual first". A saved review can always be corrected. */
export function checkCanReview(cycle: Cycle, today: Day): Refusal | null {
  if (cycle.review) return null;
  if (today < cycle.dueDate) return { code: 'not-due', opensOn: cycle.dueDate };
  return hasSealedLetter(cycle) ? { code: 'letter-first' } : null;
}

export function checkReviewFields(fields: ReviewFields): Refusal | null {
  if (isBlank(fields.actualOutcome)) return { code: 'outcome-required', field: 'actualOutcome' };
  return (
    checkLength('actualOutcome', fields.actualOutcome) ??
    checkLength('lesson', fields.lesson) ??
    checkRating('satisfaction', fields.satisfaction) ??
    checkRating('regret', fields.regret, 0) ??
    checkRating('rememberedConfidence', fields.rememberedConfidence)
  );
}

export function recordReview(
  cycle: StoredCycle,
  answers: ReviewFields,
  context: RuleContext,
): Result<StoredCycle> {
  const fields = tidyAnswers(answers);
  const refusal = checkCanReview(cycle, context.now.day) ?? checkReviewFields(fields);
  if (refusal) return refuse(refusal);
  if (cycle.review && sameAnswers(cycle.review, fields)) return accept(cycle);

  const first = cycle.review ?? {
    id: context.newId(),
    reviewedAt: context.now.instant,
    reviewedOn: context.now.day,
    revision: {},
  };
  return accept({
    ...cycle,
    review: { ...first, ...fields, revision: nextRevision(first.revision, context.editId) },
  });
}

type NextStep = 'wait' | 'ritual' | 'review' | 'done';

/** Where a tap on a cycle, or on its reminder, should lead. */
export function nextStepOf(cycle: Cycle, today: Day): NextStep {
  if (cycle.review) return 'done';
  const refusal = checkCanReview(cycle, today);
  if (!refusal) return 'review';
  return refusal.code === 'letter-first' ? 'ritual' : 'wait';
}
