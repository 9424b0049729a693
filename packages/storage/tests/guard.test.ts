import { generateJournal } from '@journal/core/testing';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { guardOf, isJournalRecord, journalRecord } from '../src';

const records = [...generateJournal(30, '2027-01-06'), { id: 'gone', deletedAt: '2027-01-06T12:00:00.000Z' }];

function placesIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

test("a record with any one part changed or removed gets valibot's own verdict", async () => {
  const verdicts = new Set();
  const replacement = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, 3, 7, '', '../up', '2027-13-01', '2027-02-05', 'opened', [], {}, [1]),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...records), fc.nat(), replacement, async (record, place, value) => {
      const changed = JSON.parse(JSON.stringify(record));
      const places = placesIn(changed);
      const [holder, key] = places[place % places.length];
      holder[key] = value;
      const stored = JSON.parse(JSON.stringify(changed));
      verdicts.add(isJournalRecord(stored));
      expect(isJournalRecord(stored)).toBe(v.is(journalRecord, stored));
    }),
    { numRuns: 3000 },
  );
  expect(verdicts.size).toBe(2);
});

test('kinds of schema that have no plain check are still enforced', () => {
  const isValid = guardOf(
    v.object({
      count: v.pipe(v.number(), v.minValue(1)),
      note: v.optional(v.pipe(v.string(), v.maxLength(2))),
    }),
  );
  const values = [{ count: 1 }, { count: 0 }, { count: 1, note: 'ab' }, { count: 1, note: 'abc' }];
  expect(values.map(isValid)).toEqual([true, false, true, false]);
});
