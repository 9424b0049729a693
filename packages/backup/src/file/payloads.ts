import type { Day, Instant, JournalRecord } from '@journal/core';
import {
  guardOf,
  openValue,
  RECORD_FORMAT,
  storedForm,
  storedName,
  versionOf,
  type Format,
} from '@journal/storage';
import { isAcceptableRecord } from '@journal/sync/merge';
import * as v from 'valibot';

import { BackupError } from '../errors';
import { FILE_LIMITS } from './layout';

/** The first and the last chunk both hold this, so that either can be lost. */
export interface Summary {
  madeAt: Instant;
  madeOn: Day;
  /** Decisions and tombstones together. */
  records: number;
}

export const SUMMARY_FORMAT: Format<Summary> = {
  isValid: guardOf<Summary>(
    v.object({
      madeAt: v.pipe(v.string(), v.isoTimestamp()),
      madeOn: v.pipe(v.string(), v.isoDate()),
      records: v.pipe(v.number(), v.integer(), v.minValue(0)),
    }),
  ),
};

/** A backup comes from outside, so its records pass the same check as those from the cloud. */
const ARRIVING_RECORD: Format<JournalRecord> = { ...RECORD_FORMAT, isValid: isAcceptableRecord };

const LINE_FEED = 0x0a;
const MOST_PATH_BYTES = 512;
export const MOST_MEDIA_BYTES = FILE_LIMITS.chunkBytes - MOST_PATH_BYTES;

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);
const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export function encodeLine<T>(format: Format<T>, value: T): string {
  return JSON.stringify({ format: versionOf(format), value: storedForm(format, value) });
}

export const encodeLines = (lines: string[]): Uint8Array => encodeText(lines.join('\n'));

function parseLine(line: string): { format?: unknown; value?: unknown } | null {
  try {
    return JSON.parse(line) as object | null;
  } catch {
    return null;
  }
}

/** Upgrades an older value. Null for one of a wrong shape. */
function decodeLine<T>(format: Format<T>, line: string): T | null {
  const parsed = parseLine(line);
  const opened = openValue(format, parsed?.format, parsed?.value);
  if (opened.state === 'newer') throw new BackupError('newer');
  return opened.state === 'ok' ? opened.value : null;
}

export function decodeValue<T>(format: Format<T>, payload: Uint8Array): T | null {
  return decodeLine(format, decodeText(payload));
}

export function decodeRecords(payload: Uint8Array): (JournalRecord | null)[] {
  const lines = decodeText(payload).split('\n', FILE_LIMITS.recordsInChunk + 1);
  if (lines.length > FILE_LIMITS.recordsInChunk) throw new BackupError('over-limit');
  return lines.map((line) => decodeLine(ARRIVING_RECORD, line));
}

export const mediaPath = (decisionId: string, file: string): string => `${decisionId}/${file}`;

/** Empty content says that the file was already missing when the backup was made. */
export function encodeMedia(path: string, content: Uint8Array): Uint8Array[] {
  return [encodeText(`${path}\n`), content];
}

export function decodeMedia(payload: Uint8Array): { path: string; content: Uint8Array } {
  const end = payload.subarray(0, MOST_PATH_BYTES).indexOf(LINE_FEED);
  const path = decodeText(payload.subarray(0, Math.max(end, 0)));
  const names = path.split('/');
  if (names.length !== 2 || !names.every((name) => v.is(storedName, name))) {
    throw new BackupError('unsafe-name');
  }
  return { path, content: payload.subarray(end + 1) };
}
