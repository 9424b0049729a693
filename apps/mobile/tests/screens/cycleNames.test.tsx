import { addCycle, BLANK_LETTER, BLANK_REVIEW, openLetter, recordReview, sealLetter } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openApp } from '../support/openApp';

const NAMES = [/30-day review · due 1 Jul 2026/, /90-day review · due 30 Aug 2026/];

/** Two cycles with the same letter and the same review, opened on the same day. */
function reviewedTwice() {
  const [start, end] = [contextOn('2026-06-01'), contextOn('2026-09-01')];
  const answers = { ...BLANK_REVIEW, actualOutcome: 'We left', lesson: 'Visit first', regret: 5 };
  const decision = unwrap(addCycle(buildDecision({ on: '2026-06-01', confidence: 5 }), 90, start));
  const cycles = decision.cycles.map((cycle) => {
    const sealed = unwrap(sealLetter(cycle, start.newId(), { ...BLANK_LETTER, text: 'Be kind.' }, start));
    return unwrap(recordReview(unwrap(openLetter(sealed, end)), answers, end));
  });
  return { ...decision, cycles };
}

test('two cycles of one decision can be told apart wherever they show', async () => {
  const decision = reviewedTwice();
  const visit = (path) => act(async () => router.push(path));
  const expectNames = async (names = NAMES) => {
    for (const name of names) expect(await screen.findByText(name)).toBeOnTheScreen();
  };

  await openApp('/letters', { decisions: [decision], pro: true });
  for (const shelf of [/Opened/, /Replies/]) {
    await fireEvent.press(screen.getByRole('tab', { name: shelf }));
    await expectNames();
  }
  for (const list of ['regrets', 'yearbook', 'mirror']) {
    await visit(`/insights/${list}`);
    await expectNames();
  }
  for (const page of ['review', 'review?to=correct', 'share']) {
    await visit(`/cycle/${decision.cycles[1].id}/${page}`);
    await expectNames(NAMES.slice(1));
  }
});
