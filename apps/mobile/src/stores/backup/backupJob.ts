import { BackupError, type BackupFault } from '@journal/backup';
import { refuse, type Refusal, type Result } from '@journal/core';

import { backupFiles, keepAwake } from '@/lib/services';

export type BackupRefusalCode =
  | BackupFault
  | 'no-space'
  | 'nothing-to-save'
  | 'not-owner'
  | 'save-failed'
  | 'read-failed'
  | 'restore-failed';

export type BackupResult<T> = Result<T, BackupRefusalCode>;

/** Left free, so that the journal can still be written to afterwards. */
const RESERVE_BYTES = 5e6;

/** Runs a long task with the screen awake, and turns its failure into a refusal. */
export async function runBackupJob<T>(
  failure: BackupRefusalCode,
  task: () => Promise<BackupResult<T>>,
): Promise<BackupResult<T>> {
  const release = keepAwake();
  try {
    return await task();
  } catch (error) {
    return refuse({ code: error instanceof BackupError ? error.fault : failure });
  } finally {
    release();
  }
}

/** The refusal's limit is how many more megabytes are needed. */
export async function checkSpace(bytes: number): Promise<Refusal<BackupRefusalCode> | null> {
  const short = bytes + RESERVE_BYTES - (await backupFiles.freeSpace());
  return short > 0 ? { code: 'no-space', limit: Math.ceil(short / 1e6) } : null;
}
