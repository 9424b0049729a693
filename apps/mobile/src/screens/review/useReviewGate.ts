import { checkCanReview, isUnreadLetter, type CycleEntry, type Refusal } from '@journal/core';

import { useCycle } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

type ReviewGate = { entry: CycleEntry; refusal: null } | { entry?: CycleEntry; refusal: Refusal };

/** Every way to a review asks here: it waits for its day, and for its letter to have been on this device's screen. */
export function useReviewGate(cycleId: string): ReviewGate {
  const entry = useCycle(cycleId);
  const today = useToday();
  const readLetterId = useDraftStore((state) => selectDraft(state, 'review', cycleId)?.readLetterId);
  if (!entry) return { refusal: { code: 'not-found' } };

  const unread = isUnreadLetter(entry.cycle, readLetterId);
  const refusal = checkCanReview(entry.cycle, today) ?? (unread ? { code: 'letter-first' as const } : null);
  return refusal ? { entry, refusal } : { entry, refusal: null };
}
