import {
  addCycle,
  BLANK_NOTE,
  BLANK_REVIEW,
  eventsBefore,
  groupToday,
  recordNote,
  recordReview,
  tallyMirror,
  withCycle,
} from '../src';
import {
  biasSnapshotOf,
  byConfidence,
  figuresOf,
  overviewOf,
  ratingPairs,
  regretList,
  reviewedEntries,
} from '../src/insights';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const RATED = { satisfaction: 1, regret: 5, soundness: 'no', asExpected: 'no', rememberedConfidence: 2 };
const TOO_EARLY = { ...BLANK_REVIEW, ...RATED, actualOutcome: 'Still in boxes', interim: true };
const DUE = '2027-02-05';

const review = (decision, fields, day = DUE, index = 0) =>
  withCycle(decision, decision.cycles[index].id, (cycle) =>
    recordReview(cycle, fields, contextOn(day, 'basic')),
  );

test('an interim review needs its day, its letter opened and an outcome', () => {
  expect(review(buildDecision(), TOO_EARLY, '2027-02-04').refusal.code).toBe('not-due');
  expect(review(buildDecision({ letter: { text: 'Hello' } }), TOO_EARLY).refusal.code).toBe('letter-first');
  expect(review(buildDecision(), { ...TOO_EARLY, actualOutcome: ' ' }).refusal.code).toBe('outcome-required');
});

test('it clears Today and counts for the on-time rate, but for no rating figure', () => {
  const decisions = [1, 2, 3].map(() => unwrap(review(buildDecision({ confidence: 5 }), TOO_EARLY)));
  const entries = reviewedEntries(decisions);

  expect(groupToday(decisions, DUE).due).toEqual([]);
  expect(overviewOf(decisions, DUE).onTime).toEqual({ count: 3, total: 3 });
  expect(figuresOf(entries)).toEqual({ ...figuresOf([]), reviews: 3 });
  expect(tallyMirror(entries)).toEqual(tallyMirror([]));
  expect(biasSnapshotOf(entries, [])).toBeNull();
  expect([regretList(entries), ratingPairs(entries), byConfidence(entries)]).toEqual([[], [], []]);
  expect(entries[0].review.asExpected).toBeNull();
});

test('on Basic a correction makes it a full review, still of its own day', () => {
  const interim = unwrap(review(buildDecision({ confidence: 5 }), TOO_EARLY));
  const full = unwrap(review(interim, { ...TOO_EARLY, interim: false }, '2027-06-01'));
  expect(full.cycles[0].review).toMatchObject({ ...RATED, interim: false, reviewedOn: DUE });
  expect(regretList(reviewedEntries([full]))).toHaveLength(1);
});

test('a review is told the notes and reviews that came before it, and an interim one all of them', () => {
  const note = (decision, text, day) =>
    unwrap(recordNote(decision, { ...BLANK_NOTE, text }, null, contextOn(day)));
  let decision = note(buildDecision(), 'First', '2027-01-10');
  decision = unwrap(addCycle(unwrap(review(decision, TOO_EARLY)), 60, contextOn(DUE)));
  decision = note(decision, 'Second', '2027-03-01');
  const told = (index) =>
    eventsBefore({ decision, cycle: decision.cycles[index] }).map(
      (event) => event.note?.text ?? event.review.actualOutcome,
    );
  expect(told(1)).toEqual(['First', 'Still in boxes', 'Second']);

  decision = unwrap(review(decision, { ...BLANK_REVIEW, actualOutcome: 'Settled' }, '2027-04-06', 1));
  decision = note(decision, 'Third', '2027-05-01');
  expect(told(1)).toEqual(['First', 'Still in boxes', 'Second']);
  expect(told(0)).toEqual(['First', 'Second', 'Settled', 'Third']);
});
