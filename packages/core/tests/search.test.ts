import { addCycle, groupByStatus, newestDecisionsFirst, prepareSearch, searchDecisions } from '../src';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const finds = (story, query) => searchDecisions([buildDecision(story)], query).length === 1;

test('finds a part of a word, in Chinese too, in any case', () => {
  expect(finds({ title: '搬去里斯本' }, '里斯本')).toBe(true);
  expect(finds({ title: 'Move to Lisbon' }, ' LISB ')).toBe(true);
  expect(finds({ title: 'Move to Lisbon' }, '.*')).toBe(false);
});

test('needs every word, from any field, and a blank query keeps everything', () => {
  const story = { options: ['Porto'], rationale: 'light', review: { lesson: 'sooner' } };
  expect(finds(story, 'sooner porto\u3000light')).toBe(true);
  expect(finds(story, 'porto madrid')).toBe(false);
  expect(finds(story, '  ')).toBe(true);
});

test('reads a letter only once it is opened', () => {
  expect(finds({ letter: { text: 'ZEBRA' } }, 'zebra')).toBe(false);
  expect(finds({ letter: { text: 'ZEBRA' }, opened: true }, 'zebra')).toBe(true);
});

test('follows an edit made after the index was built', () => {
  const before = buildDecision();
  prepareSearch([before]);
  const after = { ...before, title: 'Stay in Berlin' };
  expect(searchDecisions([after], 'lisbon')).toEqual([]);
  expect(searchDecisions([after], 'berlin')).toEqual([after]);
});

test('lists each decision once, newest first, under the cycle that needs attention', () => {
  const reviewed = buildDecision({ title: 'again', on: '2026-01-01', review: {} });
  const decisions = newestDecisionsFirst([
    unwrap(addCycle(reviewed, 90, contextOn('2027-01-01'))),
    buildDecision({ title: 'overdue', on: '2026-11-01' }),
    buildDecision({ title: 'done', on: '2026-06-01', review: {} }),
  ]);
  const titles = Object.entries(groupByStatus(decisions, '2027-01-06')).map(([status, entries]) => [
    status,
    entries.map(({ decision }) => decision.title),
  ]);
  expect(Object.fromEntries(titles)).toEqual({
    all: ['overdue', 'done', 'again'],
    due: ['overdue'],
    scheduled: ['again'],
    reviewed: ['done', 'again'],
  });
});
