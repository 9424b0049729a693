import { encode } from 'fast-png';

import type { Fields, Host, StandIns } from './device';
import { pathOf } from './memoryFiles';
import { pictureOf, readPicture, type PictureSize } from './pictureBytes';
import { SharedObject } from './sharedObject';

interface Bounds {
  maxWidth?: number;
  maxHeight?: number;
}
type Step = (size: PictureSize) => PictureSize;

const scaled = ({ width, height }: PictureSize, scale: number): PictureSize => ({
  width: Math.round(width * scale),
  height: Math.round(height * scale),
});

/** The app reads the pixels of a small PNG, so that one is real. */
const LARGEST_REAL_PNG = 64;

/** expo-image-manipulator. It follows sizes and draws nothing, and a file that is no picture fails at `renderAsync`. */
export function imageManipulator({ device: { files } }: Host): StandIns {
  class Image extends SharedObject {
    readonly width: number;
    readonly height: number;

    constructor(
      { width, height }: PictureSize,
      readonly pixels: number[],
    ) {
      super();
      this.width = width;
      this.height = height;
    }
    async saveAsync({ format = 'jpeg' }: { format?: 'jpeg' | 'png' } = {}): Promise<Fields> {
      this.assertAlive();
      const extension = format === 'png' ? '.png' : '.jpg';
      const real = format === 'png' && Math.max(this.width, this.height) <= LARGEST_REAL_PNG;
      const uri = files.writeTemporary(
        'ImageManipulator',
        extension,
        real ? encode({ width: 2, height: 1, data: Uint8Array.from(this.pixels) }) : pictureOf(this, format),
      );
      return { uri, width: this.width, height: this.height };
    }
  }

  class Context extends SharedObject {
    readonly steps: Step[] = [];

    constructor(readonly source: string | Image) {
      super();
    }
    resize({ width, height }: Partial<PictureSize>): this {
      this.steps.push((size) =>
        width && height
          ? { width, height }
          : scaled(size, width ? width / size.width : (height ?? 0) / size.height),
      );
      return this;
    }
    crop({ originX, originY, width, height }: PictureSize & { originX: number; originY: number }): this {
      this.steps.push((size) => {
        const fits = originX + width <= size.width && originY + height <= size.height;
        if (!fits) throw new Error('Invalid crop options have been passed');
        return { width, height };
      });
      return this;
    }
    async renderAsync(): Promise<Image> {
      this.assertAlive();
      const { source } = this;
      const picture = typeof source === 'string' ? readPicture(files.read(pathOf(source))) : source;
      return new Image(
        this.steps.reduce((result, step) => step(result), picture as PictureSize),
        picture.pixels,
      );
    }
  }

  function manipulate(
    source: string | Image,
    { maxWidth = Infinity, maxHeight = Infinity }: Bounds = {},
  ): Context {
    const context = new Context(source);
    context.steps.push((size) => scaled(size, Math.min(1, maxWidth / size.width, maxHeight / size.height)));
    return context;
  }

  return { ExpoImageManipulator: { Context, Image, manipulate } };
}
