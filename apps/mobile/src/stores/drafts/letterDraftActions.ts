import {
  accept,
  BLANK_LETTER,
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

import { attempt } from '../attempt';
import { getDraft, looseMedia, saveDraft, sweepLooseMedia } from './draftStore';
import { cycleById } from '../journal/journalStore';

type LetterMedia = Pick<LetterContent, 'photos' | 'voice'>;
/** A picker's or recorder's file, before it is stored. */
type Temporary<Media> = Omit<Media, keyof MediaFile> & { uri: string };
type StoreFile = (extension: string, uri: string) => Promise<MediaFile>;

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

/**
 * The change stays in memory even where the draft cannot be written, like typed text, and the draft is marked
 * unsaved. A file goes only once neither memory nor the stored draft has it.
 */
function changeMedia(
  cycleId: string,
  change: (content: LetterContent, store: StoreFile) => Partial<LetterMedia> | Promise<Partial<LetterMedia>>,
): Promise<Result<void>> {
  return inLetterOrder(async () => {
    const draft = draftFor(cycleId);
    if (!draft.ok) return draft;
    const { decisionId, content } = draft.value;
    const store: StoreFile = async (extension, uri) => {
      const file = `${newId()}.${extension}`;
      await looseMedia.note([{ decisionId, cycleId, file }]);
      return storeMedia(disk.files, decisionId, file, uri);
    };

    const changed = await attempt(async (): Promise<Result<void>> => {
      const changes = await change(content, store);
      const kept = mediaOf({ ...content, ...changes });
      const dropped = mediaOf(content).filter((media) => !kept.includes(media));
      await looseMedia.note(dropped.map(({ file }) => ({ decisionId, cycleId, file })));
      const written = await amend(cycleId, changes);
      return !written.ok && written.refusal.code === 'storage-failed' ? accept(undefined) : written;
    });
    await sweepLooseMedia();
    return changed;
  });
}

export function writeLetterText(cycleId: string, text: string): Promise<Result<void>> {
  return amend(cycleId, { text });
}

export function addDraftPhoto(
  cycleId: string,
  { uri, width, height }: Temporary<Photo>,
): Promise<Result<void>> {
  return changeMedia(cycleId, async (content, store) => {
    const stored = await store('jpg', uri);
    return { photos: [...content.photos, { ...stored, width, height }] };
  });
}

export function removeDraftPhoto(cycleId: string, file: string): Promise<Result<void>> {
  return changeMedia(cycleId, (content) => ({
    photos: content.photos.filter((photo) => photo.file !== file),
  }));
}

/** A `step` of -1 is one place earlier. */
export function moveDraftPhoto(cycleId: string, file: string, step: number): Promise<Result<void>> {
  return changeMedia(cycleId, (content) => {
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
  return changeMedia(cycleId, async (_, store) => {
    const stored = await store(extension, uri);
    return { voice: { ...stored, seconds, waveform } };
  });
}

export function removeDraftVoice(cycleId: string): Promise<Result<void>> {
  return changeMedia(cycleId, () => ({ voice: null }));
}
