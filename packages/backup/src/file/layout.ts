// The bytes of a backup file, as docs/backup.md specifies them.

export const FILE_VERSION = 1;
export const MAGIC = Uint8Array.of(0x89, 0x44, 0x52, 0x4a, 0x0d, 0x0a, 0x1a, 0x0a);

export const KEY_BYTES = 32;
export const MARKER_BYTES = 8;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export const CHUNK_KINDS = { start: 1, library: 2, records: 3, media: 4, end: 5 } as const;

export const FILE_LIMITS = {
  chunkBytes: 16 * 2 ** 20,
  chunks: 300_000,
  records: 200_000,
  recordsInChunk: 50,
  /** After this many unreadable places, the rest of the file counts as lost. */
  damagedPlaces: 50,
} as const;

/** Writes over the start of `reused` where that is long enough. */
export function concatBytes(pieces: Uint8Array[], reused?: ArrayBufferLike): Uint8Array {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  const whole =
    reused && reused.byteLength >= length ? new Uint8Array(reused, 0, length) : new Uint8Array(length);
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

export function hasBytesAt(bytes: Uint8Array, offset: number, expected: ArrayLike<number>): boolean {
  for (let index = 0; index < expected.length; index++) {
    if (bytes[offset + index] !== expected[index]) return false;
  }
  return true;
}

export function uint32Bytes(...numbers: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(numbers.length * 4));
  numbers.forEach((number, index) => view.setUint32(index * 4, number));
  return new Uint8Array(view.buffer);
}

export function uint32At(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
}
