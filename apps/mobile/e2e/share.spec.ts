import { readFile } from 'node:fs/promises';

import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';
import { choosePhotos, paintPhoto } from './support/photos';

const decision = buildDecision({ context: 'The office is moving.' });
const cycle = `/cycle/${decision.cycles[0].id}`;

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

/** Downloads the card, and looks in its pixels for the test photo's red sun. */
async function downloadCard({ page }) {
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: 'Share', exact: true })
    .and(page.locator('[aria-busy=false]'))
    .click();
  const png = await readFile(await (await download).path());
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  return page.evaluate(async (base64) => {
    const picture = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
    );
    const { width, height } = picture;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(picture, 0, 0);
    const { data } = pen.getImageData(0, 0, width, height);
    let sun = 0;
    for (let at = 0; at < data.length; at += 4) {
      if (Math.hypot(data[at] - 230, data[at + 1] - 60, data[at + 2] - 40) < 8) sun++;
    }
    return { width, height, hasPhoto: sun > 1000 };
  }, png.toString('base64'));
}

async function sealLetterWithPhoto(journal) {
  await journal.open(`${cycle}/compose`, { decisions: [decision] });
  await journal.textbox('Your letter').fill('Be brave.');
  await choosePhotos(journal, [await paintPhoto(journal.page)]);
  await expect(journal.button('Remove photo 1')).toBeVisible();
  await journal.button('Seal').click();
  await journal.button('Seal it').click();
  await expect(journal.button('Share card')).toBeVisible();
}

test("a sealed letter's words and photos are never offered", async ({ journal, page }) => {
  await sealLetterWithPhoto(journal);
  await journal.button('Share card').click();
  await toggle(page, 'Show body').click();
  await expect(toggle(page, 'Show photos')).toBeDisabled();

  await expect(journal.text('The office is moving.')).toBeVisible();
  expect(await page.content()).not.toContain('Be brave.');
  expect((await downloadCard(journal)).hasPhoto).toBe(false);
});

test('acceptance 11: Share card defaults', async ({ journal, page }) => {
  await sealLetterWithPhoto(journal);
  await journal.reopenOn('2027-02-05', `${cycle}/ritual`);
  await journal.button('Hold to open').press('Enter');
  await journal.button('Continue to review').click();
  await journal.textbox('Actual outcome').fill('We stayed on.');
  await journal.button('Save review').click();
  await journal.button(/^Share/).click();

  const body = ['The office is moving.', 'Be brave.', 'We stayed on.'].map((text) => journal.text(text));
  const photo = page.getByRole('img', { name: 'Photo 1', exact: true });
  async function expectDefaults() {
    await expect(toggle(page, 'Show body')).not.toBeChecked();
    await expect(toggle(page, 'Show photos')).not.toBeChecked();
    await expect(journal.text('Move to Lisbon')).toBeVisible();
    await expect(journal.text('5 Feb 2027')).toBeVisible();
    for (const part of [...body, photo]) await expect(part).toBeHidden();
  }

  await expectDefaults();
  const plain = await downloadCard(journal);
  expect(plain).toMatchObject({ width: 1020, hasPhoto: false });

  await toggle(page, 'Show body').click();
  for (const part of body) await expect(part).toBeVisible();
  await expect(photo).toBeHidden();
  await toggle(page, 'Show photos').click();
  const full = await downloadCard(journal);
  expect(full.hasPhoto).toBe(true);
  expect(full.height).toBeGreaterThan(plain.height);
  await expectAccessible(page);

  await journal.button('Close').click();
  await journal.button(/^Share/).click();
  await expectDefaults();
});
