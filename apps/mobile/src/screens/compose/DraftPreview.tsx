import { BLANK_LETTER, type Day, type Decision } from '@journal/core';
import type { ReactNode } from 'react';

import { LetterPaper } from '@/components/letter';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useSkin } from '@/hooks/useSkin';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { useScheme } from '@/theme';

interface DraftPreviewProps {
  decision: Decision;
  /** One that was removed has no day. */
  cycle: { id: string; dueDate?: Day };
  /** The day that it would be sealed on. Without one, it bears the day on which it was written. */
  datedOn?: Day;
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
      sealedOn={datedOn ?? draft?.writtenOn}
      dueDate={cycle.dueDate}
    />
  );
}
