import type { Decision } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoticeStack } from '@/components/ui';
import { useJournalStore } from '@/stores/journal/journalStore';
import { useReminderStore } from '@/stores/surfaces/reminderStore';

import BackupNotice from '../backup/BackupNotice';
import UnfinishedRestoreNotice from '../backup/UnfinishedRestoreNotice';
import NoCycleNotice from '../cycle/NoCycleNotice';
import WrongClockNotice from '../cycle/WrongClockNotice';
import ReminderNotices from '../reminders/ReminderNotices';
import JournalNotices from '../shell/JournalNotices';
import SyncNotice from '../sync/SyncNotice';

interface TodayNoticesProps {
  decisions: readonly Decision[];
  reviewDue: boolean;
}

/** One notice at a time: what puts the journal at risk, then what could miss a day, then what can wait. */
export default function TodayNotices({ decisions, reviewDue }: TodayNoticesProps): ReactNode {
  const denied = useReminderStore((state) => state.permission === 'denied');
  const partial = useJournalStore((state) => state.partial);
  return (
    <NoticeStack>
      {/* First, because it explains a decision whose photos arrived without it. */}
      <UnfinishedRestoreNotice onRestore={() => router.push('/settings/backup')} />
      <JournalNotices />
      <SyncNotice />
      <WrongClockNotice decisions={decisions} />
      <NoCycleNotice decisions={decisions} />
      {(decisions.length > 0 || denied) && <ReminderNotices />}
      {!partial && <BackupNotice reviewDue={reviewDue} />}
    </NoticeStack>
  );
}
