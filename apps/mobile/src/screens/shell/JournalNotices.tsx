import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { startApp } from '@/stores/appStore';
import { dismissRestoredNotice, useJournalStore } from '@/stores/journal/journalStore';

/** What went wrong while loading, and what was mended. Draws nothing when all is well. */
export default function JournalNotices(): ReactNode {
  const { t } = useI18n();
  const faults = useJournalStore((state) => state.faults);
  const restored = useJournalStore((state) => state.restoredCount);
  const newer = faults.filter((fault) => fault.cause === 'newer').length;
  const unread = faults.length - newer;
  const retry = { label: t('common.retry'), onPress: () => void startApp() };

  return (
    <>
      {unread > 0 && (
        <Banner icon="warning-outline" message={t('shell.faults', { count: unread })} action={retry} />
      )}
      {newer > 0 && <Banner icon="arrow-up-circle-outline" message={t('shell.newer', { count: newer })} />}
      {restored > 0 && (
        <Banner
          tone="action"
          icon="shield-checkmark-outline"
          message={t('shell.restored', { count: restored })}
          onDismiss={dismissRestoredNotice}
        />
      )}
    </>
  );
}
