import type { CycleEntry, Decision } from '@journal/core';
import { useShallow } from 'zustand/react/shallow';

import { cycleById, decisionById, useJournalStore } from '@/stores/journal/journalStore';

export function useDecisions(): readonly Decision[] {
  return useJournalStore((state) => state.decisions);
}

export function useDecision(id: string): Decision | undefined {
  return useJournalStore(() => decisionById(id));
}

export function useCycle(cycleId: string): CycleEntry | undefined {
  return useJournalStore(useShallow(() => cycleById(cycleId)));
}
