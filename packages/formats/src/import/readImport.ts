import {
  accept,
  BLANK_DECISION,
  checkCycleLength,
  checkFields,
  LIMITS,
  PLANS,
  tidyFields,
} from '@journal/core';

import { readCycleDays } from './cycleDays';
import {
  refuseFile,
  type FileResult,
  type ImportRow,
  type RawRow,
  type ParsedImport,
  type Skip,
} from './parsedImport';
import { findHeader, readCsv } from './readCsv';
import { readMarkdown } from './readMarkdown';

/** Room in a record for its ids, dates and cycle. */
const RECORD_OVERHEAD_BYTES = 2000;
const MOST_BYTES_PER_UNIT = 3;
const SLICE_LENGTH = 65_536;

export interface ImportFile {
  name: string;
  size: number;
  /** Never called for a file that is too large. */
  bytes(): Promise<Uint8Array>;
}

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
  const slices: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + SLICE_LENGTH + Number(text[start + SLICE_LENGTH] === '\n');
    slices.push(text.slice(start, end).split(/\r\n?/).join('\n'));
  }
  return slices.join('');
}

function isTooLarge(row: ImportRow): boolean {
  // The cycle keeps a copy of the expected outcome.
  const stored = JSON.stringify([row, row.expectedOutcome]);
  const room = LIMITS.recordBytes - RECORD_OVERHEAD_BYTES;
  return stored.length * MOST_BYTES_PER_UNIT > room && new TextEncoder().encode(stored).length > room;
}

function check(raw: RawRow): ImportRow | Skip {
  const fields = tidyFields({ ...BLANK_DECISION, ...raw });
  const { title, context, options, rationale, expectedOutcome } = fields;
  const place = { row: raw.row, title };
  const refusal = checkFields(fields);
  if (refusal) return { ...place, ...refusal };

  const value = raw.cycleDays.trim();
  const cycleDays = readCycleDays(value);
  if (cycleDays === 'unclear') return { ...place, code: 'unclear-number', field: 'cycleDays', value };
  const badLength = checkCycleLength(cycleDays, PLANS.pro);
  if (badLength) return { ...place, ...badLength, value };

  const row = { ...place, context, options, rationale, expectedOutcome, cycleDays };
  return isTooLarge(row) ? { ...place, code: 'record-too-large' } : row;
}

function isCsv(name: string, text: string): boolean {
  if (/\.(?:md|markdown)$/i.test(name)) return false;
  return /\.[ct]sv$/i.test(name) || findHeader(text) !== undefined;
}

/** Everything in a file that is a sound decision, whatever the plan and whatever the journal holds. */
export async function readImport(file: ImportFile): Promise<FileResult<ParsedImport>> {
  if (file.size > LIMITS.importBytes)
    return refuseFile({ code: 'too-large', limit: LIMITS.importBytes / 1e6 });
  const decoded = decode(await file.bytes());
  // UTF-16 and many binary files decode without a fault, but no text has a NUL.
  if (decoded === null || decoded.includes('\0')) return refuseFile({ code: 'not-utf8' });
  const text = withLineFeeds(decoded);
  if (text.trim() === '') return refuseFile({ code: 'empty' });

  const read = isCsv(file.name, text) ? readCsv(text) : readMarkdown(text);
  if (!read.ok) return read;
  const { skipped } = read.value;
  const rows: ImportRow[] = [];
  for (const checked of read.value.rows.map(check)) {
    if ('code' in checked) skipped.push(checked);
    else rows.push(checked);
  }
  return rows.length + skipped.length > 0 ? accept({ ...read.value, rows }) : refuseFile({ code: 'empty' });
}
