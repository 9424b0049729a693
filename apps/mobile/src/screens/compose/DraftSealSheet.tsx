import { BLANK_LETTER, type Cycle, type Result } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';

import { SealSheet } from '@/components/compose';
import { useBusy } from '@/hooks/useBusy';
import { useSkin } from '@/hooks/useSkin';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { afterPhotoImports, getPhotoImport } from '@/stores/drafts/photoImportStore';

import { useLetterRefusal } from './useLetterRefusal';
import type { PhotoImport } from './usePhotoImport';

interface DraftSealSheetProps {
  cycle: Cycle;
  importing: PhotoImport;
  /** Such as text that was trimmed as the keyboard closed. */
  problem: string | null;
  onSeal: () => Promise<Result<unknown>>;
  onClose: () => void;
}

/** Asks before sealing, and waits for photos that are still being added. */
export default function DraftSealSheet({
  cycle,
  importing,
  problem,
  onSeal,
  onClose,
}: DraftSealSheetProps): ReactNode {
  const refusal = useLetterRefusal();
  const skin = useSkin();
  const content = useDraftStore((state) => selectDraft(state, 'letter', cycle.id)?.content) ?? BLANK_LETTER;
  const [error, setError] = useState<string | null>(null);
  const [sealing, run] = useBusy();
  const withdrawn = useRef(false);

  async function seal(): Promise<void> {
    const known = getPhotoImport(cycle.id).refusal;
    await afterPhotoImports(async () => {
      // A photo that was left out meanwhile changes what the user agreed to, so they are asked again.
      if (withdrawn.current || getPhotoImport(cycle.id).refusal !== known) return;
      const sealed = await onSeal();
      if (!sealed.ok) setError(refusal(sealed.refusal));
    });
  }

  /** The wait can be called off, and the write that follows it cannot. */
  function handleClose(): void {
    if (sealing && importing.adding === null) return;
    withdrawn.current = true;
    onClose();
  }

  return (
    <SealSheet
      skin={skin}
      dueDate={cycle.dueDate}
      content={content}
      adding={importing.adding}
      busy={sealing}
      error={error ?? importing.leftOut ?? problem}
      onSeal={() => run(seal)}
      onClose={handleClose}
    />
  );
}
