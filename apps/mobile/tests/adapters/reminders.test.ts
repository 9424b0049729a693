import { buildDecision } from '@journal/core/testing';
import { Platform } from 'react-native';

import { createReminders } from '@/lib/reminders/reminders';

import { launch, settle } from '../support/app';
import { appPresence, clock, reminders as wired } from '../support/fakeServices';

// The system's side of expo-notifications, with the trigger rules that each platform's source enforces.
const mockSystem = { requests: new Map(), permission: null, importance: 6, launchResponse: null };

jest.mock('expo-notifications', () => {
  const { OS } = require('react-native').Platform;
  return {
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    AndroidImportance: { NONE: 2, HIGH: 6 },
    setNotificationChannelAsync: async (id) => ({ id, importance: mockSystem.importance }),
    getPermissionsAsync: async () => mockSystem.permission,
    requestPermissionsAsync: async () => (mockSystem.permission = mockSystem.answer),
    scheduleNotificationAsync: async (request) => {
      if (OS === 'android' && request.trigger.type === 'calendar')
        throw new Error('Not supported on Android');
      mockSystem.requests.set(request.identifier, request);
      return request.identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void mockSystem.requests.delete(id),
    getAllScheduledNotificationsAsync: async () => [...mockSystem.requests.values()],
    setNotificationHandler: () => undefined,
    addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
    getLastNotificationResponse: () => mockSystem.launchResponse,
    clearLastNotificationResponse: () => (mockSystem.launchResponse = null),
  };
});

const WORDS = { title: 'Review day', body: 'Ready.' };
const onAndroid = Platform.OS === 'android';

beforeEach(() => {
  mockSystem.requests.clear();
  Object.assign(mockSystem, {
    permission: { status: 'granted', canAskAgain: true },
    answer: { status: 'granted', canAskAgain: true },
    importance: 6,
    launchResponse: null,
  });
});
afterEach(() => jest.restoreAllMocks());

test('after a move from Shanghai to Lisbon, the reminder is at 09:00 in Lisbon on the same day', async () => {
  const adapter = createReminders(clock);
  for (const method of ['schedule', 'cancel', 'pendingIds', 'permission'])
    jest.spyOn(wired, method).mockImplementation(adapter[method]);
  const triggers = () => [...mockSystem.requests.values()].map((request) => request.trigger);
  const expected = (instant) =>
    onAndroid
      ? { type: 'date', date: Date.parse(instant), channelId: 'review-days' }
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
  mockSystem.permission = { status: 'denied', canAskAgain: false };
  const adapter = createReminders(clock);
  expect(await adapter.schedule('c', { day: '2027-02-05', time: '09:00' }, 'due', WORDS)).toEqual({
    status: 'denied',
  });
  expect([await adapter.requestPermission(), await adapter.pendingIds()]).toEqual(['denied', []]);
});

test('"denied" before the first prompt still leads to the prompt', async () => {
  mockSystem.permission = { status: onAndroid ? 'denied' : 'undetermined', canAskAgain: true };
  const adapter = createReminders(clock);
  expect([await adapter.permission(), await adapter.requestPermission()]).toEqual([
    'undetermined',
    'granted',
  ]);
});

test('a first refusal counts as one, though Android would ask again, until it is undone in Settings', async () => {
  mockSystem.permission = { status: onAndroid ? 'denied' : 'undetermined', canAskAgain: true };
  mockSystem.answer = { status: 'denied', canAskAgain: onAndroid };
  const adapter = createReminders(clock);
  expect([await adapter.requestPermission(), await adapter.permission()]).toEqual(['denied', 'denied']);

  mockSystem.permission = { status: 'granted', canAskAgain: true };
  expect(await adapter.permission()).toBe('granted');
});

test('a channel that was switched off counts as a refusal on Android', async () => {
  mockSystem.importance = 2;
  expect(await createReminders(clock).permission()).toBe(onAndroid ? 'denied' : 'granted');
});

test('the tap that started the app is reported once', () => {
  mockSystem.launchResponse = { notification: { request: { content: { data: { cycleId: 'c1' } } } } };
  const taps = [];
  for (let start = 0; start < 2; start++) createReminders(clock).onTap((cycleId) => taps.push(cycleId));
  expect(taps).toEqual(['c1']);
});
