import type { AgendaItem } from './agenda';
import { LIMITS } from '../billing/limits';
import { addDays, type Day } from '../days';

/** An all-day event that this app made in the system's calendar, on this phone or another. */
export interface ReviewDayEvent {
  id: string;
  day: Day;
  title: string;
  /** In a shared calendar, a decision that was due that day when the event was made. Version 1.0.0 wrote none. */
  decisionId?: string;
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

/**
 * Tells this journal's events from another's in a shared calendar. The mark is a decision and not a device, so it
 * survives a restore, and two phones with one journal keep one event a day.
 */
export function belongsToJournal(
  { day, decisionId }: ReviewDayEvent,
  reviewDays: ReadonlySet<Day>,
  knowsDecision: (id: string) => boolean,
): boolean {
  return decisionId ? knowsDecision(decisionId) : reviewDays.has(day);
}

/** Compares with what the calendar really holds, so no stored id can go stale. A shared calendar's unmarked events are replaced. */
export function calendarChanges(
  days: readonly Day[],
  events: readonly ReviewDayEvent[],
  { title, onlyAdd, shared }: { title: string; onlyAdd: boolean; shared?: boolean },
): CalendarChanges {
  const missing = new Set(days);
  const removeIds: string[] = [];
  for (const event of events) {
    const outdated = event.title !== title || (shared && !event.decisionId);
    if (onlyAdd) missing.delete(event.day);
    else if (outdated || !missing.delete(event.day)) removeIds.push(event.id);
  }
  return { add: [...missing], removeIds };
}
