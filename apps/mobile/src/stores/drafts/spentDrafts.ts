import { accept, isSealedIn, isSpent, isTombstone, type Cycle, type Draft } from '@journal/core';
import { familyOf } from '@journal/sync/merge';

import { decisionById, transact, useJournalStore } from '../journal/journalStore';

/** What memory alone can tell: the draft's decision is gone, or the draft itself was saved or sealed. */
export function isObsolete(draft: Draft): boolean {
  if (useJournalStore.getState().deletedIds.has(draft.decisionId)) return true;
  return isSpent(draft, decisionById(draft.decisionId));
}

/**
 * A draft from a backup has another id than the letter that it became, so their contents are compared. Only its own
 * cycle and that one's twins count: the same words may be sent ahead again.
 */
async function wasSealedElsewhere(draft: Draft): Promise<boolean> {
  if (draft.kind !== 'letter') return false;
  const isCandidate = ({ id, letter }: Cycle): boolean =>
    letter !== null && familyOf(id) === familyOf(draft.cycleId);
  if (!decisionById(draft.decisionId)?.cycles.some(isCandidate)) return false;
  const sealed = await transact(async (transaction) => {
    const record = await transaction.read(draft.decisionId);
    const cycles = record && !isTombstone(record) ? record.cycles : [];
    return accept(isSealedIn(cycles.filter(isCandidate), draft.content));
  });
  return sealed.ok && sealed.value;
}

export async function spentAmong(drafts: readonly Draft[]): Promise<Draft[]> {
  const spent = await Promise.all(
    drafts.map(async (draft) => isObsolete(draft) || wasSealedElsewhere(draft)),
  );
  return drafts.filter((_, index) => spent[index]);
}
