import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';
import { choosePhotos, paintPhoto, withCameraTags } from './support/photos';

const decision = buildDecision();
const COMPOSE = `/cycle/${decision.cycles[0].id}/compose`;
const ENVELOPE = 'Sealed letter, 5 Feb 2027, 30 days left';

const openCompose = (journal, data) => journal.open(COMPOSE, { decisions: [decision], ...data });
const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
const stored = (page, prefix) =>
  page.evaluate(
    (start) => Object.entries(localStorage).flatMap(([key, text]) => (key.startsWith(start) ? [text] : [])),
    prefix,
  );

async function seal(journal) {
  await journal.button('Seal').click();
  await expect(journal.text(/cannot be read or played until Fri, 5 Feb 2027/)).toBeVisible();
  await journal.button('Seal it').click();
  await expect(journal.text('Your letter is sealed')).toBeVisible();
}

test('acceptance 5: Basic letter limits', async ({ journal, page }) => {
  await openCompose(journal);
  const letter = journal.textbox('Your letter');
  await letter.pressSequentially(`${'a'.repeat(200)}b`);
  await expect(letter).toHaveValue('a'.repeat(200));
  await expect(journal.text('200/200')).toBeVisible();

  await choosePhotos(journal, await paintPhoto(page));
  await expect(journal.text('1 of 1 added')).toBeVisible();
  await page.reload();
  await journal.button('Add photo').click();

  await expect(page.getByRole('alert')).toContainText('On Basic, a letter holds 1 photo.');
  await expect(letter).toHaveValue('a'.repeat(200));
  await expect(journal.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(page);
});

test('acceptance 6: Voice-only letter', async ({ journal, page }) => {
  await openCompose(journal);
  await journal.button('Seal').click();
  await expect(page.getByRole('alert')).toContainText('Add a few words, a photo or your voice first.');

  await journal.button('Hold to record').hover();
  await page.mouse.down();
  await expect(journal.button('Seal')).toBeDisabled();
  await page.waitForFunction(() => /0:1\d/.test(document.body.innerText));
  await page.mouse.up();
  await expect(journal.button('Play')).toBeVisible();
  await expect(journal.button('Seal')).toBeEnabled();
  await page.reload();
  await expect(journal.text(/^0:1\d$/)).toBeVisible();
  await seal(journal);
  await expect(journal.text('Where your letter is kept')).toBeVisible();

  await page.goto('/letters');
  await expect(journal.button(ENVELOPE)).toHaveText('5 Feb 202730 days left');
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Lisbon|voice|play|0:1/i);
});

test('Chinese input is not disturbed at the limit', async ({ journal, page }) => {
  await openCompose(journal);
  const letter = journal.textbox('Your letter');
  const written = '字'.repeat(198);
  await letter.fill(written);

  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['l', 'li', 'lis', 'lisi', 'lisiben']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(letter).toHaveValue(written + text);
  }
  await keyboard.send('Input.insertText', { text: '里斯本' });

  await expect(letter).toHaveValue(`${written}里斯`);
  await expect(journal.text('200/200')).toBeVisible();
});

test('a stored photo is upright, within 2,048 px and without its location', async ({ journal, page }) => {
  await openCompose(journal);
  await choosePhotos(journal, withCameraTags(await paintPhoto(page, { width: 2560, height: 1280 })));

  const copy = await journal
    .button('Photo 1 of 1')
    .locator('img')
    .evaluate(async ({ src }) => {
      const blob = await (await fetch(src)).blob();
      const image = await createImageBitmap(blob);
      const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
      pen.drawImage(image, 0, 0);
      const [red, green] = pen.getImageData(image.width * 0.75, image.height * 0.25, 1, 1).data;
      const tagged = (await blob.text()).includes('Exif');
      return {
        type: blob.type,
        size: [image.width, image.height],
        sunAtTopRight: red > 200 && green < 90,
        tagged,
      };
    });
  expect(copy).toEqual({ type: 'image/jpeg', size: [1024, 2048], sunAtTopRight: true, tagged: false });
});

test('photos are reordered, removed and enlarged, and other files are refused', async ({ journal, page }) => {
  await openCompose(journal, { pro: true });
  await journal.textbox('Your letter').fill('Still here');
  const buffer = Buffer.from('Not a picture');
  const others = [
    { name: 'notes.txt', mimeType: 'text/plain', buffer },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer },
  ];
  const photos = await Promise.all([300, 400, 500].map((width) => paintPhoto(page, { width })));
  await choosePhotos(journal, [...others, ...photos]);
  await expect(journal.text('3 of 9 added')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');

  await journal.button('Photo 3 of 3').click();
  await journal.button('Move earlier').click();
  await journal.button('Done').click();
  await journal.button('Remove photo 1').click();
  await journal.button('Photo 2 of 2').waitFor();
  await journal.button('Preview').click();
  await expect(journal.text('Still here')).toHaveCSS('font-family', /Lora/);

  await journal.button('Photo 1 of 2').click();
  const enlarged = page.getByRole('dialog').locator('img');
  await expect(enlarged).toHaveJSProperty('naturalWidth', 500);
  await journal.button('Next photo').click();
  await expect(enlarged).toHaveJSProperty('naturalWidth', 400);

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 420 })) });
  await touch('touchStart', 170, 220);
  for (let spread = 10; spread <= 120; spread += 10) await touch('touchMove', 170 - spread, 220 + spread);
  await touch('touchEnd');
  await expect.poll(async () => (await enlarged.boundingBox()).width).toBeGreaterThan(600);
});

test('a sealed letter leaves no trace until its day, and then opens whole', async ({
  context,
  journal,
  page,
}) => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await openCompose(journal, { settings: { seenNotices: ['letter-keeping'] } });
  await journal.textbox('Your letter').fill('ZEBRA');
  await choosePhotos(journal, await paintPhoto(page));
  await journal.button('Photo 1 of 1').waitFor();
  await seal(journal);
  await expect(journal.text('Where your letter is kept')).toBeHidden();
  expect(await stored(page, 'draft/')).toEqual([]);

  async function expectNoTrace() {
    await expect(journal.text(/5 Feb|sealed/).first()).toBeVisible();
    expect(await page.content()).not.toMatch(/ZEBRA|blob:/);
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/ZEBRA|Photo 1/);
  }
  await expectNoTrace();
  await journal.button('Done').click();
  await expect(page).toHaveURL(`/decision/${decision.id}`);
  await expectNoTrace();
  for (const path of [
    '/',
    '/letters',
    ...['compose', 'draft', 'letter', 'review', 'ritual', 'share'].map((end) =>
      COMPOSE.replace('compose', end),
    ),
  ]) {
    await page.goto(path);
    await expectNoTrace();
  }
  expect(logged.join()).not.toContain('ZEBRA');
  await context.grantPermissions(['clipboard-read']);
  expect(await page.evaluate(() => navigator.clipboard.readText())).not.toContain('ZEBRA');

  await journal.reopenOn('2027-02-05', COMPOSE.replace('compose', 'ritual'));
  await journal.hold(journal.button('Hold to open'), 2500);
  await expect(journal.text('ZEBRA')).toBeVisible();
  await expect(journal.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('Letter Box counts its shelves, and a missing photo does not block a letter', async ({
  journal,
  page,
}) => {
  const sealed = buildDecision({ letter: { text: 'ZEBRA' } });
  const answered = buildDecision({
    title: 'Leave the agency',
    on: '2026-06-01',
    letter: { text: 'I hope you sleep now.', photos: [{ file: 'gone.jpg', bytes: 9, width: 4, height: 3 }] },
    review: { lesson: 'Ask for it in writing.' },
  });
  await journal.open('/letters', { decisions: [sealed, answered] });
  await expect(tab(page, 'Sealed')).toHaveText('Sealed1');
  await journal.button(ENVELOPE).click();
  await expect(page).toHaveURL(`/decision/${sealed.id}`);
  await page.goBack();

  await tab(page, 'Replies').click();
  await expect(journal.text('Ask for it in writing.')).toBeVisible();
  await expect(journal.text('I hope you sleep now.')).toBeVisible();
  await tab(page, 'Opened').click();
  await expectAccessible(page);
  await journal.button('Read again: Leave the agency').click();
  await expect(journal.text('This photo is not on this device.')).toBeVisible();
  await expect(journal.text('I hope you sleep now.')).toBeVisible();
});
