import { accept, LIMITS, refuse, type Result } from '@journal/core';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;
const BOUNDS = { maxWidth: LIMITS.photoEdgePixels, maxHeight: LIMITS.photoEdgePixels };

/** Addresses of the picker's copies; none if cancelled. A browser may give more than `most`. */
export async function pickPhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** What was chosen while Android had closed the app behind the picker. */
export async function interruptedPick(): Promise<string[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

/** A temporary JPEG written from the pixels alone: upright, within bounds, and with no location or other tags. */
export async function reencodePhoto(
  uri: string,
): Promise<Result<ImageResult, 'not-a-photo' | 'storage-failed'>> {
  const context = ImageManipulator.manipulate(uri, BOUNDS);
  const image = await context.renderAsync().catch(() => null);
  try {
    if (!image) return refuse({ code: 'not-a-photo' });
    return accept(await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }));
  } catch {
    return refuse({ code: 'storage-failed' });
  } finally {
    image?.release();
    context.release();
  }
}
