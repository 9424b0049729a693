import * as fc from 'fast-check';

import {
  BLANK_LETTER,
  draftMedia,
  isNeverSealed,
  withoutPhoto,
  withPhoto,
  withPhotoMoved,
  withPhotoRestored,
  withVoice,
} from '../src';

const blank = { kind: 'letter', decisionId: 'd', cycleId: 'c', letterId: 'l', content: BLANK_LETTER };
const photo = (name) => ({ file: `${name}.jpg`, bytes: 1, width: 4, height: 3 });
const take = (name) => ({ file: `${name}.m4a`, bytes: 1, seconds: 2, waveform: [] });
const pick = (items = [], index) => items[index % items.length];

test('undoing any removals gives the photos back in their order', async () => {
  const full = [...'abcdefghi'].reduce((draft, name) => withPhoto(draft, photo(name)), blank);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...full.content.photos)), async (removals) => {
      const thinned = removals.reduce((draft, { file }) => withoutPhoto(draft, file), full);
      expect(thinned.content.photos).toHaveLength(9 - new Set(removals).size);
      expect(removals.reduce(withPhotoRestored, thinned).content).toEqual(full.content);
    }),
    { seed: 18 },
  );
});

test('whatever is done to a draft, it holds each file that it was given exactly once', async () => {
  const ADDITIONS = [(draft, id) => withPhoto(draft, photo(id)), (draft, id) => withVoice(draft, take(id))];
  const CHANGES = [
    (draft, id) => withoutPhoto(draft, pick(draft.content.photos, id)?.file),
    (draft, id) => withPhotoMoved(draft, pick(draft.content.photos, id)?.file, id % 2 ? 1 : -1),
    (draft, id) => withVoice(draft, pick(draft.earlierTakes, id) ?? null),
    (draft) => withVoice(draft, null),
    withPhotoRestored,
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...ADDITIONS, ...CHANGES), { size: 'medium' }),
      async (steps) => {
        const held = draftMedia(steps.reduce((draft, step, id) => step(draft, id), blank));
        const given = steps.flatMap((step, id) => (ADDITIONS.includes(step) ? [id] : []));
        expect(held.map(({ file }) => parseInt(file)).sort((a, b) => a - b)).toEqual(given);
      },
    ),
    { seed: 18 },
  );
});

test.each([
  ['on the eve', '2027-02-04', null, false],
  ['from its day on', '2027-02-05', null, true],
  ['beside a sealed letter, early', '2027-02-04', { state: 'sealed' }, false],
  ['beside a sealed letter, on the day', '2027-02-05', { state: 'sealed' }, false],
  ['beside an opened letter', '2027-02-05', { state: 'opened' }, true],
])('a draft can be read as never sealed %s', (_, today, letter, readable) => {
  const cycle = { dueDate: '2027-02-05', letter, review: null };
  expect(isNeverSealed(withPhoto(blank, photo('a')), cycle, today)).toBe(readable);
  expect(isNeverSealed(blank, cycle, today)).toBe(false);
});
