import { recordReview, type Decision, type Result, type ReviewFields } from '@journal/core';

import { dropDraft } from './draftStore';
import { changeCycle } from './journalStore';

/** Saves a cycle's review, or corrects it. */
export async function saveReview(cycleId: string, fields: ReviewFields): Promise<Result<Decision>> {
  const saved = await changeCycle(cycleId, (cycle, context) => recordReview(cycle, fields, context));
  if (saved.ok) await dropDraft('review', cycleId);
  return saved;
}
