import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';
import { enlargeText } from './support/largeText';

const REASONED = {
  on: '2026-12-07',
  context: 'The office is moving.',
  options: ['Go', 'Stay'],
  chosenOption: 0,
  rationale: 'The children are young.',
  expectedOutcome: 'We settle in',
  confidence: 5,
};

test('too early at 30 days, then reviewed at 90 against the whole story', async ({ journal, page }) => {
  const decision = buildDecision(REASONED);
  await journal.open(`/decision/${decision.id}`, { decisions: [decision], pro: true });
  await journal.button('Add a note').click();
  await journal.textbox('Note').fill('The first flat fell through.');
  await journal.button('Save note').click();
  await journal.button('Start review').click();
  await journal.textbox('Actual outcome').fill('Still in boxes');
  await journal.button('Too early to tell').click();
  await expectAccessible(page);
  await journal.button('Save review').click();

  await journal.button('Choose when to look again').click();
  await journal.radio(/^90 days/).click();
  await journal.textbox('Expected outcome').fill('The boxes are gone');
  await journal.radio('Confidence 3').click();
  await journal.button('Save').click();
  await expect(journal.text('You will look again on 6 Apr 2027.')).toBeVisible();

  await page.goto(`/decision/${decision.id}/edit`);
  await journal.setClock('2027-02-01T12:00:00Z');
  await page.reload();
  await journal.textbox('Rationale').fill('I always knew.');
  await journal.button('Save').click();
  await expect(page).not.toHaveURL(/edit$/);

  await journal.reopenOn('2027-04-06');
  await journal.button('Write your review').click();
  await expect(journal.text('90-day review · due 6 Apr 2027')).toBeVisible();
  await expect(journal.text('The children are young.')).toHaveCount(0);
  await journal.button('Show what you expected').click();
  for (const text of [
    'The boxes are gone',
    'The children are young.',
    'The office is moving.',
    /Edited since: Rationale\./,
    'The first flat fell through.',
    'Still in boxes',
  ]) {
    await expect(journal.text(text)).toBeVisible();
  }
  await page.getByRole('radiogroup', { name: 'Did it go as you expected?' }).getByText('Partly').click();
  await expectAccessible(page);
  await journal.textbox('Actual outcome').fill('Nearly home');
  await journal.button('Save review').click();
  await expect(journal.text('It went partly as you expected.')).toBeVisible();
});

test("a browser's Back leaves a correction for the saved review, which mentions the draft", async ({
  journal,
  page,
}) => {
  const decision = buildDecision({ ...REASONED, review: { actualOutcome: 'We left' } });
  await journal.open('/insights/mirror', { decisions: [decision] });
  await journal.button(/^Read in full/).click();
  await journal.button('Correct this review').click();
  await journal.textbox('Actual outcome').fill('We stayed');
  await page.goBack();
  await expect(journal.button('Go on correcting')).toBeVisible();
  await expect(page).toHaveURL(/review$/);
  await page.goBack();
  await journal.button(/^Read in full/).click();
  await expect(journal.text('We left')).toBeVisible();
  await expect(journal.button('Go on correcting')).toBeVisible();
});

test('a rating moves nothing under the finger, however long the expectation', async ({ journal }) => {
  const decision = buildDecision({ ...REASONED, expectedOutcome: 'We settle in. '.repeat(200) });
  await journal.open(`/cycle/${decision.cycles[0].id}/review`, { decisions: [decision] });
  const rating = journal.radio('Satisfaction 2');
  await rating.scrollIntoViewIfNeeded();
  const before = await rating.boundingBox();
  await rating.click();
  await expect(rating).toBeChecked();
  expect(await rating.boundingBox()).toEqual(before);
  await expect(journal.radio('Remembered confidence 1')).toBeVisible();
});

test('a card that is turned from the top edge of the screen shows its expectation', async ({ journal }) => {
  const decision = buildDecision(REASONED);
  await journal.open(`/cycle/${decision.cycles[0].id}/review`, { decisions: [decision] });
  const turn = journal.button('Show what you expected');
  await turn.evaluate((button) => button.scrollIntoView({ block: 'start' }));
  await expect(journal.text('How sure do you remember being?')).not.toBeInViewport();
  await turn.click();
  await expect(journal.text('What you expected')).toBeInViewport({ ratio: 1 });
  await expect(journal.text('We settle in')).toBeInViewport({ ratio: 1 });
});

test('a letter that was left while its envelope opened is shown before the review', async ({
  journal,
  page,
}) => {
  await journal.open('/', { decisions: [buildDecision({ ...REASONED, letter: { text: 'Be kind.' } })] });
  await journal.button('Open your letter').click();
  await journal.button('Hold to open').press('Enter');
  await page.goBack();
  await journal.button(/Continue review/).click();
  await expect(journal.text('Be kind.')).toBeVisible();
  await journal.button('Continue to review').click();
  await expect(journal.textbox('Actual outcome')).toBeVisible();
});

test('at 320 px with 200% text, the round button leaves "Review all due" clear', async ({
  journal,
  page,
}) => {
  await enlargeText(page);
  await journal.open('/', { decisions: [buildDecision(REASONED), buildDecision(REASONED)] });
  const box = (name) => journal.button(name).boundingBox();
  const above = (upper, lower) => upper.y + upper.height <= lower.y;
  async function apart() {
    const [round, review] = [await box('New decision'), await box('Review all due')];
    return round && review && (above(round, review) || above(review, round));
  }
  await expect(journal.button('Review all due')).toBeInViewport({ ratio: 1 });
  await expect.poll(apart).toBe(true);
  await page.setViewportSize({ width: 320, height: 500 });
  await expect.poll(apart).toBe(true);
});
