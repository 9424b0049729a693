import {
  accept,
  BLANK_LETTER,
  draftMedia,
  refuse,
  withContent,
  withEarlierTake,
  withoutPhoto,
  withPhoto,
  withPhotoMoved,
  withPhotoRestored,
  withVoice,
  type LetterDraft,
  type MediaFile,
  type Photo,
  type Result,
  type VoiceNote,
} from '@journal/core';
import { storeMedia } from '@journal/storage';

import { disk, newId } from '@/lib/services';

import { dropDraft, getDraft, saveDraft } from './draftStore';
import { inLetterOrder, noteLooseMedia, sweepLooseMedia } from './mediaSweep';
import { attempt } from '../attempt';
import { useClockStore } from '../clockStore';
import { cycleById } from '../journal/journalStore';

type Change = (draft: LetterDraft) => LetterDraft;
/** A picker's or recorder's file, before it is stored. */
type Temporary<Media> = Omit<Media, keyof MediaFile> & { uri: string };
type TemporaryTake = Temporary<VoiceNote> & { extension: string };

function draftFor(cycleId: string): Result<LetterDraft> {
  const draft = getDraft('letter', cycleId);
  if (draft) return accept(draft);
  const entry = cycleById(cycleId);
  if (!entry) return refuse({ code: 'not-found' });
  if (entry.cycle.letter) return refuse({ code: 'already-sealed' });
  const decisionId = entry.decision.id;
  return accept({ kind: 'letter', decisionId, cycleId, letterId: newId(), content: BLANK_LETTER });
}

async function amend(cycleId: string, change: Change): Promise<Result<void>> {
  const draft = draftFor(cycleId);
  if (!draft.ok) return draft;
  const changed = change(draft.value);
  const rewritten = changed.content !== draft.value.content;
  return saveDraft(rewritten ? { ...changed, writtenOn: useClockStore.getState().today } : changed);
}

/** The change stays in memory even where the draft cannot be written, like typed text, and is marked unsaved. */
async function amendMedia(cycleId: string, change: Change): Promise<Result<void>> {
  const written = await amend(cycleId, change);
  return !written.ok && written.refusal.code === 'storage-failed' ? accept(undefined) : written;
}

function rearrange(cycleId: string, change: Change): Promise<Result<void>> {
  return inLetterOrder(() => amendMedia(cycleId, change));
}

/** The file is noted first, so that it is swept away if it never reaches the draft. */
function addMedia(
  cycleId: string,
  { uri, extension }: { uri: string; extension: string },
  place: (draft: LetterDraft, stored: MediaFile) => LetterDraft,
): Promise<Result<void>> {
  return inLetterOrder(async () => {
    const draft = draftFor(cycleId);
    if (!draft.ok) return draft;
    const { decisionId } = draft.value;
    const file = `${newId()}.${extension}`;
    const added = await attempt(async () => {
      await noteLooseMedia(draft.value, [{ file }]);
      const stored = await storeMedia(disk.files, decisionId, file, uri);
      return amendMedia(cycleId, (latest) => place(latest, stored));
    });
    await sweepLooseMedia();
    return added;
  });
}

export function writeLetterText(cycleId: string, text: string): Promise<Result<void>> {
  return amend(cycleId, (draft) => withContent(draft, { text }));
}

export function addDraftPhoto(cycleId: string, { uri, ...photo }: Temporary<Photo>): Promise<Result<void>> {
  return addMedia(cycleId, { uri, extension: photo.backdrop ? 'png' : 'jpg' }, (draft, stored) =>
    withPhoto(draft, { ...stored, ...photo }),
  );
}

export function removeDraftPhoto(cycleId: string, file: string): Promise<Result<void>> {
  return rearrange(cycleId, (draft) => withoutPhoto(draft, file));
}

export function restoreDraftPhoto(cycleId: string): Promise<Result<void>> {
  return rearrange(cycleId, withPhotoRestored);
}

export function moveDraftPhoto(cycleId: string, file: string, step: number): Promise<Result<void>> {
  return rearrange(cycleId, (draft) => withPhotoMoved(draft, file, step));
}

function addTake(
  cycleId: string,
  { seconds, waveform, ...temporary }: TemporaryTake,
  place: (draft: LetterDraft, take: VoiceNote) => LetterDraft,
): Promise<Result<void>> {
  return addMedia(cycleId, temporary, (draft, stored) => ({
    ...place(draft, { ...stored, seconds, waveform }),
    unfinishedTake: undefined,
  }));
}

export function setDraftVoice(cycleId: string, take: TemporaryTake): Promise<Result<void>> {
  return addTake(cycleId, take, withVoice);
}

/** Keeps a take out of the letter, where it can still be brought back. */
export function setTakeAside(cycleId: string, take: TemporaryTake): Promise<Result<void>> {
  return addTake(cycleId, take, withEarlierTake);
}

export function removeDraftVoice(cycleId: string): Promise<Result<void>> {
  return rearrange(cycleId, (draft) => withVoice(draft, null));
}

export function restoreEarlierTake(cycleId: string, file: string): Promise<Result<void>> {
  return rearrange(cycleId, (draft) => {
    const take = draft.earlierTakes?.find((earlier) => earlier.file === file);
    return take ? withVoice(draft, take) : draft;
  });
}

/** Erases the draft with all its files. */
export function discardLetterDraft(cycleId: string): Promise<void> {
  return inLetterOrder(async () => {
    const draft = getDraft('letter', cycleId);
    if (!draft) return;
    await noteLooseMedia(draft, draftMedia(draft));
    await dropDraft('letter', cycleId);
    await sweepLooseMedia();
  });
}

type Notes = Pick<LetterDraft, 'unfinishedTake' | 'takeRecovery' | 'addingPhotos' | 'writtenOn'>;

/** Keeps what the next start needs to know if the app is killed. Clearing a note never makes a draft. */
export async function noteInDraft(cycleId: string, notes: Notes): Promise<void> {
  const held = getDraft('letter', cycleId);
  if (Object.entries(notes).every(([name, value]) => held?.[name as keyof Notes] === value)) return;
  await amend(cycleId, (draft) => ({ ...draft, ...notes }));
}
