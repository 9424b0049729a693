import { momentIn } from '@journal/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner, Button, MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { clock } from '@/lib/services';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import CloudSyncSwitch from '@/screens/sync/CloudSyncSwitch';
import DiscardDamagedFiles from '@/screens/sync/DiscardDamagedFiles';
import { useSyncStatus } from '@/screens/sync/useSyncStatus';
import { adoptCloudAccount, syncNow, useSyncStore } from '@/stores/sync/syncStore';

const COUNTS = ['failedParts', 'damagedFiles', 'newerFiles', 'refusedRecords', 'missingMedia'] as const;

export default function SyncSettingsRoute(): ReactNode {
  const { t, day } = useI18n();
  const { watch } = useRefusalHandler();
  const { status, on } = useSyncStatus();
  const { running, syncedAt, backlog } = useSyncStore();
  const [asking, run] = useBusy();
  const last = syncedAt && momentIn(clock.now().zone, Date.parse(syncedAt));
  const leftOut = COUNTS.flatMap((kind) =>
    backlog?.[kind] ? t(`sync.${kind}`, { count: backlog[kind] }) : [],
  );

  return (
    <Screen title={t('settings.sync')} onBack={() => goBack('/settings')}>
      <MenuGroup footnote={t(Platform.OS === 'web' ? 'sync.absentNote' : 'sync.offNote')}>
        <CloudSyncSwitch />
        {on && (
          <MenuRow
            icon="time-outline"
            label={t('sync.last')}
            value={last ? t('reminders.at', { date: day(last.day), time: last.time }) : t('sync.never')}
          />
        )}
      </MenuGroup>

      {(status === 'other-account' || status === 'unknown-account') && (
        <Banner
          icon="person-circle-outline"
          message={t(status === 'other-account' ? 'sync.otherAccount' : 'sync.unknownAccount')}
          action={{ label: t('sync.adoptAccount'), onPress: () => watch(adoptCloudAccount()) }}
        />
      )}
      {on && leftOut.length > 0 && <Banner icon="alert-circle-outline" message={leftOut.join('\n\n')} />}
      {on && (
        <Button
          variant="tinted"
          icon="sync-outline"
          label={t('sync.now')}
          busy={running || asking}
          onPress={() => run(syncNow)}
        />
      )}
      {on && backlog && backlog.damagedFiles > 0 && <DiscardDamagedFiles count={backlog.damagedFiles} />}

      <MenuGroup title={t('sync.about.heading')}>
        <MenuRow
          icon="mail-outline"
          tone="accent"
          label={t('sync.about.carried')}
          detail={t('sync.about.carriedDetail')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          tone="action"
          label={t('sync.about.own')}
          detail={t('sync.about.ownDetail')}
        />
        <MenuRow
          icon="phone-portrait-outline"
          tone="notice"
          label={t('sync.about.apart')}
          detail={t('sync.about.apartDetail')}
        />
      </MenuGroup>
    </Screen>
  );
}
