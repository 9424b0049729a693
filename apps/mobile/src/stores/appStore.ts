import { create } from 'zustand';

import { appPresence, sweepSharedFiles } from '@/lib/services';

import { loadEntitlement } from './billing/entitlementStore';
import { watchBilling } from './billing/purchaseActions';
import { refreshClock, watchClock } from './clockStore';
import { loadDevice } from './deviceStore';
import { loadDrafts } from './drafts/draftStore';
import { auditJournal, loadJournal } from './journal/journalStore';
import { loadLibrary } from './library/libraryStore';
import { loadLock, watchLock } from './lock/lockStore';
import { loadSettings, refreshLanguage } from './settingsStore';
import { calendarSurface } from './surfaces/calendarSurface';
import { followJournal, refreshSurfaces } from './surfaces/followJournal';
import { watchReminderTaps } from './surfaces/reminderStore';
import { reminderSurface } from './surfaces/reminderSurface';
import { widgetSurface } from './surfaces/widgetSurface';
import { watchSync } from './sync/syncStore';

interface AppState {
  /** `failed` is storage that did not answer. Nothing is written, or shown as empty, until it does. */
  phase: 'loading' | 'ready' | 'failed';
}

const AUDIT_DELAY_MS = 3000;

export const useAppStore = create<AppState>(() => ({ phase: 'loading' }));

let stops: (() => void)[] = [];

function handleForeground(): void {
  refreshClock();
  refreshLanguage();
  refreshSurfaces(true);
}

function auditSoon(): () => void {
  const timer = setTimeout(() => void auditJournal().catch(() => undefined), AUDIT_DELAY_MS);
  return () => clearTimeout(timer);
}

export function stopApp(): void {
  for (const stop of stops) stop();
  stops = [];
}

/** Loads everything stored, then starts what runs in the background. Call it again to retry. */
export async function startApp(): Promise<void> {
  try {
    await Promise.all([
      loadSettings(),
      loadEntitlement(),
      loadDevice(),
      loadLibrary(),
      loadJournal().then(loadDrafts),
    ]);
    await loadLock();
  } catch {
    stopApp();
    useAppStore.setState({ phase: 'failed' });
    return;
  }
  stopApp();
  stops = [
    watchClock(),
    watchReminderTaps(),
    followJournal([reminderSurface, calendarSurface, widgetSurface]),
    watchLock(),
    watchBilling(),
    watchSync(),
    appPresence.onChange((presence) => presence === 'active' && handleForeground()),
    auditSoon(),
  ];
  useAppStore.setState({ phase: 'ready' });
  await sweepSharedFiles().catch(() => undefined);
}
