import {
  addDays,
  calendarSpan,
  epochMsAt,
  LANGUAGES,
  momentIn,
  type Day,
  type Moment,
  type ReviewDayEvent,
} from '@journal/core';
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

import { createOwnCalendar, findOwnCalendars } from './ownCalendars';
import type { SystemCalendar } from './systemCalendarPort';

// EventKit cuts a search short at four years, without saying so.
const SEARCH_DAYS = 1400;
const HALF_DAY_MS = 43_200_000;
// Android's side of the library takes this field, though its types leave it out.
const VISIBLE = { isVisible: true } as Partial<ModifiableCalendarProperties>;

// Android's calendar is local to the phone, and its events have no URL.
const SHARED = Platform.OS === 'ios';
// An event's URL opens the app's Calendar tab, and marks the event with a decision's id.
const EVENT_URL = 'decisionjournal:///calendar?decision=';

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
function appEventsAmong(events: ExpoCalendarEvent[]): ExpoCalendarEvent[] {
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

function toReviewDayEvent(event: ExpoCalendarEvent, now: Moment): ReviewDayEvent {
  const { id, title, url } = event;
  const decisionId = url?.startsWith(EVENT_URL) ? url.slice(EVENT_URL.length) : undefined;
  return { id, title, day: dayOf(event, now), decisionId };
}

const isHidden = ({ isVisible }: ExpoCalendar): boolean => isVisible === false;

export const systemCalendar: SystemCalendar = {
  available: true,
  shared: SHARED,
  hasAccess: async () => (await getCalendarPermissions()).granted,
  requestAccess: async () => (await requestCalendarPermissions()).granted,

  async open(now, knownId) {
    const found = await findOwnCalendars(knownId);
    const calendar = found[0] ?? (await createOwnCalendar());
    const appEvents = new Map(
      appEventsAmong(await eventsIn(found, now.day)).map((event) => [event.id, event]),
    );
    const events = [...appEvents.values()].map((event) => toReviewDayEvent(event, now));
    return {
      id: calendar.id,
      events: found.some(isHidden) ? null : events,
      async add({ day, title, decisionId }) {
        await calendar.createEvent({
          title,
          allDay: true,
          availability: Availability.FREE,
          ...timesOf(day, now),
          ...(SHARED && decisionId && { url: EVENT_URL + decisionId }),
        });
      },
      remove: async (eventId) => appEvents.get(eventId)?.delete(),
    };
  },

  async clear(now, knownId, isOwn) {
    for (const calendar of await findOwnCalendars(knownId)) {
      if (isHidden(calendar)) await calendar.update(VISIBLE);
      const events = await eventsIn([calendar], now.day);
      const own = appEventsAmong(events).filter((event) => isOwn(toReviewDayEvent(event, now)));
      if (own.length === events.length) await calendar.delete();
      else for (const event of own) await event.delete();
    }
  },
};
