import {
  accept,
  draftName,
  editBasisOf,
  nameOfDraft,
  setAsideMedia,
  type Draft,
  type DraftKind,
  type Result,
} from '@journal/core';
import type { LoadedDrafts } from '@journal/storage';
import { omit } from 'es-toolkit/object/omit';

import { newId } from '@/lib/services';

import { draftStorage, getDraft, useDraftStore } from './draftState';
import { forgetErasures, markSpent, unsavedDraftNames, writeDraft } from './draftWrites';
import { inLetterOrder, noteLooseMedia, sweepLooseMedia } from './mediaSweep';
import { isObsolete, spentAmong } from './spentDrafts';
import { decisionById, reportMissing, useJournalStore } from '../journal/journalStore';

export { getDraft, selectDraft, useDraftStore, type DraftOf } from './draftState';

/**
 * A backup copies a draft to a second phone. Under one id, a save on either would make the other's words look
 * spent, so each start gives a waiting draft an id of its own.
 */
function withOwnId(draft: Draft): Draft {
  // With a record missing, there is no telling whether its draft is spent.
  if (useJournalStore.getState().faults.some(({ id }) => id === draft.decisionId)) return draft;
  if (draft.kind === 'new') return { ...draft, decisionId: newId() };
  return draft.kind === 'letter' ? { ...draft, letterId: newId() } : draft;
}

async function eraseSpent(draft: Draft): Promise<unknown> {
  const name = nameOfDraft(draft);
  if (draft.kind === 'letter' && decisionById(draft.decisionId)) {
    markSpent(name, draft.decisionId);
    await noteLooseMedia(draft, setAsideMedia(draft));
  }
  return writeDraft(name);
}

/**
 * Needs the journal, to leave out a draft that outlived its seal or its decision. What memory already holds is never
 * older than storage, and stays. Gives back the writes that follow, which the first screen need not wait for.
 */
export async function adoptDrafts(loaded: LoadedDrafts): Promise<() => Promise<void>> {
  reportMissing(loaded.drafts.flatMap(({ kind, decisionId }) => (kind === 'letter' ? decisionId : [])));
  const spent = await spentAmong(loaded.drafts);
  const { drafts: held, faults, restoredCount } = useDraftStore.getState();
  const isNews = (draft: Draft): boolean => !(nameOfDraft(draft) in held) && !spent.includes(draft);
  const waiting = loaded.drafts.filter(isNews).map(withOwnId);
  forgetErasures();
  useDraftStore.setState({
    drafts: { ...Object.fromEntries(waiting.map((draft) => [nameOfDraft(draft), draft])), ...held },
    // Damaged bytes are put away after the first load, so a second would end their notice unseen.
    faults: loaded.faults.includes('damaged')
      ? loaded.faults
      : [...loaded.faults, ...faults.filter((cause) => cause === 'damaged')],
    restoredCount:
      restoredCount +
      loaded.restored.filter((draft) => isNews(draft) && decisionById(draft.decisionId)).length,
  });

  return async () => {
    const changed = waiting.filter(
      (draft) => !loaded.drafts.includes(draft) || loaded.restored.includes(draft),
    );
    await Promise.all([
      ...changed.map((draft) => refreshStored(nameOfDraft(draft))),
      ...spent.map(eraseSpent),
    ]);
    await dropObsoleteDrafts();
    await inLetterOrder(sweepLooseMedia);
  };
}

/** The words are stored already, so a failure is not shown as unsaved. */
async function refreshStored(name: string): Promise<void> {
  const draft = useDraftStore.getState().drafts[name];
  if (draft) await draftStorage.put(name, draft).catch(() => undefined);
}

export function dismissDraftNotices(): void {
  useDraftStore.setState({ faults: [], restoredCount: 0 });
}

function withBasis(draft: Draft): Draft {
  if (draft.kind !== 'edit' || draft.basis) return draft;
  const decision = decisionById(draft.decisionId);
  return {
    ...draft,
    basis: getDraft('edit', draft.decisionId)?.basis ?? (decision && editBasisOf(decision)),
  };
}

/** Memory first, unlike every other save: typing cannot wait for the disk. */
export async function saveDraft(typed: Draft): Promise<Result<void>> {
  const draft = withBasis(typed);
  // A keystroke or blur that lands just after the seal must not leave the words behind.
  if (isObsolete(draft)) return accept(undefined);
  const name = nameOfDraft(draft);
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));
  const others = unsavedDraftNames().filter((other) => other !== name);
  const [written] = await Promise.all([writeDraft(name), ...others.map(writeDraft)]);
  return written;
}

function forget(names: string[]): void {
  if (names.length > 0) useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, names) }));
}

/** Leaves a letter draft's media alone. One that cannot be erased now is tried again. */
export async function dropDraft(kind: DraftKind, subjectId?: string): Promise<Result<unknown>> {
  if (!getDraft(kind, subjectId)) return accept(undefined);
  forget([draftName(kind, subjectId)]);
  return writeDraft(draftName(kind, subjectId));
}

export async function dropDraftsOf(decisionId: string): Promise<void> {
  const names = Object.values(useDraftStore.getState().drafts)
    .filter((draft) => draft.decisionId === decisionId)
    .map(nameOfDraft);
  forget(names);
  await Promise.all(names.map(writeDraft));
}

/** Reads records, so it must not be awaited inside a transaction. */
export async function dropObsoleteDrafts(): Promise<void> {
  const held = (): Draft[] => Object.values(useDraftStore.getState().drafts);
  const drop = (drafts: Draft[]): Promise<unknown> => {
    forget(drafts.map(nameOfDraft));
    return Promise.all(drafts.map(eraseSpent));
  };
  await drop(held().filter(isObsolete));
  // One that was typed in meanwhile is no longer the one that was compared.
  await drop((await spentAmong(held())).filter((draft) => held().includes(draft)));
  await draftStorage.tidy(useJournalStore.getState().deletedIds);
}
