import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

export default function NotFoundRoute(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        message={t('shell.notFound')}
        action={{ label: t('common.toToday'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
