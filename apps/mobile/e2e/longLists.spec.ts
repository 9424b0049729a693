import { buildDecision, generateJournal } from '@journal/core/testing';

import { expect, test } from './support/journal';

test('lists under another screen draw no more rows, and keep their place', async ({ journal, page }) => {
  const drawn = () => page.locator('button').count();
  const rows = journal.button(/Waiting \d+ days/);
  await journal.open('/', { decisions: generateJournal(1000, '2027-01-06'), pro: true });
  await page.getByRole('tab', { name: 'Letter Box' }).click();
  await journal
    .button(/^Sealed letter/)
    .first()
    .waitFor();
  await page.getByRole('tab', { name: 'Today' }).click();
  await rows.first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(journal.button('Review all due')).not.toBeInViewport();
  await page.waitForTimeout(500);
  const [before, places] = [await drawn(), await rows.first().boundingBox()];

  await journal.button('New decision').click();
  await journal.textbox('Title').waitFor();
  await page.waitForTimeout(1000);
  expect(await drawn()).toBeLessThan(before + 20);

  await journal.button('Back').click();
  await expect.poll(() => rows.first().boundingBox()).toEqual(places);
});

test('a long list scrolls to its last row', async ({ journal, page }) => {
  const oldest = buildDecision({ title: 'Learn the cello', on: '2020-01-01' });
  await journal.open('/decisions', { decisions: [oldest, ...generateJournal(900, '2027-01-06')], pro: true });
  await page.getByRole('heading', { name: '2027' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(journal.button(/^Learn the cello/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
