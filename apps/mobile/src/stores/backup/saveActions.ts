import { estimateBackup, saveBackup, type Job, type SaveReport } from '@journal/backup';
import { lastSealedAt } from '@journal/backup/coverage';
import { accept, refuse, type Result } from '@journal/core';

import { t } from '@/i18n';
import { backupFiles, cipher, clock } from '@/lib/services';

import { checkSpace, runBackupJob, type BackupResult } from './backupJob';
import { updateHistory, useBackupStore } from './backupStore';
import { useJournalStore } from '../journal/journalStore';
import { confirmOwner } from '../lock/lockStore';
import { localJournal } from '../sync/syncJournal';

export type BackupDestination = 'share' | 'folder';

export interface SavedBackup extends SaveReport {
  name: string;
  destination: BackupDestination;
  /** For a file that the user did not keep: counts the backup before it as the last one again. */
  forget(): Promise<Result<void>>;
}

/** A file that is shared may never be kept, so only a `folder` backup can be called saved. */
export function makeBackup(
  destination: BackupDestination,
  job: Job = {},
): Promise<BackupResult<SavedBackup>> {
  return runBackupJob('save-failed', async () => {
    const local = localJournal();
    const { decisions, deletedIds, library } = local.view();
    const items = [...library.tags, ...library.emotions, ...library.templates];
    if (decisions.length + deletedIds.size + items.length === 0) return refuse({ code: 'nothing-to-save' });
    const owner = await confirmOwner(t('backup.lockReason'));
    if (owner !== 'passed') return refuse({ code: owner === 'cancelled' ? 'cancelled' : 'not-owner' });

    const target =
      destination === 'share'
        ? { write: backupFiles.share, onDevice: true }
        : await backupFiles.pickFolder?.();
    if (!target) return refuse({ code: 'cancelled' });
    const noSpace = target.onDevice && (await checkSpace(await estimateBackup(local, job)));
    if (noSpace) return refuse(noSpace);

    const now = clock.now();
    const name = `decision-journal-${now.day}.djbackup`;
    let report!: SaveReport;
    await target.write(name, async (write) => {
      report = await saveBackup({ local, cipher, write, now }, job);
    });
    const { madeOn = null, fileUntil = null } = useBackupStore.getState().history ?? {};
    await updateHistory({ madeOn: now.day, fileUntil: lastSealedAt(decisions, now.instant) });
    const unreadRecords = report.unreadRecords + useJournalStore.getState().faults.length;
    return accept({
      ...report,
      unreadRecords,
      name,
      destination,
      forget: () => updateHistory({ madeOn, fileUntil }),
    });
  });
}
