import { buildDecision } from '@journal/core/testing';

import { doubleTap } from './support/doubleTap';
import { everyRoute, livedInJournal } from './support/everyRoute';
import { expect, test } from './support/journal';

test('every primary button takes one tap of two', async ({ journal, page }) => {
  test.slow();
  const sample = livedInJournal();
  const primaries = page.getByRole('button', { disabled: false }).and(page.locator('.bg-action'));
  let tapped = 0;
  await journal.open('/', { decisions: sample.decisions, pro: true });

  for (const route of everyRoute(sample)) {
    await page.goto(route);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (let index = (await primaries.count()) - 1; index >= 0; index--) {
      expect(await doubleTap(page, primaries.nth(index)), `${route}, button ${index}`).toBe(1);
      tapped++;
      if (index === 0) break;
      await page.goto(route);
      await expect(primaries.nth(index - 1)).toBeVisible();
    }
  }
  expect(tapped).toBeGreaterThan(10);
});

test('double taps open one form, choose no cycle and seal no letter', async ({ journal, page }) => {
  await journal.open('/', { decisions: [buildDecision()] });
  await doubleTap(page, journal.button('New decision'));
  await expect(page.locator('[aria-label="Title"]')).toHaveCount(1);
  await journal.textbox('Title').fill('Sell the car');
  await doubleTap(page, journal.button('Next'));
  await expect(journal.radio(/^30 days/)).toBeVisible();
  await doubleTap(page, journal.button('Seal a letter?'));
  await journal.textbox('Your letter').fill('Be brave.');
  await doubleTap(page, journal.button('Seal'));
  await expect(journal.button('Seal it')).toBeVisible();
  await doubleTap(page, journal.button('Seal it'));
  await expect(page.getByRole('heading', { name: 'Your letter is sealed' })).toBeVisible();
});

test("on a decision's page, each sheet opens and confirms by one tap of two", async ({ journal, page }) => {
  const decisions = [buildDecision({ id: 'lisbon' })];
  const dialog = page.getByRole('dialog');
  async function tapTwice(name, within = page) {
    expect(await doubleTap(page, within.getByRole('button', { name, exact: true }).first()), name).toBe(1);
  }

  await journal.open('/decision/lisbon', { decisions, pro: true });
  await tapTwice('Add cycle');
  await tapTwice('Save', dialog);
  await expect(journal.button(/^\d+-day review/)).toHaveCount(2);
  await tapTwice('Remove review day');
  await tapTwice('Remove it', dialog);
  await expect(journal.button(/^\d+-day review/)).toHaveCount(1);

  await tapTwice('Add a note');
  await journal.textbox('Note').fill('Looking across the river');
  await page.getByRole('switch', { name: 'I changed course' }).click();
  await tapTwice('Save note', dialog);
  await expect(journal.text('Log the new decision?')).toBeVisible();
  await tapTwice('Not now', dialog);
  await expect(journal.text('Looking across the river')).toHaveCount(1);

  await tapTwice('Delete');
  await tapTwice('Delete for good', dialog);
  await expect(journal.text('No decisions yet — log your first')).toBeVisible();
});

test('in a batch, a double tap skips one and saves one', async ({ journal, page }) => {
  const decisions = ['2026-12-01', '2026-12-02', '2026-12-03'].map((on) => buildDecision({ on }));
  await journal.open(`/cycle/${decisions[2].cycles[0].id}/review`, { decisions });
  await journal.textbox('Actual outcome').fill('Half writ');
  await page.goto('/batch');
  await doubleTap(page, journal.button('Skip'));
  await expect(journal.text('2 of 3')).toBeVisible();
  await journal.textbox('Actual outcome').fill('We stayed');
  await doubleTap(page, journal.button('Save review'));
  await expect(journal.textbox('Actual outcome')).toHaveValue('Half writ');
});

test("a browser's Back closes a sheet, then leaves the page", async ({ journal, page }) => {
  await journal.open('/', {});
  await journal.button('New decision').click();
  await journal.textbox('Title').fill('Sell the car');
  await journal.button('Next').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  const titleBox = await page.locator('[aria-label="Title"]').elementHandle();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/decision/new');
  await expect(journal.textbox('Title')).toHaveValue('Sell the car');
  // A page that was opened afresh would look the same, filled from its draft.
  expect(await titleBox.evaluate((box) => box.isConnected)).toBe(true);
  await page.goBack();
  await expect(journal.button('New decision')).toBeVisible();
});

test('a browser that reports safe areas keeps the header and the tabs clear of them', async ({
  journal,
  page,
}) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await journal.open('/', {});
  const heading = await page.getByRole('heading', { level: 1 }).boundingBox();
  const tab = await page.getByRole('tab').first().boundingBox();
  expect(heading.y).toBeGreaterThan(47);
  expect(tab.y + tab.height).toBeLessThanOrEqual(844 - 34);
});
