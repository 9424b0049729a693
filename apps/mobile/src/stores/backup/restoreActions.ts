import {
  inspectBackup,
  previewRestore,
  restoreBackup,
  type ByteSource,
  type Inspection,
  type Job,
  type RestoreOptions,
  type RestorePreview,
} from '@journal/backup';
import { reachWith } from '@journal/backup/coverage';
import { accept, refuse } from '@journal/core';
import type { BackupHistory } from '@journal/storage';

import { backupFiles, cipher, clock } from '@/lib/services';

import { checkSpace, runBackupJob, type BackupResult } from './backupJob';
import { updateHistory, useBackupStore } from './backupStore';
import { journalIdle, useJournalStore } from '../journal/journalStore';
import { useLibraryStore } from '../library/libraryStore';
import { localJournal } from '../sync/syncJournal';

/** Reads the whole file and writes nothing to the journal. The file must stay open until the restore has ended. */
export function checkBackup(source: ByteSource, job: Job = {}): Promise<BackupResult<Inspection>> {
  return runBackupJob('read-failed', async () => {
    const inspection = await inspectBackup({ local: localJournal(), cipher, source }, job);
    // The restore may have been stopped after its last write.
    if (useBackupStore.getState().history?.restoring && !previewOf(inspection).changesAnything) {
      await updateHistory({ restoring: false });
    }
    return accept(inspection);
  });
}

export function previewOf(inspection: Inspection, options: RestoreOptions = {}): RestorePreview {
  return previewRestore(inspection, useLibraryStore.getState().library, options);
}

/** An intact file is a copy of its letters, and the journal's last backup where no letter here lacks one. */
function countAsBackup({ letterIds, summary }: Inspection): Partial<BackupHistory> {
  const { history } = useBackupStore.getState();
  const { decisions } = useJournalStore.getState();
  const { fileUntil, whole } = reachWith(
    letterIds,
    decisions,
    history?.fileUntil ?? null,
    clock.now().instant,
  );
  const isLast = whole && summary && summary.madeOn > (history?.madeOn ?? '');
  return { fileUntil, ...(isLast && { madeOn: summary.madeOn }) };
}

export function runRestore(
  inspection: Inspection,
  options: RestoreOptions = {},
  job: Job = {},
): Promise<BackupResult<RestorePreview>> {
  return runBackupJob('restore-failed', async () => {
    const local = localJournal();
    const preview = previewOf(inspection, options);
    if (!preview.changesAnything) return accept(preview);
    const noSpace = await checkSpace(preview.bytes);
    if (noSpace) return refuse(noSpace);

    await updateHistory({ restoring: true });
    await restoreBackup({ local, inspection, stage: backupFiles.stage, idle: journalIdle, ...options }, job);
    await updateHistory({ restoring: false, ...(!preview.damage && countAsBackup(inspection)) });
    return accept(preview);
  });
}
