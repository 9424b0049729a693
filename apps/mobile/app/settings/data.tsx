import { lazy, Suspense, type ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';

// One piece, loaded on first use. Code shared by two such pieces would join a browser's start bundle.
const DataSections = lazy(() => import('@/screens/data/DataSections'));

export default function DataRoute(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={t('data.title')} onBack={() => goBack('/settings')}>
      <Suspense>
        <DataSections />
      </Suspense>
    </Screen>
  );
}
