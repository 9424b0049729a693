import { calendarChanges, epochMsAt, momentIn } from '@journal/core';
import { Platform } from 'react-native';

import { applyLanguage } from '@/i18n';
import { systemCalendar } from '@/lib/calendar/systemCalendar';

const FOUR_YEARS_MS = 4 * 365 * 86_400_000;
const system = { calendars: [], zone: 'UTC', lastId: 0 };

/** A calendar as EventKit or Android's provider keeps it, behind expo-calendar's objects. */
function mockCalendar(details) {
  const calendar = { allowsModifications: true, ...details, id: `calendar-${++system.lastId}`, events: [] };
  system.calendars.push(calendar);
  return Object.assign(calendar, {
    async createEvent({ startDate, endDate, timeZone, ...fields }) {
      if (Platform.OS === 'android' && (timeZone !== 'UTC' || endDate - startDate !== 86_400_000)) {
        throw new Error('An all-day event must span a UTC day');
      }
      const event = { ...fields, id: `event-${++system.lastId}` };
      event.day = momentIn(timeZone ?? system.zone, startDate.getTime()).day;
      event.delete = async () => void calendar.events.splice(calendar.events.indexOf(event), 1);
      calendar.events.push(event);
    },
    async listEvents(from, to) {
      if (calendar.isVisible === false) return [];
      const end = Platform.OS === 'ios' ? Math.min(to, from.getTime() + FOUR_YEARS_MS) : to;
      const startOf = ({ day }) => epochMsAt(Platform.OS === 'ios' ? system.zone : 'UTC', day, '00:00');
      return calendar.events
        .filter((event) => startOf(event) <= end && startOf(event) + 86_400_000 > from)
        .map((event) => ({ ...event, startDate: new Date(startOf(event)).toISOString() }));
    },
    update: async (changes) => void Object.assign(calendar, changes),
    delete: async () => void system.calendars.splice(system.calendars.indexOf(calendar), 1),
  });
}
const mockCalendars = () => [...system.calendars];

jest.mock('expo-calendar', () => ({
  Availability: { FREE: 'free' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  async getCalendars(type) {
    if (type !== 'event') throw new Error('This would need access to Reminders');
    return mockCalendars();
  },
  createCalendar: async (details) => mockCalendar({ source: { id: details.sourceId }, ...details }),
}));

const title = 'Review day';
const DAYS = ['2019-06-01', '2027-02-05', '2037-01-03'];
const now = () => momentIn(system.zone, Date.parse('2027-01-06T11:00:00Z'));
const ours = () => system.calendars[2];

async function sync(knownId = null) {
  const calendar = await systemCalendar.open(now(), knownId);
  const { add, removeIds } = calendarChanges(DAYS, calendar.events, { title, onlyAdd: false });
  for (const day of add) await calendar.add({ day, title, decisionId: `due-${day}` });
  for (const id of removeIds) await calendar.remove(id);
  return { add, removeIds };
}

beforeEach(() => {
  applyLanguage('en');
  Object.assign(system, { calendars: [], zone: 'UTC' });
  mockCalendar({ title: 'Work', source: { id: 'work', name: 'Exchange', type: 'exchange' } });
  const home = mockCalendar({ title: 'Home', source: { id: 'cloud', name: 'iCloud', type: 'caldav' } });
  home.events.push({ id: 'theirs', day: '2027-02-05', title, allDay: true });
});

it.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'writes each day once in %s, and finds it again from another zone and language',
  async (zone) => {
    system.zone = zone;
    await sync();
    expect(ours().events).toMatchObject(DAYS.map((day) => ({ day, title, allDay: true })));

    system.zone = 'Asia/Tokyo';
    applyLanguage('zh-Hans');
    expect(await sync()).toEqual({ add: [], removeIds: [] });
    expect(system.calendars).toHaveLength(3);
  },
);

it('keeps its calendar out of a work account, and finds it after a rename', async () => {
  await sync();
  expect(ours().source).toMatchObject(Platform.OS === 'ios' ? { id: 'cloud' } : { isLocalAccount: true });
  ours().title = 'Looking back';
  expect((await sync(ours().id)).add).toEqual([]);
});

it('removes the duplicates that a second copy of its calendar brings', async () => {
  await sync();
  const copy = mockCalendar({ title: ours().title, name: ours().name });
  const [day, next] = [new Date('2027-02-05'), new Date('2027-02-06')];
  await copy.createEvent({ title, allDay: true, startDate: day, endDate: next, timeZone: 'UTC' });
  await sync();
  expect([...ours().events, ...copy.events]).toHaveLength(DAYS.length);
});

it("marks events with a decision only on iOS, and keeps a calendar that holds another journal's", async () => {
  await sync();
  const { events } = await systemCalendar.open(now(), null);
  const shared = Platform.OS === 'ios';
  expect(systemCalendar.shared).toBe(shared);
  expect(events.map(({ decisionId }) => decisionId)).toEqual(
    DAYS.map((day) => (shared ? `due-${day}` : undefined)),
  );

  await systemCalendar.clear(now(), null, ({ day }) => day !== '2027-02-05');
  expect(ours().events).toMatchObject([{ day: '2027-02-05' }]);
});

it('takes its calendar away, and touches no other', async () => {
  await sync();
  await systemCalendar.clear(now(), null, () => true);
  expect(system.calendars.map(({ events }) => events.length)).toEqual([0, 1]);
});

it("does not take a hidden calendar for an empty one, and keeps the user's own event in it", async () => {
  await sync();
  ours().events.push({ id: 'dentist', day: '2027-03-01', title: 'Dentist', allDay: true });
  ours().isVisible = false;
  expect((await systemCalendar.open(now(), null)).events).toBeNull();
  await systemCalendar.clear(now(), null, () => true);
  expect(ours().events).toMatchObject([{ title: 'Dentist' }]);
});
