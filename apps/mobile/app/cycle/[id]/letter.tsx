import type { ReactNode } from 'react';

import CycleLetterScreen from '@/screens/ritual/CycleLetterScreen';

export default function LetterRoute(): ReactNode {
  return <CycleLetterScreen rereading />;
}
