import { isNeverSealed, type Cycle } from '@journal/core';

import { useToday } from '@/hooks/useToday';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

export function useNeverSealed(cycle: Cycle | undefined): boolean {
  const today = useToday();
  return useDraftStore(
    (state) => cycle !== undefined && isNeverSealed(selectDraft(state, 'letter', cycle.id), cycle, today),
  );
}
