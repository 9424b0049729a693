import * as fc from 'fast-check';

import {
  addCycle,
  addDays,
  BLANK_DECISION,
  countCharacters,
  createDecision,
  dueQueue,
  editDecision,
  firstCharacters,
  isEditedSince,
  languageOfTag,
  rescheduleCycle,
  statusOf,
} from '../src';
import { anyDay } from './arbitraries';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const TODAY = '2027-01-06';
const create = (fields, { cycleDays = 30, held = 0, plan = 'basic' } = {}) =>
  createDecision(
    { id: 'd', cycleDays, fields: { ...BLANK_DECISION, ...fields } },
    held,
    contextOn(TODAY, plan),
  );

describe('a new decision', () => {
  test('needs only a title, and leaves its ratings unrated', () => {
    expect(unwrap(create({ title: ' Move ' }))).toMatchObject({
      title: 'Move',
      confidence: null,
      cycles: [{ startDate: TODAY, dueDate: '2027-02-05' }],
    });
    expect(create({ title: ' \u3000\u200b' }).refusal).toEqual({ code: 'title-required', field: 'title' });
  });

  test('drops blank options and keeps the mark on the chosen one', () => {
    expect(unwrap(create({ title: 'x', options: ['', 'Stay', ' ', 'Go'], chosenOption: 3 }))).toMatchObject({
      options: ['Stay', 'Go'],
      chosenOption: 1,
    });
    expect(unwrap(create({ title: 'x', options: ['', 'Go'], chosenOption: 0 })).chosenOption).toBeNull();
  });

  test('counts its limits in graphemes', () => {
    expect(countCharacters('搬去里斯本👨‍👩‍👧‍👦')).toBe(6);
    expect(firstCharacters('a👨‍👩‍👧‍👦b', 2)).toBe('a👨‍👩‍👧‍👦');
    expect(create({ title: '👨‍👩‍👧‍👦'.repeat(120) }).ok).toBe(true);
    expect(create({ title: 'x'.repeat(121) }).refusal).toEqual({
      code: 'too-long',
      field: 'title',
      limit: 120,
    });
    expect(create({ title: 'x', context: '字'.repeat(10_001) }).refusal).toMatchObject({
      field: 'context',
      limit: 10_000,
    });
    expect(create({ title: 'x', options: Array(11).fill('o') }).refusal.code).toBe('too-many-options');
  });

  test('stops at 25 on Basic only', () => {
    expect(create({ title: 'x' }, { held: 24 }).ok).toBe(true);
    expect(create({ title: 'x' }, { held: 25 }).refusal.code).toBe('decision-cap');
    expect(create({ title: 'x' }, { held: 25, plan: 'pro' }).ok).toBe(true);
  });

  test.each([
    [365, 'basic', 'needs-pro'],
    [45, 'basic', 'needs-pro'],
    [0, 'pro', 'bad-cycle-length'],
    [3651, 'pro', 'bad-cycle-length'],
    [1.5, 'pro', 'bad-cycle-length'],
    [NaN, 'pro', 'bad-cycle-length'],
  ])('refuses a cycle of %d days on %s', (cycleDays, plan, code) => {
    expect(create({ title: 'x' }, { cycleDays, plan }).refusal.code).toBe(code);
  });
});

describe('editing cannot rewrite the past', () => {
  const hopeful = { expectedOutcome: 'will succeed', confidence: 5 };
  const edit = (decision, day) =>
    unwrap(
      editDecision(decision, { ...decision, expectedOutcome: 'will fail', confidence: 1 }, contextOn(day)),
    );

  test('the expectation follows an edit on the first day', () => {
    expect(edit(buildDecision(hopeful), TODAY).cycles[0].expectation).toEqual({
      outcome: 'will fail',
      confidence: 1,
    });
  });

  test.each([
    ['a day later', {}, '2027-01-07'],
    ['once a letter is sealed', { letter: { text: 'Hello' } }, TODAY],
  ])('it stays %s', (_, story, day) => {
    const edited = edit(buildDecision({ ...hopeful, ...story }), day);
    expect(edited.cycles[0].expectation).toEqual({ outcome: 'will succeed', confidence: 5 });
    expect(isEditedSince(edited, edited.cycles[0])).toBe(true);
  });
});

describe('cycles', () => {
  test('status follows the day', async () => {
    await fc.assert(
      fc.property(
        anyDay,
        fc.integer({ min: 1, max: 3650 }),
        fc.integer({ min: -2, max: 2 }),
        (on, cycleDays, offset) => {
          const today = addDays(on, cycleDays + offset);
          expect(statusOf(buildDecision({ on, cycleDays }).cycles[0], today)).toBe(
            ['scheduled', 'due', 'overdue'][Math.sign(offset) + 1],
          );
          expect(statusOf(buildDecision({ on, cycleDays, review: {} }).cycles[0], today)).toBe('reviewed');
        },
      ),
    );
  });

  test('a second one needs Pro, and starts today', () => {
    expect(addCycle(buildDecision(), 30, contextOn(TODAY, 'basic')).refusal.code).toBe('needs-pro');
    expect(unwrap(addCycle(buildDecision(), 30, contextOn('2027-01-31'))).cycles[1].dueDate).toBe(
      '2027-03-02',
    );
  });

  test('a length changes only while scheduled, unsealed and still ahead', () => {
    const [cycle] = buildDecision({ cycleDays: 90 }).cycles;
    const [sealed] = buildDecision({ letter: { text: 'Hello' } }).cycles;
    expect(unwrap(rescheduleCycle(cycle, 30, contextOn('2027-02-04'))).dueDate).toBe('2027-02-05');
    expect(rescheduleCycle(cycle, 30, contextOn('2027-02-05')).refusal.code).toBe('due-not-ahead');
    expect(rescheduleCycle(cycle, 365, contextOn('2027-04-06')).refusal.code).toBe('cycle-fixed');
    expect(rescheduleCycle(sealed, 1, contextOn(TODAY)).refusal.code).toBe('cycle-fixed');
  });

  test('the due queue takes the oldest day, then importance, then the oldest decision', () => {
    const journal = [
      buildDecision({ title: 'newer', on: '2026-12-07' }),
      buildDecision({ title: 'older', on: '2026-10-08', cycleDays: 90 }),
      buildDecision({ title: 'important', on: '2026-12-07', importance: 'high' }),
      buildDecision({ title: 'overdue', on: '2026-12-01' }),
      buildDecision({ title: 'reviewed', on: '2026-11-01', review: {} }),
      buildDecision({ title: 'ahead' }),
    ];
    expect(dueQueue(journal, TODAY).map(({ decision }) => decision.title)).toEqual([
      'overdue',
      'important',
      'older',
      'newer',
    ]);
  });
});

test.each([
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh_MO', 'zh-Hant'],
  ['zh-SG', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['en-HK', 'en'],
  ['ja-JP', 'en'],
])('the system language %s is shown as %s', (tag, language) => {
  expect(languageOfTag(tag)).toBe(language);
});
