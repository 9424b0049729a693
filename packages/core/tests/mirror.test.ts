import {
  answerReview,
  batchOutcome,
  BLANK_REVIEW,
  firstReviewDraft,
  sameAnswers,
  mirrorPairs,
  nextInBatch,
  readJudgement,
  readMemory,
  tallyMirror,
} from '../src';
import { buildDecision } from '../src/testing';

const entryOf = (decision) => ({ decision, cycle: decision.cycles[0] });

describe('Mirror', () => {
  test('puts the latest review first and keeps a decision’s cycles together, in order', () => {
    const [short, long, waiting] = [
      buildDecision({ review: { actualOutcome: 'after a month' } }),
      buildDecision({ cycleDays: 365, review: { actualOutcome: 'after a year' } }),
      buildDecision({ cycleDays: 700 }),
    ];
    const thrice = { ...short, cycles: [waiting, long, short].flatMap(({ cycles }) => cycles) };
    const between = buildDecision({ cycleDays: 90, review: { actualOutcome: 'another' } });

    const pairs = mirrorPairs([between, waiting, thrice]);
    expect(pairs.map(({ review, position, total }) => [review.actualOutcome, position, total])).toEqual([
      ['after a month', 1, 2],
      ['after a year', 2, 2],
      ['another', 1, 1],
    ]);
  });

  test.each([
    [3, 5, 'surer'],
    [5, 2, 'lessSure'],
    [4, 4, 'same'],
    [null, 4, null],
    [4, null, null],
  ])('confidence %s remembered as %s reads %s', (confidence, remembered, reading) => {
    expect(readMemory(buildDecision({ confidence }).cycles[0], remembered)).toBe(reading);
  });

  test.each([
    [1, 'poor'],
    [2, 'poor'],
    [3, 'mixed'],
    [4, 'good'],
    [5, 'good'],
  ])('a sound decision stays sound at satisfaction %s', (satisfaction, result) => {
    expect(readJudgement({ soundness: 'yes', satisfaction })).toEqual({ soundness: 'yes', result });
  });

  test('counts a review only towards the questions that it answered', () => {
    const reviews = [
      { soundness: 'yes', satisfaction: 1, rememberedConfidence: 2 },
      { soundness: 'yes', satisfaction: 2 },
      { soundness: 'no', rememberedConfidence: 4 },
      { satisfaction: 5 },
    ];
    const tally = tallyMirror(mirrorPairs(reviews.map((review) => buildDecision({ confidence: 4, review }))));
    expect(tally).toMatchObject({
      memory: { lessSure: 1, same: 1, surer: 0 },
      memoryCount: 2,
      judgements: { yes: { poor: 2 } },
      judgementCount: 2,
    });
  });
});

describe('a review draft', () => {
  const blank = firstReviewDraft(entryOf(buildDecision()));

  test('keeps the expectation face down, and the remembered confidence open, through any rating', () => {
    const written = answerReview(blank, { actualOutcome: 'Fine', rememberedConfidence: 2 });
    const rated = answerReview(written, { satisfaction: 1, regret: 0, soundness: 'no' });
    expect(rated.revealed).toBe(false);
    expect(answerReview(rated, { rememberedConfidence: 3 }).fields.rememberedConfidence).toBe(3);
  });

  test('fixes the remembered confidence once the card has turned', () => {
    const turned = { ...answerReview(blank, { rememberedConfidence: 2 }), revealed: true };
    for (const rememberedConfidence of [5, null]) {
      expect(answerReview(turned, { rememberedConfidence }).fields.rememberedConfidence).toBe(2);
    }
  });

  test('lets a correction clear the remembered confidence, but not change it', () => {
    const correction = firstReviewDraft(entryOf(buildDecision({ review: { rememberedConfidence: 2 } })));
    expect(answerReview(correction, { rememberedConfidence: 5 }).fields.rememberedConfidence).toBe(2);
    const cleared = answerReview(correction, { rememberedConfidence: null });
    expect(answerReview(cleared, { rememberedConfidence: 5 }).fields.rememberedConfidence).toBeNull();
  });

  test('left behind by its own save is no correction', () => {
    const saved = { ...BLANK_REVIEW, actualOutcome: 'Fine' };
    expect(sameAnswers(saved, { ...blank.fields, actualOutcome: 'Fine\n' })).toBe(true);
    expect(sameAnswers(saved, { ...blank.fields, actualOutcome: 'Fine', regret: 0 })).toBe(false);
  });
});

test('a batch passes over cycles that were reviewed or deleted meanwhile', () => {
  const [skipped, reviewed, deleted, last] = [{}, { review: {} }, {}, {}].map((story) =>
    buildDecision(story),
  );
  const queue = [skipped, reviewed, deleted, last].map(({ cycles }) => cycles[0].id);
  const held = [last, reviewed, skipped];

  expect(nextInBatch(queue, 0, held)).toBe(3);
  expect(nextInBatch(queue, 3, held)).toBe(4);
  expect(batchOutcome(queue, held, '2027-02-05')).toMatchObject({
    reviewed: [{ decision: reviewed }],
    stillDue: 2,
  });
});

test('a batch that ends after midnight counts what has fallen due meanwhile', () => {
  const held = [buildDecision({ review: {} }), buildDecision({ on: '2027-01-07' })];
  const queue = [held[0].cycles[0].id];
  expect(batchOutcome(queue, held, '2027-02-05').stillDue).toBe(0);
  expect(batchOutcome(queue, held, '2027-02-06').stillDue).toBe(1);
});
