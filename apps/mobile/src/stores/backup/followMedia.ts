import { updateBackupFolder } from '@journal/backup/systemBackup';
import { createQueue } from '@journal/storage';
import { debounce } from 'es-toolkit/function/debounce';

import { appPresence, systemBackupFolder } from '@/lib/services';

import { useBackupStore } from './backupStore';
import { useJournalStore } from '../journal/journalStore';
import { localJournal } from '../sync/syncJournal';

const DELAY_MS = 2000;

const enqueue = createQueue();
let upToDate = false;

/** One that fails is tried again at the next change or start. */
export function refreshBackupFolder(): Promise<void> {
  return enqueue(async () => {
    if (!systemBackupFolder) return;
    upToDate = false;
    const { leftOut, complete } = await updateBackupFolder(localJournal(), systemBackupFolder);
    upToDate = complete;
    useBackupStore.setState({ leftOut });
  }).catch(() => undefined);
}

/** Keeps the folder that Android backs up in step with the journal, until `signal` ends it. */
export function followMedia(signal: AbortSignal): void {
  if (signal.aborted) return;
  const refreshSoon = debounce(() => void refreshBackupFolder(), DELAY_MS, { signal });
  const stops = [
    useJournalStore.subscribe((now, before) => now.decisions !== before.decisions && refreshSoon()),
    // Android backs an app up only after it has left the screen, where timers stop.
    appPresence.onChange((presence) => {
      if (presence !== 'background') return;
      if (!upToDate) refreshSoon();
      refreshSoon.flush();
    }),
  ];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  refreshSoon();
}
