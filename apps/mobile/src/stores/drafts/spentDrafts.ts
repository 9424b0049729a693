import { accept, isSealedIn, isSpent, isTombstone, type Draft } from '@journal/core';

import { decisionById, transact, useJournalStore } from '../journal/journalStore';

/** What memory alone can tell: the draft's decision is gone, or the draft itself was saved or sealed. */
export function isObsolete(draft: Draft): boolean {
  if (useJournalStore.getState().deletedIds.has(draft.decisionId)) return true;
  return isSpent(draft, decisionById(draft.decisionId));
}

/** A draft from a backup has another id than the letter that it became, so their contents are compared. */
async function wasSealedElsewhere(draft: Draft): Promise<boolean> {
  if (draft.kind !== 'letter' || !decisionById(draft.decisionId)?.cycles.some(({ letter }) => letter))
    return false;
  const sealed = await transact(async (transaction) => {
    const record = await transaction.read(draft.decisionId);
    return accept(record !== null && !isTombstone(record) && isSealedIn(record, draft.content));
  });
  return sealed.ok && sealed.value;
}

export async function spentAmong(drafts: readonly Draft[]): Promise<Draft[]> {
  const spent = await Promise.all(
    drafts.map(async (draft) => isObsolete(draft) || wasSealedElsewhere(draft)),
  );
  return drafts.filter((_, index) => spent[index]);
}
