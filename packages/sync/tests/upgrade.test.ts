import { editDecision, keptFields, nextRevision } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { listOf, RECORD_FORMAT } from '@journal/storage';
import * as fc from 'fast-check';

import { idsWithContentIn, pack, partOf } from '../src/cloudFormat';
import { mergeRecords as merge } from '../src/merge/records';
import { recordDigest } from '../src/summaries';
import { MemoryCloud, TestDevice } from '../src/testing';
import DIGESTS from './fixtures/format-1/digests.json';
import MERGES from './fixtures/format-1/merges.json';
import { act, ACTIONS, on } from './support/actions';
import { inFormat1, upgrade } from './support/journals';

// The fixtures were made by release 1.0.0's own code. Never regenerate or edit them.

const mergeInFormat1 = (a, b) => inFormat1(merge(upgrade(a), upgrade(b)));

function withKeysReversed(value) {
  if (Array.isArray(value)) return value.map(withKeysReversed);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([key, inner]) => [key, withKeysReversed(inner)]);
  return Object.fromEntries(entries.reverse());
}

const rethink = (decision, context, word) =>
  editDecision(decision, { ...decision, context: word, options: [word], chosenOption: 0 }, context);

test.each(DIGESTS)('$record.id keeps its part and its digest of format 1', ({ record, part, digest }) => {
  expect([partOf(record.id), recordDigest(upgrade(record))]).toEqual([part, digest]);
});

test('upgraded records merge as release 1.0.0 merged them, whatever the order of their keys', () => {
  for (const { a, b, merged, digest } of MERGES) {
    expect(mergeInFormat1(a, b)).toEqual(merged);
    expect(merge(withKeysReversed(upgrade(a)), upgrade(b))).toEqual(upgrade(merged));
    expect(recordDigest(withKeysReversed(upgrade(merged)))).toBe(digest);
  }
});

test('upgrading commutes with merging', async () => {
  const actions = { ...ACTIONS, rethink };
  const step = fc.record({
    device: fc.nat(1),
    action: fc.constantFrom('edit', 'rethink', 'addCycle', 'reschedule', 'seal', 'open', 'review', 'merge'),
    place: fc.nat(2),
  });
  const base = inFormat1(buildDecision({ context: 'At first' }));
  await fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const held = [base, base];
      steps.forEach(({ device, action, place }, number) => {
        const day = action === 'open' || action === 'review' ? '2027-06-01' : `2027-01-0${6 + place}`;
        if (action === 'merge') return void (held[device] = mergeInFormat1(...held));
        const result = actions[action](upgrade(held[device]), on(`d${device}`, day), `w${number}`, place);
        if (result.ok) held[device] = inFormat1(result.value);
      });
      expect(merge(...held.map(upgrade))).toEqual(upgrade(mergeInFormat1(...held)));
    }),
    { numRuns: 300 },
  );
});

test('two devices that upgrade different versions end with equal records and no twin', () => {
  const before = inFormat1(buildDecision({ context: 'At first' }));
  const edited = inFormat1(unwrap(rethink(upgrade(before), on('b', '2027-01-09'), 'On reflection')));
  const a = act(upgrade(before), 'seal', on('a', '2027-01-10'), 'Dear me');
  const b = unwrap(rethink(upgrade(edited), on('b', '2027-01-11'), 'After the upgrade'));

  const merged = merge(a, b);
  expect(merge(b, a)).toEqual(merged);
  expect(merged).toMatchObject({ context: 'After the upgrade', cycles: [{ letter: { state: 'sealed' } }] });
  expect(keptFields(merged, merged.cycles[0]).context).toBe('On reflection');
});

test('a deleted decision is found in a damaged file whatever the order of its keys', () => {
  const records = withKeysReversed([buildDecision({ id: 'lisbon' }), { id: 'gone', deletedAt: '2027' }]);
  const ids = idsWithContentIn(pack(listOf(RECORD_FORMAT), records).slice(0, -1));
  expect(ids).toContain('lisbon');
  expect(ids).not.toContain('gone');
});

describe('what has no revision of the decision', () => {
  const base = act(buildDecision(), 'addCycle', on('a'));
  const note = (id, device) => ({
    id,
    kind: 'note',
    text: `From ${device}`,
    confidence: null,
    nextDecisionId: null,
    writtenAt: '2027-01-07T12:00:00.000Z',
    writtenOn: '2027-01-07',
    revision: nextRevision({}, device),
    deleted: false,
  });
  const changed = (held, device, changes) => ({
    ...held,
    ...changes,
    revision: nextRevision(held.revision, device),
  });
  const withNotes = (...notes) => ({ ...base, notes });
  const withoutFirstCycle = { ...base, cycles: [base.cycles[1]], removedCycleIds: [base.cycles[0].id] };

  test.each([
    ['a new note', withNotes(note('n1', 'a'))],
    ['a removed cycle', withoutFirstCycle],
  ])('syncs: %s', async (_, after) => {
    const cloud = new MemoryCloud();
    const [a, b] = await Promise.all(['a', 'b'].map((id) => new TestDevice(id).start()));
    for (const record of [base, after]) {
      await a.save(record);
      for (const device of [a, b]) await device.sync(cloud.folderOn(device.disk));
    }
    expect(b.records.get(base.id)).toEqual(after);
  });

  test('keeps the notes of two devices, and both corrections of one', () => {
    const first = note('n1', 'a');
    const a = withNotes(changed(first, 'a', { text: 'Corrected here' }));
    const b = withNotes(changed(first, 'b', { text: 'Corrected there' }), note('n2', 'b'));
    expect(merge(a, b)).toEqual(merge(b, a));
    expect(
      merge(a, b)
        .notes.map(({ text }) => text)
        .sort(),
    ).toEqual(['Corrected here', 'Corrected there', 'From b']);
  });

  test('does not bring back a deleted note', () => {
    const deleted = changed(note('n1', 'a'), 'b', { text: '', deleted: true });
    expect(merge(withNotes(note('n1', 'a')), withNotes(deleted)).notes).toEqual([deleted]);
  });

  test('keeps a letter that was sealed into a cycle that another device removed', () => {
    const { cycles } = merge(withoutFirstCycle, act(base, 'seal', on('b'), 'Dear me'));
    expect(cycles.map(({ letter }) => letter?.content.text)).toEqual(['Dear me', undefined]);
  });
});
