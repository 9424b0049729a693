import { use, useEffect, type ReactNode } from 'react';

import { CoveredContext } from '@/hooks/CoveredContext';
import { useAppActive } from '@/hooks/useAppActive';
import { markLetterRead } from '@/stores/journal/reviewActions';

/** Drawn with a letter. An opened letter counts as read only once it is on screen, with no cover over it. */
export default function MarkLetterRead({ cycleId }: { cycleId: string }): ReactNode {
  const active = useAppActive();
  const covered = use(CoveredContext) || !active;
  useEffect(() => {
    if (!covered) void markLetterRead(cycleId);
  }, [covered, cycleId]);
  return null;
}
