import { isEmptyLetter, type LetterDraft } from '@journal/core';
import { useShallow } from 'zustand/react/shallow';

import { useDraftStore } from '@/stores/drafts/draftStore';
import { useJournalStore } from '@/stores/journal/journalStore';

/**
 * The letters' drafts whose decisions are lost. One whose record only did not answer, or is newer, is left out:
 * that record may hold the same words, sealed.
 */
export function useOrphanedLetters(): LetterDraft[] {
  const faults = useJournalStore((state) => state.faults);
  const isLost = (decisionId: string): boolean =>
    faults.some(({ id, cause }) => id === decisionId && (cause === 'missing' || cause === 'damaged'));
  return useDraftStore(
    useShallow(({ drafts }) =>
      Object.values(drafts)
        .filter((draft) => draft.kind === 'letter')
        .filter((draft) => isLost(draft.decisionId) && !isEmptyLetter(draft.content)),
    ),
  );
}
