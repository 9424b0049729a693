import type { CycleEntry, Result } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { PhotoSheet, PhotoTray } from '@/components/compose';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { moveDraftPhoto, removeDraftPhoto } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import { useLetterDraft } from './useLetterDraft';
import type { PhotoImport } from './usePhotoImport';

interface DraftPhotosProps extends CycleEntry {
  paper: Paper;
  importing: PhotoImport;
  onOutcome: (outcome: Result<void>) => void;
}

export default function DraftPhotos({
  decision,
  cycle,
  paper,
  importing,
  onOutcome,
}: DraftPhotosProps): ReactNode {
  const { t, refusal } = useI18n();
  const { letterPhotos } = useLimits();
  const photos = useLetterDraft(cycle.id, 'photos');
  const [openFile, setOpenFile] = useState<string | null>(null);
  const [moveError, setMoveError] = useState<string | null>(null);

  async function handleMove(file: string, step: number): Promise<void> {
    const number = photos.findIndex((photo) => photo.file === file) + 1 + step;
    const moved = await moveDraftPhoto(cycle.id, file, step);
    setMoveError(moved.ok ? null : refusal(moved.refusal));
    if (moved.ok) announce(t('letterBox.paper.photo', { number, total: photos.length }));
  }

  function handleClose(): void {
    setOpenFile(null);
    setMoveError(null);
  }

  return (
    <>
      <PhotoTray
        decisionId={decision.id}
        photos={photos}
        limit={letterPhotos}
        progress={importing.progress}
        paper={paper}
        onAdd={importing.pick}
        onOpen={setOpenFile}
        onRemove={(file) => void removeDraftPhoto(cycle.id, file).then(onOutcome)}
      />
      {openFile !== null && (
        <PhotoSheet
          decisionId={decision.id}
          photos={photos}
          file={openFile}
          error={moveError}
          onMove={(step) => void handleMove(openFile, step)}
          onClose={handleClose}
        />
      )}
    </>
  );
}
