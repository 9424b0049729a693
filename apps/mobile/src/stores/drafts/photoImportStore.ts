import type { Refusal, RefusalCode, Result } from '@journal/core';
import { createQueue } from '@journal/storage';
import { create } from 'zustand';

import { getDraft } from './draftState';
import { noteInDraft } from './letterDraftActions';

export type PhotoRefusalCode = RefusalCode | 'not-a-photo' | 'import-interrupted';
export type PhotoRefusal = Refusal<PhotoRefusalCode>;

export interface PhotoProgress {
  number: number;
  total: number;
}

interface PhotoImport {
  /** Null unless photos are being added. */
  progress: PhotoProgress | null;
  /** Why a photo of the latest pick was left out. */
  refusal: PhotoRefusal | null;
}

const IDLE: PhotoImport = { progress: null, refusal: null };

/** By cycle. An import outlives Compose, so whoever returns to the letter sees it still running. */
export const usePhotoImportStore = create<Record<string, PhotoImport>>(() => ({}));

/** Runs a task once every photo that was picked before has been added. */
export const afterPhotoImports = createQueue();

export const selectPhotoImport = (state: Record<string, PhotoImport>, cycleId: string): PhotoImport =>
  state[cycleId] ?? IDLE;

export const getPhotoImport = (cycleId: string): PhotoImport =>
  selectPhotoImport(usePhotoImportStore.getState(), cycleId);

function update(cycleId: string, changes: Partial<PhotoImport>): void {
  usePhotoImportStore.setState({ [cycleId]: { ...getPhotoImport(cycleId), ...changes } });
}

export function clearPhotoRefusal(cycleId: string): void {
  if (getPhotoImport(cycleId).refusal) update(cycleId, { refusal: null });
}

/** For Compose as it opens. It says once that a kill kept picked photos out. */
export async function reportInterruptedImport(cycleId: string): Promise<void> {
  if (!getDraft('letter', cycleId)?.addingPhotos || getPhotoImport(cycleId).progress) return;
  update(cycleId, { refusal: { code: 'import-interrupted' } });
  await noteInDraft(cycleId, { addingPhotos: undefined });
}

/** One at a time across all letters, so that only one picture is ever decoded in memory. */
export async function importPhotos<Picked>(
  cycleId: string,
  picked: readonly Picked[],
  add: (photo: Picked) => Promise<Result<void, PhotoRefusalCode>>,
): Promise<void> {
  const total = picked.length;
  if (total === 0) return;
  update(cycleId, { progress: { number: 1, total }, refusal: null });
  const noted = noteInDraft(cycleId, { addingPhotos: true });
  await afterPhotoImports(async () => {
    try {
      await noted;
      for (const [index, photo] of picked.entries()) {
        update(cycleId, { progress: { number: index + 1, total } });
        const added = await add(photo);
        if (!added.ok) update(cycleId, { refusal: added.refusal });
      }
    } finally {
      await noteInDraft(cycleId, { addingPhotos: undefined });
      update(cycleId, { progress: null });
    }
  });
}
