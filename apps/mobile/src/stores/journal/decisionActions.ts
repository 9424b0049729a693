import {
  accept,
  addCycle,
  BLANK_DECISION,
  conceal,
  createDecision,
  editBasisOf,
  isTombstone,
  recountCycles,
  refuse,
  removeCycle,
  rescheduleCycle,
  withoutUnansweredPrompts,
  type Decision,
  type DecisionFields,
  type EditBasis,
  type NewDecision,
  type NewDecisionDraft,
  type Prediction,
  type Result,
} from '@journal/core';
import { editFrom } from '@journal/sync/concurrentEdits';

import { newId } from '@/lib/services';

import { changeCycle, changeDecision, applyToStore, transact, useJournalStore } from './journalStore';
import { ruleContext } from './ruleContext';
import { currentLimits } from '../billing/entitlementStore';
import { dropDraft, dropObsoleteDrafts, getDraft } from '../drafts/draftStore';
import { discardLetterDraft } from '../drafts/letterDraftActions';
import { templateById } from '../library/libraryActions';

export function blankDecisionDraft(cycleDays: string): NewDecisionDraft {
  return { kind: 'new', decisionId: newId(), fields: BLANK_DECISION, cycleDays };
}

/** Basic records no template. A draft that was begun from one before Pro ended still saves, with its words. */
function settleTemplate(fields: DecisionFields): DecisionFields {
  const answered = withoutUnansweredPrompts(fields, templateById(fields.templateId));
  return currentLimits().templates ? answered : { ...answered, templateId: null };
}

/** Saving the same id again gives back the first decision, so a double tap or a retry makes only one. */
export async function saveNewDecision(typed: NewDecision): Promise<Result<Decision>> {
  const input = { ...typed, fields: settleTemplate(typed.fields) };
  const saved = await transact(async (transaction): Promise<Result<Decision>> => {
    const existing = await transaction.read(input.id);
    if (existing && isTombstone(existing)) return refuse({ code: 'not-found' });
    const created = existing
      ? accept(existing)
      : createDecision(input, useJournalStore.getState().decisions.length, ruleContext());
    if (!created.ok) return created;
    if (!existing) await transaction.write(created.value);
    applyToStore([created.value]);
    return accept(conceal(created.value));
  });
  if (saved.ok) await dropObsoleteDrafts();
  return saved;
}

export async function saveDecisionEdit(
  id: string,
  fields: DecisionFields,
  basis: EditBasis | undefined = getDraft('edit', id)?.basis,
): Promise<Result<Decision>> {
  const saved = await changeDecision(id, (decision, context) =>
    editFrom(basis ?? editBasisOf(decision), decision, fields, context),
  );
  if (saved.ok) await dropDraft('edit', id);
  return saved;
}

/** The new cycle is the last of the decision's. */
export async function addDecisionCycle(
  id: string,
  lengthDays: number,
  prediction?: Prediction,
): Promise<Result<Decision>> {
  const saved = await changeDecision(id, (decision, context) =>
    addCycle(decision, lengthDays, context, prediction),
  );
  if (saved.ok) await dropDraft('prediction', id);
  return saved;
}

/** Its drafts go with it. */
export async function removeDecisionCycle(id: string, cycleId: string): Promise<Result<Decision>> {
  const saved = await changeDecision(id, (decision) => removeCycle(decision, cycleId));
  if (saved.ok) await Promise.all([dropDraft('review', cycleId), discardLetterDraft(cycleId)]);
  return saved;
}

export function countCyclesFromToday(id: string): Promise<Result<Decision>> {
  return changeDecision(id, recountCycles);
}

export function changeCycleLength(cycleId: string, lengthDays: number): Promise<Result<Decision>> {
  return changeCycle(cycleId, (cycle, context) => rescheduleCycle(cycle, lengthDays, context));
}

export async function deleteDecision(id: string): Promise<Result<void>> {
  const deleted = await transact(async (transaction): Promise<Result<void>> => {
    const record = await transaction.read(id);
    if (!record) return refuse({ code: 'not-found' });
    const tombstone = isTombstone(record) ? record : { id, deletedAt: ruleContext().now.instant };
    await transaction.erase(tombstone);
    applyToStore([tombstone]);
    return accept(undefined);
  });
  if (deleted.ok) await dropObsoleteDrafts();
  return deleted;
}
