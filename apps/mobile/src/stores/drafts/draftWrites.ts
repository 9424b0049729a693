import { accept, refuse, type Result } from '@journal/core';

import { draftStorage, useDraftStore } from './draftState';
import { attemptWrite } from '../attempt';
import { secureDecision } from '../journal/journalStore';

/** What storage still owes each draft. Only `row` means that typed words are at risk. */
const owed = new Map<string, 'row' | 'spare' | 'erase'>();
/** The decision that each spent draft went into. */
const spentInto = new Map<string, string>();

function note(name: string, debt: 'row' | 'spare' | 'erase' | null): void {
  if (debt) owed.set(name, debt);
  else owed.delete(name);
  const unsaved = [...owed.values()].includes('row');
  useDraftStore.setState((state) => (state.unsaved === unsaved ? state : { unsaved }));
}

/** Makes storage match memory: writes the draft, or erases one that memory no longer has. */
export async function writeDraft(name: string): Promise<Result<void>> {
  const held = (): boolean => name in useDraftStore.getState().drafts;
  const decisionId = spentInto.get(name);
  // Until its decision has two copies, the stored draft is the second.
  if (decisionId && !held() && !(await secureDecision(decisionId))) {
    note(name, 'erase');
    return refuse({ code: 'storage-failed' });
  }
  spentInto.delete(name);

  const written = await attemptWrite(() =>
    draftStorage.put(name, useDraftStore.getState().drafts[name] ?? null),
  );
  if (written.ok) note(name, written.value ? null : 'spare');
  else note(name, held() ? 'row' : 'erase');
  return written.ok ? accept(undefined) : written;
}

/** The next `writeDraft` erases it only once `decisionId` has two copies. */
export function markSpent(name: string, decisionId: string): void {
  spentInto.set(name, decisionId);
}

export async function retryDraftWrites(): Promise<void> {
  await Promise.all([...owed.keys()].map(writeDraft));
}

export function unsavedDraftNames(): string[] {
  return [...owed].flatMap(([name, debt]) => (debt === 'row' ? [name] : []));
}

/** A load finds again whatever was left to erase. */
export function forgetErasures(): void {
  spentInto.clear();
  for (const name of owed.keys()) if (!(name in useDraftStore.getState().drafts)) note(name, null);
}
