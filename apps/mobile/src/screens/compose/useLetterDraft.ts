import { BLANK_LETTER, type LetterContent, type LetterDraft } from '@journal/core';

import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

/** One part at a time, so that typing redraws only the text. */
export function useLetterDraft<Part extends keyof LetterContent>(
  cycleId: string,
  part: Part,
): LetterContent[Part] {
  return useDraftStore((state) => (selectDraft(state, 'letter', cycleId)?.content ?? BLANK_LETTER)[part]);
}

/** What has left the letter, and can still be brought back. */
export function useSetAside<Part extends 'removedPhotos' | 'earlierTakes'>(
  cycleId: string,
  part: Part,
): LetterDraft[Part] | undefined {
  return useDraftStore((state) => selectDraft(state, 'letter', cycleId)?.[part]);
}
