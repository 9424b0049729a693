import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

const on12th = buildDecision({ on: '2026-12-13', letter: { text: 'ZEBRA' } });
const others = [
  buildDecision({ title: 'Sell the car', on: '2026-12-04', review: {} }),
  buildDecision({ title: 'Hire Ana', on: '2027-01-06' }),
];

test('acceptance 9: Calendar tap', async ({ journal, page }) => {
  await journal.open('/calendar', { decisions: [on12th, ...others] });
  await expect(journal.button('Wed, 6 Jan 2027, Today, Nothing due')).toHaveAttribute('aria-pressed', 'true');
  await expect(journal.button('Sun, 3 Jan 2027, 1 reviewed')).toBeVisible();
  await expect(journal.button(/Move to Lisbon/)).toBeHidden();

  await journal.button('Tue, 12 Jan 2027, 1 review due, 1 sealed letter').click();
  await expect(journal.button(/Move to Lisbon, 6 days left/)).toBeVisible();
  await expect(journal.button(/Hire Ana|Sell the car/)).toBeHidden();
  expect(await page.content()).not.toContain('ZEBRA');

  await journal.button('Next month').click();
  await expect(journal.button(/Hire Ana/)).toBeVisible();
  await journal.button('Show today').click();
  await journal.button(/^Next review day/).click();
  await journal.button(/Move to Lisbon/).click();
  await expect(page).toHaveURL(`/decision/${on12th.id}`);
});

test('a far month is picked or swiped to, and a day lists what was decided on it', async ({
  journal,
  page,
}) => {
  const old = buildDecision({ title: 'Open a cafe', on: '2025-10-20', review: {} });
  await journal.open('/calendar', { decisions: [old] });
  await journal.button(/Choose a month/).click();
  await journal.button('Previous year').click({ clickCount: 2 });
  await journal.radio('November 2025, has review days').click();
  await expect(journal.button(/^Open a cafe, Reviewed/)).toBeVisible();

  await journal.button(/^Tue, 11 Nov/).hover();
  await page.mouse.down();
  await page.mouse.move(
    page.viewportSize().width - 30,
    (await journal.button(/^Tue, 11 Nov/).boundingBox()).y,
    { steps: 8 },
  );
  await page.mouse.up();
  await journal.button(/^Mon, 20 Oct 2025/).click();
  await expect(journal.button('Open a cafe, Decided on this day')).toBeVisible();
});

for (const [locale, first] of [
  ['en-US', 'Sun, 3'],
  ['en-GB', 'Mon, 4'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the week starts as the locale says', async ({ journal }) => {
      await journal.open('/calendar', {});
      expect((await journal.button(new RegExp(`^${first} Jan`)).boundingBox()).x).toBeLessThan(40);
    });
  });
}

// At noon UTC it is already the 7th at UTC+14.
for (const [timezoneId, today] of [
  ['Pacific/Pago_Pago', 'Wed, 6'],
  ['Europe/Berlin', 'Wed, 6'],
  ['Pacific/Kiritimati', 'Thu, 7'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, viewport: { width: 320, height: 640 } });

    test('a review due on the 12th stays on the 12th, also after an edit', async ({ journal, page }) => {
      await journal.open(`/decision/${on12th.id}/edit`, { decisions: [on12th] });
      await journal.textbox('Title').fill('Move to Porto');
      await journal.button('Save').click();
      await expect(page).toHaveURL(`/decision/${on12th.id}`);
      await page.goto('/calendar');

      await expect(journal.button(`${today} Jan 2027, Today, Nothing due`)).toBeVisible();
      await expect(journal.button(/Jan 2027, /)).toHaveCount(31);
      const twelfth = journal.button(/12 Jan 2027, 1 review due/);
      const { width, height } = await twelfth.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      await twelfth.click();
      await expect(journal.button(/Move to Porto/)).toBeVisible();
    });
  });
}
