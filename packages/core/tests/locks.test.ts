import {
  BLANK_LETTER,
  BLANK_REVIEW,
  conceal,
  nextStepOf,
  openLetter,
  recordReview,
  sealLetter,
} from '../src';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const EVE = contextOn('2027-02-04');
const DUE = contextOn('2027-02-05');
const cycleOf = (story) => buildDecision(story).cycles[0];
const photo = { file: 'a.jpg', bytes: 1, width: 1, height: 1 };
const voice = (seconds) => ({ file: 'a.m4a', bytes: 1, seconds, waveform: [] });
const seal = (content, context = EVE, cycle = cycleOf()) =>
  sealLetter(cycle, 'letter', { ...BLANK_LETTER, ...content }, context);
const answers = { ...BLANK_REVIEW, actualOutcome: 'It rained.' };

describe('sealing', () => {
  test('is allowed until the eve of the day, once', () => {
    expect(seal({ text: 'Hello' }).ok).toBe(true);
    expect(seal({ text: 'Hello' }, DUE).refusal.code).toBe('too-late-to-seal');
    expect(seal({ text: 'Again' }, EVE, unwrap(seal({ text: 'Hello' }))).refusal.code).toBe('already-sealed');
  });

  test('takes a voice or a photo alone, but not white space', () => {
    expect(seal({ voice: voice(10) }).ok).toBe(true);
    expect(seal({ photos: [photo] }).ok).toBe(true);
    expect(seal({ text: ' \n' }).refusal.code).toBe('letter-empty');
    expect(seal({ voice: voice(0.5) }).refusal.code).toBe('voice-too-short');
  });

  test.each([
    ['basic', 200, 1, 60],
    ['pro', 1000, 9, 180],
  ])('holds the limits of %s', (plan, characters, photos, seconds) => {
    const context = contextOn('2027-01-06', plan);
    const full = { text: '信'.repeat(characters), photos: Array(photos).fill(photo), voice: voice(seconds) };
    expect(seal(full, context).ok).toBe(true);
    expect(seal({ ...full, text: `${full.text}!` }, context).refusal.code).toBe('letter-too-long');
    expect(seal({ ...full, photos: [...full.photos, photo] }, context).refusal.code).toBe('too-many-photos');
    expect(seal({ ...full, voice: voice(seconds + 1) }, context).refusal.code).toBe('voice-too-long');
  });

  test('leaves nothing of the content in what screens receive', () => {
    const shown = conceal(buildDecision({ letter: { text: 'ZEBRA', photos: [photo], voice: voice(5) } }));
    expect(Object.keys(shown.cycles[0].letter).sort()).toEqual(['id', 'sealedAt', 'sealedOn', 'state']);
  });
});

describe('the two locks', () => {
  const sealed = cycleOf({ letter: { text: 'Hello' } });
  const opened = unwrap(openLetter(sealed, DUE));

  test('refuse both the letter and the review before the day', () => {
    const refusal = { code: 'not-due', opensOn: '2027-02-05' };
    expect(openLetter(sealed, EVE).refusal).toEqual(refusal);
    expect(recordReview(cycleOf(), answers, EVE).refusal).toEqual(refusal);
    expect(nextStepOf(sealed, '2027-02-04')).toBe('wait');
  });

  test('put the letter before the review', () => {
    expect(recordReview(sealed, answers, DUE).refusal.code).toBe('letter-first');
    expect([sealed, opened, cycleOf()].map((cycle) => nextStepOf(cycle, '2027-02-05'))).toEqual([
      'ritual',
      'review',
      'review',
    ]);
  });

  test('with the clock set back, replay an opened letter unchanged but start no review', () => {
    expect(unwrap(openLetter(opened, EVE))).toBe(opened);
    expect(recordReview(opened, answers, EVE).refusal.code).toBe('not-due');
  });

  test('let a review be corrected without moving its day', () => {
    const { review, ...cycle } = unwrap(recordReview(opened, answers, DUE));
    const corrected = unwrap(
      recordReview({ ...cycle, review }, { ...answers, regret: 0 }, contextOn('2027-06-01')),
    ).review;
    expect(review).toMatchObject({ regret: null, satisfaction: null });
    expect(corrected).toMatchObject({
      id: review.id,
      regret: 0,
      reviewedAt: review.reviewedAt,
      reviewedOn: '2027-02-05',
    });
  });
});
