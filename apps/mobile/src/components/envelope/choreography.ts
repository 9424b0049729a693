import { HEIGHT, WIDTH } from './shapes';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where the closed envelope lies, and where the sheet lies once it is flat. */
export interface Marks {
  envelope: Box;
  sheet: Box;
}

type Beat = readonly [from: number, to: number];

/** Parts of one progress, from 0 (closed) to 1 (the sheet lies flat). Sealing plays them backwards. */
export const BEATS = {
  flap: [0, 0.32],
  rise: [0.24, 0.58],
  leave: [0.48, 0.8],
  upperFold: [0.62, 0.88],
  lowerFold: [0.75, 1],
} as const satisfies Record<string, Beat>;

/** How far through a beat `progress` is, eased at both ends. */
export function through(progress: number, beat: Beat): number {
  'worklet';
  const part = Math.min(1, Math.max(0, (progress - beat[0]) / (beat[1] - beat[0])));
  return (1 - Math.cos(Math.PI * part)) / 2;
}

/** The largest envelope that `room` holds, in its middle. */
export function envelopeIn(room: Box, widest: number): Box {
  const width = Math.floor(Math.min(widest, room.width, (room.height * WIDTH) / HEIGHT));
  const height = (width * HEIGHT) / WIDTH;
  return {
    x: Math.round(room.x + (room.width - width) / 2),
    y: Math.round(room.y + (room.height - height) / 2),
    width,
    height,
  };
}

/** How far the envelope has sunk: to make room for its flap, then to let go of the sheet. */
export function envelopeDrop(progress: number, height: number): number {
  'worklet';
  return (
    height *
    (0.25 * through(progress, BEATS.flap) +
      0.4 * through(progress, BEATS.rise) +
      1.6 * through(progress, BEATS.leave))
  );
}

/** The sheet's offset from where it lies flat. Folded in three, it starts inside the pocket. */
export function sheetPose(
  progress: number,
  { envelope, sheet }: Marks,
): { y: number; scale: number; tilt: number } {
  'worklet';
  const tucked = Math.min(
    (0.88 * envelope.width) / sheet.width,
    (0.88 * envelope.height) / (sheet.height / 3),
  );
  const rise = through(progress, BEATS.rise);
  const free = through(progress, [0.54, 0.86]);
  const inPocket = envelope.y + envelope.height / 2 - (sheet.y + sheet.height / 2);
  const drawn = inPocket + envelope.height * (0.25 * through(progress, BEATS.flap) - 0.55 * rise);
  return {
    y: drawn * (1 - free),
    scale: tucked + (1 - tucked) * through(progress, [0.58, 1]),
    tilt: -2.2 * rise * (1 - free),
  };
}
