import {
  addCycle,
  CARD_TEXT_ROOM,
  NOTHING_PRIVATE,
  offeredPassages,
  shareCardOf,
  suggestedPassages,
} from '../src';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const passages = [
  'context',
  'chosenOption',
  'rationale',
  'expectedOutcome',
  'letter',
  'actualOutcome',
  'lesson',
];
const EVERYTHING = { passages, photos: true };
const photo = { file: 'tram.jpg', bytes: 9, width: 4, height: 3 };
const letter = { text: 'Be brave.', photos: [photo] };

function cardOf(story, choices) {
  const decision = buildDecision(story);
  return shareCardOf({ decision, cycle: decision.cycles[0] }, choices);
}

test('by default a card holds the title and the dates', () => {
  expect(cardOf({ context: 'An offer.', letter, review: { on: '2027-02-08' } }, NOTHING_PRIVATE)).toEqual({
    occasion: 'reviewed',
    envelope: 'opened',
    title: 'Move to Lisbon',
    cycle: null,
    from: '2027-01-06',
    to: '2027-02-08',
    passages: [],
    photos: [],
  });
});

test('each switch adds only its own part', () => {
  const story = { context: 'An offer.', rationale: ' ', letter, review: { lesson: 'Ask\n\nsooner.' } };
  expect(cardOf(story, { passages: [], photos: true })).toMatchObject({ passages: [], photos: [photo] });
  expect(cardOf(story, { passages, photos: false })).toMatchObject({
    photos: [],
    passages: [
      { kind: 'context', text: 'An offer.' },
      { kind: 'letter', text: 'Be brave.' },
      { kind: 'actualOutcome', text: 'It went well.' },
      { kind: 'lesson', text: 'Ask sooner.' },
    ],
  });
});

test('a sealed letter gives nothing, even from a stored record with everything switched on', () => {
  expect(cardOf({ letter }, EVERYTHING)).toEqual(cardOf({ letter: { text: 'Other' } }, NOTHING_PRIVATE));
});

test('long passages divide the room, short ones stay whole and no emoji is split', () => {
  const story = { context: 'word '.repeat(2000), rationale: '搬👨‍👩‍👧‍👦'.repeat(500), expectedOutcome: 'Settled.' };
  const [context, rationale, expected] = cardOf(story, EVERYTHING).passages.map(({ text }) => text);

  expect(cardOf(story, EVERYTHING).passages.map(({ cut }) => cut)).toEqual([true, true, false]);
  expect(expected).toBe('Settled.');
  expect(context).toMatch(/^(word )+word…$/);
  expect(context.length).toBeGreaterThan(CARD_TEXT_ROOM * 0.45);
  expect(context.length).toBeLessThan(CARD_TEXT_ROOM * 0.5);
  expect(rationale).toMatch(/^(搬👨‍👩‍👧‍👦){74}…$/);
});

test('the body starts with passages that fit whole, the outcome first', () => {
  const actualOutcome = `${'It all began well. '.repeat(25)}Then we lost everything.`;
  const decision = buildDecision({
    context: 'word '.repeat(60),
    expectedOutcome: 'We settle in.',
    review: { actualOutcome },
  });
  const entry = { decision, cycle: decision.cycles[0] };
  const card = shareCardOf(entry, { passages: suggestedPassages(offeredPassages(entry)), photos: false });
  expect(card.passages).toEqual([
    { kind: 'expectedOutcome', text: 'We settle in.', cut: false },
    { kind: 'actualOutcome', text: actualOutcome, cut: false },
  ]);
});

test("a second cycle's card gives the day of the decision, names its cycle and keeps its own words", () => {
  const first = buildDecision({ decidedOn: '2026-12-03', rationale: 'Sun.' });
  const decision = { ...unwrap(addCycle(first, 90, contextOn('2027-02-05'))), rationale: 'Edited.' };
  expect(shareCardOf({ decision, cycle: decision.cycles[1] }, EVERYTHING)).toMatchObject({
    from: '2026-12-03',
    cycle: { lengthDays: 90, dueDate: '2027-05-06' },
    passages: [{ kind: 'rationale', text: 'Sun.' }],
  });
});
