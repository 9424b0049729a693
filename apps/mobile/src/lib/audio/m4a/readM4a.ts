import type { AudioTrack } from './audioTrack';

// The boxes are those of the ISO base media file format (ISO/IEC 14496-12).

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint64 = (view: DataView, at: number): number => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

function findBox(parent: Uint8Array, type: string): Uint8Array | undefined {
  const view = viewOf(parent);
  for (let at = 0; at + 8 <= parent.length;) {
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box runs to the end.
    const stated = view.getUint32(at);
    const header = stated === 1 ? 16 : 8;
    const size = stated === 1 ? uint64(view, at + 8) : stated || parent.length - at;
    if (size < header || at + size > parent.length) break;
    const found = String.fromCharCode(...parent.subarray(at + 4, at + 8));
    if (found === type) return parent.subarray(at + header, at + size);
    at += size;
  }
  return undefined;
}

function box(parent: Uint8Array, ...path: string[]): Uint8Array {
  return path.reduce((outer, type) => {
    const inner = findBox(outer, type);
    if (!inner) throw new Error(`The recording has no ${type} box`);
    return inner;
  }, parent);
}

/** A table is a version word, a count, and that many rows of 32-bit numbers. */
function rowsOf(table: Uint8Array, columns: number): number[][] {
  const view = viewOf(table);
  const rows: number[][] = [];
  for (let row = 0, count = view.getUint32(4); row < count; row++) {
    rows.push(
      Array.from({ length: columns }, (_, column) => view.getUint32(8 + (row * columns + column) * 4)),
    );
  }
  return rows;
}

function sampleSizesOf(table: Uint8Array, fileLength: number): number[] {
  const view = viewOf(table);
  const sharedSize = view.getUint32(4);
  const count = view.getUint32(8);
  if (count > fileLength) throw new Error('The recording lists more samples than it has bytes');
  return Array.from({ length: count }, (_, sample) => sharedSize || view.getUint32(12 + sample * 4));
}

function chunkOffsetsOf(tables: Uint8Array): number[] {
  const wide = findBox(tables, 'co64');
  if (wide) return rowsOf(wide, 2).map(([high = 0, low = 0]) => high * 2 ** 32 + low);
  return rowsOf(box(tables, 'stco'), 1).flat();
}

function chunksOf(file: Uint8Array, tables: Uint8Array, sampleSizes: number[]): Uint8Array[] {
  // Each run gives its first chunk, counted from 1, and the samples in each of its chunks.
  const runs = rowsOf(box(tables, 'stsc'), 3);
  let run = 0;
  let sample = 0;
  const chunks = chunkOffsetsOf(tables).map((offset, index) => {
    if (runs[run + 1]?.[0] === index + 1) run++;
    const sizes = sampleSizes.slice(sample, (sample += runs[run]?.[1] ?? 0));
    const end = sizes.reduce((sum, size) => sum + size, offset);
    if (end > file.length) throw new Error('The recording is cut short');
    return file.subarray(offset, end);
  });
  if (sample !== sampleSizes.length) throw new Error("The recording's tables disagree");
  return chunks;
}

/** Throws for a file that its recorder never closed, since the index is written last. */
export function readM4a(file: Uint8Array): AudioTrack {
  const media = box(file, 'moov', 'trak', 'mdia');
  const header = viewOf(box(media, 'mdhd'));
  const tables = box(media, 'minf', 'stbl');
  const sampleSizes = sampleSizesOf(box(tables, 'stsz'), file.length);
  return {
    // Version 1 has 64-bit times before it.
    timescale: header.getUint32(header.getUint8(0) === 1 ? 20 : 12),
    description: box(tables, 'stsd'),
    durations: rowsOf(box(tables, 'stts'), 2),
    sampleSizes,
    chunks: chunksOf(file, tables, sampleSizes),
  };
}
