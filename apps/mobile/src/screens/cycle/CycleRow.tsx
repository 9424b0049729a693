import type { CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { CycleSummary } from '@/components/cycle';
import { useToday } from '@/hooks/useToday';

import { hrefOfCycle } from '../shell/navigation';

interface CycleRowProps {
  entry: CycleEntry;
}

/** A cycle with its status. It leads to whatever comes next for that cycle. */
function CycleRow({ entry }: CycleRowProps): ReactNode {
  const today = useToday();
  return <CycleSummary entry={entry} today={today} onPress={() => router.push(hrefOfCycle(entry, today))} />;
}

// Each save makes new entries, most of them around the same decision and cycle.
export default memo(CycleRow, (before, after) => shallow(before.entry, after.entry));
