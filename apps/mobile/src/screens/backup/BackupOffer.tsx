import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuRow } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

/** A row for a `MenuGroup`, after the first seal. */
export default function BackupOffer(): ReactNode {
  const { t } = useI18n();
  return (
    <MenuRow
      icon="archive-outline"
      tone="action"
      label={t('backup.save')}
      detail={t('backup.offer')}
      onPress={() => router.push('/settings/backup')}
    />
  );
}
