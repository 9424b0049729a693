import type { Instant } from '@journal/core';
import type { Backlog, CloudFault } from '@journal/sync';
import { create } from 'zustand';

export type SyncFault = CloudFault | 'other-account' | 'unsaved';
export type SyncStatus = SyncFault | 'running' | 'sending' | 'receiving' | 'skipped' | 'synced';

/** Codes and counts only. Nothing of a record, sealed or not, is held here. */
export interface SyncState {
  running: boolean;
  /** The journal has changed since the last pass began, or there has been no pass yet. */
  changed: boolean;
  /** Why the last pass did not finish. */
  fault: SyncFault | null;
  backlog: Backlog | null;
  /** When a pass last ended with nothing waiting. */
  syncedAt: Instant | null;
}

export const useSyncStore = create<SyncState>(() => ({
  running: false,
  changed: true,
  fault: null,
  backlog: null,
  syncedAt: null,
}));

/** The one thing most worth saying while sync is on. */
export function selectSyncStatus({ running, changed, fault, backlog }: SyncState): SyncStatus {
  if (fault) return fault;
  if (running || !backlog) return 'running';
  if (backlog.full) return 'full';
  if (backlog.unsaved) return 'unsaved';
  if (changed || backlog.sending) return 'sending';
  if (backlog.receiving) return 'receiving';
  return backlog.damagedFiles + backlog.newerFiles > 0 ? 'skipped' : 'synced';
}
