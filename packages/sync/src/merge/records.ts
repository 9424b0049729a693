import {
  compareText,
  isTombstone,
  type JournalRecord,
  type Note,
  type RivalEdit,
  type StoredDecision,
} from '@journal/core';
import { groupBy } from 'es-toolkit/array/groupBy';

import { canonicalEdit, canonicalNote, canonicalSnapshot } from './canonical';
import { mergeCycles } from './cycles';
import { byPrecedence, concurrentVersions } from './versions';

function editsOf(decision: StoredDecision): RivalEdit[] {
  return [{ ...decision, fields: decision }, ...decision.rivalEdits].map(canonicalEdit);
}

/** A correction that a delete did not know of outlives it, like any other concurrent version. */
function mergeNotes(notes: Note[]): Note[] {
  return Object.values(groupBy(notes.map(canonicalNote), ({ id }) => id))
    .flatMap(concurrentVersions)
    .sort((a, b) => compareText(a.writtenAt + a.id, b.writtenAt + b.id) || byPrecedence(a, b));
}

export function mergeDecisions(a: StoredDecision, b: StoredDecision): StoredDecision {
  const [winner, ...rivalEdits] = concurrentVersions([...editsOf(a), ...editsOf(b)]) as [
    RivalEdit,
    ...RivalEdit[],
  ];
  const { id, createdAt, createdOn } = a.createdAt + a.createdOn <= b.createdAt + b.createdOn ? a : b;
  const removedCycleIds = [...new Set([...a.removedCycleIds, ...b.removedCycleIds])].sort();
  const [atUpgrade = null] = [a, b]
    .flatMap((copy) => copy.atUpgrade ?? [])
    .map(canonicalSnapshot)
    .sort(byPrecedence);
  return {
    id,
    ...winner.fields,
    createdAt,
    createdOn,
    updatedAt: winner.updatedAt,
    revision: winner.revision,
    rivalEdits,
    cycles: mergeCycles([...a.cycles, ...b.cycles], removedCycleIds),
    removedCycleIds,
    notes: mergeNotes([...a.notes, ...b.notes]),
    atUpgrade,
  };
}

/** Two copies of one record. Commutative, associative and idempotent; a delete wins over everything. */
export function mergeRecords(a: JournalRecord, b: JournalRecord): JournalRecord {
  if (isTombstone(a)) return isTombstone(b) && b.deletedAt < a.deletedAt ? b : a;
  return isTombstone(b) ? b : mergeDecisions(a, b);
}
