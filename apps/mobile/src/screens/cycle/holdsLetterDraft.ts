import { isEmptyLetter } from '@journal/core';

import { selectDraft } from '@/stores/drafts/draftStore';

export function holdsLetterDraft(state: Parameters<typeof selectDraft>[0], cycleId: string): boolean {
  const draft = selectDraft(state, 'letter', cycleId);
  return draft !== undefined && !isEmptyLetter(draft.content);
}
