import { Platform } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { cloud } from '@/lib/services';
import { selectSyncStatus, useSyncStore, type SyncStatus } from '@/stores/sync/syncStore';

interface SyncWords {
  status: SyncStatus | 'off' | 'absent';
  on: boolean;
  line: string;
  /** A word or two for the row in Settings. */
  brief?: string;
}

const BRIEF = {
  running: 'on',
  synced: 'synced',
  sending: 'waiting',
  receiving: 'waiting',
  unreachable: 'waiting',
  unsaved: 'incomplete',
  unreadable: 'incomplete',
  failing: 'incomplete',
  skipped: 'incomplete',
  missing: 'incomplete',
  full: 'full',
  'signed-out': 'signed-out',
  'other-account': 'paused',
  'unknown-account': 'paused',
  unavailable: 'unavailable',
} as const satisfies Record<SyncStatus, string>;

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
  if (!cloudSync)
    return { status: 'off', on: false, line: t('sync.off', { service }), brief: t('sync.brief.off') };
  const line =
    status === 'signed-out' || status === 'unavailable'
      ? t(`sync.${cloud.service}.${status}`)
      : t(`sync.status.${status}`, { service });
  return { status, on: true, line, brief: t(`sync.brief.${BRIEF[status]}`) };
}
