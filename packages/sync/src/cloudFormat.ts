import {
  checkFields,
  checkNoteFields,
  checkReviewFields,
  isTombstone,
  mediaOf,
  type JournalRecord,
} from '@journal/core';
import { isJournalRecord, storedForm, versionOf, type Format } from '@journal/storage';

import { digest } from './digest';
import type { CloudFile } from './ports';

const HEADER = /^decision-journal (\d+) (\w*)\n/;
const PART_NAME = /^part~(\w+)~(\w+)~[\w.-]+\.txt$/;
const MEDIA_NAME = /^media~([\w.-]+)~[\w.-]+~([\w.-]+)$/;
const TOMBSTONE = /\{(?:"(?:id|deletedAt)":"[^"]*",?){2}\}/g;
const MEDIA_FILE = /\.(?:jpg|png|m4a|webm)$/;

export const LIBRARY_PART = 'library';

export interface PartFile extends CloudFile {
  part: string;
  /** A digest of the versions inside, so that a listing alone shows which parts differ. */
  summary: string;
}

export interface MediaCopy extends CloudFile {
  decisionId: string;
  file: string;
}

/** One of 256: an edit moves 0.4% of a large journal, and a first sync takes hundreds of files at most. */
export const partOf = (decisionId: string): string => digest(decisionId).slice(0, 2);

export const partName = (part: string, summary: string, deviceId: string): string =>
  `part~${part}~${summary}~${deviceId}.txt`;
export const mediaName = (decisionId: string, file: string, deviceId: string): string =>
  `media~${decisionId}~${deviceId}~${file}`;

export function partFiles(listing: CloudFile[]): PartFile[] {
  return listing.flatMap((entry) => {
    const [, part, summary] = PART_NAME.exec(entry.name) ?? [];
    return part && summary ? { ...entry, part, summary } : [];
  });
}

export function mediaCopies(listing: CloudFile[]): MediaCopy[] {
  return listing.flatMap((entry) => {
    const [, decisionId, file] = MEDIA_NAME.exec(entry.name) ?? [];
    return decisionId && file ? { ...entry, decisionId, file } : [];
  });
}

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** `version` is that of the stored format inside. */
export function packStored(version: number, stored: unknown): string {
  const body = JSON.stringify(stored);
  return `decision-journal ${version} ${digest(body)}\n${body}`;
}

export function pack<T>(format: Format<T>, content: T): string {
  return packStored(versionOf(format), storedForm(format, content));
}

/** The JSON of a file whose checksum holds, neither upgraded nor validated. */
export function unpack(
  text: string,
  latestVersion: number,
): { version: number; stored: unknown } | 'damaged' | 'newer' {
  const [header = '', version, checksum] = HEADER.exec(text) ?? [];
  if (Number(version) > latestVersion) return 'newer';
  const body = text.slice(header.length);
  if (checksum !== digest(body)) return 'damaged';
  try {
    return { version: Number(version), stored: JSON.parse(body) };
  } catch {
    return 'damaged';
  }
}

/** The ids that can still be made out in a damaged file, except those of tombstones. */
export function idsWithContentIn(text: string): string[] {
  return [...text.replace(TOMBSTONE, '').matchAll(/"id":"([\w.-]+)"/g)].map(([, id = '']) => id);
}

/** Applies the forms' rules, and refuses a name that could overwrite the app's own files, such as a spare. */
export function isAcceptableRecord(value: unknown): value is JournalRecord {
  if (!isJournalRecord(value) || value.id.startsWith('_')) return false;
  if (isTombstone(value)) return !('title' in value);
  return (
    !checkFields(value) &&
    value.notes.every((note) => note.deleted || !checkNoteFields(note)) &&
    value.cycles.every(
      ({ letter, review }) =>
        (!review || !checkReviewFields(review)) &&
        (!letter || mediaOf(letter.content).every(({ file }) => MEDIA_FILE.test(file))),
    )
  );
}
