import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { fieldsWith, type FieldWith } from './fields';
import type { Cycle, Decision, DecisionFields, Expectation, KeptFields, Reasoning } from './records';

const KEPT_FIELDS = fieldsWith('kept');
const REASONING_FIELDS = KEPT_FIELDS.filter(
  (name): name is keyof Reasoning => name !== 'expectedOutcome' && name !== 'confidence',
);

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

/** The kept fields that `now` holds differently. */
export function differingFields(kept: KeptFields, now: DecisionFields): FieldWith<'kept'>[] {
  return KEPT_FIELDS.filter((name) => !isEqual(kept[name], now[name]));
}
