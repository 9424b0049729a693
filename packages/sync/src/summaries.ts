import type { Cycle, Decision, FieldName, JournalRecord, Library } from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { digest } from './digest';
import { canonicalRevision, canonicalReview } from './merge/canonical';

/** A key of `Decision` that is neither here nor in `additions` is a type error, because it would never sync. */
type Covered = FieldName | 'id' | 'createdAt' | 'createdOn' | 'updatedAt' | 'rivalEdits' | 'cycles';

const digests = new WeakMap<Decision, string>();

export const tombstoneDigest = (id: string): string => `deleted ${id}`;

function cycleState({ id, revision, dueDate, letter, review }: Cycle): unknown {
  const answers = review && {
    ...canonicalReview(review),
    asExpected: review.asExpected ?? undefined,
    interim: review.interim || undefined,
  };
  return [
    [id, canonicalRevision(revision), dueDate, answers],
    letter && [letter.id, letter.sealedAt, letter.state === 'opened' && letter.openedAt + letter.openedOn],
  ];
}

/** What else can change without a new revision of the decision. Each is left out while it is blank. */
function additions({ notes, removedCycleIds, atUpgrade, revision }: Omit<Decision, Covered>): unknown[] {
  const upgradedFrom = atUpgrade && !isEqual(atUpgrade.revision, revision) ? [atUpgrade] : [];
  return Object.values({
    notes: notes.map((note) => JSON.stringify([note.id, canonicalRevision(note.revision)])).sort(),
    removedCycleIds: [...removedCycleIds].sort(),
    atUpgrade: upgradedFrom.map((snapshot) => canonicalRevision(snapshot.revision)),
  } satisfies Record<Exclude<keyof Decision, Covered | 'revision'>, unknown[]>).flat();
}

/**
 * Changes whenever the record does, and is the same with or without what its sealed letters hold. A record that
 * was only upgraded keeps its format 1 digest, so an update of the app rewrites nothing in the cloud.
 */
export function recordDigest(record: Decision | JournalRecord): string {
  if ('deletedAt' in record) return tombstoneDigest(record.id);
  const known = digests.get(record);
  if (known) return known;
  const edits = [record, ...record.rivalEdits].map(({ revision, updatedAt }) => [
    canonicalRevision(revision),
    updatedAt,
  ]);
  const state = [record.id, record.createdAt, edits, record.cycles.map(cycleState), ...additions(record)];
  const result = digest(JSON.stringify(state));
  digests.set(record, result);
  return result;
}

export const summarize = (parts: string[]): string => digest([...parts].sort().join());

export const EMPTY_SUMMARY = summarize([]);

export function summarizeLibrary({ tags, emotions, templates }: Library): string {
  return summarize([...tags, ...emotions, ...templates].map((item) => JSON.stringify(item)));
}
