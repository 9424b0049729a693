import { appPresence } from '@/lib/services';

import { retryDraftWrites } from './drafts/draftWrites';
import { saveDueIndex } from './journal/dueIndex';
import { auditJournal, repairJournal } from './journal/journalStore';

const AUDIT_DELAY_MS = 3000;
const RETRY_EVERY_MS = 5000;

/** Touches the disk only where something is left to write. */
async function catchUp(): Promise<void> {
  await Promise.allSettled([retryDraftWrites(), repairJournal(), saveDueIndex()]);
}

/** A user who frees space does so in another app, so leaving and coming back each count as a moment to try again. */
export function watchStorage(): () => void {
  const audit = setTimeout(() => void Promise.allSettled([auditJournal(), saveDueIndex()]), AUDIT_DELAY_MS);
  const retries = setInterval(() => void catchUp(), RETRY_EVERY_MS);
  const stopPresence = appPresence.onChange(() => void catchUp());
  return () => {
    clearTimeout(audit);
    clearInterval(retries);
    stopPresence();
  };
}
