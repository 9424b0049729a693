import { createQueue, slotFaults, type LoadedDrafts, type SlotFault } from '@journal/storage';
import { create } from 'zustand';

import { afterPaint, appPresence, disk, sweepSharedFiles } from '@/lib/services';

import { watchBackups } from './backup/watchBackups';
import { loadEntitlement } from './billing/entitlementStore';
import { watchBilling } from './billing/purchaseActions';
import { refreshClock, watchClock } from './clockStore';
import { loadDevice } from './deviceStore';
import { draftStorage } from './drafts/draftState';
import { adoptDrafts } from './drafts/draftStore';
import { recoverTakes } from './drafts/takeRecovery';
import { loadDueDecisions } from './journal/dueIndex';
import { holdTransactionsFor, loadJournal, repairJournal } from './journal/journalStore';
import { watchLatestDay } from './latestDayStore';
import { loadLibrary } from './library/libraryStore';
import { loadLock, watchLock } from './lock/lockStore';
import { loadSettings, refreshLanguage } from './settingsStore';
import { watchStorage } from './storageUpkeep';
import { calendarSurface } from './surfaces/calendarSurface';
import { followJournal, refreshSurfaces } from './surfaces/followJournal';
import { watchReminderTaps } from './surfaces/reminderStore';
import { reminderSurface } from './surfaces/reminderSurface';
import { widgetSurface } from './surfaces/widgetSurface';
import { watchSync } from './sync/syncStore';

interface AppState {
  /**
   * `today` is a large journal of which only what Today shows has loaded. `failed` is storage that did not answer:
   * nothing is written, or shown as empty, until it does.
   */
  phase: 'loading' | 'today' | 'ready' | 'failed';
  /** Small values that could not be read, until the user has been told. */
  slotFaults: SlotFault[];
}

export const useAppStore = create<AppState>(() => ({ phase: 'loading', slotFaults: [] }));

const inTurn = createQueue();
let stops: (() => void)[] = [];

function handleForeground(): void {
  refreshClock();
  refreshLanguage();
  refreshSurfaces(true);
}

export function stopApp(): void {
  for (const stop of stops) stop();
  stops = [];
}

/** Reads first and writes last, so that a start that fails has changed nothing. */
async function loadEverything(): Promise<LoadedDrafts> {
  const early = useAppStore.getState().phase !== 'ready' && loadDueDecisions();
  const [showsToday] = await Promise.all([early, loadSettings(), loadEntitlement(), loadLibrary()]);
  useAppStore.setState({ slotFaults: slotFaults(disk) });
  if (showsToday) {
    await loadLock();
    stops = [watchClock(), watchLock()];
    useAppStore.setState({ phase: 'today' });
    await afterPaint();
  }
  const [drafts] = await Promise.all([draftStorage.load(), loadJournal()]);
  await Promise.all([loadDevice(), loadLock()]);
  return drafts;
}

async function start(): Promise<void> {
  const loading = loadEverything();
  holdTransactionsFor(loading);
  const storeDrafts = await loading.then(adoptDrafts).catch(() => null);
  // One that fails is tried again at the next start.
  if (storeDrafts && useAppStore.getState().phase !== 'ready') await recoverTakes().catch(() => undefined);
  stopApp();
  if (!storeDrafts) return useAppStore.setState({ phase: 'failed' });
  stops = [
    watchClock(),
    watchLatestDay(),
    watchReminderTaps(),
    followJournal([reminderSurface, calendarSurface, widgetSurface]),
    watchLock(),
    watchBilling(),
    watchSync(),
    watchBackups(),
    appPresence.onChange((presence) => presence === 'active' && handleForeground()),
    watchStorage(),
  ];
  useAppStore.setState({ phase: 'ready' });
  void repairJournal().catch(() => undefined);
  await Promise.allSettled([storeDrafts(), sweepSharedFiles()]);
}

/** Loads everything stored, then starts what runs in the background. Call it again to retry. */
export function startApp(): Promise<void> {
  return inTurn(start);
}

export function dismissSlotFaults(): void {
  useAppStore.setState({ slotFaults: [] });
}
