import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

/** As sharp as a phone's. View-shot uses the same painter, but only at the monitor's own density. */
const PIXEL_RATIO = 3;

export async function capturePicture(view: RefObject<HostInstance | null>): Promise<string> {
  const { default: paint } = await import('html2canvas-pro');
  await document.fonts.ready;
  const canvas = await paint(view.current as unknown as HTMLElement, { scale: PIXEL_RATIO, logging: false });
  const picture = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!picture) throw new Error('The picture is too large to draw');
  return URL.createObjectURL(picture);
}
