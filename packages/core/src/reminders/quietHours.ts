import { addDays, type Day, type TimeOfDay } from '../days';
import type { Settings } from '../settings';

type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

/** A time on the wall, wherever the user then is. */
export interface WallTime {
  day: Day;
  time: TimeOfDay;
}

export const MORNING: TimeOfDay = '09:00';

/** Quiet hours include their start but not their end, may wrap midnight, and are off when both are equal. */
export function outsideQuietHours({ day, time }: WallTime, { quietStart, quietEnd }: QuietHours): WallTime {
  const quiet =
    quietStart <= quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
  if (!quiet) return { day, time };
  return { day: time < quietEnd ? day : addDays(day, 1), time: quietEnd };
}

export function dueReminderAt(dueDate: Day, quietHours: QuietHours): WallTime {
  return outsideQuietHours({ day: dueDate, time: MORNING }, quietHours);
}
