import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';
import { enlargeText } from './support/largeText';

/** Less a fraction of a pixel. */
const WHOLE = { ratio: 0.99 };

test.beforeEach(({ page }) => enlargeText(page));

test('a sheet leaves its field room to be seen above a keyboard', async ({ journal, page }) => {
  await journal.open('/decision/new', { pro: true });
  await journal.textbox('Title').fill('Sell the car');
  await journal.button('Next').click();
  await journal.radio(/^Custom/).click();
  // What a keyboard leaves of this phone.
  await page.setViewportSize({ width: 320, height: 360 });
  await journal.textbox('Number of days').fill('45');
  await journal.textbox('Number of days').scrollIntoViewIfNeeded();
  await expect(journal.textbox('Number of days')).toBeInViewport(WHOLE);
  await journal.button('Save').click();
  await expect(journal.text('45 days left')).toBeVisible();
});

test('"Delete for good" is not in sight before the sealed letter that it destroys', async ({ journal }) => {
  const decisions = [buildDecision({ id: 'lisbon', letter: { text: 'Be kind.' } })];
  await journal.open('/decision/lisbon', { decisions });
  await journal.button('Delete').click();
  await journal.button('Delete for good').scrollIntoViewIfNeeded();
  await expect(journal.text('Also destroys 1 sealed letter, unread')).toBeInViewport(WHOLE);
});

test("a sheet's arrow scrolls it, and never presses what lies beneath", async ({ journal, page }) => {
  const decisions = [buildDecision({ id: 'lisbon', letter: { text: 'Be kind.' } })];
  const arrow = journal.button('Scroll down');
  await journal.open('/decision/lisbon', { decisions });
  await journal.button('Delete').click();
  await expect(async () => {
    await arrow.click({ timeout: 1000 });
    await expect(arrow).toBeHidden({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport(WHOLE);
});

test('a letter that was just sealed shows its day without scrolling', async ({ journal }) => {
  const decision = buildDecision();
  await journal.open(`/cycle/${decision.cycles[0].id}/compose`, { decisions: [decision] });
  await journal.textbox('Your letter').fill('Be kind.');
  await journal.button('Seal').click();
  await journal.button('Seal it').click();
  await journal.text('Your letter is sealed').waitFor();
  await expect(journal.text('Opens on 5 Feb 2027')).toBeInViewport(WHOLE);
});

test('a refused save scrolls to the field that it is about', async ({ journal, page }) => {
  const decision = buildDecision({ id: 'lisbon', on: '2026-12-07' });
  async function expectErrorInSight(button) {
    await journal.button(button).click();
    await expect(page.getByRole('alert')).toBeInViewport(WHOLE);
  }

  await journal.open('/decision/lisbon', { pro: true, decisions: [decision] });
  await journal.button('Add a note').click();
  await expectErrorInSight('Save note');
  await page.keyboard.press('Escape');

  await journal.button('Add cycle').click();
  await journal.radio(/^Custom/).click();
  await expectErrorInSight('Save');
  await page.keyboard.press('Escape');

  await journal.button('Start review').click();
  await expectErrorInSight('Save review');
});
