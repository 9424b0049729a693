import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import RitualScreen from './RitualScreen';
import { goBack } from '../shell/navigation';

/** The letter of the cycle that the address names, and the way on from it. */
export default function CycleLetterScreen({ rereading = false }: { rereading?: boolean }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RitualScreen
      cycleId={id}
      rereading={rereading}
      onContinue={() => router.replace(`/cycle/${id}/review`)}
      onClose={() => goBack()}
    />
  );
}
