import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { setCloudSync } from '@/stores/sync/syncStore';

import { useSyncStatus } from './useSyncStatus';
import { useRefusalHandler } from '../shell/useRefusalHandler';

/** A row for a `MenuGroup`: the switch, with the status line under it. */
export default function CloudSyncSwitch(): ReactNode {
  const { t } = useI18n();
  const { watch } = useRefusalHandler();
  const { status, on, line } = useSyncStatus();
  return (
    <SwitchRow
      icon={status === 'absent' ? 'cloud-offline-outline' : 'cloud-outline'}
      tone="info"
      label={t('settings.sync')}
      detail={line}
      disabled={status === 'absent'}
      on={on}
      onChange={(wanted) => watch(setCloudSync(wanted))}
    />
  );
}
