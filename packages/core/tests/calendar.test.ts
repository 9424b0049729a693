import { conceal } from '../src';
import { addMonths, decidedOn, dueOn, landingDay, markMonth, nearestReviewDays } from '../src/calendar';
import { buildDecision } from '../src/testing';

const on12th = { on: '2026-12-13' };
const journal = [
  buildDecision({ ...on12th, title: 'done', review: { on: '2027-02-03' } }),
  buildDecision({ ...on12th, title: 'plain' }),
  buildDecision({ ...on12th, title: 'weighty', importance: 'high', letter: { text: 'ZEBRA' } }),
  buildDecision({ on: '2026-12-01', title: 'last of December' }),
  buildDecision({ on: '2027-01-01', title: 'last of January', review: {} }),
  buildDecision({ on: '2027-01-06', title: 'February' }),
].map(conceal);

test('a month marks its own due days, and a late review stays on the day that it fell due', () => {
  expect(Object.fromEntries(markMonth(journal, '2027-01'))).toEqual({
    '2027-01-12': { waiting: 2, reviewed: 1, sealed: 1 },
    '2027-01-31': { waiting: 0, reviewed: 1, sealed: 0 },
  });
});

test('a day lists what still waits first, the important before the rest', () => {
  const titles = dueOn(journal, '2027-01-12').map(({ decision }) => decision.title);
  expect(titles).toEqual(['weighty', 'plain', 'done']);
});

test('the review days on either side include reviewed ones', () => {
  expect(nearestReviewDays(journal, '2027-01-12')).toEqual({ previous: '2026-12-31', next: '2027-01-31' });
  expect(nearestReviewDays(journal, '2027-02-05')).toEqual({ previous: '2027-01-31', next: null });
});

test('a decision is listed on the day that it was decided, not the day that it was written', () => {
  const late = buildDecision({ decidedOn: '2026-12-01' });
  expect(decidedOn([...journal, late], '2026-12-01')).toEqual([late, journal[3]]);
  expect(decidedOn([late], '2027-01-06')).toEqual([]);
});

test('a month opens on today, else on its first due day, else on the 1st', () => {
  const days = ['2027-01', '2027-02', '2027-03'].map((month) => landingDay(journal, month, '2027-01-06'));
  expect(days).toEqual(['2027-01-06', '2027-02-05', '2027-03-01']);
});

test('months turn over the year in both directions', () => {
  expect([addMonths('2027-01', -1), addMonths('2026-12', 14)]).toEqual(['2026-12', '2028-02']);
});
