import { CLOUD_ACCOUNT_SLOT, openSlot, SYNC_SLOT, type CloudAccount } from '@journal/storage';

import { disk } from '@/lib/services';

import type { AccountQuestion } from './syncState';
import { useJournalStore } from '../journal/journalStore';
import { useLibraryStore } from '../library/libraryStore';

/** A phone's account may be someone else's, and a merge cannot be undone. */
export interface AccountGuard {
  /** Null where the journal may sync with this account. */
  check(account: string): Promise<AccountQuestion | null>;
  /** The user agrees to the account that `check` last asked about. */
  adopt(): Promise<void>;
}

const slot = openSlot(disk, CLOUD_ACCOUNT_SLOT);

function isJournalEmpty(): boolean {
  const { decisions, faults } = useJournalStore.getState();
  const { tags, emotions, templates } = useLibraryStore.getState().library;
  return [decisions, faults, tags, emotions, templates].every(({ length }) => length === 0);
}

/** Turning sync on is consent to the first account that the journal meets, and to no other. */
export function createAccountGuard(deviceId: string, justTurnedOn: boolean): AccountGuard {
  let held: CloudAccount = CLOUD_ACCOUNT_SLOT.initial;
  let askedAbout: string | null = null;

  async function save(next: CloudAccount): Promise<void> {
    held = await slot.update(() => next);
  }

  async function load(): Promise<void> {
    held = await slot.read();
    if (held.account) return;
    // Release 1.0 kept the account only here.
    const { account } = await openSlot(disk, SYNC_SLOT).read();
    if (!account && !justTurnedOn) return;
    held = { account, enabledOn: account ? null : deviceId };
    await save(held);
  }
  // What cannot be read is an unknown account. What cannot be written holds until the app closes.
  const loaded = load().catch(() => undefined);

  return {
    async check(account) {
      await loaded;
      if (held.account === account) return null;
      if (isJournalEmpty() || held.enabledOn === deviceId) {
        await save({ account, enabledOn: null });
        return null;
      }
      askedAbout = account;
      return held.account ? 'other-account' : 'unknown-account';
    },

    async adopt() {
      if (askedAbout) await save({ account: askedAbout, enabledOn: null });
    },
  };
}
