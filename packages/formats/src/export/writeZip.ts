import type { Moment } from '@journal/core';
import JSZip from 'jszip';

export interface ZipEntry {
  name: string;
  read(): Promise<Uint8Array>;
}

/** `bytes` is valid only until the write has ended. */
export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** JSZip does not write ZIP64. */
export const ZIP_LIMITS = { bytes: 4_000_000_000, entries: 65_535 };

const WRITE_BYTES = 512 * 1024;

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** JSZip gives out 16 KB at a time. One buffer gathers them into few writes, and leaves no garbage. */
async function flush(chunks: Uint8Array[], buffer: Uint8Array, write: WriteBytes): Promise<void> {
  let used = 0;
  for (const chunk of chunks.splice(0)) {
    if (used + chunk.length > buffer.length) {
      await write(buffer.subarray(0, used));
      used = 0;
    }
    buffer.set(chunk, used);
    used += chunk.length;
  }
  if (used > 0) await write(buffer.subarray(0, used));
}

/**
 * Writes one archive while holding one entry at a time. JSZip is given a promise for each, and the next is
 * resolved only when the one before has been written out.
 */
export async function writeZip(entries: readonly ZipEntry[], now: Moment, write: WriteBytes): Promise<void> {
  // A ZIP holds local time, and JSZip writes a date's UTC fields.
  const date = new Date(`${now.day}T${now.time}:00Z`);
  const zip = new JSZip();
  const supply = new Map<string, (bytes: Uint8Array) => void>();
  for (const { name } of entries) {
    zip.file(name, new Promise<Uint8Array>((resolve) => supply.set(name, resolve)), {
      createFolders: false,
      date,
    });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // The stream has its own reference to each entry. The archive's would keep every photo in memory.
  for (const { name } of entries) zip.remove(name);

  const chunks: Uint8Array[] = [];
  const buffer = new Uint8Array(WRITE_BYTES);
  let onOutput = (): void => undefined;
  const ended = new Promise<void>((resolve, reject) => {
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      onOutput();
    });
    stream.on('end', resolve).on('error', reject).resume();
  });

  for (const { name, read } of entries) {
    const bytes = await read();
    // An entry comes out all at once, when its checksum is known.
    await new Promise<void>((resolve, reject) => {
      onOutput = resolve;
      ended.catch(reject);
      supply.get(name)?.(bytes);
      supply.delete(name);
    });
    await flush(chunks, buffer, write);
  }
  await ended;
  await flush(chunks, buffer, write);
}
