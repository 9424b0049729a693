import type { Backdrop, Result } from '@journal/core';

export const JPEG_QUALITY = 0.85;
/** The side of the small copy in which transparency is looked for. */
export const PROBE_PIXELS = 64;

/** The picker's or camera's temporary copy, which still has its location tags. */
export interface PickedPhoto {
  uri: string;
  /** 0 where the picker did not read the size. */
  width: number;
  height: number;
  mimeType?: string;
}

/** A temporary JPEG, or a PNG where it has a `backdrop`. */
export interface EncodedPhoto {
  uri: string;
  width: number;
  height: number;
  backdrop?: Backdrop;
}

/** Writes a picture from its pixels alone: upright, within bounds, and with no location or other tags. */
export type ReencodePhoto = (
  picked: PickedPhoto,
) => Promise<Result<EncodedPhoto, 'not-a-photo' | 'storage-failed'>>;
