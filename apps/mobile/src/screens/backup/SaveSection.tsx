import { isCopied } from '@journal/backup/coverage';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { JobProgress, SaveOutcome } from '@/components/backup';
import { Banner, Button, Card, ErrorText, IconDisc, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import { backupFiles } from '@/lib/services';
import type { BackupResult } from '@/stores/backup/backupJob';
import { useBackupStore } from '@/stores/backup/backupStore';
import { makeBackup, type BackupDestination, type SavedBackup } from '@/stores/backup/saveActions';

import { refusalMessage } from './refusalMessage';
import { useBackupJob } from './useBackupJob';
import { useCopies } from './useCopies';
import { useRefusalHandler } from '../shell/useRefusalHandler';

export default function SaveSection(): ReactNode {
  const { t, day } = useI18n();
  const { watch } = useRefusalHandler();
  const { history, leftOut } = useBackupStore();
  const copies = useCopies();
  const { progress, start, cancel } = useBackupJob();
  const [result, setResult] = useState<BackupResult<SavedBackup> | null>(null);
  const uncopied = leftOut?.filter((sealedAt) => !isCopied(sealedAt, copies)).length ?? 0;
  const busy = progress !== null;
  const refusal = result && !result.ok ? result.refusal : null;
  // A restore on this page can fill the journal.
  const outdated = useDecisions().length > 0 && refusal?.code === 'nothing-to-save';

  function handleSave(destination: BackupDestination): void {
    start(async (job) => {
      setResult(null);
      setResult(await makeBackup(destination, job));
    });
  }

  function handleNotKept(saved: SavedBackup): void {
    setResult(null);
    watch(saved.forget());
  }

  return (
    <View className="gap-3">
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <IconDisc icon="archive-outline" tone="action" />
          <View className="flex-1">
            <Text variant="strong">{t('backup.heading')}</Text>
            <Text variant="meta">
              {history?.madeOn ? t('backup.last', { date: day(history.madeOn) }) : t('backup.none')}
            </Text>
          </View>
        </View>
        <Text variant="meta">{t('backup.anyone')}</Text>
        <Button label={t('backup.save')} busy={busy} onPress={() => handleSave('share')} />
        {busy && <JobProgress label={t('backup.saving')} share={progress} onCancel={cancel} />}
        {!busy && backupFiles.pickFolder && (
          <Button
            variant="secondary"
            icon="folder-outline"
            label={t('backup.saveToFolder')}
            onPress={() => handleSave('folder')}
          />
        )}
        <ErrorText message={refusal && !outdated ? refusalMessage(refusal) : null} />
      </Card>
      {result?.ok && <SaveOutcome saved={result.value} onNotKept={() => handleNotKept(result.value)} />}
      {uncopied > 0 && <Banner icon="images-outline" message={t('backup.leftOut', { count: uncopied })} />}
    </View>
  );
}
