import { calendarChanges, momentIn } from '@journal/core';
import { Platform } from 'react-native';

import { applyLanguage } from '@/i18n';
import { systemCalendar } from '@/lib/calendar/systemCalendar';

import { device } from '../support/jestDevice';

function addCalendar(details) {
  const calendar = { id: `z-${device.calendars.length}`, allowsModifications: true, events: [], ...details };
  device.calendars.push(calendar);
  return calendar;
}

const title = 'Review day';
const DAYS = ['2019-06-01', '2027-02-05', '2037-01-03'];
const now = () => momentIn(device.zone, Date.parse('2027-01-06T11:00:00Z'));
const ours = () => device.calendars[2];

async function sync(knownId = null) {
  const calendar = await systemCalendar.open(now(), knownId);
  const { add, removeIds } = calendarChanges(DAYS, calendar.events, { title, onlyAdd: false });
  for (const day of add) await calendar.add({ day, title, decisionId: `due-${day}` });
  for (const id of removeIds) await calendar.remove(id);
  return { add, removeIds };
}

beforeEach(() => {
  applyLanguage('en');
  device.permissions.set('calendar', 'granted');
  addCalendar({ title: 'Work', source: { id: 'work', name: 'Exchange', type: 'exchange' } });
  const home = addCalendar({ title: 'Home', source: { id: 'cloud', name: 'iCloud', type: 'caldav' } });
  home.events.push({ id: 'theirs', day: '2027-02-05', title, allDay: true });
});

it.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'writes each day once in %s, and finds it again from another zone and language',
  async (zone) => {
    device.zone = zone;
    await sync();
    expect(ours().events).toMatchObject(DAYS.map((day) => ({ day, title, allDay: true })));

    device.zone = 'Asia/Tokyo';
    applyLanguage('zh-Hans');
    expect(await sync()).toEqual({ add: [], removeIds: [] });
    expect(device.calendars).toHaveLength(3);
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
  const copy = addCalendar({ title: ours().title, name: ours().name });
  copy.events.push({ id: 'twin', day: '2027-02-05', title, allDay: true });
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
  expect(device.calendars.map(({ events }) => events.length)).toEqual([0, 1]);
});

it("does not take a hidden calendar for an empty one, and keeps the user's own event in it", async () => {
  await sync();
  ours().events.push({ id: 'dentist', day: '2027-03-01', title: 'Dentist', allDay: true });
  ours().isVisible = false;
  expect((await systemCalendar.open(now(), null)).events).toBeNull();
  await systemCalendar.clear(now(), null, () => true);
  expect(ours().events).toMatchObject([{ title: 'Dentist' }]);
});
