import { reminderId, reminderTime, type TimedKind, type WallTime } from '@journal/core';

import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { useTimeStore } from '@/stores/clockStore';
import { useReminderStore } from '@/stores/surfaces/reminderStore';

/** The first that is still ahead. The plan is not rebuilt when one fires. */
export function useNextReminder(): WallTime | undefined {
  const now = reminderId({ day: useToday(), time: useTimeStore((state) => state.time) });
  return useReminderStore((state) => state.scheduled.find(({ id }) => id > now)?.fireAt);
}

/** "20:00", or "08:00 the next day" where quiet hours hold it back. */
export function useTimeInWords(): (kind: TimedKind) => string {
  const { t } = useI18n();
  const settings = useSettings();
  const today = useToday();
  return (kind) => {
    const { day, time } = reminderTime(kind, today, settings);
    return day === today ? time : t('reminders.nextDay', { time });
  };
}
