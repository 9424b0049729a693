import {
  checkCanReview,
  isUnreadLetter,
  reviewSubjectOf,
  type CycleEntry,
  type Refusal,
  type ReviewDraft,
} from '@journal/core';
import { cycleOfReview } from '@journal/sync/concurrentEdits';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCycle, useDecision } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

type ReviewGate = { entry: CycleEntry; refusal: null } | { entry?: CycleEntry; refusal: Refusal };
type Begun = Partial<Pick<ReviewDraft, 'decisionId' | 'subject' | 'readLetterId'>>;

/** The cycle that a review was begun on, under the id that its draft is stored with. */
function useBegunEntry(cycleId: string, { decisionId = '', subject }: Begun): CycleEntry | undefined {
  const decision = useDecision(decisionId);
  return useMemo(() => {
    const cycle = decision && subject && cycleOfReview(decision, { cycleId, basis: null, subject });
    return cycle && { decision, cycle: { ...cycle, id: cycleId } };
  }, [cycleId, decision, subject]);
}

/**
 * Every way to a review asks here: it waits for its day, and for its letter to have been on this device's screen.
 * Once begun, it keeps that day and letter whatever sync brings.
 */
export function useReviewGate(cycleId: string): ReviewGate {
  const today = useToday();
  const drafted = useDraftStore(
    useShallow((state): Begun => {
      const { decisionId, subject, readLetterId } = selectDraft(state, 'review', cycleId) ?? {};
      return { decisionId, subject, readLetterId };
    }),
  );
  // Serves before the first keystroke, and after the save has erased the draft.
  const [opened, setOpened] = useState<Begun & { cycleId?: string }>({});
  const current = useCycle(cycleId);
  const entry =
    useBegunEntry(cycleId, drafted.subject || opened.cycleId !== cycleId ? drafted : opened) ?? current;
  if (!entry) return { refusal: { code: 'not-found' } };

  const unread = isUnreadLetter(entry.cycle, drafted.readLetterId);
  const refusal = checkCanReview(entry.cycle, today) ?? (unread ? { code: 'letter-first' as const } : null);
  if (refusal) return { entry, refusal };
  if (opened.cycleId !== cycleId && !entry.cycle.review) {
    setOpened({ cycleId, decisionId: entry.decision.id, subject: reviewSubjectOf(entry.cycle) });
  }
  return { entry, refusal: null };
}
