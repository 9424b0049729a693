import {
  addCycle,
  BLANK_NOTE,
  BLANK_REVIEW,
  eraseNote,
  notesOf,
  openLetter,
  recordNote,
  recordReview,
  recountCycles,
  removeCycle,
  withCycle,
} from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import * as fc from 'fast-check';

import { isAcceptableRecord } from '../src/cloudFormat';
import { mergeRecords } from '../src/merge/records';
import { recordDigest } from '../src/summaries';
import { on } from './support/actions';

function merge(a, b) {
  expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
  return mergeRecords(a, b);
}

const write = (decision, device, text, corrects = null) =>
  unwrap(recordNote(decision, { ...BLANK_NOTE, text }, corrects, on(device, '2027-01-20')));
const texts = (decision) =>
  notesOf(decision)
    .map(({ text }) => text)
    .sort();

test('notes and corrections from two devices are all kept, and a deleted one stays deleted', () => {
  const base = write(buildDecision(), 'a', 'first');
  const [first] = base.notes;
  expect(texts(merge(write(base, 'a', 'A'), write(base, 'b', 'B')))).toEqual(['A', 'B', 'first']);

  const both = merge(write(base, 'a', 'A', first), write(base, 'b', 'B', first));
  expect(texts(both)).toEqual(['A', 'B']);
  const erased = unwrap(
    eraseNote(
      both,
      both.notes.find(({ text }) => text === 'A'),
      on('a', '2027-03-01'),
    ),
  );
  expect(texts(merge(merge(erased, both), base))).toEqual(['B']);
});

test('a note that the sheet would refuse is refused from the cloud too', () => {
  const noted = write(buildDecision(), 'a', 'first');
  expect(isAcceptableRecord(noted)).toBe(true);
  expect(isAcceptableRecord({ ...noted, notes: [{ ...noted.notes[0], text: 'x'.repeat(10_001) }] })).toBe(
    false,
  );
});

test('a fresh prediction and a removal both survive a stale copy', () => {
  const two = unwrap(addCycle(buildDecision(), 90, on('a', '2027-01-20'), { outcome: 'Sun', confidence: 2 }));
  expect(merge(unwrap(removeCycle(two, two.cycles[0].id)), two).cycles).toEqual([two.cycles[1]]);
});

describe('a sealed cycle that is counted again', () => {
  const ahead = buildDecision({ on: '2030-01-06', letter: { text: 'ZEBRA' } });
  const recount = (decision, device, day) => unwrap(recountCycles(decision, on(device, day)));

  test('keeps its new day on a device that still has the old one, and makes no twin', () => {
    const counted = recount(ahead, 'a', '2027-01-07');
    expect(recordDigest(counted)).not.toBe(recordDigest(ahead));
    expect(merge(counted, ahead)).toEqual(counted);
  });

  test('comes to one letter in any order of merging, whatever the devices do meanwhile', async () => {
    const onLetter = (decision, rule) =>
      withCycle(decision, decision.cycles.find(({ letter }) => letter).id, rule).value ?? decision;
    const steps = {
      recount: (decision, device) => recount(decision, `d${device}`, `2027-01-0${7 + device}`),
      open: (decision, device) =>
        onLetter(decision, (cycle) => openLetter(cycle, on(`d${device}`, '2031-01-01'))),
      review: (decision, device) =>
        onLetter(decision, (cycle) =>
          recordReview(
            cycle,
            { ...BLANK_REVIEW, actualOutcome: `by ${device}` },
            on(`d${device}`, '2031-01-01'),
          ),
        ),
    };
    const history = fc.array(fc.constantFrom(...Object.values(steps)), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(fc.tuple(history, history, history), async (histories) => {
        const [a, b, c] = histories.map((own, device) =>
          own.reduce((held, step) => step(held, device), ahead),
        );
        const merged = merge(merge(a, b), c);
        expect(merge(a, merge(b, c))).toEqual(merged);
        expect(merged.cycles.filter(({ letter }) => letter)).toHaveLength(1);
      }),
      { numRuns: 300 },
    );
  });
});
