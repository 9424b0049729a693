import AxeBuilder from '@axe-core/playwright';
import { buildDecision } from '@journal/core/testing';
import { slotRow } from '@journal/storage/testing';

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
  await expect(journal.text('No active purchase was found.')).toBeVisible();

  await journal.button('Close').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

const fullJournal = () =>
  Array.from({ length: 25 }, (_, number) => buildDecision({ title: `Choice ${number}` }));

test('acceptance 12: Restore purchase', async ({ page, journal }) => {
  await journal.open('/settings', { decisions: fullJournal() });
  await expect(journal.button('Get Pro, Basic · 25 of 25 decisions')).toBeVisible();
  // Only the store knows of the purchase: this install's own entitlement is still Basic.
  const sale = { pro: true, source: 'lifetime', expiresAt: null, checkedAt: null };
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), slotRow('test-purchase', sale));

  await journal.button('Restore purchases').click();
  await expect(journal.text('Pro is restored.')).toBeVisible();
  await expect(journal.button('You have Pro, Lifetime')).toBeVisible();

  await journal.button('Back').click();
  await journal.button('New decision').click();
  await journal.textbox('Title').fill('The twenty-sixth');
  await journal.button('Next').click();
  await journal.radio(/^365 days/).click();
  await journal.button('Save').click();
  await expect(journal.button('Add cycle')).toBeVisible();
  await page.goto('/decisions');
  await expect(journal.radio(/^All\s*26$/)).toBeVisible();
});

test('at the cap, the form outlasts a closed Paywall, and a purchase saves it once', async ({
  page,
  journal,
}) => {
  const typed = { Title: 'One too many', Context: 'Rent went up.', 'Option 1': 'Move', Rationale: 'Light.' };
  await journal.open('/decision/new', { decisions: fullJournal() });
  for (const [name, text] of Object.entries(typed)) await journal.textbox(name).fill(text);
  await journal.button('Next').click();
  await journal.radio(/^90 days/).click();
  await journal.button('Save').click();
  await expect(journal.button('Buy lifetime')).toBeVisible();
  await journal.button('Close').click();

  await journal.button('Save').click();
  await journal.button('Buy lifetime').click();
  await expect(journal.radio(/^90 days/)).toBeChecked();
  for (const [name, text] of Object.entries(typed)) await expect(journal.textbox(name)).toHaveValue(text);
  await journal.button('Save').dblclick();
  await expect(journal.text('Rent went up.')).toBeVisible();
  await page.goto('/decisions');
  await expect(journal.radio(/^All\s*26$/)).toBeVisible();
});

test('in large text on a small screen, the choices do not cover what Pro offers', async ({
  page,
  journal,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await journal.open('/paywall', {});
  await expect(journal.button('Subscribe')).toBeInViewport();
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(journal.text('Room for every decision')).toBeInViewport({ ratio: 1 });
});

test('the privacy text is reached from Settings and from the Paywall, offline too', async ({
  journal,
  page,
  context,
}) => {
  await journal.open('/settings', {});
  await journal.button('Privacy').waitFor();
  await context.setOffline(true);
  await journal.button('Privacy').click();
  await expect(page.getByRole('heading', { name: 'Cloud sync' })).toBeVisible();

  await context.setOffline(false);
  await page.goto('/paywall');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await expect(page.getByRole('heading', { name: 'Your journal stays with you' })).toBeVisible();
});
