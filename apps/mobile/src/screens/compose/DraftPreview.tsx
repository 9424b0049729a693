import { BLANK_LETTER, type CycleEntry, type Day } from '@journal/core';
import type { ReactNode } from 'react';

import { LetterPaper } from '@/components/letter';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useSkin } from '@/hooks/useSkin';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { useScheme } from '@/theme';

interface DraftPreviewProps extends CycleEntry {
  /** The day that it would be sealed on. */
  datedOn: Day;
}

/** A draft as a finished letter. Like a letter, it cannot be captured. */
export default function DraftPreview({ decision, cycle, datedOn }: DraftPreviewProps): ReactNode {
  const paper = useSkin().paper[useScheme()];
  const draft = useDraftStore((state) => selectDraft(state, 'letter', cycle.id));
  useCaptureBlock();

  return (
    <LetterPaper
      decisionId={decision.id}
      content={draft?.content ?? BLANK_LETTER}
      paper={paper}
      sealedOn={datedOn}
      dueDate={cycle.dueDate}
    />
  );
}
