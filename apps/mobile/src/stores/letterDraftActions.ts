import {
  accept,
  BLANK_LETTER,
  isTombstone,
  mediaOf,
  refuse,
  type LetterContent,
  type LetterDraft,
  type MediaFile,
  type Photo,
  type Result,
  type VoiceNote,
} from '@journal/core';
import { createQueue, storeMedia } from '@journal/storage';

import { disk, newId } from '@/lib/services';

import { attemptWrite } from './attempt';
import { getDraft, saveDraft } from './draftStore';
import { cycleById, transact } from './journalStore';

type LetterMedia = Pick<LetterContent, 'photos' | 'voice'>;
/** A picker's or recorder's file, before it is stored. */
type Temporary<Media> = Omit<Media, keyof MediaFile> & { uri: string };

/** Changes to a draft's media, and its seal, take turns. */
export const inLetterOrder = createQueue();

function draftFor(cycleId: string): Result<LetterDraft> {
  const draft = getDraft('letter', cycleId);
  if (draft) return accept(draft);
  const entry = cycleById(cycleId);
  if (!entry) return refuse({ code: 'not-found' });
  if (entry.cycle.letter) return refuse({ code: 'already-sealed' });
  const decisionId = entry.decision.id;
  return accept({ kind: 'letter', decisionId, cycleId, letterId: newId(), content: BLANK_LETTER });
}

async function amend(cycleId: string, changes: Partial<LetterContent>): Promise<Result<void>> {
  const draft = draftFor(cycleId);
  return draft.ok ? saveDraft({ ...draft.value, content: { ...draft.value.content, ...changes } }) : draft;
}

/** Asks the stored record, since memory does not know what a sealed letter holds. A failure only wastes space. */
async function removeLeftovers(decisionId: string, from: LetterContent, to: LetterContent): Promise<void> {
  await transact(async (transaction) => {
    const record = await transaction.read(decisionId);
    const letters = record && !isTombstone(record) ? record.cycles.flatMap(({ letter }) => letter ?? []) : [];
    const inUse = [to, ...letters.map(({ content }) => content)].flatMap(mediaOf).map(({ file }) => file);
    for (const { file } of mediaOf(from))
      if (!inUse.includes(file)) await disk.files.remove(decisionId, file);
    return accept(undefined);
  });
}

/**
 * A file goes only once a draft without it has been written; where that fails, the change is taken back.
 * A change that drops no file stays in memory like typed text, and the draft is marked unsaved.
 */
function changeMedia(
  cycleId: string,
  change: (draft: LetterDraft) => Partial<LetterMedia> | Promise<Partial<LetterMedia>>,
): Promise<Result<void>> {
  return inLetterOrder(async () => {
    const draft = draftFor(cycleId);
    if (!draft.ok) return draft;
    const { decisionId, content: before } = draft.value;
    const changes = await attemptWrite(async () => change(draft.value));
    if (!changes.ok) return changes;

    const after = { ...before, ...changes.value };
    const written = await amend(cycleId, changes.value);
    if (!written.ok && written.refusal.code !== 'storage-failed') return written;
    if (mediaOf(before).every((media) => mediaOf(after).includes(media))) return accept(undefined);
    if (written.ok) await removeLeftovers(decisionId, before, after);
    else if ((await amend(cycleId, { photos: before.photos, voice: before.voice })).ok) {
      await removeLeftovers(decisionId, after, before);
    }
    return written;
  });
}

export function writeLetterText(cycleId: string, text: string): Promise<Result<void>> {
  return amend(cycleId, { text });
}

export function addDraftPhoto(
  cycleId: string,
  { uri, width, height }: Temporary<Photo>,
): Promise<Result<void>> {
  return changeMedia(cycleId, async ({ decisionId, content }) => {
    const stored = await storeMedia(disk.files, decisionId, `${newId()}.jpg`, uri);
    return { photos: [...content.photos, { ...stored, width, height }] };
  });
}

export function removeDraftPhoto(cycleId: string, file: string): Promise<Result<void>> {
  return changeMedia(cycleId, ({ content }) => ({
    photos: content.photos.filter((photo) => photo.file !== file),
  }));
}

/** A `step` of -1 is one place earlier. */
export function moveDraftPhoto(cycleId: string, file: string, step: number): Promise<Result<void>> {
  return changeMedia(cycleId, ({ content }) => {
    const photos = [...content.photos];
    const from = photos.findIndex((photo) => photo.file === file);
    if (photos[from] && photos[from + step]) photos.splice(from + step, 0, ...photos.splice(from, 1));
    return { photos };
  });
}

export function setDraftVoice(
  cycleId: string,
  { uri, extension, seconds, waveform }: Temporary<VoiceNote> & { extension: string },
): Promise<Result<void>> {
  return changeMedia(cycleId, async ({ decisionId }) => {
    const stored = await storeMedia(disk.files, decisionId, `${newId()}.${extension}`, uri);
    return { voice: { ...stored, seconds, waveform } };
  });
}

export function removeDraftVoice(cycleId: string): Promise<Result<void>> {
  return changeMedia(cycleId, () => ({ voice: null }));
}
