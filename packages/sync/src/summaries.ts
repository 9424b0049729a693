import type { Decision, JournalRecord, Library } from '@journal/core';

import { digest } from './digest';

const stamps = new WeakMap<Decision, string>();

export const tombstoneDigest = (id: string): string => `deleted ${id}`;

/** Changes whenever the record does, and is the same with or without what its sealed letters hold. */
export function recordDigest(record: Decision | JournalRecord): string {
  if ('deletedAt' in record) return tombstoneDigest(record.id);
  const known = stamps.get(record);
  if (known) return known;
  const edits = [record, ...record.rivalEdits].map(({ revision, updatedAt }) => [revision, updatedAt]);
  const cycles = record.cycles.map(({ id, revision, dueDate, letter, review }) => [
    [id, revision, dueDate, review],
    letter && [letter.id, letter.sealedAt, letter.state === 'opened' && letter.openedAt + letter.openedOn],
  ]);
  const stamp = digest(JSON.stringify([record.id, record.createdAt, edits, cycles]));
  stamps.set(record, stamp);
  return stamp;
}

export const summarize = (parts: string[]): string => digest([...parts].sort().join());

export const EMPTY_SUMMARY = summarize([]);

export function summarizeLibrary({ tags, emotions, templates }: Library): string {
  return summarize([...tags, ...emotions, ...templates].map((item) => JSON.stringify(item)));
}
