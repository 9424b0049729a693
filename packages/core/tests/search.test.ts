import {
  addCycle,
  conceal,
  dayOfDecision,
  groupByStatus,
  listDecisions,
  newestDecisionsFirst,
  withYearHeadings,
} from '../src';
import { indexDecisions, loadFold, matchedPassage, searchIndex, termsOf } from '../src/search';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const context = {
  today: '2027-01-06',
  tags: [{ id: 'career', label: 'Career', builtIn: true, mergedIds: ['own'] }],
  emotions: [{ id: 'anxious', label: '焦虑', builtIn: true }],
};
beforeAll(async () => void (context.fold = await loadFold()));

const search = (decisions, query, today = context.today) =>
  searchIndex(
    indexDecisions(listDecisions(decisions, today), { ...context, today }),
    termsOf(query, context.fold),
  ).map(({ decision }) => decision);
const finds = (story, query) => search([conceal(buildDecision(story))], query).length === 1;

test.each([
  ["mum's", 'Mum’s'],
  ['cafe', 'café'],
  ['cafe\u0301', 'CAFÉ'],
  ['sao paulo', 'São Paulo'],
  ['ｉｐｈｏｎｅ', 'iPhone'],
  ['里斯本，房租', '里斯本 房租'],
  ['"go-to"', '“go–to”'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['后来辞职', '後來辭職'],
  ['台湾', '臺灣'],
])('%s and %s find each other', (one, other) => {
  expect([finds({ context: one }, other), finds({ context: other }, one)]).toEqual([true, true]);
});

test('covers notes and the names of tags and emotions', () => {
  expect(finds({ tagIds: ['own'] }, 'career lisbon')).toBe(true);
  expect(finds({ emotionIds: ['anxious'] }, '焦慮')).toBe(true);
  expect(finds({ review: { emotionId: 'anxious' } }, '焦虑')).toBe(true);
  expect(finds({}, 'career')).toBe(false);
  expect(search([{ ...buildDecision(), notes: [{ text: 'Found a flat' }] }], 'flat')).toHaveLength(1);
});

test('an expectation is left out while its review is due', () => {
  const journal = [buildDecision({ expectedOutcome: 'Sunshine' })];
  const found = ['2027-02-04', '2027-02-05'].map((today) => search(journal, 'sunshine', today).length);
  expect(found).toEqual([1, 0]);
});

test("a result shows the passage that matched, in the user's own spelling", () => {
  const passage = (story, query) =>
    matchedPassage(buildDecision(story), termsOf(query, context.fold), context);
  expect(passage({ rationale: `${'It’s ﬁne. '.repeat(9)}Mum’s\ncafé is there.` }, 'lisbon cafe')).toEqual({
    kind: 'rationale',
    before: '…It’s ﬁne. It’s ﬁne. Mum’s ',
    match: 'café',
    after: ' is there.',
  });
  expect(passage({ context: '👨‍👩‍👧‍👦想辭職' }, '辞职')).toMatchObject({ before: '👨‍👩‍👧‍👦想', match: '辭職' });
  expect(passage({ tagIds: ['career'] }, 'care')).toMatchObject({ kind: 'tags', match: 'Care' });
  expect(passage({ context: 'Lisbon' }, 'lisbon')).toBeNull();
});

test('decisions are listed under the year in which they were decided', () => {
  const journal = [{ decidedOn: '2025-12-03' }, { on: '2027-01-01' }, {}].map((story) =>
    buildDecision(story),
  );
  expect(withYearHeadings(newestDecisionsFirst(journal), dayOfDecision)).toEqual([
    '2027',
    journal[2],
    journal[1],
    '2025',
    journal[0],
  ]);
});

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
  search([before], 'lisbon');
  const after = { ...before, title: 'Stay in Berlin' };
  expect(search([after], 'lisbon')).toEqual([]);
  expect(search([after], 'berlin')).toEqual([after]);
});

test('lists each decision once, newest first, under the cycle that needs attention', () => {
  const reviewed = buildDecision({ title: 'again', on: '2026-01-01', review: {} });
  const decisions = [
    unwrap(addCycle(reviewed, 90, contextOn('2027-01-01'))),
    buildDecision({ title: 'overdue', on: '2026-11-01' }),
    buildDecision({ title: 'done', on: '2026-06-01', review: {} }),
  ];
  const titles = Object.entries(groupByStatus(listDecisions(decisions, '2027-01-06'))).map(
    ([status, entries]) => [status, entries.map(({ decision }) => decision.title)],
  );
  expect(Object.fromEntries(titles)).toEqual({
    all: ['overdue', 'done', 'again'],
    due: ['overdue'],
    scheduled: ['again'],
    reviewed: ['done', 'again'],
  });
});
