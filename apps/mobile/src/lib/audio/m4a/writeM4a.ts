import { ticksOf, type AudioTrack } from './audioTrack';

// The boxes are those of the ISO base media file format (ISO/IEC 14496-12).

/** 1.0 in 16.16 fixed point. */
const ONE = 0x1_0000;
/** 1.0 in 8.8 fixed point, in the upper half of a word. */
const FULL_VOLUME = 0x100_0000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x4000_0000];
const UNDETERMINED_LANGUAGE = 0x55c4_0000;
const TRACK_ID = 1;
const ENABLED_IN_MOVIE = 3;
const IN_THIS_FILE = 1;
const BOX_HEADER_BYTES = 8;

const ascii = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

function words(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

const lengthOf = (pieces: readonly Uint8Array[]): number =>
  pieces.reduce((sum, { length }) => sum + length, 0);

function concat(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(lengthOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

function box(type: string, ...body: Uint8Array[]): Uint8Array {
  return concat([words([BOX_HEADER_BYTES + lengthOf(body)]), ascii(type), ...body]);
}

/** All the samples lie in one chunk, at `offset`. */
function sampleTables({ description, durations, sampleSizes }: AudioTrack, offset: number): Uint8Array {
  return box(
    'stbl',
    box('stsd', description),
    box('stts', words([0, durations.length]), words(durations.flat())),
    box('stsc', words([0, 1, 1, sampleSizes.length, 1])),
    box('stsz', words([0, 0, sampleSizes.length]), words(sampleSizes)),
    box('stco', words([0, 1, offset])),
  );
}

/** An .m4a file of one track, with no dates or other tags. */
export function writeM4a(track: AudioTrack): Uint8Array {
  const ticks = ticksOf(track);
  const timing = [0, 0, 0, track.timescale, ticks];
  const brands = box('ftyp', ascii('M4A '), words([0]), ascii('M4A mp42isom'));
  const media = box(
    'mdia',
    box('mdhd', words([...timing, UNDETERMINED_LANGUAGE])),
    box('hdlr', words([0, 0]), ascii('soun'), words([0, 0, 0]), ascii('\0')),
    box(
      'minf',
      box('smhd', words([0, 0])),
      box('dinf', box('dref', words([0, 1]), box('url ', words([IN_THIS_FILE])))),
      sampleTables(track, brands.length + BOX_HEADER_BYTES),
    ),
  );
  const trackHeader = [ENABLED_IN_MOVIE, 0, 0, TRACK_ID, 0, ticks, 0, 0, 0, FULL_VOLUME];
  const movie = box(
    'moov',
    box(
      'mvhd',
      words([...timing, ONE, FULL_VOLUME, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
    ),
    box('trak', box('tkhd', words([...trackHeader, ...IDENTITY_MATRIX, 0, 0])), media),
  );
  return concat([brands, box('mdat', concat(track.chunks)), movie]);
}
