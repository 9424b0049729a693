import { countLongUncopied } from '@journal/backup/coverage';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { dismissBackupOffer, useBackupStore } from '@/stores/backup/backupStore';

import { useCopies } from './useCopies';

interface BackupNoticeProps {
  /** While a review is due, the offer waits: nothing stands between the user and a letter. */
  reviewDue: boolean;
}

/** For Today: sealed letters that have long had no copy. */
export default function BackupNotice({ reviewDue }: BackupNoticeProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const decisions = useDecisions();
  const copies = useCopies();
  const history = useBackupStore((state) => state.history);
  const count = useMemo(
    () => (history && !reviewDue ? countLongUncopied(decisions, copies, today, history.dismissedOn) : 0),
    [decisions, copies, today, history, reviewDue],
  );

  if (count === 0) return null;

  return (
    <Banner
      tone="info"
      icon="archive-outline"
      message={t('backup.uncopied', { count })}
      action={{ label: t('backup.save'), onPress: () => router.push('/settings/backup') }}
      onDismiss={() => void dismissBackupOffer()}
    />
  );
}
