import type { ReviewedEntry } from '@journal/core';
import { reviewedEntries } from '@journal/core/insights';
import { useMemo } from 'react';

import { useDecisions } from '@/hooks/useJournal';

export function useReviewed(): ReviewedEntry[] {
  const decisions = useDecisions();
  return useMemo(() => reviewedEntries(decisions), [decisions]);
}
