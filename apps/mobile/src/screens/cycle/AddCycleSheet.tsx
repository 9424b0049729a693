import type { ComponentProps, ReactNode } from 'react';

import { useDecision } from '@/hooks/useJournal';

import NewCycleSheet from './NewCycleSheet';

interface AddCycleSheetProps extends Omit<ComponentProps<typeof NewCycleSheet>, 'decision'> {
  decisionId: string;
  visible: boolean;
}

export default function AddCycleSheet({ decisionId, visible, ...sheet }: AddCycleSheetProps): ReactNode {
  const decision = useDecision(decisionId);
  return visible && decision && <NewCycleSheet decision={decision} {...sheet} />;
}
