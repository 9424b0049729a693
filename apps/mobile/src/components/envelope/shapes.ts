import type { EnvelopeLook, Liner } from '@/theme/skins';

/** Every part is drawn in these units, with the flap's hinge along y = 0. */
export const WIDTH = 300;
export const HEIGHT = 204;
export const FLAP_LENGTH = 126;
export const SEAL_Y = 116;
/** Half the side of the square that holds the seal and its shadow. */
export const SEAL_REACH = 42;

export const BODY = 'M2 0H298Q300 0 300 2V200Q300 204 296 204H4Q0 204 0 200V2Q0 0 2 0Z';
/** The pocket's mouth, with a little to spare. */
export const MOUTH = 'M0 0H300V5L168 96L150 101L132 96L0 5Z';
export const SIDE_FOLDS =
  'M0 2L14 14L132 92Q140 97 150 97Q160 97 168 92L286 14L300 2V200Q300 204 296 204H4Q0 204 0 200Z';
export const BOTTOM_FOLD =
  'M1 202L10 188L130 107Q150 94 170 107L290 188L299 202Q298 204 296 204H4Q2 204 1 202Z';

/** Each flap's free edge, from the left end of the hinge to the right. */
export const FLAP_EDGES: Record<EnvelopeLook['flap'], string> = {
  pointed: 'M0 0Q1 14 11 22L134 118Q150 130 166 118L289 22Q299 14 300 0',
  round: 'M0 0C2 62 72 124 150 124C228 124 298 62 300 0',
  square: 'M0 0L20 102Q23 118 40 118H260Q277 118 280 102L300 0',
  arch: 'M0 0V22C0 58 28 70 58 72C66 98 116 98 150 125C184 98 234 98 242 72C272 70 300 58 300 22V0',
};

type Matrix = [number, number, number, number, number, number];

/** A move and a scale. As a matrix, because on a phone react-native-svg parses a transform's text very slowly. */
export function placed(x: number, y: number, scale = 1): Matrix {
  return [scale, 0, 0, scale, x, y];
}

export const UPSIDE_DOWN: Matrix = [1, 0, 0, -1, 0, 0];

/** Shrinks a flap towards the middle of its hinge. */
export function inset(scale: number): Matrix {
  return placed((WIDTH * (1 - scale)) / 2, 0, scale);
}

/** The same scatter on every run: a number from 0 to 1 for each index. */
export function scatter(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
}

/** Short hairs across the envelope, as one path. */
export function fibres(seed: number): string {
  return Array.from({ length: 700 }, (_, hair) => {
    const within = (part: number, from: number, to: number): string =>
      (from + scatter(seed + hair * 6 + part) * (to - from)).toFixed(1);
    const bend = [2, 3, 4, 5].map((part) => within(part, -2.6, 2.6)).join(' ');
    return `M${within(0, 0, WIDTH)} ${within(1, 0, HEIGHT)}q${bend}`;
  }).join('');
}

/** The motif in staggered rows, as one path, because Android blurs an SVG pattern. */
export function linerPrint({ motif, step: [across, down] }: Liner): string {
  let path = '';
  for (let row = 0; row * down < FLAP_LENGTH + down; row++) {
    const start = ((WIDTH / 2) % across) - (row % 2 ? across / 2 : across);
    for (let x = start; x < WIDTH + across; x += across) path += `M${x} ${row * down}${motif}`;
  }
  return path;
}

/** Every other slanted bar of a striped border. */
export function stripeBars(parity: number): string {
  return Array.from({ length: 10 }, (_, bar) => {
    return `M${bar * 56 + parity * 28} 0h16l${-HEIGHT} ${HEIGHT}h-16z`;
  }).join('');
}

/** A puddle of wax around the origin: a circle, pushed out unevenly. */
export const PUDDLE = `M${Array.from({ length: 90 }, (_, step) => {
  const angle = (step / 90) * 2 * Math.PI;
  const radius =
    31 +
    0.8 * Math.sin(2 * angle + 0.4) +
    0.7 * Math.sin(3 * angle + 2.2) +
    0.65 * Math.sin(5 * angle + 0.6) +
    0.6 * Math.sin(7 * angle + 1) +
    0.3 * Math.sin(11 * angle + 2);
  return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
}).join('L')}Z`;

/** Where the wax breaks, from left to right. */
export const CRACK = 'M-42 17L-28 11.5L-21 6L-13 5.5L-7-1L1-1.5L4-5.5L13-7L18-12.5L26-15L42-24';
export const SEAL_HALVES = { upper: `${CRACK}V-42H-42Z`, lower: `${CRACK}V42H-42Z` };

/** A line of joined loops that stands for handwriting, with gaps between its words. */
export function scrawl(x: number, y: number, length: number, size: number): string {
  const step = 1.5 * size;
  let path = `M${x} ${y}`;
  for (let letter = 0; letter * step < length; letter++) {
    const chance = scatter(y + letter);
    const tall = size * (chance > 0.8 ? 4 : chance > 0.72 ? -3 : 1.2 + chance);
    const isGap = (letter + Math.round(y)) % 13 === 4 || (letter + Math.round(y)) % 13 === 11;
    path += isGap
      ? `m${step} 0`
      : `c${1.3 * step} ${-0.3 * tall} ${step} ${-tall} ${0.65 * step} ${-0.8 * tall}s${-0.4 * step} ${0.9 * tall} ${0.35 * step} ${0.8 * tall}`;
  }
  return path;
}
