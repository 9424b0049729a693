import type { ReactNode } from 'react';

import { deferred } from '@/components/shell/deferred';
import { Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';

const BackupSections = deferred(async () => (await import('@/screens/backup/BackupSections')).default);

export default function BackupRoute(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={t('backup.title')} onBack={() => goBack('/settings')}>
      <BackupSections />
    </Screen>
  );
}
