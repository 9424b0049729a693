import { conceal } from '../src';
import { NEW_TITLES, PAST } from './fixtures/lessonMatches';
import {
  indexLessons,
  indexTitles,
  lessonForTags,
  lessonForTitle,
  lessonsOf,
  recollectionOf,
} from '../src/learning';
import { loadFold, searchIndex, termsOf } from '../src/search';
import { buildDecision } from '../src/testing';

const learned = (title, lesson, story) => buildDecision({ title, review: { lesson }, ...story });
let fold;
beforeAll(async () => void (fold = await loadFold()));

test('lessons are listed latest first, and found by their words, title or tag', () => {
  const lessons = lessonsOf([
    learned('Open a café', 'Count the footfall.', { on: '2025-01-01', tagIds: ['startup'] }),
    learned('Sell the car', ' '),
    learned('Hire Ana', 'Call the referees.', { on: '2026-01-01', context: 'footfall' }),
  ]);
  expect(lessons.map(({ decision }) => decision.title)).toEqual(['Hire Ana', 'Open a café']);
  const index = indexLessons(lessons, [{ id: 'startup', label: '创业', builtIn: true }], fold);
  for (const query of ['FOOTFALL', 'cafe', '創業']) {
    expect(searchIndex(index, termsOf(query, fold))).toEqual([lessons[1]]);
  }
});

describe('the lesson for a new decision', () => {
  const titles = ['Move to Lisbon', 'Buy a boat', '接受深圳的外包项目', '买车'];
  const lessons = lessonsOf(titles.map((title) => learned(title, 'Wait a week.')));

  test.each([
    ['Moving to Porto', 'Move to Lisbon'],
    ['再接一個外包', '接受深圳的外包项目'],
    ['換車', '买车'],
    ['Buy a sofa', undefined],
    ['Move savings to a fixed deposit account', undefined],
    ['做一个开源项目', undefined],
    ['', undefined],
  ])('"%s" brings back that of "%s"', (title, past) => {
    expect(lessonForTitle(indexTitles(lessons, fold), title)?.decision.title).toBe(past);
  });

  test('by tags is the latest of those that share the most', () => {
    const tagged = lessonsOf([
      learned('both', 'x', { on: '2024-01-01', tagIds: ['home', 'money'] }),
      learned('latest', 'x', { on: '2026-01-01', tagIds: ['money'] }),
    ]);
    const found = [['money'], ['money', 'home'], ['health'], []].map((ids) => lessonForTags(tagged, ids));
    expect(found.map((lesson) => lesson?.decision.title)).toEqual(['latest', 'both', undefined, undefined]);
  });

  test('is relevant at least 8 times in 10 on the model-labelled set', () => {
    const past = Object.entries(PAST).map(([id, [title, lesson]]) => learned(title, lesson, { id }));
    const index = indexTitles(lessonsOf(past), fold);
    const counts = { relevant: 0, wrong: 0, missed: 0, rightlySilent: 0 };
    for (const [title, helpful] of NEW_TITLES) {
      const shown = lessonForTitle(index, title)?.decision.id;
      if (shown) counts[helpful.includes(shown) ? 'relevant' : 'wrong']++;
      else counts[helpful.length > 0 ? 'missed' : 'rightlySilent']++;
    }
    expect([past.length, NEW_TITLES.length]).toEqual([60, 40]);
    expect(counts.relevant / (counts.relevant + counts.wrong)).toBeGreaterThanOrEqual(0.8);
    // The docs quote these.
    expect(counts).toEqual({ relevant: 21, wrong: 2, missed: 10, rightlySilent: 7 });
  });
});

test('a quiet day recalls each old lesson and reviewed letter in turn, and nothing recent', () => {
  const journal = [
    learned('lesson', 'Ask first.', { on: '2026-01-01' }),
    learned('letter', '', { on: '2026-02-01', letter: { text: 'Hello.' } }),
    learned('recent', 'Too fresh.', { on: '2026-12-01' }),
    learned('wordless', '', { on: '2026-03-01' }),
    buildDecision({ title: 'unread', on: '2026-04-01', letter: { text: 'Hello.' }, opened: true }),
  ].map(conceal);
  const shown = ['2027-01-06', '2027-01-07', '2027-01-08'].map((day) => recollectionOf(journal, day));
  expect(new Set(shown.map(({ decision, shows }) => `${decision.title}: ${shows}`))).toEqual(
    new Set(['lesson: lesson', 'letter: letter']),
  );
  expect(recollectionOf([...journal].reverse(), '2027-01-06')).toEqual(shown[0]);
  expect(recollectionOf(journal.slice(2), '2027-01-06')).toBeNull();
});
