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
  type Cycle,
  type Decision,
  type DecisionFields,
  type EditBasis,
  type Letter,
  type Library,
  type OwnTemplate,
  type Result,
  type ReviewDraft,
  type RuleContext,
  type StoredDecision,
} from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { termsOf } from './canonical';
import { familyOf, mergeCycles } from './cycles';
import { mergeLibraries } from './library';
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
  const revision = nextRevision(basis.revision, context.editId, count);
  return accept(mergeDecisions(decision, { ...edited.value, revision }));
}

type BegunReview = Pick<ReviewDraft, 'cycleId' | 'basis' | 'subject'>;

const familyIn = <L extends Letter>({ cycles }: Decision<L>, cycleId: string): Cycle<L>[] =>
  cycles.filter(({ id }) => familyOf(id) === familyOf(cycleId));

/**
 * The cycle that a review was begun on. A merge may have moved its letter or review to a twin. Where a merge has
 * changed or removed a cycle that had neither, this is that cycle as it was, which the decision no longer holds.
 */
export function cycleOfReview<L extends Letter>(
  decision: Decision<L>,
  { cycleId, basis, subject }: BegunReview,
): Cycle<L> | undefined {
  const family = familyIn(decision, cycleId);
  if (subject && !subject.letter) {
    const terms = termsOf(subject);
    const unchanged = family.find((cycle) => !cycle.letter && isEqual(termsOf(cycle), terms));
    return unchanged ?? { id: cycleId, ...terms, letter: null, review: null };
  }
  const begun = subject?.letter;
  return (
    family.find(({ letter }) => begun && letter?.id === begun.id && letter.sealedAt === begun.sealedAt) ??
    family.find(({ review }) => basis && isEqual(review, basis)) ??
    family.find(({ review }) => basis && review?.id === basis.id) ??
    family.find(({ id }) => id === cycleId) ??
    family[0]
  );
}

/** A review gets a twin cycle where it meets another review, or its own cycle has changed. */
export function reviewFrom(
  draft: BegunReview & Pick<ReviewDraft, 'fields'>,
  decision: StoredDecision,
  context: RuleContext,
): Result<StoredDecision> {
  const { cycleId, basis, fields } = draft;
  const cycle = cycleOfReview(decision, draft);
  if (!cycle) return refuse({ code: 'not-found' });
  if (decision.cycles.includes(cycle) && (!cycle.review || isEqual(cycle.review, basis))) {
    return withCycle(decision, cycle.id, () => recordReview(cycle, fields, context));
  }

  const known = [basis, ...familyIn(decision, cycleId).map(({ review }) => review)];
  if (known.some((review) => review && sameAnswers(review, fields))) return accept(decision);
  const own = recordReview({ ...cycle, review: basis }, fields, context);
  return own.ok
    ? accept({ ...decision, cycles: mergeCycles([...decision.cycles, own.value], decision.removedCycleIds) })
    : own;
}

/** Runs `save` on the template as the editor first showed it. An edit that arrived since stays beside it. */
export function templateFrom<Code extends string>(
  basis: OwnTemplate,
  library: Library,
  save: (library: Library) => Result<Library, Code>,
): Result<Library, Code> {
  const templates = library.templates.map((held) => (held.id === basis.id && !held.deleted ? basis : held));
  const saved = save({ ...library, templates });
  return saved.ok ? accept(mergeLibraries(library, saved.value)) : saved;
}
