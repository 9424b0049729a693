import {
  fieldsOf,
  isTombstone,
  type JournalRecord,
  type RivalEdit,
  type StoredDecision,
} from '@journal/core';

import { mergeCycles } from './cycles';
import { concurrentVersions } from './versions';

/** The time comes first, so that between two histories of one length the later edit wins. */
function editsOf(decision: StoredDecision): RivalEdit[] {
  return [{ ...decision, fields: decision }, ...decision.rivalEdits].map(
    ({ updatedAt, revision, fields }) => ({ updatedAt, revision, fields: fieldsOf(fields) }),
  );
}

export function mergeDecisions(a: StoredDecision, b: StoredDecision): StoredDecision {
  const [winner, ...rivalEdits] = concurrentVersions([...editsOf(a), ...editsOf(b)]) as [
    RivalEdit,
    ...RivalEdit[],
  ];
  const { id, createdAt, createdOn } = a.createdAt + a.createdOn <= b.createdAt + b.createdOn ? a : b;
  return {
    id,
    ...winner.fields,
    createdAt,
    createdOn,
    updatedAt: winner.updatedAt,
    revision: winner.revision,
    rivalEdits,
    cycles: mergeCycles([...a.cycles, ...b.cycles]),
  };
}

/** Two copies of one record. Commutative, associative and idempotent; a delete wins over everything. */
export function mergeRecords(a: JournalRecord, b: JournalRecord): JournalRecord {
  if (isTombstone(a)) return isTombstone(b) && b.deletedAt < a.deletedAt ? b : a;
  return isTombstone(b) ? b : mergeDecisions(a, b);
}
