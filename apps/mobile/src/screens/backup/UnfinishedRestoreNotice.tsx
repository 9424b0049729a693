import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { updateHistory, useBackupStore } from '@/stores/backup/backupStore';

interface UnfinishedRestoreNoticeProps {
  /** Left out where the screen has its own way to restore. */
  onRestore?: () => void;
}

/** After Cancel, a full disk or a kill, so that part of a journal is not taken for all of it. */
export default function UnfinishedRestoreNotice({ onRestore }: UnfinishedRestoreNoticeProps): ReactNode {
  const { t } = useI18n();
  const unfinished = useBackupStore((state) => state.history?.restoring);
  if (!unfinished) return null;
  return (
    <Banner
      icon="archive-outline"
      message={t('backup.unfinished')}
      action={onRestore && { label: t('backup.restore'), onPress: onRestore }}
      onDismiss={() => void updateHistory({ restoring: false })}
    />
  );
}
