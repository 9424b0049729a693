import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, Journal, test } from './support/journal';

const FIXTURE = join(__dirname, '../../../packages/backup/tests/fixtures/version-1.djbackup');

async function chooseBackup(journal, buffer) {
  const chooser = journal.page.waitForEvent('filechooser');
  await journal.button('Restore a backup').click();
  await (await chooser).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer });
}

test('a journal moves to a new install in another zone, and its letter waits for its day', async ({
  journal,
  page,
  browser,
}) => {
  await journal.open('/settings/backup', {});
  await chooseBackup(journal, await readFile(FIXTURE));
  await journal.button('Restore').click();
  await journal.button('Done').click();
  const downloading = page.waitForEvent('download');
  await journal.button('Save a backup').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('decision-journal-2027-01-06.djbackup');
  await expect(journal.text('Last backup made on 6 Jan 2027')).toBeVisible();

  const context = await browser.newContext({ timezoneId: 'America/Los_Angeles' });
  const fresh = new Journal(await context.newPage());
  await fresh.open('/');
  await fresh.button('Restore a backup').click();
  await expect(fresh.text('No backup made yet')).toBeVisible();
  await chooseBackup(fresh, await readFile(await download.path()));
  await expect(fresh.text('8 new decisions')).toBeVisible();
  await expect(fresh.text('4 sealed letters')).toBeVisible();
  await fresh.button('Restore').click();
  await fresh.button('Done').click();
  await expect(fresh.text('8 decisions are back in your journal.')).toBeVisible();
  await fresh.button('Get started').click();

  await fresh.reopenOn('2027-02-04', '/cycle/nine-photos-1/ritual');
  await expect(fresh.text('Opens on 5 Feb 2027').first()).toBeVisible();
  await fresh.reopenOn('2027-02-05', '/cycle/nine-photos-1/ritual');
  await fresh.hold(fresh.button('Hold to open'), 2500);
  await expect(fresh.text(/Nine photos and my voice/)).toBeVisible();
  const photos = fresh.page.locator('img[src^="blob:"]');
  await expect(photos).toHaveCount(9);
  await photos.last().scrollIntoViewIfNeeded();
  await expect(photos.last()).toHaveJSProperty('naturalWidth', 16);
  await context.close();
});

test('a wrong file says where it goes, and a cut one what can still be restored', async ({
  journal,
  page,
}) => {
  await journal.open('/settings/backup', {});
  await chooseBackup(journal, Buffer.from('title,context\nMove,Rent\n'));
  await expect(page.getByRole('alert')).toContainText('looks like a CSV or Markdown file');

  await chooseBackup(journal, (await readFile(FIXTURE)).subarray(0, -300));
  await expect(journal.text(/damaged or cut short/)).toBeVisible();
  await expect(journal.text('7 new decisions')).toBeVisible();
  await page.getByRole('switch', { name: 'Include incomplete letters' }).click();
  await expect(journal.text('8 new decisions')).toBeVisible();
});
