import * as fc from 'fast-check';

import {
  addDays,
  DEFAULT_SETTINGS,
  dueReminderAt,
  outsideQuietHours,
  planReminders,
  PLANS,
  reminderId,
} from '../src';
import { anyDay, anyTime, anyZone } from './arbitraries';
import { ManualClock } from '../src/testing';

const item = (dueDate, changes = {}) => ({
  cycleId: `cycle-${dueDate}`,
  dueDate,
  importance: 'normal',
  letter: 'none',
  ...changes,
});

function plan(agenda, { tier = 'basic', now = new ManualClock().now(), ...settings } = {}) {
  return planReminders(agenda, now, { ...DEFAULT_SETTINGS, ...settings }, PLANS[tier]);
}
const summary = (reminders) => reminders.map(({ fireAt, kind }) => `${fireAt.day} ${fireAt.time} ${kind}`);

test.each([
  ['22:00', '08:00', '2027-02-05', '09:00'],
  ['22:00', '10:00', '2027-02-05', '10:00'],
  ['22:00', '09:00', '2027-02-05', '09:00'],
  ['09:00', '13:00', '2027-02-05', '13:00'],
  ['09:00', '09:00', '2027-02-05', '09:00'],
  ['08:00', '07:00', '2027-02-06', '07:00'],
])('quiet hours of %s to %s put the reminder on %s at %s', (quietStart, quietEnd, day, time) => {
  expect(dueReminderAt('2027-02-05', { quietStart, quietEnd })).toEqual({ day, time });
});

test('Basic gets one reminder, and Pro three more', () => {
  const agenda = [item('2027-02-05', { importance: 'high' })];
  expect(summary(plan(agenda))).toEqual(['2027-02-05 09:00 due']);
  expect(summary(plan(agenda, { tier: 'pro' }))).toEqual([
    '2027-02-02 09:00 before',
    '2027-02-05 09:00 due',
    '2027-02-05 14:00 important',
    '2027-02-05 20:00 follow-up',
  ]);
  expect(
    plan(agenda, { tier: 'pro', preDueReminderDays: 0, followUp: false, importanceBoost: false }),
  ).toHaveLength(1);
});

test('past times are dropped, but a follow-up that quiet hours pushed into this morning is not', () => {
  const now = new ManualClock('2027-02-06', '06:00').now();
  expect(summary(plan([item('2027-02-05')], { tier: 'pro', now, quietStart: '19:00' }))).toEqual([
    '2027-02-06 08:00 follow-up',
  ]);
});

describe('a missed review', () => {
  const only = { tier: 'pro', missedReminder: true, followUp: false, preDueReminderDays: 0 };
  const planOn = (day, time, changes) =>
    summary(plan([item('2027-02-05')], { ...only, now: new ManualClock(day, time).now(), ...changes }));

  test('is recalled 3 and 10 days after its day, then never', () => {
    expect(planOn('2027-02-05', '12:00')).toEqual(['2027-02-08 09:00 missed', '2027-02-15 09:00 missed']);
    expect(planOn('2027-02-15', '08:59')).toEqual(['2027-02-15 09:00 missed']);
    expect(planOn('2027-02-15', '09:00')).toEqual([]);
  });

  test('waits for the end of quiet hours, also into the next day', () => {
    const quiet = { quietStart: '08:00', quietEnd: '07:00' };
    expect(planOn('2027-02-16', '06:00', quiet)).toEqual(['2027-02-16 07:00 missed']);
  });

  test('is not recalled on Basic, or unless switched on', () => {
    expect(planOn('2027-02-05', '12:00', { tier: 'basic' })).toEqual([]);
    expect(planOn('2027-02-05', '12:00', { missedReminder: DEFAULT_SETTINGS.missedReminder })).toEqual([]);
  });
});

test('reminders for one instant become one', () => {
  const [, shared] = plan([item('2027-02-02'), item('2027-02-05')], { tier: 'pro', followUp: false });
  expect(shared).toMatchObject({ kind: 'due', cycleIds: ['cycle-2027-02-02', 'cycle-2027-02-05'] });
});

test('past 60, the last falls on the first day left out and asks to open the app', () => {
  const reminders = plan(Array.from({ length: 100 }, (_, index) => item(addDays('2027-02-01', index))));
  expect(reminders).toHaveLength(60);
  expect(summary(reminders.slice(58))).toEqual(['2027-03-31 09:00 due', '2027-04-01 09:00 more']);
});

test('any plan is short, ahead, outside quiet hours, and covers every due day up to its end', async () => {
  const inputs = fc.record({
    zone: anyZone,
    day: anyDay,
    time: anyTime,
    offsets: fc.array(fc.integer({ min: -15, max: 400 }), { maxLength: 200, size: 'max' }),
    tier: fc.constantFrom('basic', 'pro'),
    quietStart: anyTime,
    quietEnd: anyTime,
    preDueReminderDays: fc.nat(30),
    missedReminder: fc.boolean(),
  });
  await fc.assert(
    fc.property(inputs, ({ zone, day, time, offsets, ...settings }) => {
      const now = new ManualClock(day, time, zone).now();
      const agenda = offsets
        .sort((a, b) => a - b)
        .map((offset, index) =>
          item(addDays(day, offset), { cycleId: `c${index}`, importance: index % 3 ? 'normal' : 'high' }),
        );
      const reminders = plan(agenda, { now, ...settings });
      const ids = reminders.map((reminder) => reminder.id);

      expect(ids.length).toBeLessThanOrEqual(60);
      expect(ids).toEqual([...new Set(ids)].sort());
      expect(ids.filter((id) => id <= reminderId(now))).toEqual([]);
      for (const { fireAt } of reminders) expect(outsideQuietHours(fireAt, settings)).toEqual(fireAt);

      const end = reminders.find((reminder) => reminder.kind === 'more')?.id ?? 'z';
      for (const { cycleId, dueDate } of agenda) {
        const id = reminderId(dueReminderAt(dueDate, settings));
        if (id > reminderId(now) && id < end) expect(reminders[ids.indexOf(id)].cycleIds).toContain(cycleId);
      }
    }),
  );
});
