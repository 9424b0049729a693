import type { Day, Instant } from '@journal/core';
import * as v from 'valibot';

import { guardOf } from './schemas';
import type { SlotSpec } from './slot';

export interface BackupHistory {
  /** The day of the last backup file. */
  madeOn: Day | null;
  /** Letters sealed up to this time are in a backup file. */
  fileUntil: Instant | null;
  /** When the offer on Today was last dismissed. */
  dismissedOn: Day | null;
  /** A restore began and has not ended. */
  restoring: boolean;
}

const day = v.nullable(v.pipe(v.string(), v.isoDate()));

export const BACKUP_SLOT: SlotSpec<BackupHistory> = {
  name: 'backup',
  isValid: guardOf<BackupHistory>(
    v.object({ madeOn: day, fileUntil: v.nullable(v.string()), dismissedOn: day, restoring: v.boolean() }),
  ),
  initial: { madeOn: null, fileUntil: null, dismissedOn: null, restoring: false },
};
