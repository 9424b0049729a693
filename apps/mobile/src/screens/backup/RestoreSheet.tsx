import type { Inspection, RestorePreview } from '@journal/backup';
import { useMemo, useState, type ReactNode } from 'react';

import { DamageNotice, JobProgress, LeftBehindNotice, RestoreCounts } from '@/components/backup';
import { Sheet } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { previewOf, runRestore } from '@/stores/backup/restoreActions';

import { refusalMessage } from './refusalMessage';
import { useBackupJob } from './useBackupJob';

interface RestoreSheetProps {
  inspection: Inspection;
  onClose(restored: boolean): void;
}

/** What will happen, then the progress, then what happened. */
export default function RestoreSheet({ inspection, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useI18n();
  const { progress, start, cancel } = useBackupJob();
  const [includeIncomplete, setIncludeIncomplete] = useState(false);
  const [restored, setRestored] = useState<RestorePreview | null>(null);
  const [error, setError] = useState<string | null>(null);
  const preview = useMemo(
    () => previewOf(inspection, { includeIncomplete }),
    [inspection, includeIncomplete],
  );
  const busy = progress !== null;
  const doneTitle = t(preview.partial ? 'backup.partlyRestored' : 'backup.restored');
  const handleClose = (): void => onClose(restored !== null);

  function handleRestore(): void {
    start(async (job) => {
      setError(null);
      const result = await runRestore(inspection, { includeIncomplete }, job);
      if (!result.ok) return setError(refusalMessage(result.refusal) ?? t('backup.stopped'));
      setRestored(preview);
      announce(doneTitle);
    });
  }

  return (
    <Sheet
      visible
      title={restored ? doneTitle : t('backup.preview.title')}
      onClose={busy ? cancel : handleClose}
      error={error}
      primary={
        !restored && preview.changesAnything
          ? { label: t('backup.confirm'), busy, onPress: handleRestore }
          : { label: t('common.done'), onPress: handleClose }
      }
    >
      {!restored && !busy && preview.damage && (
        <DamageNotice {...preview.damage} included={includeIncomplete} onInclude={setIncludeIncomplete} />
      )}
      {restored?.partial && restored.damage && (
        <LeftBehindNotice {...restored.damage} included={includeIncomplete} />
      )}
      {busy && <JobProgress label={t('backup.restoring')} share={progress} onCancel={cancel} />}
      <RestoreCounts preview={preview} done={restored !== null} />
    </Sheet>
  );
}
