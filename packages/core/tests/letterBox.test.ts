import { letterBoxOf } from '../src';
import { buildDecision } from '../src/testing';

test('letters are shelved by their state, the next to open and the latest read first', () => {
  const letter = { text: 'Hello' };
  const box = letterBoxOf([
    buildDecision({ id: 'late', letter, cycleDays: 90 }),
    buildDecision({ id: 'soon', letter }),
    buildDecision({ id: 'no-letter', review: { lesson: 'Wait' } }),
    buildDecision({ id: 'answered', on: '2026-01-01', letter, review: { lesson: 'Ask first' } }),
    buildDecision({ id: 'no-lesson', on: '2026-02-01', letter, review: {} }),
    buildDecision({ id: 'read', on: '2026-03-01', letter, opened: true }),
  ]);
  const ids = (entries) => entries.map(({ decision }) => decision.id);

  expect(ids(box.sealed)).toEqual(['soon', 'late']);
  expect(ids(box.opened)).toEqual(['read', 'no-lesson', 'answered']);
  expect(ids(box.replies)).toEqual(['answered']);
});
