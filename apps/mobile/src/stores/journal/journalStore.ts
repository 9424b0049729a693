import {
  accept,
  conceal,
  isTombstone,
  refuse,
  withCycle,
  type CycleEntry,
  type Decision,
  type JournalRecord,
  type Result,
  type RuleContext,
  type StoredCycle,
  type StoredDecision,
} from '@journal/core';
import { RecordStore, type LoadFault, type Transaction } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

import { attempt } from '../attempt';
import { JournalIndex } from './journalIndex';
import { ruleContext } from './ruleContext';

interface JournalState {
  /** In no particular order. What is inside a sealed letter is never held here. */
  decisions: readonly Decision[];
  deletedIds: ReadonlySet<string>;
  /** Records that could not be loaded. While there are any, the journal is incomplete. */
  faults: LoadFault[];
  /** How many records came back from their spare copies, until the user has been told. */
  restoredCount: number;
}

const records = new RecordStore(disk);
let index = new JournalIndex();

export const useJournalStore = create<JournalState>(() => ({
  decisions: [],
  deletedIds: new Set(),
  faults: [],
  restoredCount: 0,
}));

export async function loadJournal(): Promise<void> {
  const decisions: Decision[] = [];
  const deletedIds = new Set<string>();
  const loaded = new JournalIndex();
  const { faults, restoredIds } = await records.load((record) => {
    const decision = loaded.put(record);
    if (decision) decisions.push(decision);
    else deletedIds.add(record.id);
  }, noteReplaced);
  index = loaded;
  const restoredCount = restoredIds.filter((id) => !deletedIds.has(id)).length;
  useJournalStore.setState({ decisions, deletedIds, faults, restoredCount });
}

function noteReplaced(record: JournalRecord): void {
  applyToStore([record]);
  if (!isTombstone(record)) useJournalStore.setState((state) => ({ restoredCount: state.restoredCount + 1 }));
}

export function auditJournal(): Promise<void> {
  return records.audit();
}

export function dismissRestoredNotice(): void {
  useJournalStore.setState({ restoredCount: 0 });
}

export function journalIdle(): Promise<void> {
  return records.idle();
}

/** Brings memory in line with records that have been written. Call it inside their transaction. */
export function applyToStore(written: readonly JournalRecord[]): void {
  const state = useJournalStore.getState();
  const decisions = state.decisions.slice();
  for (const record of written) {
    const held = index.get(record.id);
    const decision = index.put(record);
    decisions.splice(held ? decisions.indexOf(held) : decisions.length, 1, ...(decision ? [decision] : []));
  }
  const deleted = written.filter(isTombstone).map((record) => record.id);
  const deletedIds = deleted.length > 0 ? new Set([...state.deletedIds, ...deleted]) : state.deletedIds;
  useJournalStore.setState({ decisions, deletedIds });
}

/** Gives a task the stored journal to itself. Tasks run in order, and never before the load has ended. */
export function transact<T>(task: (transaction: Transaction) => Promise<Result<T>>): Promise<Result<T>> {
  return attempt(() => records.transact(task));
}

/** One read, one rule, at most one write. Memory changes only after the write has succeeded. */
export function changeDecision(
  id: string,
  rule: (decision: StoredDecision, context: RuleContext) => Result<StoredDecision>,
): Promise<Result<Decision>> {
  return transact(async (transaction) => {
    const before = await transaction.read(id);
    if (!before || isTombstone(before)) return refuse({ code: 'not-found' });
    const after = rule(before, ruleContext());
    if (!after.ok) return after;
    if (after.value !== before) await transaction.write(after.value);
    applyToStore([after.value]);
    return accept(conceal(after.value));
  });
}

export async function changeCycle(
  cycleId: string,
  rule: (cycle: StoredCycle, context: RuleContext) => Result<StoredCycle>,
): Promise<Result<Decision>> {
  const entry = cycleById(cycleId);
  if (!entry) return refuse({ code: 'not-found' });
  return changeDecision(entry.decision.id, (decision, context) =>
    withCycle(decision, cycleId, (cycle) => rule(cycle, context)),
  );
}

export function decisionById(id: string): Decision | undefined {
  const decision = index.get(id);
  return decision?.id === id ? decision : undefined;
}

export function cycleById(cycleId: string): CycleEntry | undefined {
  const decision = index.get(cycleId);
  const cycle = decision?.cycles.find(({ id }) => id === cycleId);
  return decision && cycle && { decision, cycle };
}
