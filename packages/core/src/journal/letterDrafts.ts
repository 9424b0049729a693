import type { LetterDraft } from './drafts';
import { hasSealedLetter, isEmptyLetter, mediaOf } from './letters';
import type { Cycle, LetterContent, MediaFile, Photo, StoredCycle, VoiceNote } from './records';
import type { Day } from '../days';

export function withContent(draft: LetterDraft, changes: Partial<LetterContent>): LetterDraft {
  return { ...draft, content: { ...draft.content, ...changes } };
}

/** The files that are out of the letter, and that Undo would bring back. */
export function setAsideMedia({ removedPhotos = [], earlierTakes = [] }: LetterDraft): MediaFile[] {
  return [...removedPhotos.map(({ photo }) => photo), ...earlierTakes];
}

/** Every file that the draft still needs. */
export function draftMedia(draft: LetterDraft): MediaFile[] {
  return [...mediaOf(draft.content), ...setAsideMedia(draft)];
}

export function withPhoto(draft: LetterDraft, photo: Photo, index = Infinity): LetterDraft {
  const photos = [...draft.content.photos];
  photos.splice(index, 0, photo);
  return withContent(draft, { photos });
}

export function withoutPhoto(draft: LetterDraft, file: string): LetterDraft {
  const { photos } = draft.content;
  const index = photos.findIndex((photo) => photo.file === file);
  const photo = photos[index];
  if (!photo) return draft;
  return {
    ...withContent(draft, { photos: photos.filter((other) => other !== photo) }),
    removedPhotos: [...(draft.removedPhotos ?? []), { photo, index }],
  };
}

/** Puts the photo that was removed last back in its place. */
export function withPhotoRestored(draft: LetterDraft): LetterDraft {
  const { removedPhotos = [] } = draft;
  const last = removedPhotos.at(-1);
  if (!last) return draft;
  return { ...withPhoto(draft, last.photo, last.index), removedPhotos: removedPhotos.slice(0, -1) };
}

/** A `step` of -1 is one place earlier. */
export function withPhotoMoved(draft: LetterDraft, file: string, step: number): LetterDraft {
  const photos = [...draft.content.photos];
  const from = photos.findIndex((photo) => photo.file === file);
  if (photos[from] && photos[from + step]) photos.splice(from + step, 0, ...photos.splice(from, 1));
  return withContent(draft, { photos });
}

export function withEarlierTake(draft: LetterDraft, take: VoiceNote): LetterDraft {
  return { ...draft, earlierTakes: [...(draft.earlierTakes ?? []), take] };
}

/** `voice` is a new take, an earlier one or none. The take that it replaces joins the earlier ones. */
export function withVoice(draft: LetterDraft, voice: VoiceNote | null): LetterDraft {
  const takes = [...(draft.earlierTakes ?? []), ...(draft.content.voice ? [draft.content.voice] : [])];
  return { ...withContent(draft, { voice }), earlierTakes: takes.filter(({ file }) => file !== voice?.file) };
}

/** Whether one of these cycles' letters holds just this: the same words, and the same files in the same order. */
export function isSealedIn(cycles: readonly StoredCycle[], content: LetterContent): boolean {
  const filesOf = (held: LetterContent): string =>
    mediaOf(held)
      .map(({ file }) => file)
      .join();
  return cycles.some(
    ({ letter }) =>
      letter?.content.text.trim() === content.text.trim() && filesOf(letter.content) === filesOf(content),
  );
}

/**
 * True for a draft whose day came before it was sealed, and which can now be read. Beside a letter that another
 * device sealed it waits for that to be opened, because a restored draft may hold the same words.
 */
export function isNeverSealed(draft: LetterDraft | undefined, cycle: Cycle, today: Day): boolean {
  if (!draft || isEmptyLetter(draft.content) || hasSealedLetter(cycle)) return false;
  return cycle.dueDate <= today || cycle.review !== null;
}
