import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { fieldsWith, type FieldName, type FieldWith } from './fields';
import type { Cycle, Decision, Expectation, KeptFields, Reasoning } from './records';

const KEPT_FIELDS = fieldsWith('kept');
const REASONING_FIELDS = KEPT_FIELDS.filter((name): name is keyof Reasoning => !isExpectationField(name));

export function expectationOf(fields: KeptFields): Expectation {
  return { outcome: fields.expectedOutcome, confidence: fields.confidence };
}

export function reasoningOf(fields: Reasoning): Reasoning {
  return pick(fields, REASONING_FIELDS);
}

/** The decision as it stood when the cycle began. Later edits do not change it. */
export function keptFields(decision: Decision, { reasoning, expectation }: Cycle): KeptFields {
  return {
    ...reasoningOf(reasoning ?? decision.atUpgrade?.reasoning ?? decision),
    expectedOutcome: expectation.outcome,
    confidence: expectation.confidence,
  };
}

export function isExpectationField(name: FieldName): boolean {
  return name === 'expectedOutcome' || name === 'confidence';
}

/** The kept fields that the decision now holds differently. A cycle's fresh prediction is no edit. */
export function editedFields(decision: Decision, cycle: Cycle): FieldWith<'kept'>[] {
  const kept = keptFields(decision, cycle);
  const compared = cycle.expectation.fresh ? REASONING_FIELDS : KEPT_FIELDS;
  return compared.filter((name) => !isEqual(kept[name], decision[name]));
}

/** Whether the expectation or the confidence was edited after the cycle kept them. */
export function isEditedSince(decision: Decision, cycle: Cycle): boolean {
  return editedFields(decision, cycle).some(isExpectationField);
}
