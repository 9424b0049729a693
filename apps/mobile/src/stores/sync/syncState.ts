import { daysBetween, momentIn, type Day, type Instant } from '@journal/core';
import type { Backlog, CloudFault } from '@journal/sync';
import { create } from 'zustand';

export type AccountQuestion = 'other-account' | 'unknown-account';
export type SyncFault = CloudFault | AccountQuestion | 'unsaved';
export type SyncStatus =
  | SyncFault
  | 'running'
  | 'unreadable'
  | 'failing'
  | 'sending'
  | 'receiving'
  | 'skipped'
  | 'missing'
  | 'synced';

const NEEDS_THE_USER = ['signed-out', 'other-account', 'unknown-account', 'unavailable', 'full'] as const;
export type SyncNotice = (typeof NEEDS_THE_USER)[number] | 'unsent';

const UNSENT_DAYS = 3;

/** Codes and counts only. Nothing of a record, sealed or not, is held here. */
export interface SyncState {
  running: boolean;
  /** The journal has changed since the last pass began, or there has been no pass yet. */
  changed: boolean;
  /** Why the last pass did not finish. */
  fault: SyncFault | null;
  /** Of the last pass that finished. */
  backlog: Backlog | null;
  /** When a pass last left nothing out. */
  syncedAt: Instant | null;
  /** When the oldest change that is not in the cloud was made. */
  unsentSince: Instant | null;
}

export const useSyncStore = create<SyncState>(() => ({
  running: false,
  changed: true,
  fault: null,
  backlog: null,
  syncedAt: null,
  unsentSince: null,
}));

/** The one thing most worth saying while sync is on. */
export function selectSyncStatus({ running, changed, fault, backlog }: SyncState): SyncStatus {
  if (fault) return fault;
  if (running || !backlog) return 'running';
  if (backlog.full) return 'full';
  if (backlog.unsaved) return 'unsaved';
  if (backlog.failedParts > 0) return 'failing';
  if (changed || backlog.sending) return 'sending';
  if (backlog.unreadable) return 'unreadable';
  if (backlog.receiving) return 'receiving';
  if (backlog.damagedFiles + backlog.newerFiles + backlog.refusedRecords > 0) return 'skipped';
  return backlog.missingMedia > 0 ? 'missing' : 'synced';
}

/** Why sync has stopped, where that is worth a notice. It does not flicker while a retry runs. */
export function selectSyncNotice(
  { fault, backlog, unsentSince }: SyncState,
  { day, zone }: { day: Day; zone: string },
): SyncNotice | null {
  const stop = NEEDS_THE_USER.find((reason) => reason === (fault ?? (backlog?.full && 'full')));
  if (stop) return stop;
  const tried = fault !== null || backlog !== null;
  if (!tried || !unsentSince) return null;
  return daysBetween(momentIn(zone, Date.parse(unsentSince)).day, day) >= UNSENT_DAYS ? 'unsent' : null;
}
