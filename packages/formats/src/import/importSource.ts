import { accept, LIMITS } from '@journal/core';

import { refuseFile, type FileFault, type FileResult } from './parsedImport';

const [LF, CR] = [0x0a, 0x0d];
/** The first bytes of this app's backup file. */
const BACKUP_SIGNATURE = [0x89, 0x44, 0x52, 0x4a];
const TOO_LARGE: FileFault = { code: 'too-large', limit: LIMITS.importBytes / 1e6 };

export interface ImportFile {
  name: string;
  size: number;
  /** A copy that the reader may overwrite. Never called for a file that is too large. */
  bytes(): Promise<Uint8Array>;
  /** The first few bytes alone. */
  head?(length: number): Promise<Uint8Array>;
}

/** A picked file's text, kept so that the preview can read it again another way. */
export type ImportSource = { name: string; text: string } | { name: string; fault: FileFault };

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** In place and before decoding, because a second copy of a large file's text would double the peak of memory. */
function withLineFeeds(bytes: Uint8Array): Uint8Array {
  let [from, length] = [0, 0];
  for (let at = bytes.indexOf(CR); at >= 0; at = bytes.indexOf(CR, from)) {
    bytes.copyWithin(length, from, at);
    length += at - from;
    if (bytes[at + 1] !== LF) bytes[length++] = LF;
    from = at + 1;
  }
  return bytes.copyWithin(length, from).subarray(0, length + bytes.length - from);
}

async function isBackup(file: ImportFile): Promise<boolean> {
  const head = await file.head?.(BACKUP_SIGNATURE.length);
  return BACKUP_SIGNATURE.every((byte, index) => head?.[index] === byte);
}

async function loadSource(file: ImportFile): Promise<ImportSource> {
  const { name } = file;
  const decoded = file.size > LIMITS.importBytes ? undefined : decode(withLineFeeds(await file.bytes()));
  // UTF-16 and many binary files decode without a fault, but no text has a NUL.
  if (typeof decoded === 'string' && !decoded.includes('\0')) return { name, text: decoded };
  if (await isBackup(file)) return { name, fault: { code: 'backup' } };
  return { name, fault: decoded === undefined ? TOO_LARGE : { code: 'not-utf8' } };
}

/** The limit on size holds for one file, and for all of a pick together. */
export async function loadSources(files: readonly ImportFile[]): Promise<FileResult<ImportSource[]>> {
  const readable = files.filter(({ size }) => size <= LIMITS.importBytes);
  if (readable.reduce((sum, { size }) => sum + size, 0) > LIMITS.importBytes) return refuseFile(TOO_LARGE);
  const sources: ImportSource[] = [];
  for (const file of files) sources.push(await loadSource(file));
  return accept(sources);
}
