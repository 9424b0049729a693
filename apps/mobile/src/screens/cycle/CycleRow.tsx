import type { CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CycleSummary } from '@/components/cycle';
import { useToday } from '@/hooks/useToday';

import { hrefOfCycle } from '../shell/navigation';

interface CycleRowProps {
  entry: CycleEntry;
}

/** A cycle with its status. It leads to whatever comes next for that cycle. */
export default function CycleRow({ entry }: CycleRowProps): ReactNode {
  const today = useToday();
  return <CycleSummary entry={entry} today={today} onPress={() => router.push(hrefOfCycle(entry, today))} />;
}
