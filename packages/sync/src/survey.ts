import type { Library } from '@journal/core';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import { LIBRARY_PART, partOf, type PartFile } from './cloudFormat';
import { libraryPart, recordsPart, type Part, type RecordsPart } from './parts';
import type { Pass } from './pass';
import type { JournalView } from './ports';

const CHUNK_SIZE = 200;

interface Survey {
  library: Part<Library>;
  records: RecordsPart[];
}

async function recordParts(pass: Pass, view: JournalView, inCloud: PartFile[]): Promise<RecordsPart[]> {
  const tombstones = [...view.deletedIds].map((id) => ({ id, deletedAt: '' }));
  const placed = [];
  for (const records of chunk([...view.decisions, ...tombstones], CHUNK_SIZE)) {
    placed.push(...records.map((record) => ({ part: partOf(record.id), record })));
    await pass.pace();
  }
  const held = new Map(Object.entries(groupBy(placed, ({ part }) => part)));
  const parts: RecordsPart[] = [];
  for (const name of new Set([...inCloud.map(({ part }) => part), ...held.keys()])) {
    if (name === LIBRARY_PART) continue;
    parts.push(recordsPart(pass, name, held.get(name)?.map(({ record }) => record) ?? []));
    await pass.pace();
  }
  return parts;
}

/** Gives every part that this device or the cloud has, from memory alone. It is worked out again after a change. */
export function createSurvey(pass: Pass, inCloud: PartFile[]): () => Promise<Survey> {
  let last: { view: JournalView; records: RecordsPart[] } | undefined;
  return async () => {
    const view = pass.local.view();
    if (last?.view.decisions !== view.decisions)
      last = { view, records: await recordParts(pass, view, inCloud) };
    return { library: libraryPart(pass), records: last.records };
  };
}
