import type { Day, Letter } from '@journal/core';
import type { ReactNode } from 'react';

import { LetterPaper } from '@/components/letter';
import type { Paper } from '@/theme/skins';

import { useLetterKeeping } from './useLetterKeeping';

interface OpenedLetterProps {
  decisionId: string;
  letter: Extract<Letter, { state: 'opened' }>;
  dueDate: Day;
  paper: Paper;
}

/** A letter once it is the user's own again: its words can be copied, and its photos and voice saved or shared. */
export default function OpenedLetter({
  letter: { content, sealedOn },
  ...stationery
}: OpenedLetterProps): ReactNode {
  const keeping = useLetterKeeping(stationery.decisionId, content, sealedOn);
  return <LetterPaper {...stationery} content={content} sealedOn={sealedOn} keeping={keeping} />;
}
