import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, Journal, test } from './support/journal';

const WORDS = 'Remember the light on the river.';
const decision = buildDecision({ letter: { text: WORDS } });
const cycle = `/cycle/${decision.cycles[0].id}`;
const DUE = '2027-02-05';
const data = { decisions: [decision] };

// Without the reserve, which is written a few seconds after any start.
const stored = (page) =>
  page.evaluate(() =>
    JSON.stringify(
      Object.entries(localStorage)
        .filter(([key]) => key !== 'slot/reserve')
        .sort(),
    ),
  );
const isOpened = async (page) => (await stored(page)).includes('openedAt');

test('acceptance 4: Due-day order', async ({ journal, page }) => {
  await journal.open(`${cycle}/review`, data, DUE);
  await expect(page).toHaveURL(`${cycle}/ritual`);

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Ready to open' })).toBeVisible();
  await journal
    .button(/Move to Lisbon/)
    .last()
    .click();
  await expect(journal.text('Written 30 days ago')).toBeVisible();
  await expect(journal.button('Continue to review')).toHaveCount(0);
  expect(await page.content()).not.toContain(WORDS);

  await journal.hold(journal.button('Hold to open'), 1900);
  await expect(journal.text(WORDS)).toBeVisible();
  await journal.button('Continue to review').click();
  await expect(journal.textbox('Actual outcome')).toBeVisible();
});

test('a tap or an early release leaves the letter sealed, and offers another way', async ({
  journal,
  page,
}) => {
  await journal.open(`${cycle}/ritual`, data, DUE);
  await journal.button('Hold to open').click();
  await expect(journal.text('Keep holding until the ring closes')).toBeVisible();
  await journal.hold(journal.button('Hold to open'), 500);
  await page.waitForTimeout(1500);
  expect(await isOpened(page)).toBe(false);

  await journal.button('Open without holding').click();
  await expect.poll(() => isOpened(page)).toBe(true);
});

test('a letter stays sealed if the app dies during the hold, and opened if it dies just after', async ({
  journal,
  page,
}) => {
  await journal.open(`${cycle}/ritual`, data, DUE);
  await journal.button('Hold to open').hover();
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.reload();
  await page.mouse.up();
  expect(await isOpened(page)).toBe(false);

  await journal.hold(journal.button('Hold to open'), 1900);
  await page.goto('/');
  await expect(journal.text(/Continue review/).first()).toBeVisible();
});

test('a letter opened in Shanghai replays in Los Angeles, where its review must wait', async ({
  browser,
}) => {
  const phoneIn = async (timezoneId, storageState) => {
    const context = await browser.newContext({ timezoneId, storageState, reducedMotion: 'reduce' });
    return new Journal(await context.newPage());
  };
  const east = await phoneIn('Asia/Shanghai');
  await east.open('/', data);
  await east.setClock('2027-02-04T16:30:00Z');
  await east.page.goto(`${cycle}/ritual`);
  await east.button('Hold to open').press('Enter');
  await expect(east.text(WORDS)).toBeVisible();

  const west = await phoneIn('America/Los_Angeles', await east.page.context().storageState());
  await east.page.context().close();
  await west.open(`${cycle}/letter`);
  await west.setClock('2027-02-04T17:00:00Z');
  await west.page.reload();
  await expect(west.text(WORDS)).toBeVisible();
  const before = await stored(west.page);
  await west.button('Replay').click();
  await west.hold(west.button('Hold to open'), 1900);
  await expect(west.text(WORDS)).toBeVisible();
  await expect(west.text('The review opens on 5 Feb 2027')).toBeVisible();
  expect(await stored(west.page)).toBe(before);

  await west.page.goto(`/decision/${decision.id}`);
  await expect(west.button('Start review')).toBeDisabled();
  await expect(west.text('Opens on 5 Feb 2027').first()).toBeVisible();
  await west.page.context().close();
});

test('a keyboard opens the letter without holding, and the focus follows it', async ({ journal, page }) => {
  await journal.open(`${cycle}/ritual`, data, DUE);
  await expect(page.getByRole('heading', { name: 'Written 30 days ago' })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await expect(journal.button('Hold to open')).toBeFocused();

  await page.keyboard.press('Space');
  await expect(page.locator('[aria-live]', { hasText: 'The seal is broken' })).toBeAttached();
  expect(await journal.text(/Keep holding/).count()).toBe(0);
  await expect(page.getByRole('heading', { name: 'Your letter' })).toBeFocused();
  await expect(journal.button('Replay')).toBeVisible();
  await expectAccessible(page);

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(journal.button('Copy text')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(journal.textbox('Actual outcome')).toBeVisible();
});

test('Basic can try a Pro skin on the practice envelope, which stores nothing', async ({ journal, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await journal.open('/settings/skins', {});
  await expect(journal.radio('Classic')).toBeChecked();
  await expectAccessible(page);
  const before = await stored(page);

  await journal.button('Try it: Midnight').click();
  await expect(page).toHaveURL('/practice?skin=midnight');
  await journal.button('Hold to open').press('Enter');
  await expect(journal.text(/One day this page will hold your own words/)).toBeVisible();
  await journal.button('Done').click();
  expect(await stored(page)).toBe(before);

  await journal.radio('Midnight, Pro').click();
  await expect(journal.button('Buy lifetime')).toBeVisible();
});

test('Today draws its envelope without starting the animation library', async ({ journal, page }) => {
  const started = () => page.evaluate(() => '_WORKLET' in globalThis);
  await journal.open('/', data, DUE);
  const row = journal.button(/Move to Lisbon/).last();
  await expect(row).toBeVisible();
  expect(await started()).toBe(false);

  await row.click();
  await expect(journal.button('Hold to open')).toBeVisible();
  expect(await started()).toBe(true);
});
