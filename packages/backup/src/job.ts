import { createPacer } from '@journal/sync/merge';

import { BackupError } from './errors';

export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** Reports progress, lets the screen draw, and rejects once the job has been cancelled. */
export type Checkpoint = (share: number) => Promise<void>;

export function createCheckpoint({ signal, onProgress }: Job): Checkpoint {
  const pace = createPacer();
  return async (share) => {
    onProgress?.(Math.min(share, 1));
    await pace();
    if (signal?.aborted) throw new BackupError('cancelled');
  };
}
