import { accept, backdropFor, refuse, storedLongSide, type Backdrop } from '@journal/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { JPEG_QUALITY, PROBE_PIXELS, type EncodedPhoto, type ReencodePhoto } from './photoPort';
import { discardTemporary } from '../files/temporaryFiles';

/** Decodes within a square of `side`, and frees the bitmap as soon as `read` has finished with it. */
async function withPixels<T>(
  source: string | ImageRef,
  side: number,
  read: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source, { maxWidth: side, maxHeight: side });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await read(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** The library gives no access to pixels, so they are read from a small PNG. */
async function backdropOf(image: ImageRef): Promise<Backdrop | null> {
  const { decode } = await import('fast-png');
  const { uri } = await withPixels(image, PROBE_PIXELS, (small) =>
    small.saveAsync({ format: SaveFormat.PNG }),
  );
  try {
    const { data, channels, depth } = decode(await new File(uri).bytes());
    return backdropFor(data, channels, 2 ** depth - 1);
  } finally {
    discardTemporary(uri);
  }
}

/** A phone's library cannot paint a ground under a picture, and Android's JPEG turns transparency black. */
async function save(image: ImageRef, mimeType?: string): Promise<EncodedPhoto> {
  const backdrop = mimeType === 'image/jpeg' ? null : await backdropOf(image);
  const { uri, width, height } = await image.saveAsync(
    backdrop ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
  );
  return { uri, width, height, ...(backdrop && { backdrop }) };
}

export const reencodePhoto: ReencodePhoto = ({ uri, width, height, mimeType }) =>
  withPixels(uri, storedLongSide(width, height), (image) =>
    save(image, mimeType).then(accept, () => refuse({ code: 'storage-failed' as const })),
  ).catch(() => refuse({ code: 'not-a-photo' as const }));
