import { daysBetween, type Cycle, type CycleStatus, type Day } from '@journal/core';

import type { Words } from '@/i18n/useI18n';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<CycleStatus, Tone> = {
  scheduled: 'info',
  due: 'action',
  overdue: 'notice',
  reviewed: 'action',
};

/** "30 days left", "Due today" or "Waiting 12 days". */
export function waitInWords({ dueDate }: Cycle, today: Day, { t }: Words): string {
  const left = daysBetween(today, dueDate);
  if (left === 0) return t('common.dueToday');
  return left > 0 ? t('common.daysLeft', { count: left }) : t('common.waitingDays', { count: -left });
}

/** Names the year only where it is not this one. */
export function briefDay(day: Day, today: Day, words: Words): string {
  return words.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
}
