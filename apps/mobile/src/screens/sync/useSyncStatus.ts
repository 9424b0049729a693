import { Platform } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { cloud } from '@/lib/services';
import { selectSyncStatus, useSyncStore, type SyncStatus } from '@/stores/sync/syncStore';

interface SyncWords {
  status: SyncStatus | 'off' | 'absent';
  on: boolean;
  line: string;
}

export function useSyncStatus(): SyncWords {
  const { t } = useI18n();
  const { cloudSync } = useSettings();
  const status = useSyncStore(selectSyncStatus);
  if (!cloud.service) {
    return {
      status: 'absent',
      on: false,
      line: t(Platform.OS === 'web' ? 'sync.absent' : 'sync.absentHere'),
    };
  }

  const service = t(`sync.${cloud.service}.name`);
  if (!cloudSync) return { status: 'off', on: false, line: t('sync.off', { service }) };
  const line =
    status === 'signed-out' || status === 'unavailable'
      ? t(`sync.${cloud.service}.${status}`)
      : t(`sync.status.${status}`, { service });
  return { status, on: true, line };
}
