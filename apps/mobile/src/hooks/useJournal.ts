import { findCycle, type CycleEntry, type Decision } from '@journal/core';
import { useShallow } from 'zustand/react/shallow';

import { useJournalStore } from '@/stores/journalStore';

export function useDecisions(): readonly Decision[] {
  return useJournalStore((state) => state.decisions);
}

export function useDecision(id: string): Decision | undefined {
  return useJournalStore((state) => state.decisions.find((decision) => decision.id === id));
}

export function useCycle(cycleId: string): CycleEntry | undefined {
  return useJournalStore(useShallow((state) => findCycle(state.decisions, cycleId)));
}
