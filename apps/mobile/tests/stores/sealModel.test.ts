import * as fc from 'fast-check';

import { useDraftStore } from '@/stores/drafts/draftStore';
import { useJournalStore } from '@/stores/journal/journalStore';
import { unsealLetter } from '@/stores/journal/letterActions';

import { decisions, launch, quit, restart } from '../support/app';
import { clock, resetPhone } from '../support/fakeServices';
import { sealCommands } from '../support/sealCommands';

function leakedFrom(state, { items }) {
  const memory = JSON.stringify(state);
  return items.filter(({ letter }) => letter && !letter.mayShow && memory.includes(letter.words));
}

function expectedLetter(letter) {
  if (!letter) return null;
  return letter.opened
    ? { state: 'opened', openedAt: letter.opened, content: { text: letter.words } }
    : { state: 'sealed' };
}

function verify(model) {
  expect(model.leaks).toEqual([]);
  expect(leakedFrom([useJournalStore.getState(), useDraftStore.getState()], model)).toEqual([]);
  expect(decisions()).toHaveLength(model.items.length);
  for (const { id, due, letter, outcome, reviewedOn } of model.items) {
    expect(decisions().find((decision) => decision.id === id).cycles).toMatchObject([
      {
        dueDate: due,
        letter: expectedLetter(letter),
        review: outcome && { actualOutcome: outcome, reviewedOn },
      },
    ]);
  }
}

async function expectEveryLetterToArrive(model) {
  await restart();
  verify(model);
  clock.set('2040-01-01');
  for (const { cycleId, letter } of model.items.filter((item) => item.letter)) {
    expect((await unsealLetter(cycleId)).value.cycles[0].letter.content.text).toBe(letter.words);
  }
}

test('whatever happens, no letter shows early, is sealed again, is answered unopened or is lost', async () => {
  const seen = new Set();

  await fc.assert(
    fc.property(fc.commands(sealCommands, { maxCommands: 70, size: 'max' }), async (commands) => {
      await quit();
      resetPhone();
      await launch({ pro: true });
      const model = { items: [], leaks: [], seen };
      // Every state that a screen could have drawn is checked, and not only those between steps.
      const stopWatching = useJournalStore.subscribe((state) =>
        model.leaks.push(...leakedFrom(state, model)),
      );
      try {
        await fc.asyncModelRun(() => ({ model, real: { verify } }), commands);
        await expectEveryLetterToArrive(model);
      } finally {
        stopWatching();
      }
    }),
    { numRuns: 200 },
  );

  // The runs met every lock, and some went all the way.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'not-due',
      'letter-first',
      'already-sealed',
      'too-late-to-seal',
      'cycle-fixed',
      'storage-failed',
      'replied',
    ]),
  );
});
