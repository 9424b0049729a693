import { LIMITS, type PlanLimits } from '../billing/limits';
import { addDays, type Day } from '../days';
import type { RuleContext } from '../ports';
import { checkLength, checkRating } from './fieldChecks';
import { expectationOf, reasoningOf } from './keptFields';
import {
  nextRevision,
  type Cycle,
  type CycleEntry,
  type Decision,
  type Expectation,
  type StoredCycle,
  type StoredDecision,
} from './records';
import { accept, refuse, type Refusal, type Result } from '../result';

export type CycleStatus = 'scheduled' | 'due' | 'overdue' | 'reviewed';

export function statusOf(cycle: Cycle, today: Day): CycleStatus {
  if (cycle.review) return 'reviewed';
  if (today < cycle.dueDate) return 'scheduled';
  return today === cycle.dueDate ? 'due' : 'overdue';
}

export function cycleEntries(decisions: readonly Decision[], keep: (cycle: Cycle) => boolean): CycleEntry[] {
  const entries: CycleEntry[] = [];
  for (const decision of decisions) {
    for (const cycle of decision.cycles) if (keep(cycle)) entries.push({ decision, cycle });
  }
  return entries;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Oldest due day, then high importance, then oldest decision. */
export function byUrgency(a: CycleEntry, b: CycleEntry): number {
  return (
    compareText(a.cycle.dueDate, b.cycle.dueDate) ||
    Number(b.decision.importance === 'high') - Number(a.decision.importance === 'high') ||
    compareText(a.decision.createdAt, b.decision.createdAt) ||
    compareText(a.decision.id, b.decision.id)
  );
}

/** What "Review all due" goes through, in order. */
export function dueQueue(decisions: readonly Decision[], today: Day): CycleEntry[] {
  return cycleEntries(decisions, (cycle) => !cycle.review && cycle.dueDate <= today).sort(byUrgency);
}

export function checkCycleLength(lengthDays: number, limits: PlanLimits): Refusal | null {
  if (!Number.isInteger(lengthDays) || lengthDays < 1 || lengthDays > LIMITS.cycleDays) {
    return { code: 'bad-cycle-length', field: 'cycleDays', limit: LIMITS.cycleDays };
  }
  if (!limits.customCycles && !limits.cyclePresets.includes(lengthDays)) {
    return { code: 'needs-pro', field: 'cycleDays' };
  }
  return null;
}

export function canAddCycle(decision: Decision, limits: PlanLimits): boolean {
  return decision.cycles.length < limits.cyclesPerDecision;
}

/** What a later cycle expects. */
export type Prediction = Pick<Expectation, 'outcome' | 'confidence'>;

export const BLANK_PREDICTION: Prediction = { outcome: '', confidence: null };

/** What was expected on the first day says nothing about a cycle that begins on another. */
export function needsPrediction(decision: Decision, today: Day): boolean {
  return today !== decision.createdOn;
}

/** The cycle keeps `prediction`, or on the decision's first day the decision's own expectation. */
export function addCycle(
  decision: StoredDecision,
  lengthDays: number,
  context: RuleContext,
  prediction: Prediction = BLANK_PREDICTION,
): Result<StoredDecision> {
  if (!canAddCycle(decision, context.limits)) return refuse({ code: 'needs-pro' });
  const outcome = prediction.outcome.trim();
  const { confidence } = prediction;
  const refusal =
    checkCycleLength(lengthDays, context.limits) ??
    checkLength('expectedOutcome', outcome) ??
    checkRating('confidence', confidence);
  if (refusal) return refuse(refusal);
  const cycle: StoredCycle = {
    id: context.newId(),
    lengthDays,
    startDate: context.now.day,
    dueDate: addDays(context.now.day, lengthDays),
    expectation: needsPrediction(decision, context.now.day)
      ? { outcome, confidence, fresh: true }
      : expectationOf(decision),
    reasoning: reasoningOf(decision),
    revision: {},
    letter: null,
    review: null,
  };
  return accept({ ...decision, cycles: [...decision.cycles, cycle] });
}

export function checkCanRemove(decision: Decision, cycle: Cycle): Refusal | null {
  if (cycle.letter || cycle.review) return { code: 'cycle-in-use' };
  return decision.cycles.length > 1 ? null : { code: 'only-cycle' };
}

export function removeCycle(decision: StoredDecision, cycleId: string): Result<StoredDecision> {
  const cycle = decision.cycles.find(({ id }) => id === cycleId);
  const refusal: Refusal | null = cycle ? checkCanRemove(decision, cycle) : { code: 'not-found' };
  if (refusal) return refuse(refusal);
  return accept({
    ...decision,
    cycles: decision.cycles.filter((each) => each !== cycle),
    removedCycleIds: [...new Set([...decision.removedCycleIds, cycleId])].sort(),
  });
}

export function canReschedule(cycle: Cycle, today: Day): boolean {
  return statusOf(cycle, today) === 'scheduled' && !cycle.letter;
}

export function rescheduleCycle(
  cycle: StoredCycle,
  lengthDays: number,
  context: RuleContext,
): Result<StoredCycle> {
  if (!canReschedule(cycle, context.now.day)) return refuse({ code: 'cycle-fixed' });
  if (lengthDays === cycle.lengthDays) return accept(cycle);
  const refusal = checkCycleLength(lengthDays, context.limits);
  if (refusal) return refuse(refusal);
  const dueDate = addDays(cycle.startDate, lengthDays);
  if (dueDate <= context.now.day) return refuse({ code: 'due-not-ahead', field: 'cycleDays' });
  return accept({ ...cycle, lengthDays, dueDate, revision: nextRevision(cycle.revision, context.editId) });
}

/** Applies a cycle's rule inside its decision. An unchanged cycle gives back the same decision. */
export function withCycle(
  decision: StoredDecision,
  cycleId: string,
  rule: (cycle: StoredCycle) => Result<StoredCycle>,
): Result<StoredDecision> {
  const before = decision.cycles.find((cycle) => cycle.id === cycleId);
  if (!before) return refuse({ code: 'not-found' });
  const after = rule(before);
  if (!after.ok) return after;
  if (after.value === before) return accept(decision);
  return accept({
    ...decision,
    cycles: decision.cycles.map((cycle) => (cycle === before ? after.value : cycle)),
  });
}
