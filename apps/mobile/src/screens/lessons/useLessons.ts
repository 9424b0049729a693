import type { ReviewedEntry } from '@journal/core';
import { lessonsOf } from '@journal/core/learning';
import { useMemo } from 'react';

import { useDecisions } from '@/hooks/useJournal';

export function useLessons(): ReviewedEntry[] {
  const decisions = useDecisions();
  return useMemo(() => lessonsOf(decisions), [decisions]);
}
