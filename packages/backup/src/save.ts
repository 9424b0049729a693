import type { JournalRecord, Moment } from '@journal/core';
import { LIBRARY_SLOT, RECORD_FORMAT } from '@journal/storage';
import type { LocalJournal } from '@journal/sync/merge';
import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { BackupError } from './errors';
import { ChunkWriter } from './file/chunkWriter';
import { CHUNK_KINDS, FILE_LIMITS } from './file/layout';
import {
  encodeLine,
  encodeLines,
  encodeMedia,
  mediaPath,
  MOST_MEDIA_BYTES,
  SUMMARY_FORMAT,
} from './file/payloads';
import { createCheckpoint, type Job } from './job';
import { letterMediaOf, listLetterMedia, type LetterMedia } from './letterMedia';
import type { Cipher, WriteBytes } from './ports';
import { readRecords } from './readRecords';

export interface SaveReport {
  /** Records that this device could not read, and that the file therefore lacks. */
  unreadRecords: number;
  /** Letters with a photo or voice note that this device does not have, or that is too large for the file. */
  incompleteLetters: number;
}

/** For free space and progress. Most records are well under this. */
export const TYPICAL_RECORD_BYTES = 4096;
/** Damage costs a whole chunk, so a small journal gets a chunk for each record. */
const RECORD_CHUNKS = 200;
const CHUNK_CHARACTERS = 256 * 1024;

const mediaBytes = (letters: LetterMedia[]): number =>
  sumBy(letters, ({ files }) => sumBy(files, ({ bytes }) => bytes));

/** About how many bytes a backup will take. */
export async function estimateBackup(local: LocalJournal, job: Job = {}): Promise<number> {
  const checkpoint = createCheckpoint(job);
  const letters = await listLetterMedia(local, () => checkpoint(0));
  return local.view().decisions.length * TYPICAL_RECORD_BYTES + mediaBytes(letters);
}

async function writeRecords(writer: ChunkWriter, records: JournalRecord[]): Promise<void> {
  let lines: string[] = [];
  for (const record of records) {
    lines.push(encodeLine(RECORD_FORMAT, record));
    if (record === records.at(-1) || sumBy(lines, (line) => line.length) >= CHUNK_CHARACTERS) {
      await writer.add(CHUNK_KINDS.records, encodeLines(lines));
      lines = [];
    }
  }
}

/** Gives false where one of the letter's files is missing, too large, or not the size that it was sealed with. */
async function writeMedia(writer: ChunkWriter, local: LocalJournal, letter: LetterMedia): Promise<boolean> {
  let complete = true;
  for (const { file, bytes } of letter.files) {
    const held =
      bytes > MOST_MEDIA_BYTES
        ? null
        : await local.files.readBytes(letter.decisionId, file).catch(() => null);
    const content = held?.length === bytes ? held : new Uint8Array();
    complete &&= content === held;
    await writer.add(CHUNK_KINDS.media, ...encodeMedia(mediaPath(letter.decisionId, file), content));
  }
  return complete;
}

/** Streams the journal into `write`. All words come before any media, so a file cut short loses media first. */
export async function saveBackup(
  { local, cipher, write, now }: { local: LocalJournal; cipher: Cipher; write: WriteBytes; now: Moment },
  job: Job = {},
): Promise<SaveReport> {
  const checkpoint = createCheckpoint(job);
  const totalBytes = Math.max(1, await estimateBackup(local, job));
  const { decisions, deletedIds, library } = local.view();
  const ids = [...decisions.map(({ id }) => id), ...deletedIds];
  if (ids.length > FILE_LIMITS.records) throw new BackupError('over-limit');
  const summary = (records: number): Uint8Array =>
    encodeLines([encodeLine(SUMMARY_FORMAT, { madeAt: now.instant, madeOn: now.day, records })]);

  const writer = new ChunkWriter(await cipher.generateKey(), write);
  await writer.add(CHUNK_KINDS.start, summary(ids.length));
  await writer.add(CHUNK_KINDS.library, encodeLines([encodeLine(LIBRARY_SLOT, library)]));

  const letters: LetterMedia[] = [];
  let written = 0;
  for (const batch of chunk(
    ids,
    clamp(Math.ceil(ids.length / RECORD_CHUNKS), 1, FILE_LIMITS.recordsInChunk),
  )) {
    const records = await readRecords(local, batch);
    await writeRecords(writer, records);
    letters.push(...records.flatMap(letterMediaOf));
    written += records.length;
    await checkpoint((Math.min(written, decisions.length) * TYPICAL_RECORD_BYTES) / totalBytes);
  }

  let doneBytes = decisions.length * TYPICAL_RECORD_BYTES;
  let incompleteLetters = 0;
  for (const letter of letters.sort((a, b) => Number(b.sealed) - Number(a.sealed))) {
    if (!(await writeMedia(writer, local, letter))) incompleteLetters++;
    doneBytes += mediaBytes([letter]);
    await checkpoint(doneBytes / totalBytes);
  }

  await writer.add(CHUNK_KINDS.end, summary(written));
  await writer.flush();
  return { unreadRecords: ids.length - written, incompleteLetters };
}
