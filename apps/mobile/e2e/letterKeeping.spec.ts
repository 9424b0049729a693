import { readFileSync } from 'node:fs';

import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';
import { choosePhotos, inkIn, paintLettering, paintPhoto } from './support/photos';

const decision = buildDecision();
const CYCLE = `/cycle/${decision.cycles[0].id}`;

test.beforeEach(({ journal }) => journal.open(`${CYCLE}/compose`, { decisions: [decision], pro: true }));

test('dark or white lettering on a transparent ground can be read', async ({ journal, page }) => {
  await choosePhotos(journal, [
    await paintLettering(page, { ink: '#111', type: 'image/png' }),
    await paintLettering(page, { ink: '#111', type: 'image/webp' }),
    await paintLettering(page, { ink: '#fff', type: 'image/png' }),
  ]);
  await journal.text('3 of 9 added').waitFor();

  for (const [number, ground] of ['light', 'light', 'dark'].entries()) {
    const shares = await inkIn(
      page,
      await journal
        .button(`Photo ${number + 1} of 3`)
        .locator('img')
        .getAttribute('src'),
    );
    expect(shares[ground]).toBeGreaterThan(0.7);
    expect(shares[ground === 'light' ? 'dark' : 'light']).toBeGreaterThan(0.03);
  }
});

test('a long screenshot keeps its width, opens at its top and scrolls to its end', async ({
  journal,
  page,
}) => {
  await choosePhotos(journal, await paintLettering(page, { width: 1080, height: 9000, ground: '#fff' }));
  await journal.button('Photo 1 of 1').waitFor();
  await journal.button('Preview').click();
  await journal.button('Photo 1 of 1').click();

  const frame = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  const picture = frame.locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 1080);
  await expect(picture).toHaveJSProperty('naturalHeight', 9000);
  expect((await inkIn(page, await picture.getAttribute('src'))).dark).toBeGreaterThan(0.03);
  const view = await frame.boundingBox();
  const top = async () => Math.round((await picture.boundingBox()).y - view.y);
  expect([(await picture.boundingBox()).width, await top()]).toEqual([view.width, 0]);

  await frame.hover();
  await page.mouse.wheel(0, 500);
  await expect.poll(top).toBeLessThan(-100);
  await frame.press('End');
  await expect.poll(top).toBe(Math.round(view.height - (view.width * 9000) / 1080));
  await expectAccessible(page);
});

test('a paste past the limit says what did not fit, and the caret stays', async ({ journal, page }) => {
  const letter = journal.textbox('Your letter');
  const ending = 'z'.repeat(995);
  await letter.fill(ending);
  await letter.press('ControlOrMeta+Home');
  await page.keyboard.insertText('Dear future me');
  await expect(page.getByRole('alert')).toContainText('9 characters did not fit');
  await expect(letter).toHaveValue(`Dear ${ending}`);
  await expect(letter).toHaveJSProperty('selectionStart', 5);

  await page.keyboard.type('fu');
  await expect(page.getByRole('alert')).toContainText('11 characters did not fit');
  await expect(letter).toHaveJSProperty('selectionStart', 5);
});

test('a double tap removes one photo, and Undo brings it back', async ({ journal, page }) => {
  await choosePhotos(journal, await Promise.all([300, 400].map((width) => paintPhoto(page, { width }))));
  await journal.text('2 of 9 added').waitFor();
  await journal.button('Remove photo 1').dblclick({ delay: 80 });
  await expect(journal.text('1 of 9 added')).toBeVisible();

  await journal.button('Undo').click();
  await expect(journal.button('Photo 1 of 2').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect(journal.button('Undo')).toBeHidden();
});

test('a paused take goes on, and an opened letter gives back its words, photo and voice', async ({
  context,
  journal,
  page,
}) => {
  await journal.textbox('Your letter').fill('Be kind about it.');
  await choosePhotos(journal, await paintPhoto(page));
  await journal.button('Hold to record').press('Enter');
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await journal.button('Pause recording').click();
  await expectAccessible(page);
  await journal.button('Resume recording').click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await journal.button('Pause recording').click();
  await journal.button('Stop recording').click();
  await journal.button('Preview').click();
  await expect(journal.button('Play')).toBeEnabled();
  await expect(journal.button('Copy text')).toBeHidden();

  await journal.button('Seal').click();
  await expect(page.getByRole('dialog')).toContainText(/17 characters.*1 photo.*[3-9] seconds of voice/);
  await journal.button('Seal it').click();
  await journal.text('Your letter is sealed').waitFor();
  await journal.reopenOn('2027-02-05', `${CYCLE}/ritual`);
  await journal.hold(journal.button('Hold to open'), 2500);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await journal.button('Copy text').click();
  await expect(journal.text('The letter’s text is copied').first()).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Be kind about it.');
  async function saved(name) {
    const [download] = await Promise.all([page.waitForEvent('download'), journal.button(name).click()]);
    return [download.suggestedFilename(), readFileSync(await download.path()).toString('hex', 0, 2)];
  }
  expect(await saved('Share voice note')).toEqual(['letter-2027-01-06-voice.webm', '1a45']);
  await journal.button('Photo 1 of 1').click();
  expect(await saved('Save or share this photo')).toEqual(['letter-2027-01-06-photo-1.jpg', 'ffd8']);
});
