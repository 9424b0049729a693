import type { Inspection } from '@journal/backup';
import type { Refusal } from '@journal/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { JobProgress } from '@/components/backup';
import { Button, Card, ErrorText, MenuGroup, MenuRow } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import type { PickedBackup } from '@/lib/backup/backupFilesPort';
import { backupFiles } from '@/lib/services';
import type { BackupRefusalCode } from '@/stores/backup/backupJob';
import { checkBackup } from '@/stores/backup/restoreActions';

import { refusalMessage } from './refusalMessage';
import RestoreSheet from './RestoreSheet';
import UnfinishedRestoreNotice from './UnfinishedRestoreNotice';
import { useBackupJob } from './useBackupJob';
import { goBack } from '../shell/navigation';

export default function RestoreSection(): ReactNode {
  const { t } = useI18n();
  const { onboarded } = useSettings();
  const { progress, start, cancel } = useBackupJob();
  const [opened, setOpened] = useState<{ file: PickedBackup; inspection: Inspection } | null>(null);
  const [refusal, setRefusal] = useState<Refusal<BackupRefusalCode> | null>(null);
  useEffect(() => () => opened?.file.close(), [opened]);

  // Busy only once a file has come: some browsers never say that the picker was cancelled.
  async function pick(): Promise<void> {
    setRefusal(null);
    const file = await backupFiles.pick().catch(() => setRefusal({ code: 'read-failed' }));
    if (!file) return;
    start(async (job) => {
      const checked = await checkBackup(file, job);
      if (checked.ok) return setOpened({ file, inspection: checked.value });
      setRefusal(checked.refusal);
      file.close();
    });
  }

  function handleClose(restored: boolean): void {
    setOpened(null);
    // Onboarding still has to ask for reminders.
    if (restored && !onboarded) goBack('/onboarding');
  }

  return (
    <View className="gap-3">
      {!opened && <UnfinishedRestoreNotice />}
      <MenuGroup footnote={t('backup.restoreNote')}>
        <MenuRow
          icon="arrow-undo-outline"
          tone="info"
          label={t('backup.restore')}
          onPress={() => progress !== null || void pick()}
        />
      </MenuGroup>
      {progress !== null && (
        <Card>
          <JobProgress label={t('backup.checking')} share={progress} onCancel={cancel} />
        </Card>
      )}
      <ErrorText message={refusal && refusalMessage(refusal)} />
      {refusal?.code === 'text-file' && (
        <Button variant="tinted" label={t('data.title')} onPress={() => router.push('/settings/data')} />
      )}
      {opened && <RestoreSheet inspection={opened.inspection} onClose={handleClose} />}
    </View>
  );
}
