import { isTombstone, type JournalRecord, type Library } from '@journal/core';
import {
  chunksOf,
  LIBRARY_SLOT,
  listOf,
  RECORD_FORMAT,
  type Format,
  type Transaction,
} from '@journal/storage';

import { isAcceptableRecord, LIBRARY_PART, partOf } from './cloudFormat';
import { mergeLibraries } from './merge/library';
import { mergeRecords } from './merge/records';
import type { LocalJournal } from './ports';
import { tombstoneDigest, recordDigest, summarize, summarizeLibrary } from './summaries';

/** The share of the journal that travels in one file. */
export interface Part<Content extends object = object> {
  /** As it stood when the pass began. */
  summary: string;
  format: Format<Content>;
  /** Merges with what is stored at that moment. Rejects unless all of it is now held. */
  absorb(content: Content): Promise<void>;
  load(): Promise<{ summary: string; content: Content }>;
}

const SURVEY_CHUNK_SIZE = 50;

/** One record that cannot be read or written does not keep the others out. */
async function absorbRecords(
  local: LocalJournal,
  transaction: Transaction,
  arrived: JournalRecord[],
): Promise<void> {
  const written: JournalRecord[] = [];
  let complete = true;
  for (const record of arrived) {
    try {
      const held = await transaction.read(record.id);
      const merged = held ? mergeRecords(held, record) : record;
      if (held && recordDigest(held) === recordDigest(merged)) {
        // One that failed to load is left out of this device's file, which must then not replace the cloud's.
        complete &&= local.holds(record.id);
        continue;
      }
      await (isTombstone(merged) ? transaction.erase(merged) : transaction.write(merged));
      written.push(merged);
    } catch {
      complete = false;
    }
  }
  if (written.length > 0) local.applyToStore(written);
  if (!complete) throw new Error('A record could not be stored');
}

function recordsPart(local: LocalJournal, name: string, digests: Map<string, string>): Part<JournalRecord[]> {
  const ids = new Set(digests.keys());
  return {
    summary: summarize([...digests.values()]),
    format: listOf({
      ...RECORD_FORMAT,
      isValid: (value): value is JournalRecord => isAcceptableRecord(value) && partOf(value.id) === name,
    }),
    absorb(records) {
      const news = records.filter((record) => digests.get(record.id) !== recordDigest(record));
      for (const { id } of news) ids.add(id);
      return local.transact((transaction) => absorbRecords(local, transaction, news));
    },
    async load() {
      const stored = await local.transact((transaction) =>
        // A record that the journal holds must be in the file, since older files are removed in its favour.
        Promise.all([...ids].map((id) => (local.holds(id) ? transaction.read(id) : Promise.resolve(null)))),
      );
      const content = stored.flatMap((record) => record ?? []);
      return { summary: summarize(content.map(recordDigest)), content };
    },
  };
}

function libraryPart(local: LocalJournal): Part<Library> {
  return {
    summary: summarizeLibrary(local.view().library),
    format: LIBRARY_SLOT,
    absorb: (arrived) =>
      local.changeLibrary((held) => {
        const merged = mergeLibraries(held, arrived);
        return summarizeLibrary(merged) === summarizeLibrary(held) ? held : merged;
      }),
    async load() {
      const { library } = local.view();
      return { summary: summarizeLibrary(library), content: library };
    },
  };
}

/** Every part that this device or the cloud has, worked out from memory alone. */
export async function surveyParts(
  local: LocalJournal,
  inCloud: Iterable<string>,
  pace: () => Promise<void>,
): Promise<Map<string, Part>> {
  const { decisions, deletedIds } = local.view();
  const digests = new Map([...inCloud].map((name) => [name, new Map<string, string>()]));
  function note(id: string, version: string): void {
    const name = partOf(id);
    digests.set(name, (digests.get(name) ?? new Map<string, string>()).set(id, version));
  }

  for (const id of deletedIds) note(id, tombstoneDigest(id));
  for (const chunk of chunksOf(decisions, SURVEY_CHUNK_SIZE)) {
    for (const decision of chunk) note(decision.id, recordDigest(decision));
    await pace();
  }
  // The library goes first, so that a decision seldom arrives before its tags.
  const parts = new Map<string, Part>([[LIBRARY_PART, libraryPart(local)]]);
  for (const [name, held] of digests) {
    if (name !== LIBRARY_PART) parts.set(name, recordsPart(local, name, held));
    await pace();
  }
  return parts;
}
