import { conceal } from '@journal/core';
import { buildDecision } from '@journal/core/testing';

import { countLongUncopied, lastSealedAt } from '../src/coverage';

const sealedOn = (on, story) =>
  conceal(buildDecision({ on, cycleDays: 365, letter: { text: 'Hi' }, ...story }));
const JUNE = '2027-06-01T12:00:00.000Z';
const NONE = { fileUntil: null, cloudUntil: null };
const january = sealedOn('2027-01-06');
const march = sealedOn('2027-03-01');

test.each([
  ['after 89 days', '2027-04-05', NONE, null, 0],
  ['after 90 days', '2027-04-06', NONE, null, 1],
  ['with both old enough', '2027-06-01', NONE, null, 2],
  [
    'with a backup between the seals',
    '2027-06-01',
    { ...NONE, fileUntil: lastSealedAt([january], JUNE) },
    null,
    1,
  ],
  [
    'with a backup of both',
    '2027-06-01',
    { ...NONE, fileUntil: lastSealedAt([march, january], JUNE) },
    null,
    0,
  ],
  ['with sync working', '2027-06-01', { ...NONE, cloudUntil: 'all' }, null, 0],
  [
    'with sync stuck since February',
    '2027-06-01',
    { ...NONE, cloudUntil: '2027-02-01T00:00:00.000Z' },
    null,
    1,
  ],
  ['once dismissed', '2027-12-01', NONE, '2027-04-06', 0],
])('letters long without a copy, %s', (_name, today, copies, dismissedOn, count) => {
  const opened = sealedOn('2026-01-01', { opened: true });
  expect(countLongUncopied([january, march, opened], copies, today, dismissedOn)).toBe(count);
});
