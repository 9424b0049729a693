import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cloud } from '@/lib/services';

import { useSyncNotice } from './useSyncNotice';

/** Says on Today that sync has stopped, and why. Draws nothing otherwise. */
export default function SyncNotice(): ReactNode {
  const { t } = useI18n();
  const notice = useSyncNotice();
  if (!notice || !cloud.service) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(`sync.notice.${notice}`, { service: t(`sync.${cloud.service}.name`) })}
      action={{ label: t('sync.notice.action'), onPress: () => router.push('/settings/sync') }}
    />
  );
}
