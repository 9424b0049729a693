import {
  accept,
  editCount,
  editDecision,
  nextRevision,
  sameAnswers,
  sameFields,
  recordReview,
  refuse,
  withCycle,
  type DecisionFields,
  type EditBasis,
  type Result,
  type Review,
  type ReviewDraft,
  type RuleContext,
  type StoredDecision,
} from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { familyOf, mergeCycles } from './cycles';
import { mergeDecisions } from './records';

// A form can stay open, or its draft can wait, while sync changes what it was begun from. Saving it then ends
// as it would have had it been saved offline: both texts are kept.

/** What was typed here becomes the decision's text, and what arrived since its rival edit. */
export function editFrom(
  basis: EditBasis,
  decision: StoredDecision,
  fields: DecisionFields,
  context: RuleContext,
): Result<StoredDecision> {
  if (sameFields(decision, basis.fields)) return editDecision(decision, fields, context);
  if (sameFields(basis.fields, fields)) return accept(decision);
  const edited = editDecision(decision, fields, context);
  if (!edited.ok || edited.value === decision) return edited;
  // Counted as more edits than arrived, so that it wins.
  const count = Math.max(editCount(decision.revision) - editCount(basis.revision), 0) + 1;
  const revision = nextRevision(basis.revision, context.deviceId, count);
  return accept(mergeDecisions(decision, { ...edited.value, revision }));
}

/** A review, or a correction, that meets another's gets a twin cycle. */
export function reviewFrom(
  { cycleId, basis, fields }: Pick<ReviewDraft, 'cycleId' | 'basis' | 'fields'>,
  decision: StoredDecision,
  context: RuleContext,
): Result<StoredDecision> {
  const family = decision.cycles.filter(({ id }) => familyOf(id) === familyOf(cycleId));
  const holding = (test: (review: Review) => boolean): typeof family =>
    family.filter(({ review }) => review && test(review));
  // A merge may have moved the review that is being corrected to a twin.
  const cycle =
    holding((review) => isEqual(review, basis))[0] ??
    holding((review) => review.id === basis?.id)[0] ??
    family.find(({ id }) => id === cycleId) ??
    family[0];
  if (!cycle) return refuse({ code: 'not-found' });
  if (!cycle.review || isEqual(cycle.review, basis)) {
    return withCycle(decision, cycle.id, () => recordReview(cycle, fields, context));
  }

  const nothingNew = [basis, ...family.map(({ review }) => review)].some(
    (review) => review && sameAnswers(review, fields),
  );
  if (nothingNew) return accept(decision);
  const own = recordReview({ ...cycle, review: basis }, fields, context);
  return own.ok
    ? accept({ ...decision, cycles: mergeCycles([...decision.cycles, own.value], decision.removedCycleIds) })
    : own;
}
