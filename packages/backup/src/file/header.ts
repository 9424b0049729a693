import { BackupError, type OtherFile } from '../errors';
import { concatBytes, FILE_VERSION, hasBytesAt, KEY_BYTES, MAGIC, uint32At, uint32Bytes } from './layout';

const KEY_OFFSET = MAGIC.length + 4;
const COPY_BYTES = KEY_OFFSET + KEY_BYTES;
const ZIP_MAGIC = [0x50, 0x4b];
const PDF_MAGIC = [0x25, 0x50, 0x44, 0x46];
const FIRST_TEXT_BYTE = 0x09;

export const HEADER_BYTES = COPY_BYTES * 3;

/** Three copies, because one wrong byte in the key would otherwise lose the whole file. */
export function writeHeader(key: Uint8Array, version = FILE_VERSION): Uint8Array {
  const copy = concatBytes([MAGIC, uint32Bytes(version), key]);
  return concatBytes([copy, copy, copy]);
}

function guessFileType(start: Uint8Array): OtherFile {
  if (start.length === 0) return 'empty-file';
  const isText = start.every((byte) => byte >= FIRST_TEXT_BYTE);
  if (!isText) return hasBytesAt(start, 0, ZIP_MAGIC) ? 'zip-file' : 'other-file';
  return hasBytesAt(start, 0, PDF_MAGIC) ? 'other-file' : 'text-file';
}

/** Takes each byte from the copies that agree on it. */
export function readHeader(start: Uint8Array): { key: Uint8Array; damaged: boolean } {
  if (start.length < HEADER_BYTES) {
    const isCutShort = start.length > 0 && hasBytesAt(MAGIC, 0, start.subarray(0, MAGIC.length));
    throw new BackupError(isCutShort ? 'damaged' : guessFileType(start));
  }
  const header = start
    .subarray(0, COPY_BYTES)
    .map((byte, at) => (byte === start[at + COPY_BYTES] ? byte : (start[at + 2 * COPY_BYTES] ?? 0)));
  if (!hasBytesAt(header, 0, MAGIC)) {
    throw new BackupError(hasBytesAt(start, 0, MAGIC) ? 'damaged' : guessFileType(start));
  }
  const version = uint32At(header, MAGIC.length);
  if (version !== FILE_VERSION) throw new BackupError(version > FILE_VERSION ? 'newer' : 'damaged');

  const key = header.slice(KEY_OFFSET);
  return { key, damaged: !hasBytesAt(start, 0, writeHeader(key)) };
}
