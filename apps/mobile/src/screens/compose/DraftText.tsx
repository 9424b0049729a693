import type { ReactNode } from 'react';

import { WritingArea } from '@/components/compose';
import { useLimits } from '@/hooks/usePlan';
import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import { useLetterDraft } from './useLetterDraft';

interface DraftTextProps {
  cycleId: string;
  paper: Paper;
  onEdit: () => void;
}

/** The only part of Compose that a keystroke redraws. */
export default function DraftText({ cycleId, paper, onEdit }: DraftTextProps): ReactNode {
  const text = useLetterDraft(cycleId, 'text');
  const { letterCharacters } = useLimits();

  function handleChange(next: string): void {
    void writeLetterText(cycleId, next);
    onEdit();
  }

  return <WritingArea text={text} limit={letterCharacters} paper={paper} onChange={handleChange} />;
}
