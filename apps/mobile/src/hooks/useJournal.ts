import type { CycleEntry, Decision } from '@journal/core';
import { debounce } from 'es-toolkit/function/debounce';
import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { cycleById, decisionById, useJournalStore } from '@/stores/journal/journalStore';

import { ScreenPlaceContext } from './ScreenPlaceContext';

type JournalState = ReturnType<typeof useJournalStore.getState>;

const DELAY_MS = 250;

/**
 * Follows the journal so that a save first draws only the screen on top. A covered screen follows a moment later,
 * and a hidden tab when it is next selected.
 */
function useFromJournal<T>(select: (state: JournalState) => T): T {
  const place = use(ScreenPlaceContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const notifySoon = debounce(notify, DELAY_MS);
      const reactions = { top: notify, covered: notifySoon, hidden: () => undefined };
      const stops = [
        useJournalStore.subscribe(() => reactions[place.current()]()),
        place.onTop(notify),
        notifySoon.cancel,
      ];
      return () => stops.forEach((stop) => stop());
    },
    [place],
  );
  return useSyncExternalStore(subscribe, () => select(useJournalStore.getState()));
}

export function useDecisions(): readonly Decision[] {
  return useFromJournal((state) => state.decisions);
}

/** For what can wait until a tap has been answered: empty at first, and a moment behind each change. */
export function useDelayedDecisions(): readonly Decision[] {
  const [decisions, setDecisions] = useState<readonly Decision[]>([]);
  useEffect(() => {
    const follow = debounce(() => setDecisions(useJournalStore.getState().decisions), DELAY_MS);
    follow();
    const stops = [useJournalStore.subscribe(follow), follow.cancel];
    return () => stops.forEach((stop) => stop());
  }, []);
  return decisions;
}

export function useDecision(id: string): Decision | undefined {
  return useFromJournal(() => decisionById(id));
}

export function useCycle(cycleId: string): CycleEntry | undefined {
  return useFromJournal(useShallow(() => cycleById(cycleId)));
}
