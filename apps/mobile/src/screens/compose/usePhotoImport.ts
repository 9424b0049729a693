import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoProgress } from '@/components/compose';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { discardPhoto } from '@/lib/photos/photoCache';
import { interruptedPick, pickPhotos, reencodePhoto } from '@/lib/photos/photos';
import { getDraft } from '@/stores/drafts/draftStore';
import { addDraftPhoto } from '@/stores/drafts/letterDraftActions';
import { notePickerOpenedFor, wasPickerOpenedFor } from '@/stores/drafts/photoPickActions';

export interface PhotoImport {
  /** Null unless photos are being stored. */
  progress: PhotoProgress | null;
  pick(): void;
}

/** Takes photos from the picker into a letter's draft, one at a time. `onProblem` gets null to clear. */
export function usePhotoImport(cycleId: string, onProblem: (message: string | null) => void): PhotoImport {
  const { t, refusal } = useI18n();
  const { letterPhotos } = useLimits();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const [, run] = useBusy();

  const freePlaces = (): number => letterPhotos - (getDraft('letter', cycleId)?.content.photos.length ?? 0);
  const atLimit = refusal({ code: 'too-many-photos', limit: letterPhotos });

  async function store(original: string): Promise<string | null> {
    if (freePlaces() <= 0) return atLimit;
    const photo = await reencodePhoto(original);
    if (!photo.ok) {
      const { code } = photo.refusal;
      return code === 'not-a-photo' ? t('compose.photos.notAPhoto') : refusal({ code });
    }
    const added = await addDraftPhoto(cycleId, photo.value);
    if (added.ok) return null;
    discardPhoto(photo.value.uri);
    return refusal(added.refusal);
  }

  async function receive(picking: Promise<string[]>): Promise<void> {
    const originals = await picking.catch(() => {
      onProblem(t('compose.photos.pickFailed'));
      return [];
    });
    for (const [index, original] of originals.entries()) {
      setProgress({ number: index + 1, total: originals.length });
      const problem = await store(original);
      // The picker's copy still has its location tags.
      discardPhoto(original);
      if (problem) onProblem(problem);
    }
    setProgress(null);
  }

  const resume = useEffectEvent(() => run(() => receive(interruptedPick())));
  useEffect(() => {
    void wasPickerOpenedFor(cycleId).then((opened) => opened && resume());
  }, [cycleId]);

  function pick(): void {
    if (freePlaces() <= 0) return onProblem(atLimit);
    onProblem(null);
    run(() => receive(notePickerOpenedFor(cycleId).then(() => pickPhotos(freePlaces()))));
  }

  return { progress, pick };
}
