import type { Instant } from '@journal/core';
import * as v from 'valibot';

import { guardOf } from './schemas';
import type { SlotSpec } from './slot';

const optionalText = v.nullable(v.string());

/** The cloud account belongs to the journal, so a restore does not reset it. */
export interface CloudAccount {
  /** An opaque id. Null until the first connection. */
  account: string | null;
  /** The device on which the user turned sync on. Only there is the first account taken without asking. */
  enabledOn: string | null;
}

export const CLOUD_ACCOUNT_SLOT: SlotSpec<CloudAccount> = {
  name: 'cloud-account',
  isValid: guardOf<CloudAccount>(v.object({ account: optionalText, enabledOn: optionalText })),
  initial: { account: null, enabledOn: null },
  spare: true,
};

/** Changes with every pass, so it has no spare. */
export interface SyncMark {
  /** `syncedAt` counts only on this device and in this account: a backup copies it to others. */
  deviceId: string;
  account: string | null;
  syncedAt: Instant | null;
  /** When the oldest change that is not in the cloud was made. */
  unsentSince?: Instant | null;
}

export const SYNC_SLOT: SlotSpec<SyncMark> = {
  name: 'sync',
  isValid: guardOf<SyncMark>(
    v.object({
      deviceId: v.string(),
      account: optionalText,
      syncedAt: optionalText,
      unsentSince: v.optional(optionalText),
    }),
  ),
  initial: { deviceId: '', account: null, syncedAt: null },
};

/** What the engine need not check again. Losing it costs one slower pass. */
export interface SyncProgress {
  /** By part: a digest of the cloud file that was last known to be whole. */
  checkedFiles: Record<string, string>;
  /** By part: a digest of its records and cloud media when every file was last on both sides. */
  checkedMedia: Record<string, string>;
  /** The place, in the sorted listing, of the next media file to look for on this device. */
  mediaCursor: number;
  /** Parts that this device began to upload, and has not yet seen listed at that size. */
  uploads: { name: string; bytes: number }[];
  failedParts: string[];
}

export const SYNC_PROGRESS_SLOT: SlotSpec<SyncProgress> = {
  name: 'sync-progress',
  isValid: guardOf<SyncProgress>(
    v.object({
      checkedFiles: v.record(v.string(), v.string()),
      checkedMedia: v.record(v.string(), v.string()),
      mediaCursor: v.number(),
      uploads: v.array(v.object({ name: v.string(), bytes: v.number() })),
      failedParts: v.array(v.string()),
    }),
  ),
  initial: { checkedFiles: {}, checkedMedia: {}, mediaCursor: 0, uploads: [], failedParts: [] },
};
