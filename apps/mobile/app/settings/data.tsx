import type { ReactNode } from 'react';

import { deferred } from '@/components/shell/deferred';
import { Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';

const DataSections = deferred(async () => (await import('@/screens/data')).DataSections);

export default function DataRoute(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={t('data.title')} onBack={() => goBack('/settings')}>
      <DataSections />
    </Screen>
  );
}
