import {
  EMPTY_LIBRARY,
  type Decision,
  type JournalRecord,
  type Library,
  type Tombstone,
} from '@journal/core';
import { LIBRARY_SLOT, listOf, openValue, RECORD_FORMAT, type Format } from '@journal/storage';

import { absorbLibrary, absorbRecords } from './absorb';
import { isAcceptableRecord, LIBRARY_PART, partOf } from './cloudFormat';
import { mergeLibraries } from './merge/library';
import { mergeRecords } from './merge/records';
import type { Pass } from './pass';
import { recordDigest, summarize, summarizeLibrary } from './summaries';

/** The share of the journal that travels in one file. */
export interface Part<Content extends object = object> {
  name: string;
  /** From memory, so without what sealed letters hold. */
  inMemory: Content;
  /** Of `inMemory`. */
  summary: string;
  format: Format<Content>;
  summarize(content: Content): string;
  /** Splits a file's JSON into what this release accepts and, as they were stored, the values that it refuses. */
  open(version: number, stored: unknown): { content: Content; refused: unknown[] };
  /** Whether merging `other` into `content` would add nothing. */
  contains(content: Content, other: Content): boolean;
  /** Merges into the journal. The backlog notes what could not be stored. */
  absorb(content: Content): Promise<void>;
  /** What is stored now. The backlog notes what could not be read. */
  load(): Promise<Content>;
}

type AnyRecord = Decision | Tombstone;
export type RecordsPart = Part<AnyRecord[]>;

const RECORDS_FORMAT = listOf(RECORD_FORMAT);

const summarizeRecords = (records: AnyRecord[]): string => summarize(records.map(recordDigest));

function openRecords(part: string, version: number, stored: unknown): ReturnType<RecordsPart['open']> {
  const [content, refused]: [JournalRecord[], unknown[]] = [[], []];
  for (const item of [stored].flat()) {
    const opened = openValue(RECORD_FORMAT, version, item);
    const record = opened.state === 'ok' && opened.value;
    if (isAcceptableRecord(record) && partOf(record.id) === part) content.push(record);
    else refused.push(item);
  }
  return { content, refused };
}

/** Merging never looks inside a letter, so this also holds for records from memory. */
function containsRecords(records: JournalRecord[], others: JournalRecord[]): boolean {
  const byId = new Map(records.map((record) => [record.id, record]));
  return others.every((other) => {
    const held = byId.get(other.id);
    if (!held || recordDigest(held) === recordDigest(other)) return held !== undefined;
    // A merge also sorts the cycles, so the comparison is with a merge that adds nothing.
    return recordDigest(mergeRecords(held, other)) === recordDigest(mergeRecords(held, held));
  });
}

export function recordsPart({ local, backlog }: Pass, name: string, inMemory: AnyRecord[]): RecordsPart {
  const ids = new Set(inMemory.map(({ id }) => id));
  return {
    name,
    inMemory,
    summary: summarizeRecords(inMemory),
    format: RECORDS_FORMAT,
    summarize: summarizeRecords,
    open: (version, stored) => openRecords(name, version, stored),
    contains: containsRecords,

    async absorb(records: JournalRecord[]) {
      const known = new Set(inMemory.map(recordDigest));
      const arrived = records.filter((record) => !known.has(recordDigest(record)));
      for (const { id } of arrived) ids.add(id);
      for (const id of (await absorbRecords(local, arrived)).failed) {
        const readable = await local
          .transact((transaction) => transaction.read(id))
          .then(
            () => true,
            () => false,
          );
        backlog[readable ? 'unsaved' : 'unreadable'] = true;
      }
    },

    load: () =>
      local.transact(async (transaction) => {
        const held = [...ids].filter((id) => local.holds(id));
        // One unreadable record fails the batch, and must not keep its neighbours back.
        const read = await transaction
          .readMany(held)
          .catch(() => Promise.all(held.map((id) => transaction.read(id).catch(() => null))));
        if (read.includes(null)) backlog.unreadable = true;
        return read.filter((record) => record !== null);
      }),
  };
}

export function libraryPart({ local, backlog }: Pass): Part<Library> {
  const { library } = local.view();
  return {
    name: LIBRARY_PART,
    inMemory: library,
    summary: summarizeLibrary(library),
    format: LIBRARY_SLOT,
    summarize: summarizeLibrary,
    contains: (content, other) =>
      summarizeLibrary(mergeLibraries(content, other)) === summarizeLibrary(content),
    load: async () => local.view().library,

    open(version, stored) {
      const opened = openValue(LIBRARY_SLOT, version, stored);
      return opened.state === 'ok'
        ? { content: opened.value, refused: [] }
        : { content: EMPTY_LIBRARY, refused: [stored] };
    },

    async absorb(arrived) {
      await absorbLibrary(local, arrived).catch(() => (backlog.unsaved = true));
    },
  };
}
