import type { CycleEntry, Result } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { PhotoSheet, PhotoTray } from '@/components/compose';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { hasCamera } from '@/lib/photos/photoPicker';
import { moveDraftPhoto, removeDraftPhoto, restoreDraftPhoto } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import { useLetterDraft, useSetAside } from './useLetterDraft';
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
  const removed = useSetAside(cycle.id, 'removedPhotos') ?? [];
  const [openFile, setOpenFile] = useState<string | null>(null);
  const [moveError, setMoveError] = useState<string | null>(null);

  const held = photos.length;
  const canUndo = removed.length > 0 && held < letterPhotos && importing.adding === null;

  function room(): string {
    if (held === 0) return t('compose.photos.upTo', { count: letterPhotos });
    return t(held > letterPhotos ? 'compose.photos.overBasic' : 'compose.photos.held', {
      held,
      limit: letterPhotos,
    });
  }

  async function change(changing: Promise<Result<void>>, done: string): Promise<void> {
    const changed = await changing;
    onOutcome(changed);
    if (changed.ok) announce(done);
  }

  const handleUndo = (): void => void change(restoreDraftPhoto(cycle.id), t('compose.photos.restored'));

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
        status={importing.adding ?? room()}
        busy={importing.adding !== null}
        paper={paper}
        onAdd={importing.pick}
        onTake={hasCamera ? importing.take : undefined}
        onOpen={setOpenFile}
        onRemove={(file) => void change(removeDraftPhoto(cycle.id, file), t('compose.photos.removed'))}
        onUndo={canUndo ? handleUndo : undefined}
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
