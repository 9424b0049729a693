import { BLANK_LETTER, type LetterContent } from '@journal/core';

import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

/** One part at a time, so that typing redraws only the text. */
export function useLetterDraft<Part extends keyof LetterContent>(
  cycleId: string,
  part: Part,
): LetterContent[Part] {
  return useDraftStore((state) => (selectDraft(state, 'letter', cycleId)?.content ?? BLANK_LETTER)[part]);
}
