export interface Size {
  width: number;
  height: number;
}

/** Narrower than any phone's screen. */
const LONG_ASPECT = 0.4;

/** A long screenshot, which is read from its top and scrolled rather than seen whole. */
export function isLong({ width, height }: Size): boolean {
  return width / height < LONG_ASPECT;
}

/** A picture's size before any zoom: whole within the frame, or as wide as the frame if it is long. */
export function fittedSize(picture: Size, frame: Size): Size {
  const toWidth = frame.width / picture.width;
  const scale = isLong(picture) ? Math.min(1, toWidth) : Math.min(toWidth, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
