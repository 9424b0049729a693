import { addDays, calendarSpan, epochMsAt, LANGUAGES, momentIn, type Day, type Moment } from '@journal/core';
import {
  Availability,
  getCalendarPermissions,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type ModifiableCalendarProperties,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { createOwnCalendar, findOwnCalendars } from './systemCalendarHome';
import type { SystemCalendar } from './systemCalendarPort';

// EventKit cuts a search short at four years, without saying so.
const SEARCH_DAYS = 1400;
const HALF_DAY_MS = 43_200_000;
// Android's side of the library takes this field, though its types leave it out.
const SHOWN = { isVisible: true } as Partial<ModifiableCalendarProperties>;

async function eventsIn(calendars: ExpoCalendar[], today: Day): Promise<ExpoCalendarEvent[]> {
  const { first, last } = calendarSpan(today);
  const byId = new Map<string, ExpoCalendarEvent>();
  for (const calendar of calendars) {
    for (let from = addDays(first, -1); from <= last; from = addDays(from, SEARCH_DAYS)) {
      const events = await calendar.listEvents(new Date(from), new Date(addDays(from, SEARCH_DAYS)));
      for (const event of events) byId.set(event.id, event);
    }
  }
  return [...byId.values()];
}

/** The user can add to our calendar too, and their events are left alone. */
function oursAmong(events: ExpoCalendarEvent[]): ExpoCalendarEvent[] {
  const titles: string[] = LANGUAGES.map((lng) => t('systemCalendar.event', { lng }));
  return events.filter(({ allDay, title }) => allDay && titles.includes(title));
}

/** An all-day event runs between UTC midnights on Android, and floats in local time on iOS. */
function timesOf(day: Day, { zone }: Moment): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === 'android') {
    return { startDate: new Date(day), endDate: new Date(addDays(day, 1)), timeZone: 'UTC' };
  }
  const noon = new Date(epochMsAt(zone, day, '12:00'));
  return { startDate: noon, endDate: noon };
}

function dayOf({ startDate }: ExpoCalendarEvent, { zone }: Moment): Day {
  return momentIn(Platform.OS === 'android' ? 'UTC' : zone, new Date(startDate).getTime() + HALF_DAY_MS).day;
}

const isHidden = ({ isVisible }: ExpoCalendar): boolean => isVisible === false;

export const systemCalendar: SystemCalendar = {
  available: true,
  hasAccess: async () => (await getCalendarPermissions()).granted,
  requestAccess: async () => (await requestCalendarPermissions()).granted,

  async open(now, knownId) {
    const found = await findOwnCalendars(knownId);
    const home = found[0] ?? (await createOwnCalendar());
    const ours = new Map(oursAmong(await eventsIn(found, now.day)).map((event) => [event.id, event]));
    const events = [...ours].map(([id, event]) => ({ id, day: dayOf(event, now), title: event.title }));
    return {
      id: home.id,
      events: found.some(isHidden) ? null : events,
      async add(day, title) {
        await home.createEvent({
          title,
          allDay: true,
          availability: Availability.FREE,
          ...timesOf(day, now),
        });
      },
      remove: async (eventId) => ours.get(eventId)?.delete(),
    };
  },

  async clear(now, knownId) {
    for (const calendar of await findOwnCalendars(knownId)) {
      if (isHidden(calendar)) await calendar.update(SHOWN);
      const events = await eventsIn([calendar], now.day);
      const ours = oursAmong(events);
      if (ours.length === events.length) await calendar.delete();
      else for (const event of ours) await event.delete();
    }
  },
};
