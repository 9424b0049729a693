import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCycle } from '@/hooks/useJournal';

import { goBack } from './navigation';
import RitualScreen from './RitualScreen';

/** The letter of the cycle that the address names, and the way on from it. */
export default function CycleLetterScreen({ rereading = false }: { rereading?: boolean }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCycle(id);

  function handleContinue(): void {
    router.replace(entry?.cycle.review ? `/decision/${entry.decision.id}` : `/cycle/${id}/review`);
  }

  return (
    <RitualScreen cycleId={id} rereading={rereading} onContinue={handleContinue} onClose={() => goBack()} />
  );
}
