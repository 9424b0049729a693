import { addCycle, editDecision, keptFields } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import * as fc from 'fast-check';

import { decode, encode, RECORD_FORMAT } from '../src';

const stored = (value) => encode(RECORD_FORMAT, { write: 1, value });

describe('a format of three versions', () => {
  const format = {
    isValid: (value) => typeof value === 'string',
    upgrades: [(value) => `${value.trim()} two`, (value) => `${value} three`],
  };
  const read = (version, value) => decode(format, JSON.stringify({ format: version, write: 1, value }));

  test('takes a value through the steps that it has not had', () => {
    expect([1, 2, 3].map((version) => read(version, 'one').value)).toEqual([
      'one two three',
      'one three',
      'one',
    ]);
    expect(JSON.parse(encode(format, { write: 1, value: '' })).format).toBe(3);
  });

  test('tells a newer value from a damaged one', () => {
    expect(read(4, {}).state).toBe('newer');
    for (const [version, value] of [
      [1, {}],
      [3, {}],
      [0, ''],
      [1.5, ''],
      ['1', ''],
    ])
      expect(read(version, value).state).toBe('damaged');
  });
});

test('a text is stored once, however many cycles keep it', () => {
  let decision = buildDecision({ context: 'The lease ends', expectedOutcome: 'Settled by spring' });
  for (let more = 0; more < 5; more++) decision = unwrap(addCycle(decision, 30, contextOn('2027-01-06')));
  decision = unwrap(editDecision(decision, { ...decision, context: 'Rewritten' }, contextOn('2027-01-07')));

  for (const text of ['The lease ends', 'Settled by spring'])
    expect(stored(decision).split(text)).toHaveLength(2);
  const { value } = decode(RECORD_FORMAT, stored(decision));
  expect(keptFields(value, value.cycles[5]).context).toBe('The lease ends');
});

test('a record comes back equal, whichever of its texts repeat', async () => {
  const text = fc.constantFrom('', '0', '1', 'Go', '里斯本');
  const fields = fc.record({
    context: text,
    rationale: text,
    expectedOutcome: text,
    options: fc.array(text, { maxLength: 3 }),
  });
  await fc.assert(
    fc.property(fc.array(fields, { maxLength: 5 }), (edits) => {
      const decision = edits.reduce((held, edit, number) => {
        const context = contextOn(`2027-02-0${number + 1}`);
        return unwrap(addCycle(unwrap(editDecision(held, { ...held, ...edit }, context)), 30, context));
      }, buildDecision());
      expect(decode(RECORD_FORMAT, stored(decision)).value).toEqual(decision);
    }),
  );
});

test('a repeat that points at no text is damage', () => {
  const text = stored(buildDecision({ context: 'Once' })).replace('"context":0', '"context":99');
  expect(decode(RECORD_FORMAT, text).state).toBe('damaged');
});
