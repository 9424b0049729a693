import { type JournalRecord, type Library } from '@journal/core';
import { chunksOf, LIBRARY_SLOT, listOf, RECORD_FORMAT, type Format } from '@journal/storage';

import { absorbLibrary, absorbRecords } from './absorb';
import { isAcceptableRecord, LIBRARY_PART, partOf } from './cloudFormat';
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

function recordsPart(local: LocalJournal, name: string, digests: Map<string, string>): Part<JournalRecord[]> {
  const ids = new Set(digests.keys());
  return {
    summary: summarize([...digests.values()]),
    format: listOf({
      ...RECORD_FORMAT,
      isValid: (value): value is JournalRecord => isAcceptableRecord(value) && partOf(value.id) === name,
    }),
    async absorb(records) {
      const news = records.filter((record) => digests.get(record.id) !== recordDigest(record));
      for (const { id } of news) ids.add(id);
      if ((await absorbRecords(local, news)).failed.length > 0)
        throw new Error('A record could not be stored');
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
    absorb: async (arrived) => void (await absorbLibrary(local, arrived)),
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
