import { refuse, type Result } from '@journal/core';
import { useEffect, useEffectEvent } from 'react';

import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { discardTemporary } from '@/lib/files/temporaryFiles';
import { interruptedPick, pickPhotos, takePhoto } from '@/lib/photos/photoPicker';
import type { PickedPhoto } from '@/lib/photos/photoPort';
import { reencodePhoto } from '@/lib/photos/reencodePhoto';
import { getDraft } from '@/stores/drafts/draftStore';
import { addDraftPhoto } from '@/stores/drafts/letterDraftActions';
import {
  getPhotoImport,
  importPhotos,
  reportInterruptedImport,
  selectPhotoImport,
  usePhotoImportStore,
  type PhotoRefusalCode,
} from '@/stores/drafts/photoImportStore';
import { notePickerOpenedFor, wasPickerOpenedFor } from '@/stores/drafts/photoPickActions';

import type { ReportProblem } from './composeProblem';
import { useLetterRefusal } from './useLetterRefusal';

export interface PhotoImport {
  /** "Adding 2 of 9…", or null while no photo is being added. */
  adding: string | null;
  /** Why a photo of the latest pick was left out. */
  leftOut: string | null;
  pick(): void;
  take(): void;
}

/** Takes photos from the picker or the camera into a letter's draft. */
export function usePhotoImport(cycleId: string, onProblem: ReportProblem): PhotoImport {
  const { t } = useI18n();
  const wordsFor = useLetterRefusal();
  const { letterPhotos } = useLimits();
  const { progress, refusal } = usePhotoImportStore((state) => selectPhotoImport(state, cycleId));
  const [, run] = useBusy();

  const freePlaces = (): number => letterPhotos - (getDraft('letter', cycleId)?.content.photos.length ?? 0);
  const atLimit = { code: 'too-many-photos', limit: letterPhotos } as const;

  async function add(picked: PickedPhoto): Promise<Result<void, PhotoRefusalCode>> {
    const photo = freePlaces() > 0 ? await reencodePhoto(picked) : refuse(atLimit);
    discardTemporary(picked.uri);
    if (!photo.ok) return photo;
    const added = await addDraftPhoto(cycleId, photo.value);
    if (!added.ok) discardTemporary(photo.value.uri);
    return added;
  }

  async function receive(choosing: Promise<PickedPhoto[] | 'refused'>, failure: string): Promise<void> {
    const picked = await choosing.catch(() => null);
    if (picked === null) onProblem(failure);
    else if (picked === 'refused') onProblem(t('compose.photos.cameraRefused'), 'settings');
    else await importPhotos(cycleId, picked, add);
  }

  function open(choose: () => Promise<PickedPhoto[] | 'refused'>, failure: string): void {
    if (getPhotoImport(cycleId).progress) return;
    if (freePlaces() <= 0) return onProblem(wordsFor(atLimit));
    onProblem(null);
    run(() => receive(notePickerOpenedFor(cycleId).then(choose), failure));
  }

  const resume = useEffectEvent(() => run(() => receive(interruptedPick(), t('compose.photos.pickFailed'))));
  useEffect(() => {
    void reportInterruptedImport(cycleId);
    void wasPickerOpenedFor(cycleId).then((opened) => opened && resume());
  }, [cycleId]);

  return {
    adding: progress && t('compose.photos.adding', { ...progress }),
    leftOut: refusal && wordsFor(refusal),
    pick: () => open(() => pickPhotos(freePlaces()), t('compose.photos.pickFailed')),
    take: () => open(takePhoto, t('compose.photos.cameraFailed')),
  };
}
