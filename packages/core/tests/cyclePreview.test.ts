import { previewCycle, readDayCount, timelineOf, waitedShare } from '../src';
import { buildDecision } from '../src/testing';

test.each([
  ['45', 45],
  [' 007 ', 7],
  ['3,650', 3650],
  ['４５', 45],
  ['', NaN],
  ['abc', NaN],
  ['1.5', NaN],
  ['1,5', NaN],
  ['-3', NaN],
  ['1e2', NaN],
  ['0x10', NaN],
])('reads the typed length %j as %d', (typed, days) => {
  expect(readDayCount(typed)).toBe(days);
});

test('a preview counts the other reviews on its day, and never the cycle being changed', () => {
  const decisions = [buildDecision(), buildDecision()];
  const [cycle] = decisions[0].cycles;
  expect(previewCycle(30, decisions, '2027-01-06')).toEqual({
    dueDate: '2027-02-05',
    passed: false,
    otherReviews: 2,
  });
  expect(previewCycle(30, decisions, '2027-01-20', cycle)).toEqual({
    dueDate: '2027-02-05',
    passed: false,
    otherReviews: 1,
  });
  expect(previewCycle(14, decisions, '2027-01-20', cycle).passed).toBe(true);
});

test.each([
  ['2027-01-06', {}, 'decided today (due)'],
  ['2027-01-20', { letter: { text: 'Hi' } }, 'decided sealed today (due)'],
  ['2027-02-09', { letter: { text: 'Hi' }, opened: true }, 'decided sealed due opened today'],
  ['2027-03-01', { review: {} }, 'decided due reviewed'],
])('the timeline on %s of %j', (today, story, expected) => {
  const decision = buildDecision(story);
  const stops = timelineOf({ decision, cycle: decision.cycles[0] }, today);
  expect(stops.map(({ kind, reached }) => (reached ? kind : `(${kind})`)).join(' ')).toBe(expected);
});

test('the share of the wait stays between 0 and 1 when the clock is outside the cycle', () => {
  const [cycle] = buildDecision().cycles;
  expect(['2026-01-01', '2027-01-21', '2028-01-01'].map((day) => waitedShare(cycle, day))).toEqual([
    0, 0.5, 1,
  ]);
});
