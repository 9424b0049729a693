import { getDocumentAsync } from 'expo-document-picker';

import type { PickedPhoto } from './photoPort';

/** A phone's browser offers the camera in its own file chooser. */
export const hasCamera = false;
export const takePhoto = (): Promise<PickedPhoto[]> => pickPhotos(1);

/**
 * May give more than `most`. expo-image-picker loads every picture at once to read its size, which holds the page up
 * and fails the whole pick for one file that is no picture.
 */
export async function pickPhotos(most: number): Promise<PickedPhoto[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: most > 1, base64: false });
  return (assets ?? []).map(({ uri }) => ({ uri, width: 0, height: 0 }));
}

export const interruptedPick = (): Promise<PickedPhoto[]> => Promise.resolve([]);
