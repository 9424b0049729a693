import { CARD_TEXT_ROOM, NOTHING_PRIVATE, shareCardOf } from '../src';
import { buildDecision } from '../src/testing';

const EVERYTHING = { body: true, photos: true };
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
    from: '2027-01-06',
    to: '2027-02-08',
    passages: [],
    photos: [],
  });
});

test('each switch adds only its own part', () => {
  const story = { context: 'An offer.', rationale: ' ', letter, review: { lesson: 'Ask\n\nsooner.' } };
  expect(cardOf(story, { body: false, photos: true })).toMatchObject({ passages: [], photos: [photo] });
  expect(cardOf(story, { body: true, photos: false })).toMatchObject({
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

  expect(expected).toBe('Settled.');
  expect(context).toMatch(/^(word )+word…$/);
  expect(context.length).toBeGreaterThan(CARD_TEXT_ROOM * 0.45);
  expect(context.length).toBeLessThan(CARD_TEXT_ROOM * 0.5);
  expect(rationale).toMatch(/^(搬👨‍👩‍👧‍👦){74}…$/);
});
