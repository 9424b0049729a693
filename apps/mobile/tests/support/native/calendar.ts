import { randomUUID } from 'node:crypto';

import { epochMsAt, momentIn } from '@journal/core';

import type { CalendarEvent, Fields, Host, StandIns, SystemCalendar } from './device';
import { assertGranted, permissionOf, requestPermission } from './permissions';
import { SharedObject } from './sharedObject';

interface NewEvent extends Fields {
  startDate: string;
  endDate: string;
  timeZone?: string;
}

const DAY_MS = 86_400_000;
/** EventKit cuts a longer search short. */
const LONGEST_APPLE_SEARCH_MS = 4 * 365 * DAY_MS;

/** Gives a native object a property for each of these fields of its record. */
function showFields(Class: { prototype: { record: Fields } }, ...names: string[]): void {
  for (const name of names) {
    Object.defineProperty(Class.prototype, name, {
      configurable: true,
      get(this: { record: Fields }) {
        return this.record[name];
      },
    });
  }
}

/** expo-calendar, for all-day events. They float in local time on iOS, and lie between UTC midnights on Android. */
export function calendar(host: Host): StandIns {
  const { device } = host;
  const onApple = device.platform === 'ios';
  const startOf = ({ day }: CalendarEvent): number => epochMsAt(onApple ? device.zone : 'UTC', day, '00:00');
  const assertAccess = (): void => assertGranted(device, 'calendar');

  class ExpoCalendarEvent extends SharedObject {
    constructor(
      readonly record: CalendarEvent,
      private readonly owner: SystemCalendar,
    ) {
      super();
    }
    get startDate(): string {
      return new Date(startOf(this.record)).toISOString();
    }
    get url(): unknown {
      return onApple ? this.record.url : undefined;
    }
    async delete(): Promise<void> {
      assertAccess();
      this.owner.events = this.owner.events.filter((event) => event !== this.record);
    }
  }
  showFields(ExpoCalendarEvent, 'id', 'title', 'allDay');

  class ExpoCalendar extends SharedObject {
    constructor(readonly record: SystemCalendar) {
      super();
    }
    async createEvent({ startDate, endDate, timeZone, ...fields }: NewEvent): Promise<ExpoCalendarEvent> {
      assertAccess();
      const [start, end] = [Date.parse(startDate), Date.parse(endDate)];
      if (!onApple && (timeZone !== 'UTC' || end - start !== DAY_MS))
        throw new Error('An all-day event must span a UTC day');
      const event = { ...fields, id: randomUUID(), day: momentIn(timeZone ?? device.zone, start).day };
      this.record.events.push(event);
      return new ExpoCalendarEvent(event, this.record);
    }
    async listEvents(startDate: string, endDate: string): Promise<ExpoCalendarEvent[]> {
      assertAccess();
      if (this.record.isVisible === false) return [];
      const from = Date.parse(startDate);
      const to = Math.min(Date.parse(endDate), onApple ? from + LONGEST_APPLE_SEARCH_MS : Infinity);
      return this.record.events
        .filter((event) => startOf(event) <= to && startOf(event) + DAY_MS > from)
        .map((event) => new ExpoCalendarEvent(event, this.record));
    }
    async update(changes: Fields): Promise<void> {
      assertAccess();
      Object.assign(this.record, changes);
    }
    async delete(): Promise<void> {
      assertAccess();
      device.calendars.splice(device.calendars.indexOf(this.record), 1);
    }
  }
  showFields(ExpoCalendar, 'id', 'title', 'name', 'source', 'allowsModifications', 'isVisible');

  return {
    CalendarNext: {
      ExpoCalendar,
      ExpoCalendarEvent,
      ExpoCalendarAttendee: class extends SharedObject {},
      ExpoCalendarReminder: class extends SharedObject {},
      getCalendarPermissions: async () => permissionOf(device, 'calendar'),
      requestCalendarPermissions: async () => requestPermission(host, 'calendar'),
      async getCalendars(type?: string) {
        assertAccess();
        if (onApple && type !== 'event') throw new Error('This would need access to Reminders');
        return device.calendars.map((record) => new ExpoCalendar(record));
      },
      async createCalendar(details: Fields) {
        assertAccess();
        const source = details.source ?? { id: details.sourceId };
        const record = { ...details, source, id: randomUUID(), allowsModifications: true, events: [] };
        device.calendars.push(record);
        return new ExpoCalendar(record);
      },
    },
  };
}
