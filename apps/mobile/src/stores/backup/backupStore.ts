import type { Instant, Result } from '@journal/core';
import { BACKUP_SLOT, openSlot, type BackupHistory } from '@journal/storage';
import { create } from 'zustand';

import { clock, disk } from '@/lib/services';

import { attemptWrite } from '../attempt';

interface BackupState {
  /** Null until it has been read. */
  history: BackupHistory | null;
  /** When each letter was sealed whose media Android's own backup leaves out. Null elsewhere, or until known. */
  leftOut: Instant[] | null;
}

const slot = openSlot(disk, BACKUP_SLOT);

export const useBackupStore = create<BackupState>(() => ({ history: null, leftOut: null }));

export function updateHistory(changes: Partial<BackupHistory>): Promise<Result<void>> {
  return attemptWrite(async () =>
    useBackupStore.setState({ history: await slot.update((held) => ({ ...held, ...changes })) }),
  );
}

export function dismissBackupOffer(): Promise<Result<void>> {
  return updateHistory({ dismissedOn: clock.now().day });
}

export function loadHistory(): Promise<Result<void>> {
  return attemptWrite(async () => useBackupStore.setState({ history: await slot.read() }));
}
