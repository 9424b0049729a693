import type { Backdrop, Photo } from './records';
import { LIMITS } from '../billing/limits';

export const BACKDROP_COLORS: Record<Backdrop, string> = { light: '#ffffff', dark: '#1c1917' };

/** From 0 to 255. Ink that is lighter than this reads better on the dark backdrop. */
const LIGHT_INK = 170;
/** Of the long side to the short. */
const ORDINARY_RATIO = 2;

/**
 * The long side that a picture is stored with. An ordinary photo gets the usual edge. A tall or wide one keeps its
 * short side readable, as far as the area and the edge that a phone can draw allow. Nothing is enlarged.
 */
export function storedLongSide(width: number, height: number): number {
  // A picker gives 0 or -1 for a size that it could not read.
  if (!(width > 0 && height > 0)) return LIMITS.photoEdgePixels;
  const long = Math.max(width, height);
  const ratio = long / Math.min(width, height);
  const wanted = ratio > ORDINARY_RATIO ? LIMITS.photoShortSidePixels * ratio : LIMITS.photoEdgePixels;
  const drawable = Math.min(LIMITS.photoLongestEdgePixels, Math.sqrt(LIMITS.photoAreaPixels * ratio));
  return Math.round(Math.min(long, wanted, drawable));
}

/**
 * What a picture must lie on to be readable, or null where it has no transparency. `samples` holds `channels`
 * numbers a pixel, from 0 to `full`: grey or red, green and blue, then alpha if `channels` is even.
 */
export function backdropFor(samples: ArrayLike<number>, channels: number, full = 255): Backdrop | null {
  if (channels % 2 === 1) return null;
  const [green, blue] = channels === 4 ? [1, 2] : [0, 0];
  const at = (index: number): number => samples[index] ?? 0;
  let coverage = 0;
  let brightness = 0;
  for (let pixel = 0; pixel < samples.length; pixel += channels) {
    const alpha = at(pixel + channels - 1) / full;
    coverage += alpha;
    brightness += alpha * (0.3 * at(pixel) + 0.59 * at(pixel + green) + 0.11 * at(pixel + blue));
  }
  if (coverage === samples.length / channels) return null;
  return brightness / coverage > (LIGHT_INK / 255) * full ? 'dark' : 'light';
}

export function backdropColorOf({ backdrop }: Pick<Photo, 'backdrop'>): string | undefined {
  return backdrop && BACKDROP_COLORS[backdrop];
}
