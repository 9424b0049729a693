import { addCycle, expectationOf, isEditedSince } from './cycles';
import { checkLength, checkRating } from './fieldChecks';
import { LIMITS, type PlanLimits } from '../billing/limits';
import type { RuleContext } from '../ports';
import { nextRevision, type DecisionFields, type StoredDecision } from './records';
import { accept, refuse, type Refusal, type Result } from '../result';
import { isBlank } from '../text/text';

export const BLANK_DECISION: DecisionFields = {
  title: '',
  context: '',
  options: [],
  chosenOption: null,
  rationale: '',
  expectedOutcome: '',
  confidence: null,
  importance: 'normal',
  tagIds: [],
  emotionIds: [],
  templateId: null,
};

/** The editable fields alone, without whatever else the source holds. */
export function fieldsOf(source: DecisionFields): DecisionFields {
  return {
    title: source.title,
    context: source.context,
    options: source.options,
    chosenOption: source.chosenOption,
    rationale: source.rationale,
    expectedOutcome: source.expectedOutcome,
    confidence: source.confidence,
    importance: source.importance,
    tagIds: source.tagIds,
    emotionIds: source.emotionIds,
    templateId: source.templateId,
  };
}

/** Trims text and drops blank options, keeping the mark on the chosen one. */
export function tidyFields(fields: DecisionFields): DecisionFields {
  const kept = fields.options.map((text, row) => ({ text, row })).filter(({ text }) => !isBlank(text));
  const chosen = kept.findIndex(({ row }) => row === fields.chosenOption);
  return {
    ...fieldsOf(fields),
    title: fields.title.trim(),
    context: fields.context.trim(),
    options: kept.map(({ text }) => text.trim()),
    chosenOption: chosen < 0 ? null : chosen,
    rationale: fields.rationale.trim(),
    expectedOutcome: fields.expectedOutcome.trim(),
  };
}

/** Whether saving `typed` would leave `held` as it is. */
export function sameFields(held: DecisionFields, typed: DecisionFields): boolean {
  return JSON.stringify(tidyFields(typed)) === JSON.stringify(fieldsOf(held));
}

/** Expects tidied fields. */
export function checkFields(fields: DecisionFields): Refusal | null {
  if (isBlank(fields.title)) return { code: 'title-required', field: 'title' };
  if (fields.options.length > LIMITS.options) {
    return { code: 'too-many-options', field: 'options', limit: LIMITS.options };
  }
  return (
    checkLength('title', fields.title, LIMITS.titleCharacters) ??
    checkLength('context', fields.context) ??
    fields.options.map((option) => checkLength('options', option)).find(Boolean) ??
    checkLength('rationale', fields.rationale) ??
    checkLength('expectedOutcome', fields.expectedOutcome) ??
    checkRating('confidence', fields.confidence)
  );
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
  const refusal = checkFields(fields);
  if (refusal) return refuse(refusal);
  const { instant, day } = context.now;
  const created = addCycle(
    {
      id: input.id,
      ...fields,
      createdAt: instant,
      createdOn: day,
      updatedAt: instant,
      revision: nextRevision({}, context.deviceId),
      rivalEdits: [],
      cycles: [],
    },
    input.cycleDays,
    context,
  );
  const overCap = created.ok && checkDecisionCap(held, context.limits);
  return overCap ? refuse(overCap) : created;
}

export function editDecision(
  decision: StoredDecision,
  edited: DecisionFields,
  context: RuleContext,
): Result<StoredDecision> {
  const fields = tidyFields(edited);
  const refusal = checkFields(fields);
  if (refusal) return refuse(refusal);
  if (sameFields(decision, edited)) return accept(decision);

  // A slip can be mended on the first day. After that, or once sealed, the expectation is history.
  const cycles = decision.cycles.map((cycle) =>
    cycle.startDate === context.now.day && !cycle.letter && !cycle.review && isEditedSince(fields, cycle)
      ? {
          ...cycle,
          expectation: expectationOf(fields),
          revision: nextRevision(cycle.revision, context.deviceId),
        }
      : cycle,
  );
  const revision = nextRevision(decision.revision, context.deviceId);
  return accept({ ...decision, ...fields, cycles, revision, updatedAt: context.now.instant });
}
