import type { Decision } from '@journal/core';
import type { ReactNode } from 'react';

import { NoticeStack } from '@/components/ui';
import { useReminderStore } from '@/stores/surfaces/reminderStore';

import WrongClockNotice from '../cycle/WrongClockNotice';
import ReminderNotices from '../reminders/ReminderNotices';
import JournalNotices from '../shell/JournalNotices';
import SyncNotice from '../sync/SyncNotice';

interface TodayNoticesProps {
  decisions: readonly Decision[];
}

/** One notice at a time: what puts the journal at risk, then what could miss a day, then what can wait. */
export default function TodayNotices({ decisions }: TodayNoticesProps): ReactNode {
  const denied = useReminderStore((state) => state.permission === 'denied');
  return (
    <NoticeStack>
      <JournalNotices />
      <SyncNotice />
      <WrongClockNotice decisions={decisions} />
      {(decisions.length > 0 || denied) && <ReminderNotices />}
    </NoticeStack>
  );
}
