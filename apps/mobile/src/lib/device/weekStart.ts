import { getCalendars, Weekday } from 'expo-localization';

/** The device's first day of the week, from 0 for Sunday. */
export function weekStart(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
