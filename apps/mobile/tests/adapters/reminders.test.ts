import { buildDecision } from '@journal/core/testing';
import { Platform } from 'react-native';

import { createReminders } from '@/lib/reminders/reminders';

import { launch, settle } from '../support/app';
import { appPresence, clock, reminders as wired } from '../support/fakeServices';
import { device, host } from '../support/jestDevice';

const WORDS = { title: 'Review day', body: 'Ready.' };
const onAndroid = Platform.OS === 'android';

beforeEach(() => {
  device.permissions.set('notifications', 'granted');
  jest.spyOn(host, 'now').mockImplementation(() => Date.parse(clock.now().instant));
});
afterEach(() => jest.restoreAllMocks());

test('after a move from Shanghai to Lisbon, the reminder is at 09:00 in Lisbon on the same day', async () => {
  const adapter = createReminders(clock);
  for (const method of ['schedule', 'cancel', 'pendingIds', 'permission'])
    jest.spyOn(wired, method).mockImplementation(adapter[method]);
  const triggers = () => [...device.notifications.values()].map((request) => request.trigger);
  const expected = (instant) =>
    onAndroid
      ? { type: 'date', timestamp: Date.parse(instant), channelId: 'review-days' }
      : { type: 'calendar', year: 2027, month: 2, day: 5, hour: 9, minute: 0, repeats: false };

  clock.set('2027-01-06', '12:00', 'Asia/Shanghai');
  await launch({ decisions: [buildDecision()] });
  expect(triggers()).toEqual([expected('2027-02-05T01:00:00Z')]);

  clock.travel('Europe/Lisbon');
  appPresence.become('active');
  await settle();
  expect(triggers()).toEqual([expected('2027-02-05T09:00:00Z')]);
});

test('a refusal schedules nothing and says so', async () => {
  device.permissions.set('notifications', 'denied');
  const adapter = createReminders(clock);
  expect(await adapter.schedule('c', { day: '2027-02-05', time: '09:00' }, 'due', WORDS)).toEqual({
    status: 'denied',
  });
  expect([await adapter.requestPermission(), await adapter.pendingIds()]).toEqual(['denied', []]);
});

test('"denied" before the first prompt still leads to the prompt', async () => {
  device.permissions.clear();
  const adapter = createReminders(clock);
  expect([await adapter.permission(), await adapter.requestPermission()]).toEqual([
    'undetermined',
    'granted',
  ]);
});

test('a first refusal counts as one, though Android would ask again, until it is undone in Settings', async () => {
  device.permissions.clear();
  device.allowsPermissions = false;
  const adapter = createReminders(clock);
  expect([await adapter.requestPermission(), await adapter.permission()]).toEqual(['denied', 'denied']);

  device.permissions.set('notifications', 'granted');
  expect(await adapter.permission()).toBe('granted');
});

test('a channel that was switched off counts as a refusal on Android', async () => {
  device.channels.set('review-days', { importance: 2 });
  expect(await createReminders(clock).permission()).toBe(onAndroid ? 'denied' : 'granted');
});

test('the tap that started the app is reported once', () => {
  device.tapped = { identifier: 'due', content: { data: { cycleId: 'c1' } }, trigger: null };
  const taps = [];
  for (let start = 0; start < 2; start++) createReminders(clock).onTap((cycleId) => taps.push(cycleId));
  expect(taps).toEqual(['c1']);
});
