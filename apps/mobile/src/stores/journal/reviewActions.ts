import {
  BLANK_REVIEW,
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

/** The cycle that the last save went to: a twin, where the one that it was written for had changed. */
export function lastReviewedCycleId(): string {
  return lastReviewedId;
}

/** Saves a cycle's review, or corrects the one that its draft was begun from. */
export async function saveReview(cycleId: string, fields: ReviewFields): Promise<Result<Decision>> {
  const entry = cycleById(cycleId);
  const draft = getDraft('review', cycleId) ?? (entry && firstReviewDraft(entry));
  if (!draft) return refuse({ code: 'not-found' });
  const saved = await changeDecision(draft.decisionId, (decision, context) =>
    reviewFrom({ ...draft, fields }, decision, context),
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
  // Words that answer another letter stay with it.
  if (draft?.subject?.letter && !sameAnswers(BLANK_REVIEW, draft.fields)) return;
  const { subject, ...first } = firstReviewDraft(entry);
  await saveDraft({ ...(draft ?? first), subject, readLetterId: entry.cycle.letter.id });
}
