import {
  firstReviewDraft,
  isUnreadLetter,
  sameAnswers,
  refuse,
  type Decision,
  type Result,
  type ReviewFields,
} from '@journal/core';
import { reviewFrom } from '@journal/sync/concurrentEdits';

import { changeDecision, cycleById } from './journalStore';
import { dropDraft, getDraft, saveDraft } from '../drafts/draftStore';

let lastReviewedId = '';

/** The cycle that the last save went to: a twin, where the one that it was written for had another review. */
export function lastReviewedCycleId(): string {
  return lastReviewedId;
}

/** Saves a cycle's review, or corrects the one that its draft was begun from. */
export async function saveReview(cycleId: string, fields: ReviewFields): Promise<Result<Decision>> {
  const entry = cycleById(cycleId);
  if (!entry) return refuse({ code: 'not-found' });
  const { basis } = getDraft('review', cycleId) ?? { basis: entry.cycle.review };
  const saved = await changeDecision(entry.decision.id, (decision, context) =>
    reviewFrom({ cycleId, basis, fields }, decision, context),
  );
  if (!saved.ok) return saved;
  const holders = saved.value.cycles.filter(({ review }) => review && sameAnswers(review, fields));
  lastReviewedId = (holders.find(({ id }) => id === cycleId) ?? holders[0])?.id ?? cycleId;
  await dropDraft('review', cycleId);
  return saved;
}

/** Kept in the review's draft, which stays on this device and goes when the review is saved. */
export async function markLetterRead(cycleId: string): Promise<void> {
  const entry = cycleById(cycleId);
  const draft = getDraft('review', cycleId);
  if (entry?.cycle.letter?.state !== 'opened' || !isUnreadLetter(entry.cycle, draft?.readLetterId)) return;
  await saveDraft({ ...(draft ?? firstReviewDraft(entry)), readLetterId: entry.cycle.letter.id });
}
