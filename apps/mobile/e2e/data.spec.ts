import { readFile } from 'node:fs/promises';

import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

async function download(journal, button) {
  const started = journal.page.waitForEvent('download');
  await journal.button(button).click();
  return readFile(await (await started).path());
}

async function chooseFile(journal, name, content) {
  const chooser = journal.page.waitForEvent('filechooser');
  await journal.button('Import a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('acceptance 10: .ics export contents', async ({ journal }) => {
  const titles = ['Move to Lisbon', 'Buy the flat', 'Join the startup'];
  await journal.open('/settings/data', { decisions: titles.map((title) => buildDecision({ title })) });
  const calendar = String(await download(journal, 'Export .ics'));

  expect(calendar.match(/^BEGIN:VEVENT/gm)).toHaveLength(3);
  expect(calendar.match(/^SUMMARY:.*/gm)).toEqual(Array(3).fill('SUMMARY:Review day'));
  for (const title of titles) expect(calendar).not.toContain(title);
});

test('an import is previewed, reports each row, and stops at the Basic cap', async ({ journal, page }) => {
  const decisions = Array.from({ length: 23 }, (_, index) => buildDecision({ title: `Held ${index}` }));
  await journal.open('/settings/data', { decisions });
  await chooseFile(journal, 'old.csv', Buffer.from('title\nCafé\n', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('Save it as UTF-8');

  await chooseFile(
    journal,
    'new.csv',
    '\ufefftitle,context\r\nOne,"two\r\nlines"\r\n,untitled\r\nTwo,\r\nThree,\r\nFour,\r\n',
  );
  await expect(journal.text('2 decisions will be created')).toBeVisible();
  await journal.button('Import').click();
  for (const text of ['2 decisions imported', 'Row 3 · It has no title.', '2 stopped by the Basic limit']) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await journal.button('Done').click();
  await journal.button('Export ZIP').click();
  await expect(journal.button('Buy lifetime')).toBeVisible();

  await page.goto('/decisions');
  await journal.textbox('Search').fill('lines');
  await expect(journal.text('One')).toBeVisible();
});

test('Pro prints a PDF and downloads a ZIP and a long image', async ({ journal, page }) => {
  const title = '<script>搬到里斯本';
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.innerText);
  });
  await journal.open('/settings/data', {
    pro: true,
    decisions: [buildDecision({ title, letter: { text: 'ZEBRA' } })],
  });

  await journal.button('Export PDF').click();
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const archive = String(await download(journal, 'Export ZIP'));
  const picture = await download(journal, 'Export long image');
  const drawn = await page.getByRole('dialog').innerText();

  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(archive).toMatch(/^PK/);
  for (const text of [printed, drawn]) expect(text).toContain(title);
  for (const text of [printed, archive, drawn]) {
    expect(text).toContain('1 sealed letter not included.');
    expect(text).not.toContain('ZEBRA');
  }
});
