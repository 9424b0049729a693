import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addCycle } from './cycles';
import { checkLength, checkRating } from './fieldChecks';
import { DECISION_FIELDS, fieldsOf, TEXT_FIELDS } from './fields';
import { editedFields, expectationOf, reasoningOf } from './keptFields';
import { LIMITS, type PlanLimits } from '../billing/limits';
import type { Day } from '../days';
import type { RuleContext } from '../ports';
import { nextRevision, type Cycle, type DecisionFields, type StoredDecision } from './records';
import { accept, refuse, type Refusal, type Result } from '../result';
import { isBlank } from '../text/text';

/** Trims text and drops blank options, keeping the mark on the chosen one. */
export function tidyFields(fields: DecisionFields): DecisionFields {
  const kept = fields.options.map((text, row) => ({ text, row })).filter(({ text }) => !isBlank(text));
  const chosen = kept.findIndex(({ row }) => row === fields.chosenOption);
  const tidy = fieldsOf(fields);
  for (const name of TEXT_FIELDS) if (name !== 'options') tidy[name] = fields[name].trim();
  return { ...tidy, options: kept.map(({ text }) => text.trim()), chosenOption: chosen < 0 ? null : chosen };
}

/** Whether saving `typed` would leave `held` as it is. */
export function sameFields(held: DecisionFields, typed: DecisionFields): boolean {
  return isEqual(tidyFields(typed), fieldsOf(held));
}

/** Expects tidied fields. */
export function checkFields(fields: DecisionFields): Refusal | null {
  if (isBlank(fields.title)) return { code: 'title-required', field: 'title' };
  if (fields.options.length > LIMITS.options) {
    return { code: 'too-many-options', field: 'options', limit: LIMITS.options };
  }
  for (const name of TEXT_FIELDS) {
    for (const text of [fields[name]].flat()) {
      const refusal = checkLength(name, text, DECISION_FIELDS[name].limit);
      if (refusal) return refusal;
    }
  }
  return checkRating('confidence', fields.confidence);
}

export function checkDecidedOn({ decidedOn }: DecisionFields, today: Day): Refusal | null {
  return decidedOn !== null && decidedOn > today ? { code: 'decided-ahead', field: 'decidedOn' } : null;
}

export function checkDecisionCap(held: number, limits: PlanLimits): Refusal | null {
  return held < limits.decisions ? null : { code: 'decision-cap', limit: limits.decisions };
}

export interface NewDecision {
  id: string;
  fields: DecisionFields;
  cycleDays: number;
}

/** `held` is how many decisions the journal already has. */
export function createDecision(
  input: NewDecision,
  held: number,
  context: RuleContext,
): Result<StoredDecision> {
  const fields = tidyFields(input.fields);
  const refusal = checkFields(fields) ?? checkDecidedOn(fields, context.now.day);
  if (refusal) return refuse(refusal);
  const { instant, day } = context.now;
  const created = addCycle(
    {
      id: input.id,
      ...fields,
      createdAt: instant,
      createdOn: day,
      updatedAt: instant,
      revision: nextRevision({}, context.editId),
      rivalEdits: [],
      cycles: [],
      removedCycleIds: [],
      notes: [],
      atUpgrade: null,
    },
    input.cycleDays,
    context,
  );
  const overCap = created.ok && checkDecisionCap(held, context.limits);
  return overCap ? refuse(overCap) : created;
}

/** A slip can be corrected on the first day. After that, or once sealed, what the cycle kept is fixed. */
export function followsEdits(cycle: Cycle, today: Day): boolean {
  return cycle.startDate === today && !cycle.letter && !cycle.review;
}

export function editDecision(
  decision: StoredDecision,
  edited: DecisionFields,
  context: RuleContext,
): Result<StoredDecision> {
  const fields = tidyFields(edited);
  // A day that another device gave can be ahead of this one's, and must not block an edit.
  const redated = fields.decidedOn !== decision.decidedOn;
  const refusal = checkFields(fields) ?? (redated ? checkDecidedOn(fields, context.now.day) : null);
  if (refusal) return refuse(refusal);
  if (sameFields(decision, edited)) return accept(decision);

  const cycles = decision.cycles.map((cycle) =>
    followsEdits(cycle, context.now.day) && editedFields({ ...decision, ...fields }, cycle).length > 0
      ? {
          ...cycle,
          expectation: cycle.expectation.fresh ? cycle.expectation : expectationOf(fields),
          reasoning: reasoningOf(fields),
          revision: nextRevision(cycle.revision, context.editId),
        }
      : cycle,
  );
  const revision = nextRevision(decision.revision, context.editId);
  return accept({ ...decision, ...fields, cycles, revision, updatedAt: context.now.instant });
}
