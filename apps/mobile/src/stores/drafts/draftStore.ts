import {
  accept,
  draftName,
  editBasisOf,
  isSpent,
  isTombstone,
  mediaOf,
  nameOfDraft,
  type Draft,
  type DraftKind,
  type LetterContent,
  type Result,
} from '@journal/core';
import { openDraftStorage, openLooseMedia, type LooseFile, type MediaUsage } from '@journal/storage';
import { create } from 'zustand';

import { disk, newId } from '@/lib/services';

import { attemptWrite } from '../attempt';
import { decisionById, transact, useJournalStore } from '../journal/journalStore';

export type DraftOf<Kind extends DraftKind> = Extract<Draft, { kind: Kind }>;

interface DraftState {
  drafts: Readonly<Record<string, Draft>>;
  /** A write failed, so a draft would not survive the app closing. */
  unsaved: boolean;
}

const shelf = openDraftStorage(disk.keyValue);
const unsavedNames = new Set<string>();
export const looseMedia = openLooseMedia(disk);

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

/**
 * A backup copies a draft to a second phone. Under one id, a save on either would make the other's words look
 * spent, so each start gives a waiting draft an id of its own.
 */
async function renew(draft: Draft): Promise<Draft> {
  if (draft.kind !== 'letter' && draft.kind !== 'new') return draft;
  // With a record missing, there is no telling whether its draft is spent.
  const unsure = useJournalStore.getState().faults.some(({ id }) => id === draft.decisionId);
  if (unsure || isObsolete(draft)) return draft;
  const renewed = draft.kind === 'new' ? { ...draft, decisionId: newId() } : { ...draft, letterId: newId() };
  return (await attemptWrite(() => shelf.put(nameOfDraft(draft), renewed))).ok ? renewed : draft;
}

/** Needs the journal, to drop a draft that outlived its seal or its decision. */
export async function loadDrafts(): Promise<void> {
  unsavedNames.clear();
  const stored = await Promise.all((await shelf.load()).map(renew));
  useDraftStore.setState({ drafts: Object.fromEntries(stored.map((draft) => [nameOfDraft(draft), draft])) });
  await dropObsoleteDrafts();
  await sweepLooseMedia();
}

function withBasis(draft: Draft): Draft {
  if (draft.kind !== 'edit' || draft.basis) return draft;
  const decision = decisionById(draft.decisionId);
  return {
    ...draft,
    basis: getDraft('edit', draft.decisionId)?.basis ?? (decision && editBasisOf(decision)),
  };
}

function showUnsaved(): void {
  const unsaved = unsavedNames.size > 0;
  useDraftStore.setState((state) => (state.unsaved === unsaved ? state : { unsaved }));
}

async function writeDraft(name: string): Promise<Result<void>> {
  const held = (): Draft | null => useDraftStore.getState().drafts[name] ?? null;
  const written = await attemptWrite(() => shelf.put(name, held()));
  if (written.ok || !held()) unsavedNames.delete(name);
  else unsavedNames.add(name);
  showUnsaved();
  return written;
}

/** Memory first, unlike every other save: typing cannot wait for the disk. */
export async function saveDraft(typed: Draft): Promise<Result<void>> {
  const draft = withBasis(typed);
  // A keystroke or blur that lands just after the seal must not leave the words behind.
  if (isObsolete(draft)) return { ok: true, value: undefined };
  const name = nameOfDraft(draft);
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));
  // Otherwise a draft that failed earlier would wait for its own next keystroke.
  const retries = [...unsavedNames].filter((other) => other !== name).map(writeDraft);
  const [written] = await Promise.all([writeDraft(name), ...retries]);
  return written;
}

async function dropDrafts(shouldDrop: (draft: Draft, name: string) => boolean): Promise<Result<unknown>> {
  const drafts = { ...useDraftStore.getState().drafts };
  const names = Object.entries(drafts).flatMap(([name, draft]) => (shouldDrop(draft, name) ? [name] : []));
  for (const name of names) {
    delete drafts[name];
    unsavedNames.delete(name);
  }
  showUnsaved();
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

/** Asks what is stored, since memory does not know what a sealed letter holds. Nothing unread counts as empty. */
async function mediaUsage({ decisionId, cycleId, file }: LooseFile): Promise<MediaUsage> {
  const isIn = (content?: LetterContent): boolean =>
    content !== undefined && mediaOf(content).some((media) => media.file === file);
  const verdict = await transact(async (transaction): Promise<Result<MediaUsage>> => {
    const record = await transaction.read(decisionId);
    if (!record) return accept('unsure');
    if (isTombstone(record)) return accept('unused');
    if (record.cycles.some(({ letter }) => isIn(letter?.content))) return accept('used');
    const stored = await shelf.read(draftName('letter', cycleId));
    const onDisk = stored?.kind === 'letter' && isIn(stored.content);
    if (onDisk !== isIn(getDraft('letter', cycleId)?.content)) return accept('unsure');
    return accept(onDisk ? 'used' : 'unused');
  });
  return verdict.ok ? verdict.value : 'unsure';
}

/** Removes the photos and takes that left a draft, or never reached it. A failure waits for the next sweep. */
export async function sweepLooseMedia(): Promise<void> {
  await attemptWrite(() => looseMedia.sweep(mediaUsage));
}
