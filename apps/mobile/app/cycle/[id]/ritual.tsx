import type { ReactNode } from 'react';

import CycleLetterScreen from '@/screens/CycleLetterScreen';

export default function RitualRoute(): ReactNode {
  return <CycleLetterScreen />;
}
