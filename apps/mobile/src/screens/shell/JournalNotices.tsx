import { LIBRARY_SLOT, SETTINGS_SLOT } from '@journal/storage';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { dismissSlotFaults, startApp, useAppStore } from '@/stores/appStore';
import { dismissDraftNotices, useDraftStore } from '@/stores/drafts/draftStore';
import { canDiscard } from '@/stores/journal/discardActions';
import { dismissRestoredNotice, useJournalStore } from '@/stores/journal/journalStore';

import UnreadDecisionsNotice from './UnreadDecisionsNotice';
import { useOrphanedLetters } from '../compose/useOrphanedLetters';

function subjectOf(slotName: string): 'settings' | 'library' | 'other' {
  if (slotName === SETTINGS_SLOT.name) return 'settings';
  return slotName === LIBRARY_SLOT.name ? 'library' : 'other';
}

/** What went wrong while loading, and what was mended. Draws nothing when all is well. */
export default function JournalNotices(): ReactNode {
  const { t } = useI18n();
  const faults = useJournalStore((state) => state.faults);
  const restored = useJournalStore((state) => state.restoredCount);
  const draftFaults = useDraftStore((state) => state.faults);
  const restoredDrafts = useDraftStore((state) => state.restoredCount);
  const slotFaults = useAppStore((state) => state.slotFaults);
  const orphaned = useOrphanedLetters();
  const unread = faults.filter(canDiscard).length;
  const newer = faults.filter(({ cause }) => cause === 'newer').length;
  const retry = { label: t('common.retry'), onPress: () => void startApp() };

  const slotMessages = slotFaults.map(({ name, cause }) =>
    t(cause === 'newer' ? 'shell.slotNewer' : 'shell.slotUnread', {
      what: t(`shell.slots.${subjectOf(name)}`),
    }),
  );
  const draftMessage = t(
    draftFaults.every((cause) => cause === 'newer') ? 'shell.draftsNewer' : 'shell.draftsUnread',
    {
      count: draftFaults.length,
    },
  );

  return (
    <>
      {/* Ahead of the offer to discard, which would erase them. */}
      {orphaned.map(({ cycleId }) => (
        <Banner
          key={cycleId}
          icon="document-text-outline"
          message={t('compose.unsealed.orphaned')}
          action={{
            label: t('compose.unsealed.read'),
            onPress: () => router.push(`/cycle/${cycleId}/draft`),
          }}
        />
      ))}
      {unread > 0 && <UnreadDecisionsNotice count={unread} />}
      {faults.some(({ id }) => id === '') && (
        <Banner icon="warning-outline" message={t('shell.unlisted')} action={retry} />
      )}
      {newer > 0 && <Banner icon="arrow-up-circle-outline" message={t('shell.newer', { count: newer })} />}
      {restored > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('shell.restored', { count: restored })}
          onDismiss={dismissRestoredNotice}
        />
      )}
      {(draftFaults.length > 0 || restoredDrafts > 0) && (
        <Banner
          icon="create-outline"
          message={
            draftFaults.length > 0 ? draftMessage : t('shell.draftsRestored', { count: restoredDrafts })
          }
          action={draftFaults.includes('unreadable') ? retry : undefined}
          onDismiss={dismissDraftNotices}
        />
      )}
      {slotFaults.length > 0 && (
        <Banner
          icon="warning-outline"
          message={[...new Set(slotMessages)].join(' ')}
          action={slotFaults.some(({ cause }) => cause === 'unreadable') ? retry : undefined}
          onDismiss={dismissSlotFaults}
        />
      )}
    </>
  );
}
