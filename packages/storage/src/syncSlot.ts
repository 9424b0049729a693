import type { Instant } from '@journal/core';
import * as v from 'valibot';

import { guardOf } from './schemas';
import type { SlotSpec } from './slot';

/** Counts only on the device that it names: a backup copies it to others. */
export interface SyncMark {
  deviceId: string;
  /** An opaque name for the cloud account that this journal syncs with. */
  account: string | null;
  syncedAt: Instant | null;
}

export const SYNC_SLOT: SlotSpec<SyncMark> = {
  name: 'sync',
  isValid: guardOf<SyncMark>(
    v.object({ deviceId: v.string(), account: v.nullable(v.string()), syncedAt: v.nullable(v.string()) }),
  ),
  initial: { deviceId: '', account: null, syncedAt: null },
};
