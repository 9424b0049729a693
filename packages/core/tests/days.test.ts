import * as fc from 'fast-check';

import { addDays, daysBetween, epochMsAt, momentIn } from '../src';
import { anyDay, anyTime, anyZone, ZONES } from './arbitraries';

test.each([
  ['2027-01-06', 30, '2027-02-05'],
  ['2027-01-06', 90, '2027-04-06'],
  ['2027-01-06', 365, '2028-01-06'],
  ['2027-01-31', 30, '2027-03-02'],
  ['2027-03-01', 365, '2028-02-29'],
])('%s plus %i days is %s', (start, length, due) => {
  expect(addDays(start, length)).toBe(due);
});

test('30 days from just after midnight in New York keep their date across the end of daylight saving', () => {
  const { day } = momentIn('America/New_York', Date.parse('2027-10-20T04:30:00Z'));
  expect(addDays(day, 30)).toBe('2027-11-19');
});

test('adding days agrees with the calendar, and counting undoes it', async () => {
  await fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 3650 }), (start, length) => {
      const [year, month, day] = start.split('-').map(Number);
      const due = addDays(start, length);
      expect(due).toBe(new Date(Date.UTC(year, month - 1, day + length)).toISOString().slice(0, 10));
      expect(daysBetween(start, due)).toBe(length);
    }),
  );
});

test('a wall time maps to an instant on the same day that shows it, or just after a skipped hour', async () => {
  await fc.assert(
    fc.property(anyZone, anyDay, anyTime, (zone, day, time) => {
      const shown = momentIn(zone, epochMsAt(zone, day, time));
      expect(shown.day).toBe(day);
      expect(shown.time >= time).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test.each(ZONES)('09:00 is 09:00 on every day of a leap year in %s', (zone) => {
  const days = Array.from({ length: 366 }, (_, offset) => addDays('2028-01-01', offset));
  expect(days.map((day) => momentIn(zone, epochMsAt(zone, day, '09:00')))).toMatchObject(
    days.map((day) => ({ day, time: '09:00' })),
  );
});

test('a skipped time moves forward, and a repeated one takes its first turn', () => {
  expect(momentIn('Europe/Berlin', epochMsAt('Europe/Berlin', '2027-03-28', '02:30')).time).toBe('03:30');
  expect(epochMsAt('Europe/Berlin', '2027-10-31', '02:30')).toBe(Date.parse('2027-10-31T00:30:00Z'));
});
