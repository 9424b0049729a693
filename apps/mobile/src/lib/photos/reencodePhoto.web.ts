import { accept, BACKDROP_COLORS, backdropFor, refuse, storedLongSide } from '@journal/core';
import { yieldToUi } from '@journal/storage';

import { JPEG_QUALITY, PROBE_PIXELS, type EncodedPhoto, type ReencodePhoto } from './photoPort';

// expo-image-manipulator decodes and scales on the page's thread in one go, which a large photo holds up.

/** How much of a picture is scaled between two chances for the page to answer a tap. */
const BAND_PIXELS = 4_000_000;

function penFor(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The browser has no canvas of this size');
  return pen;
}

async function decode(uri: string): Promise<ImageBitmap> {
  const file = await (await fetch(uri)).blob();
  if (file.type !== 'image/svg+xml') return createImageBitmap(file);
  // A drawing can be decoded only through an image element.
  const drawing = Object.assign(new Image(), { src: uri });
  await drawing.decode();
  return createImageBitmap(drawing, { resizeWidth: drawing.width, resizeHeight: drawing.height });
}

async function scaledCopy(bitmap: ImageBitmap): Promise<OffscreenCanvasRenderingContext2D> {
  const scale = storedLongSide(bitmap.width, bitmap.height) / Math.max(bitmap.width, bitmap.height);
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const pen = penFor(width, height);
  const bandRows = Math.ceil((BAND_PIXELS / bitmap.width) * scale);
  const sourceRow = (row: number): number => Math.round((row * bitmap.height) / height);

  for (let top = 0; top < height; top += bandRows) {
    const bottom = Math.min(height, top + bandRows);
    const size = { resizeWidth: width, resizeHeight: bottom - top, resizeQuality: 'high' } as const;
    const rows = sourceRow(bottom) - sourceRow(top);
    const band = await createImageBitmap(bitmap, 0, sourceRow(top), bitmap.width, rows, size);
    pen.drawImage(band, 0, top);
    band.close();
    await yieldToUi();
  }
  return pen;
}

/** Any transparency is filled with the backdrop that keeps the picture readable. */
async function save(pen: OffscreenCanvasRenderingContext2D): Promise<EncodedPhoto> {
  const { width, height } = pen.canvas;
  const probe = penFor(PROBE_PIXELS, PROBE_PIXELS);
  probe.imageSmoothingQuality = 'medium';
  probe.drawImage(pen.canvas, 0, 0, PROBE_PIXELS, PROBE_PIXELS);
  const backdrop = backdropFor(probe.getImageData(0, 0, PROBE_PIXELS, PROBE_PIXELS).data, 4);
  await yieldToUi();

  pen.globalCompositeOperation = 'destination-over';
  pen.fillStyle = BACKDROP_COLORS[backdrop ?? 'light'];
  pen.fillRect(0, 0, width, height);
  const jpeg = await pen.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export const reencodePhoto: ReencodePhoto = async ({ uri }) => {
  const bitmap = await decode(uri).catch(() => null);
  if (!bitmap) return refuse({ code: 'not-a-photo' });
  return scaledCopy(bitmap)
    .finally(() => bitmap.close())
    .then(save)
    .then(accept, () => refuse({ code: 'storage-failed' as const }));
};
