import type { Result } from '@journal/core';
import type { LoadFault } from '@journal/storage';

import { discardRecord, useJournalStore } from './journalStore';
import { attemptWrite } from '../attempt';
import { dropDraftsOf } from '../drafts/draftStore';

export const canDiscard = ({ id, cause }: LoadFault): boolean => id !== '' && cause !== 'newer';

/** Removes from this device what is left of decisions that cannot be read. Copies elsewhere are not touched. */
export function discardUnreadDecisions(): Promise<Result<void>> {
  return attemptWrite(async () => {
    for (const { id } of useJournalStore.getState().faults.filter(canDiscard))
      if (await discardRecord(id)) await dropDraftsOf(id);
  });
}
