import { isTombstone, type Library } from '@journal/core';
import { LIBRARY_SLOT } from '@journal/storage';
import type { LocalJournal } from '@journal/sync/merge';

import { findChange, type Change } from './changes';
import { BackupError } from './errors';
import { ChunkReader, type Chunk } from './file/chunkReader';
import { CHUNK_KINDS, FILE_LIMITS } from './file/layout';
import {
  decodeMedia,
  decodeRecords,
  decodeValue,
  mediaPath,
  SUMMARY_FORMAT,
  type Summary,
} from './file/payloads';
import { createCheckpoint, type Job } from './job';
import type { ByteSource, Cipher } from './ports';

/** What one pass over a backup found. It holds places in the file, and no record or media. */
export interface Inspection {
  reader: ChunkReader;
  /** Null where both copies were lost. */
  summary: Summary | null;
  library: Library | null;
  readRecords: number;
  damaged: boolean;
  /** Decisions in the file that have been deleted here. */
  stayDeleted: number;
  /** Of every letter in the file, new here or not. */
  letterIds: Set<string>;
  /** The chunks of records that would change something here. */
  batches: { offset: number; changes: Change[] }[];
  /** The intact media chunks that this device lacks, by path. */
  media: Map<string, { offset: number; bytes: number }>;
}

/** Checks every byte of a backup and compares it with the journal. Writes nothing. */
export async function inspectBackup(
  { local, cipher, source }: { local: LocalJournal; cipher: Cipher; source: ByteSource },
  job: Job = {},
): Promise<Inspection> {
  const reader = await ChunkReader.open(source, cipher);
  const found: Inspection = {
    reader,
    summary: null,
    library: null,
    readRecords: 0,
    damaged: false,
    stayDeleted: 0,
    letterIds: new Set(),
    batches: [],
    media: new Map(),
  };
  const { decisions, deletedIds } = local.view();
  const held = new Map(decisions.map((decision) => [decision.id, decision]));
  const lackedPaths = new Set<string>();
  let listedRecords = 0;

  async function visitRecords({ offset, payload }: Chunk): Promise<void> {
    const decoded = decodeRecords(payload);
    listedRecords += decoded.length;
    const records = decoded.filter((record) => record !== null);
    found.readRecords += records.length;
    for (const record of records) {
      if (isTombstone(record)) continue;
      if (deletedIds.has(record.id)) found.stayDeleted++;
      for (const { letter } of record.cycles) if (letter) found.letterIds.add(letter.id);
    }
    const compared = await Promise.all(
      records.map((record) => findChange(local, record, held.get(record.id))),
    );
    const changes = compared.filter((change) => change !== null);
    if (changes.length > 0) found.batches.push({ offset, changes });
    for (const { id, lacking } of changes)
      for (const { file } of lacking.flat()) lackedPaths.add(mediaPath(id, file));
  }

  async function visit(chunk: Chunk): Promise<'more' | 'end'> {
    const { kind, offset, payload } = chunk;
    if (kind === CHUNK_KINDS.records) await visitRecords(chunk);
    else if (kind === CHUNK_KINDS.library) found.library = decodeValue(LIBRARY_SLOT, payload);
    else if (kind === CHUNK_KINDS.media) {
      const { path, content } = decodeMedia(payload);
      if (lackedPaths.has(path)) found.media.set(path, { offset, bytes: content.length });
    } else if (kind === CHUNK_KINDS.start || kind === CHUNK_KINDS.end) {
      found.summary = decodeValue(SUMMARY_FORMAT, payload) ?? found.summary;
    } else throw new BackupError('newer');

    if (Math.max(listedRecords, found.summary?.records ?? 0) > FILE_LIMITS.records) {
      throw new BackupError('over-limit');
    }
    return kind === CHUNK_KINDS.end ? 'end' : 'more';
  }

  await reader.scan(visit, createCheckpoint(job));
  found.damaged = reader.damaged || !found.library || found.summary?.records !== found.readRecords;
  const { tags = [], emotions = [], templates = [] } = found.library ?? {};
  const isEmpty = found.readRecords + tags.length + emotions.length + templates.length === 0;
  if (found.damaged && isEmpty) throw new BackupError('damaged');
  return found;
}
