import { BLANK_LETTER, BLANK_REVIEW } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { getDraft, saveDraft } from '@/stores/drafts/draftStore';
import { saveReview } from '@/stores/journal/reviewActions';

import { decisions } from '../support/app';
import { disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const writeOutcome = (text) => fireEvent.changeText(screen.getByLabelText('Actual outcome'), text);
const savedReview = () => decisions()[0].cycles[0].review;

const answer = (question, name) =>
  fireEvent.press(within(screen.getByLabelText(question)).getByRole('radio', { name }));

async function openReview(story = {}, data = {}) {
  const decision = buildDecision({
    on: '2026-12-07',
    expectedOutcome: 'We settle in',
    confidence: 5,
    ...story,
  });
  await openApp(`/cycle/${decision.cycles[0].id}/review`, { decisions: [decision], ...data });
  return { decisionId: decision.id, cycleId: decision.cycles[0].id };
}

test('the review asks what is remembered before it shows what was expected', async () => {
  await openReview();
  await writeOutcome('Still in boxes');
  await press('radio', 'Remembered confidence 3');
  expect(screen.queryByText('We settle in')).toBeNull();

  await press('radio', 'Satisfaction 2');
  expect(screen.getByRole('radio', { name: 'Remembered confidence 3' })).toBeChecked();
  expect(screen.queryByText('Did it go as you expected?')).toBeNull();

  await press('button', /Show what you expected/);
  expect(screen.getByText('We settle in')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Remembered confidence 3' })).toBeNull();

  await answer('Did it go as you expected?', 'No');
  await answer(/sound decision/, 'Yes');
  await press('button', 'Save review');
  expect(await screen.findByText(/A sound decision that turned out badly/)).toBeOnTheScreen();
  expect(savedReview()).toMatchObject({
    rememberedConfidence: 3,
    satisfaction: 2,
    regret: null,
    asExpected: 'no',
  });
  expect(screen.queryByRole('button', { name: 'Add another review day' })).toBeNull();
});

test('a full disk at Save review keeps the words, and a retry saves one review', async () => {
  const { cycleId } = await openReview();
  await writeOutcome('Still in boxes');
  disk.failWritesAfter(0);
  await press('button', 'Save review');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Still in boxes')).toBeOnTheScreen();
  expect(screen.queryByText('Review saved')).toBeNull();
  expect(savedReview()).toBeNull();

  disk.heal();
  await press('button', 'Save review');
  expect(await screen.findByText('Review saved')).toBeOnTheScreen();
  expect(Object.values(savedReview().revision)).toEqual([1]);
  expect(getDraft('review', cycleId)).toBeUndefined();
});

test('a letter that was never sealed is shown at the review, and outlasts it', async () => {
  const ids = await openReview();
  const content = { ...BLANK_LETTER, text: 'I never sent this.' };
  await act(() => saveDraft({ kind: 'letter', ...ids, letterId: 'unsent', content }));
  await writeOutcome('Still in boxes');
  await press('button', 'Save review');
  await screen.findByText('Review saved');

  await press('button', /A letter you never sealed/);
  expect(await screen.findByText('I never sent this.')).toBeOnTheScreen();
});

test('a link to the review before its day is refused', async () => {
  await openReview({ on: '2027-01-06' });
  expect(screen.getByText('Opens on 5 Feb 2027')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Actual outcome')).toBeNull();
});

test('a review that arrives while one is being written is announced, and the typed words stay', async () => {
  const { cycleId } = await openReview();
  await writeOutcome('Still in boxes');
  await act(() => saveReview(cycleId, { ...BLANK_REVIEW, actualOutcome: 'From the tablet' }));
  expect(screen.getByText(/saved on another device/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Still in boxes')).toBeOnTheScreen();
});

test('"Too early to tell" puts the ratings away, and sells Basic nothing', async () => {
  await openReview();
  await press('radio', 'Satisfaction 2');
  await press('button', 'Too early to tell');
  expect(screen.queryByRole('radio', { name: /Satisfaction|Regret|Remembered/ })).toBeNull();
  await writeOutcome('Still in boxes');
  await press('button', 'Save review');
  expect(await screen.findByText(/correct this review to add your ratings/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose when to look again' })).toBeNull();
  expect(savedReview()).toMatchObject({ interim: true, satisfaction: null });
});

test('a correction that is left waits behind the saved review, and may clear the remembered confidence', async () => {
  const { cycleId } = await openReview({ review: { actualOutcome: 'We left', rememberedConfidence: 2 } });
  await press('button', 'Correct this review');
  await writeOutcome('We stayed');
  await press('button', 'Clear remembered confidence');
  await press('button', 'Back');
  expect(screen.getByText('We left')).toBeOnTheScreen();

  await act(async () => router.replace('/'));
  await act(async () => router.push(`/cycle/${cycleId}/review`));
  expect(screen.getByText('We left')).toBeOnTheScreen();
  await press('button', 'Go on correcting');
  await press('button', 'Save review');
  await screen.findByText('Review saved');
  expect(savedReview()).toMatchObject({ actualOutcome: 'We stayed', rememberedConfidence: null });
  expect(screen.queryByRole('button', { name: 'Go on correcting' })).toBeNull();
});

test.each(['review', 'batch'])(
  'a letter that was opened but never shown comes before the %s, once',
  async (way) => {
    const decision = buildDecision({ on: '2026-12-07', letter: { text: 'Be kind about it.' }, opened: true });
    const url = way === 'batch' ? '/batch' : `/cycle/${decision.cycles[0].id}/review`;
    await openApp(url, { decisions: [decision] });
    expect(await screen.findByText('Be kind about it.')).toBeOnTheScreen();
    await press('button', 'Continue to review');
    expect(screen.getByLabelText('Actual outcome')).toBeOnTheScreen();

    await screen.unmount();
    await openApp(url);
    expect(screen.getByLabelText('Actual outcome')).toBeOnTheScreen();
  },
);
