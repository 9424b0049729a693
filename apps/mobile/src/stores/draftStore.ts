import { draftName, isSpent, nameOfDraft, type Draft, type DraftKind, type Result } from '@journal/core';
import { openDraftShelf } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

import { attemptWrite } from './attempt';
import { decisionById, useJournalStore } from './journalStore';

export type DraftOf<Kind extends DraftKind> = Extract<Draft, { kind: Kind }>;

interface DraftState {
  drafts: Readonly<Record<string, Draft>>;
  /** The last write failed, so a draft would not survive the app closing. */
  unsaved: boolean;
}

const shelf = openDraftShelf(disk.keyValue);

export const useDraftStore = create<DraftState>(() => ({ drafts: {}, unsaved: false }));

export function selectDraft<Kind extends DraftKind>(
  state: DraftState,
  kind: Kind,
  subjectId?: string,
): DraftOf<Kind> | undefined {
  return state.drafts[draftName(kind, subjectId)] as DraftOf<Kind> | undefined;
}

export function getDraft<Kind extends DraftKind>(kind: Kind, subjectId?: string): DraftOf<Kind> | undefined {
  return selectDraft(useDraftStore.getState(), kind, subjectId);
}

function isObsolete(draft: Draft): boolean {
  if (useJournalStore.getState().deletedIds.has(draft.decisionId)) return true;
  return isSpent(draft, decisionById(draft.decisionId));
}

/** Needs the journal, to drop a draft that outlived its seal or its decision. */
export async function loadDrafts(): Promise<void> {
  const stored = await shelf.load();
  useDraftStore.setState({ drafts: Object.fromEntries(stored.map((draft) => [nameOfDraft(draft), draft])) });
  await dropObsoleteDrafts();
}

/** Memory first, unlike every other save: typing cannot wait for the disk. */
export async function saveDraft(draft: Draft): Promise<Result<void>> {
  // A keystroke or blur that lands just after the seal must not leave the words behind.
  if (isObsolete(draft)) return { ok: true, value: undefined };
  const name = nameOfDraft(draft);
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));
  const written = await attemptWrite(() => shelf.put(name, draft));
  useDraftStore.setState((state) => (state.unsaved === !written.ok ? state : { unsaved: !written.ok }));
  return written;
}

async function dropDrafts(shouldDrop: (draft: Draft, name: string) => boolean): Promise<Result<unknown>> {
  const drafts = { ...useDraftStore.getState().drafts };
  const names = Object.entries(drafts).flatMap(([name, draft]) => (shouldDrop(draft, name) ? [name] : []));
  for (const name of names) delete drafts[name];
  if (names.length > 0) useDraftStore.setState({ drafts });
  return attemptWrite(() => Promise.all(names.map((name) => shelf.put(name, null))));
}

/** Leaves a letter draft's media alone. */
export function dropDraft(kind: DraftKind, subjectId?: string): Promise<Result<unknown>> {
  return dropDrafts((_, name) => name === draftName(kind, subjectId));
}

/** One that cannot be erased now is found again at the next start. */
export async function dropObsoleteDrafts(): Promise<void> {
  await dropDrafts(isObsolete);
}
