import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/journal';

test('a purchase returns to the previous screen, and Pro outlasts a reload', async ({ page, journal }) => {
  await journal.open('/settings', {});
  await journal.button(/^Get Pro/).click();
  await expect(journal.text('Test purchase, no charge')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await journal.button('Buy lifetime').click();
  await expect(journal.button('You have Pro, Lifetime')).toBeVisible();
  await expect(page).toHaveURL('/settings');

  await page.reload();
  await expect(journal.button('You have Pro, Lifetime')).toBeVisible();
});

test('the Paywall says which limit was met, and closes without a purchase', async ({ page, journal }) => {
  await journal.open('/paywall?reason=decision-cap', {});
  await expect(journal.text('Basic holds 25 decisions. Pro has no limit.')).toBeVisible();

  await journal.button('Restore purchases').click();
  await expect(journal.text('No earlier purchase was found.')).toBeVisible();

  await journal.button('Close').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
