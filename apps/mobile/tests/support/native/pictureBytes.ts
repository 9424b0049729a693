import { randomBytes } from 'node:crypto';

export interface PictureSize {
  width: number;
  height: number;
}

export interface Picture extends PictureSize {
  /** Two pixels, as red, green, blue and alpha, that stand for all of them. */
  pixels?: number[];
}

const OPAQUE = [90, 90, 90, 255, 200, 90, 90, 255];
const PIXELS_AT = 40;

// A picture here is a true file header that gives its size, then its two pixels, and then noise.
const FORMATS = {
  jpeg: { header: 'ffd8ffc00011080000000003', bytes: 2, widthAt: 9, heightAt: 7 },
  png: {
    header: '89504e470d0a1a0a0000000d4948445200000000000000000806000000',
    bytes: 4,
    widthAt: 16,
    heightAt: 20,
  },
};

export function pictureOf(
  { width, height, pixels = OPAQUE }: Picture,
  format: 'jpeg' | 'png' = 'jpeg',
): Uint8Array {
  const { header, bytes, widthAt, heightAt } = FORMATS[format];
  const picture = Buffer.concat([Buffer.from(header, 'hex'), randomBytes(4000)]);
  picture.writeUIntBE(width, widthAt, bytes);
  picture.writeUIntBE(height, heightAt, bytes);
  picture.set(pixels, PIXELS_AT);
  return new Uint8Array(picture);
}

export function sizeOfPicture(picture: Uint8Array): PictureSize {
  const buffer = Buffer.from(picture);
  const format = Object.values(FORMATS).find(({ header }) =>
    header.startsWith(buffer.toString('hex', 0, 4) || '-'),
  );
  if (!format) throw new Error('Could not load the image');
  const { bytes, widthAt, heightAt } = format;
  return { width: buffer.readUIntBE(widthAt, bytes), height: buffer.readUIntBE(heightAt, bytes) };
}

export const readPicture = (picture: Uint8Array): Required<Picture> => ({
  ...sizeOfPicture(picture),
  pixels: [...picture.subarray(PIXELS_AT, PIXELS_AT + OPAQUE.length)],
});
