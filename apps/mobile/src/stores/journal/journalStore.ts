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
import {
  CLOUD_ACCOUNT_SLOT,
  fillReserve,
  LIBRARY_SLOT,
  openSlot,
  RecordStore,
  SETTINGS_SLOT,
  type LoadFault,
  type Transaction,
} from '@journal/storage';
import { mergeRecords } from '@journal/sync/merge';
import { create } from 'zustand';

import { disk } from '@/lib/services';

import { attempt } from '../attempt';
import { JournalIndex } from './journalIndex';
import { ruleContext } from './ruleContext';

interface JournalState {
  /** In no particular order. What is inside a sealed letter is never held here. */
  decisions: readonly Decision[];
  deletedIds: ReadonlySet<string>;
  /** Only what Today shows has loaded so far. No other screen is drawn, and nothing runs in the background. */
  partial: boolean;
  /** Records that could not be loaded. While there are any, the journal is incomplete. */
  faults: LoadFault[];
  /** How many records came back from their spare copies, until the user has been told. */
  restoredCount: number;
}

const SPARED_SLOTS = [SETTINGS_SLOT, LIBRARY_SLOT, CLOUD_ACCOUNT_SLOT];

const records = new RecordStore(disk, mergeRecords);
let loaded: Promise<unknown> = Promise.resolve();
let recoveredIds = new Set<string>();
let index = new JournalIndex();

export const useJournalStore = create<JournalState>(() => ({
  decisions: [],
  deletedIds: new Set(),
  partial: false,
  faults: [],
  restoredCount: 0,
}));

function collect(): { keep: (record: JournalRecord) => void; show: (rest: Partial<JournalState>) => void } {
  const decisions: Decision[] = [];
  const deletedIds = new Set<string>();
  const collected = new JournalIndex();
  return {
    keep(record) {
      const decision = collected.put(record);
      if (decision) decisions.push(decision);
      else deletedIds.add(record.id);
    },
    show(rest) {
      index = collected;
      useJournalStore.setState({ decisions, deletedIds, ...rest });
    },
  };
}

/** Gives false, and shows nothing, where none of the records is a decision. */
export function showPartOfJournal(part: readonly JournalRecord[]): boolean {
  if (part.every(isTombstone)) return false;
  const { keep, show } = collect();
  part.forEach(keep);
  show({ partial: true });
  return true;
}

/** Only reads. `repairJournal` then writes what had to be taken from spares. */
export async function loadJournal(): Promise<void> {
  const { keep, show } = collect();
  const { faults, restoredIds } = await records.load(keep, noteRecovered);
  show({ partial: false, faults });
  recoveredIds = new Set(restoredIds);
  const restoredCount = restoredIds.filter(decisionById).length;
  if (restoredCount > 0) useJournalStore.setState({ restoredCount });
}

function noteRecovered(record: JournalRecord): void {
  recoveredIds.add(record.id);
  applyToStore([record]);
  if (!isTombstone(record)) useJournalStore.setState((state) => ({ restoredCount: state.restoredCount + 1 }));
}

/** True for a decision that came from a spare in this run, and so may lack its latest changes. */
export function wasRecovered(id: string): boolean {
  return recoveredIds.has(id);
}

/** Transactions wait for `loading`, and are refused if it fails. */
export function holdTransactionsFor(loading: Promise<unknown>): void {
  loaded = loading;
}

export function repairJournal(): Promise<void> {
  return records.repair();
}

/** The check that follows each start: spares, then the space that is held back for a full disk. */
export async function auditJournal(): Promise<void> {
  await records.audit();
  await Promise.allSettled(SPARED_SLOTS.map((spec) => openSlot<unknown>(disk, spec).mend()));
  await fillReserve(disk).catch(() => undefined);
}

/** Whether the decision, as it stands, has both its copies. */
export function secureDecision(id: string): Promise<boolean> {
  return records.secure(id).catch(() => false);
}

/** For decisions of which only a trace was found, such as a draft. */
export function reportMissing(ids: string[]): void {
  const { faults, deletedIds } = useJournalStore.getState();
  const isKnown = (id: string): boolean =>
    decisionById(id) !== undefined || deletedIds.has(id) || faults.some((fault) => fault.id === id);
  const missing = [...new Set(ids)]
    .filter((id) => !isKnown(id))
    .map((id): LoadFault => ({ id, cause: 'missing' }));
  if (missing.length > 0) useJournalStore.setState({ faults: [...faults, ...missing] });
}

/** Gives false for a record that turns out to be readable after all. */
export async function discardRecord(id: string): Promise<boolean> {
  if (!(await records.discard(id))) return false;
  useJournalStore.setState(({ faults }) => ({ faults: faults.filter((fault) => fault.id !== id) }));
  return true;
}

export function dismissRestoredNotice(): void {
  useJournalStore.setState({ restoredCount: 0 });
}

export async function journalIdle(): Promise<void> {
  await loaded.catch(() => undefined);
  await records.idle();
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
  const isHealed = (fault: LoadFault): boolean => written.some(({ id }) => id === fault.id);
  const faults = state.faults.some(isHealed)
    ? state.faults.filter((fault) => !isHealed(fault))
    : state.faults;
  useJournalStore.setState({ decisions, deletedIds, faults });
}

/** Gives a task the stored journal to itself. Tasks run in order, and never before the load has ended. */
export function transact<T>(task: (transaction: Transaction) => Promise<Result<T>>): Promise<Result<T>> {
  return attempt(() => loaded.then(() => records.transact(task)));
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
    applyToStore([after.value === before ? before : await transaction.write(after.value)]);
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
