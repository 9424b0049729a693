import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { goBack } from '../shell/navigation';

interface EmptyPageProps {
  title: string;
  icon: IconName;
  message: string;
  detail?: string;
}

/** A page of Insights before the journal has anything for it. */
export default function EmptyPage({ title, ...state }: EmptyPageProps): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={title} onBack={() => goBack('/insights')}>
      <EmptyState {...state} action={{ label: t('common.toToday'), onPress: () => router.dismissTo('/') }} />
    </Screen>
  );
}
