import { generateJournal } from '@journal/core/testing';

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
