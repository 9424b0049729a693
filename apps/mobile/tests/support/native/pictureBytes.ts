import { randomBytes } from 'node:crypto';

export interface PictureSize {
  width: number;
  height: number;
}

// A picture here is a true file header that gives its size, and then noise: nothing draws pixels.
const FORMATS = {
  jpeg: { header: 'ffd8ffc00011080000000003', bytes: 2, widthAt: 9, heightAt: 7 },
  png: {
    header: '89504e470d0a1a0a0000000d4948445200000000000000000806000000',
    bytes: 4,
    widthAt: 16,
    heightAt: 20,
  },
};

export function pictureOf({ width, height }: PictureSize, format: 'jpeg' | 'png' = 'jpeg'): Uint8Array {
  const { header, bytes, widthAt, heightAt } = FORMATS[format];
  const picture = Buffer.concat([Buffer.from(header, 'hex'), randomBytes(4000)]);
  picture.writeUIntBE(width, widthAt, bytes);
  picture.writeUIntBE(height, heightAt, bytes);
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
