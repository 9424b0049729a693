import type { Inspection, RestorePreview } from '@journal/backup';
import type { Refusal } from '@journal/core';
import { useMemo, useState, type ReactNode } from 'react';

import { DamageNotice, JobProgress, LeftBehindNotice, RestoreCounts } from '@/components/backup';
import { Banner, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import type { BackupRefusalCode } from '@/stores/backup/backupJob';
import { previewOf, runRestore } from '@/stores/backup/restoreActions';

import { refusalMessage } from './refusalMessage';
import { useBackupJob } from './useBackupJob';

interface RestoreSheetProps {
  inspection: Inspection;
  onClose(restored: boolean): void;
}

/** What will happen, then the progress, then what happened. */
export default function RestoreSheet({ inspection, onClose }: RestoreSheetProps): ReactNode {
  const { t, day } = useI18n();
  const { progress, start, cancel } = useBackupJob();
  const [includeIncomplete, setIncludeIncomplete] = useState(false);
  const [restored, setRestored] = useState<RestorePreview | null>(null);
  const [refusal, setRefusal] = useState<Refusal<BackupRefusalCode> | null>(null);
  const preview = useMemo(
    () => previewOf(inspection, { includeIncomplete }),
    [inspection, includeIncomplete],
  );
  const busy = progress !== null;
  const doneTitle = t(preview.partial ? 'backup.partlyRestored' : 'backup.restored');
  const previewTitle = t(preview.changesAnything ? 'backup.preview.title' : 'backup.preview.nothingTitle');
  const handleClose = (): void => onClose(restored !== null);

  function handleRestore(): void {
    start(async (job) => {
      setRefusal(null);
      const result = await runRestore(inspection, { includeIncomplete }, job);
      if (result.ok) {
        setRestored(preview);
        announce(doneTitle);
      } else {
        setRefusal(result.refusal);
        if (result.refusal.code === 'cancelled') announce(t('backup.stopped'));
      }
    });
  }

  return (
    <Sheet
      visible
      title={restored ? doneTitle : previewTitle}
      onClose={busy ? cancel : handleClose}
      error={refusal && refusalMessage(refusal)}
      primary={
        !restored && preview.changesAnything
          ? { label: t('backup.confirm'), busy, onPress: handleRestore }
          : { label: t('common.done'), onPress: handleClose }
      }
    >
      {preview.madeOn && (
        <Text variant="meta">{t('backup.preview.from', { date: day(preview.madeOn) })}</Text>
      )}
      {refusal?.code === 'cancelled' && (
        <Banner tone="info" icon="pause-circle-outline" message={t('backup.stopped')} />
      )}
      {!restored && !busy && preview.damage && (
        <DamageNotice
          {...preview.damage}
          restorable={preview.changesAnything}
          included={includeIncomplete}
          onInclude={setIncludeIncomplete}
        />
      )}
      {restored?.partial && restored.damage && (
        <LeftBehindNotice {...restored.damage} included={includeIncomplete} />
      )}
      {busy && <JobProgress label={t('backup.restoring')} share={progress} onCancel={cancel} />}
      <RestoreCounts preview={preview} done={restored !== null} />
      {preview.stayDeleted > 0 && (
        <Text variant="meta">{t('backup.preview.stayDeleted', { count: preview.stayDeleted })}</Text>
      )}
    </Sheet>
  );
}
