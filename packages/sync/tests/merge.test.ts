import {
  BLANK_PRESET,
  conceal,
  editCount,
  EMPTY_LIBRARY,
  eraseTemplate,
  isTombstone,
  livingItems,
  nextRevision,
  putTemplate,
} from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { isJournalRecord } from '@journal/storage';
import * as fc from 'fast-check';

import { mergeLibraries } from '../src/merge/library';
import { mergeRecords as merge } from '../src/merge/records';
import { recordDigest } from '../src/summaries';
import { act, ACTIONS, on } from './support/actions';

const DUE = '2027-02-05';
const base = buildDecision();
const outcomes = (decision) => decision.cycles.map(({ review }) => review?.actualOutcome).sort();

describe('any three copies of a decision', () => {
  const step = fc.record({
    device: fc.nat(2),
    action: fc.constantFrom(...Object.keys(ACTIONS), 'open', 'review', 'review', 'merge', 'merge', 'merge'),
    place: fc.nat(2),
    late: fc.boolean(),
  });

  /** Three of the versions that a history passed through, so that stale ones take part too. */
  const copies = fc
    .tuple(
      fc.array(step, { minLength: 10, maxLength: 60, size: 'max' }),
      fc.array(fc.nat(), { minLength: 3, maxLength: 3 }),
    )
    .map(([steps, picks]) => {
      const held = [base, base, base];
      const seen = [base, { id: base.id, deletedAt: '2027' }, { id: base.id, deletedAt: '2028' }];
      steps.forEach(({ device, action, place, late }, number) => {
        const day =
          action === 'open' || action === 'review'
            ? `2027-06-0${place + 1}`
            : late
              ? '2027-01-07'
              : undefined;
        if (action === 'merge') held[device] = merge(held[device], held[place]);
        else
          held[device] =
            ACTIONS[action](held[device], on(`d${device}`, day), `w${number}`, place).value ?? held[device];
        seen.push(held[device]);
      });
      return picks.map((pick) => seen[pick % seen.length]);
    });
  const check = (predicate) =>
    fc.assert(
      fc.property(copies, (three) => void predicate(...three)),
      { numRuns: 600 },
    );

  test('merge alike in either order', () => check((a, b) => expect(merge(a, b)).toEqual(merge(b, a))));

  test('merge alike in any grouping', () =>
    check((a, b, c) => expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)))));

  test('gain nothing from a repeat', () =>
    check((a, b) => {
      const merged = merge(a, b);
      for (const again of [a, b, merged]) expect(merge(merged, again)).toEqual(merged);
    }));

  test('give a record that storage accepts, with one id for each cycle', () =>
    check((a, b) => {
      const merged = merge(a, b);
      expect(isJournalRecord(merged)).toBe(true);
      if (isTombstone(merged)) return;
      expect(new Set(merged.cycles.map(({ id }) => id)).size).toBe(merged.cycles.length);
      expect(recordDigest(conceal(merged))).toBe(recordDigest(merged));
    }));
});

test('a later edit replaces an earlier one, whatever the clocks say', () => {
  const first = act(base, 'edit', on('a', '2030-01-01'), 'First');
  const second = act(first, 'edit', on('b', '2020-01-01'), 'Second');
  expect(merge(first, second)).toMatchObject({ title: 'Second', rivalEdits: [] });
});

test('the loser of two edits stays readable, also after its author edits the winner', () => {
  const lost = act(base, 'edit', on('b', '2027-01-07'), 'Porto');
  const merged = merge(act(base, 'edit', on('a', '2027-01-08'), 'Madrid'), lost);
  expect(merged).toMatchObject({ title: 'Madrid', rivalEdits: [{ fields: { title: 'Porto' } }] });

  const edited = act(merged, 'edit', on('b', '2027-01-09'), 'Madrid in May');
  expect(merge(edited, lost)).toMatchObject({
    title: 'Madrid in May',
    rivalEdits: [{ fields: { title: 'Porto' } }],
  });
});

test('a letter keeps its day and expectation when the cycle was changed meanwhile', () => {
  const moved = act(act(base, 'edit', on('a'), 'A new hope'), 'reschedule', on('a'));
  const { cycles } = merge(moved, act(base, 'seal', on('b'), 'Dear me'));
  expect(cycles).toMatchObject([
    { id: base.cycles[0].id, dueDate: '2027-01-26', expectation: { outcome: 'A new hope' }, letter: null },
    { dueDate: DUE, expectation: { outcome: '' }, letter: { state: 'sealed' } },
  ]);
});

test('sealing, opening and reviewing in turn make no twin, and never go back', () => {
  const sealed = act(base, 'seal', on('a'), 'Dear me');
  const reviewed = act(act(sealed, 'open', on('b', DUE)), 'review', on('a', DUE), 'Fine');
  expect([base, sealed].reduce(merge, reviewed)).toEqual(reviewed);
});

test('two corrections of one review both stay, and the letter is not doubled', () => {
  const reviewed = buildDecision({ letter: { text: 'Dear me' }, review: {} });
  const merged = merge(
    act(reviewed, 'review', on('a', DUE), 'Better'),
    act(reviewed, 'review', on('b', DUE), 'Worse'),
  );
  expect(outcomes(merged)).toEqual(['Better', 'Worse']);
  expect(merged.cycles.filter(({ letter }) => letter)).toHaveLength(1);

  const corrected = merge(merged, act(merged, 'review', on('b', DUE), 'Better still'));
  expect(outcomes(corrected)).toEqual(['Better still', 'Worse']);
  expect(corrected.cycles.map(({ id }) => id)).toEqual(merged.cycles.map(({ id }) => id));
});

test('a review written without the letter leaves that letter sealed', () => {
  const { cycles } = merge(act(base, 'seal', on('a'), 'Dear me'), act(base, 'review', on('b', DUE), 'Fine'));
  expect(cycles).toMatchObject([
    { letter: { state: 'sealed' }, review: null },
    { letter: null, review: { actualOutcome: 'Fine' } },
  ]);
});

test('libraries gain each other’s items; a rename holds, and a delete wins over it', () => {
  const tag = (id) => ({ id, name: id, revision: { a: 1 }, deleted: false });
  const change = (item, device, changes) => ({
    ...item,
    ...changes,
    revision: nextRevision(item.revision, device),
  });
  const renamed = (id) => change(change(tag(id), 'a', { name: 'Once' }), 'a', { name: 'Twice' });
  const deleted = change(tag('y'), 'b', { name: '', deleted: true });
  const a = { ...EMPTY_LIBRARY, tags: [renamed('x'), renamed('y')] };
  const b = { ...EMPTY_LIBRARY, tags: [tag('x'), deleted, tag('z')] };

  expect(mergeLibraries(a, b).tags).toEqual([renamed('x'), deleted, tag('z')]);
  expect(mergeLibraries(b, a)).toEqual(mergeLibraries(a, b));
});

describe('two edits of one template', () => {
  const edit = (library, device, context) =>
    unwrap(
      putTemplate(
        library,
        { id: 't', name: 'Move', presetFields: { ...BLANK_PRESET, context } },
        [],
        on(device),
      ),
    );
  const texts = ({ templates }) =>
    livingItems(templates).map(({ name, presetFields }) => `${name}: ${presetFields.context}`);
  const first = edit(EMPTY_LIBRARY, 'a', 'First');
  const [a, b] = [edit(first, 'a', 'Here'), edit(first, 'b', 'There')];
  const merged = mergeLibraries(a, b);

  test('both stay, alike on both devices, and a repeat adds nothing', () => {
    expect(texts(merged)).toEqual(['Move: There', 'Move (2): Here']);
    for (const again of [mergeLibraries(b, a), ...[first, a, b].map((old) => mergeLibraries(merged, old))])
      expect(again).toEqual(merged);
  });

  test('do not bring back a copy that was deleted', () => {
    const tidied = eraseTemplate(merged, merged.templates[1].id, on('b'));
    expect(texts(mergeLibraries(tidied, a))).toEqual(['Move: There']);
  });

  test('make no copy where they say the same', () => {
    expect(texts(mergeLibraries(a, edit(first, 'b', 'Here')))).toEqual(['Move: Here']);
  });
});

describe('a decision that is edited every day for ten years', () => {
  const versions = [base];
  beforeAll(() => {
    for (let day = 1; day <= 3650; day++)
      versions.push(
        act(versions.at(-1), 'edit', on(String(day).padStart(10, 'e'), '2027-01-07'), `Day ${day}`),
      );
  });

  test('has a revision of about a kilobyte, that still counts every edit', () => {
    const { revision } = versions.at(-1);
    expect(JSON.stringify(revision).length).toBeLessThan(1100);
    expect(editCount(revision)).toBe(3651);
  });

  test('replaces a recent version, and keeps an edit that was made from any version', () => {
    expect(merge(versions.at(-1), versions.at(-50)).rivalEdits).toEqual([]);
    for (const from of [0, 1, 60, 3600, 3601, 3649]) {
      const { title, rivalEdits } = merge(versions.at(-1), act(versions[from], 'edit', on('b'), 'Elsewhere'));
      expect([title, ...rivalEdits.map(({ fields }) => fields.title)].sort()).toEqual([
        'Day 3650',
        'Elsewhere',
      ]);
    }
  });
});
