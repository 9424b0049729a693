import { accept, LIMITS } from '@journal/core';

import { refuseFile, type FileFault, type FileResult } from './parsedImport';

const SLICE_LENGTH = 65_536;
/** The first bytes of this app's backup file. */
const BACKUP_SIGNATURE = [0x89, 0x44, 0x52, 0x4a];
const TOO_LARGE: FileFault = { code: 'too-large', limit: LIMITS.importBytes / 1e6 };

export interface ImportFile {
  name: string;
  size: number;
  /** Never called for a file that is too large. */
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

/** In slices, because one replace over millions of line ends holds them all at once. */
function withLineFeeds(text: string): string {
  if (!text.includes('\r')) return text;
  let result = '';
  for (let start = 0, end; start < text.length; start = end) {
    end = start + SLICE_LENGTH + Number(text[start + SLICE_LENGTH] === '\n');
    result += text.slice(start, end).split(/\r\n?/).join('\n');
  }
  return result;
}

async function isBackup(file: ImportFile): Promise<boolean> {
  const head = await file.head?.(BACKUP_SIGNATURE.length);
  return BACKUP_SIGNATURE.every((byte, index) => head?.[index] === byte);
}

async function loadSource(file: ImportFile): Promise<ImportSource> {
  const { name } = file;
  const decoded = file.size > LIMITS.importBytes ? undefined : decode(await file.bytes());
  // UTF-16 and many binary files decode without a fault, but no text has a NUL.
  if (typeof decoded === 'string' && !decoded.includes('\0')) return { name, text: withLineFeeds(decoded) };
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
