import type { AgendaItem } from './agenda';
import { LIMITS } from '../billing/limits';
import { addDays, type Day } from '../days';

/** One of our own all-day events in the system's calendar. */
export interface ReviewDayEvent {
  id: string;
  day: Day;
  title: string;
}

interface CalendarChanges {
  add: Day[];
  removeIds: string[];
}

/** The days in which our events are looked for. One outside them could not be found again, so none is made. */
export function calendarSpan(today: Day): { first: Day; last: Day } {
  const reach = LIMITS.cycleDays + 7;
  return { first: addDays(today, -reach), last: addDays(today, reach) };
}

/** Reviews that share a day share an event: with no titles, two would look like a mistake. */
export function reviewDaysOf(agenda: readonly AgendaItem[], today: Day): Day[] {
  const { first, last } = calendarSpan(today);
  return [...new Set(agenda.map(({ dueDate }) => dueDate))].filter((day) => day >= first && day <= last);
}

/** Compares with what the calendar really holds, so no stored id can go stale. */
export function calendarChanges(
  days: readonly Day[],
  events: readonly ReviewDayEvent[],
  { title, onlyAdd }: { title: string; onlyAdd: boolean },
): CalendarChanges {
  const missing = new Set(days);
  const removeIds: string[] = [];
  for (const event of events) {
    if (onlyAdd) missing.delete(event.day);
    else if (event.title !== title || !missing.delete(event.day)) removeIds.push(event.id);
  }
  return { add: [...missing], removeIds };
}
