import { hasSealedLetter, mediaOf, type Decision, type MediaFile } from '@journal/core';

import type { LocalJournal } from './ports';

/** Memory does not know what a sealed letter holds, so such a record is read. Rejects where that fails. */
export async function mediaOfDecision(local: LocalJournal, decision: Decision): Promise<MediaFile[]> {
  const [record] = decision.cycles.some(hasSealedLetter)
    ? await local.transact((transaction) => transaction.readMany([decision.id]))
    : [decision];
  const cycles = !record || 'deletedAt' in record ? [] : record.cycles;
  return cycles.flatMap(({ letter }) => (letter && 'content' in letter ? mediaOf(letter.content) : []));
}
