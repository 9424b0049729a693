import { countReviewsByDay, previewCycle, readCycleLength, readDayCount, waitedShare } from '../src';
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
  expect(previewCycle(30, countReviewsByDay(decisions), '2027-01-06')).toEqual({
    dueDate: '2027-02-05',
    passed: false,
    otherReviews: 2,
  });
  expect(previewCycle(30, countReviewsByDay(decisions), '2027-01-20', cycle)).toEqual({
    dueDate: '2027-02-05',
    passed: false,
    otherReviews: 1,
  });
  expect(previewCycle(14, countReviewsByDay(decisions), '2027-01-20', cycle).passed).toBe(true);
});

test('14 September is 251 days, and stays 14 September after midnight', () => {
  expect(readCycleLength('2027-09-14', '2027-01-06')).toBe(251);
  expect(readCycleLength('2027-09-14', '2027-01-07')).toBe(250);
  expect(readCycleLength('251', '2027-01-07')).toBe(251);
});

test('the share of the wait stays between 0 and 1 when the clock is outside the cycle', () => {
  const [cycle] = buildDecision().cycles;
  expect(['2026-01-01', '2027-01-21', '2028-01-01'].map((day) => waitedShare(cycle, day))).toEqual([
    0, 0.5, 1,
  ]);
});
