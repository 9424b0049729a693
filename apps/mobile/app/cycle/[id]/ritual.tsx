import type { ReactNode } from 'react';

import CycleLetterScreen from '@/screens/ritual/CycleLetterScreen';

export default function RitualRoute(): ReactNode {
  return <CycleLetterScreen />;
}
