import * as fc from 'fast-check';

import { addDays, cycleEntries, dueQueue, groupToday } from '../src';
import { buildDecision, generateJournal } from '../src/testing';

const TODAY = '2027-01-06';
const dueIn = (days, story = {}) =>
  buildDecision({ title: `${days}`, on: addDays(TODAY, days - 200), cycleDays: 200, ...story });
const titles = (entries) => entries.map(({ decision }) => decision.title);
const letter = { text: 'Hello' };

test('only a letter makes today’s review ready to open, and an overdue one stays overdue', () => {
  const groups = groupToday(
    [
      dueIn(1, { letter }),
      dueIn(0, { title: 'sealed', letter }),
      dueIn(0, { title: 'opened', letter, opened: true, importance: 'high' }),
      dueIn(0, { title: 'no letter' }),
      dueIn(0, { title: 'reviewed', letter, review: {} }),
      dueIn(-1, { letter }),
      dueIn(-12),
    ],
    TODAY,
  );
  expect(titles(groups.ready)).toEqual(['opened', 'sealed']);
  expect(titles(groups.overdue)).toEqual(['-12', '-1']);
  expect(titles(groups.upcoming)).toEqual(['no letter', '1']);
  expect(groups.due).toHaveLength(5);
  expect(groups.later).toBeNull();
});

test('Upcoming includes day 30, and the rest is counted with its nearest day', () => {
  const { upcoming, later } = groupToday([dueIn(90), dueIn(31), dueIn(30)], TODAY);
  expect(titles(upcoming)).toEqual(['30']);
  expect(later).toMatchObject({ count: 2, first: { cycle: { dueDate: '2027-02-06' } } });
});

test('every unreviewed cycle is in exactly one place, and what is due is the batch queue', async () => {
  const decisions = generateJournal(300, TODAY);
  const waiting = cycleEntries(decisions, (cycle) => !cycle.review).length;
  await fc.assert(
    fc.property(fc.integer({ min: -900, max: 1100 }), (shift) => {
      const day = addDays(TODAY, shift);
      const { ready, overdue, upcoming, due, later } = groupToday(decisions, day);
      const listed = [...ready, ...overdue, ...upcoming].map(({ cycle }) => cycle.id);
      expect(new Set(listed).size).toBe(listed.length);
      expect(listed.length + (later?.count ?? 0)).toBe(waiting);
      expect(due.map(({ cycle }) => cycle.id)).toEqual(dueQueue(decisions, day).map(({ cycle }) => cycle.id));
    }),
    { seed: 3 },
  );
});
