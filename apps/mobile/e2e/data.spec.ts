import { readFile } from 'node:fs/promises';

import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

async function download(journal, button) {
  const started = journal.page.waitForEvent('download');
  await journal.button(button).click();
  return readFile(await (await started).path());
}

async function chooseFiles(journal, files) {
  const chooser = journal.page.waitForEvent('filechooser');
  await journal.button('Import a file').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    })),
  );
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
  await chooseFiles(journal, { 'old.csv': Buffer.from('title\nCafé\n', 'latin1') });
  await expect(page.getByRole('alert')).toContainText('Save it as UTF-8');

  await chooseFiles(journal, {
    'new.csv': '\ufefftitle,context\r\nOne,"two\r\nlines"\r\n,untitled\r\nTwo,\r\nThree,\r\nFour,\r\n',
  });
  await expect(journal.text('2 decisions will be created')).toBeVisible();
  await journal.button('Import').click();
  for (const text of ['2 decisions imported', 'It has no title.Row 3', '2 stopped by the Basic limit']) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await journal.button('Done').click();
  await journal.button('Export ZIP').click();
  await expect(journal.button('Buy lifetime')).toBeVisible();

  await page.goto('/decisions');
  await journal.textbox('Search').fill('lines');
  await expect(journal.text('One')).toBeVisible();
});

test('several files share a preview, whose guesses are corrected in one tap each', async ({
  journal,
  page,
}) => {
  await journal.open('/settings/data', { decisions: [buildDecision({ title: 'Sell the car' })] });
  await chooseFiles(journal, {
    'notes.md': '# Career\n## Take the job\n## Ask for a raise\n# Home\n## Sell the car\nWe hardly drive.',
    'log.csv': 'Date,Question\n03/04/2026,Learn piano',
  });
  await journal.button('Import').click();
  await expect(page.getByRole('alert')).toContainText('Answer the question');
  await page.getByRole('radio', { name: 'Question' }).click();
  await page.getByRole('radio', { name: '3 Apr 2026' }).click();
  await expect(journal.text('3 decisions will be created')).toBeVisible();
  await page.getByRole('checkbox', { name: /Sell the car/ }).click();
  await expect(journal.text('4 decisions will be created')).toBeVisible();

  await page.getByRole('button', { name: /notes.md/ }).click();
  await page.getByRole('radio', { name: '# Career' }).click();
  await journal.button('Import').click();
  for (const text of ['3 decisions imported', 'Home', 'Decided on 3 Apr 2026'])
    await expect(page.getByRole('dialog')).toContainText(text);
});

test('a list with no header keeps its first row', async ({ journal, page }) => {
  await journal.open('/settings/data', {});
  await chooseFiles(journal, { 'list.csv': 'Move to Lisbon,Sun\nSell the car,Cash' });
  await journal.radio('A decision').click();
  await journal.radio('Move to Lisbon').click();
  await journal.button('Import').click();
  await expect(page.getByRole('dialog')).toContainText('2 decisions importedMove to Lisbon');
});

test('a date that has gone back is checked before the preview', async ({ journal }) => {
  await journal.open('/settings/data', {}, '2020-01-01');
  await chooseFiles(journal, { 'a.md': '# Move' });
  await expect(journal.button('Import')).toBeHidden();
  await journal.button('The date is right').click();
  await expect(journal.text('1 decision will be created')).toBeVisible();
});

test('after buying Pro from the result, the rows that were stopped can be imported', async ({
  journal,
  page,
}) => {
  await journal.open('/settings/data');
  await chooseFiles(journal, { 'log.csv': 'title,cycleDays\nMove,30\nMarry,365' });
  await journal.button('Import').click();
  await expect(page.getByRole('dialog')).toContainText('1 decision imported');
  await journal.button('See Pro').click();
  await journal.button('Buy lifetime').click();

  await expect(journal.text('1 decision will be created')).toBeVisible();
  await expect(page.getByRole('dialog')).not.toContainText('skipped');
  await journal.button('Import').click();
  await expect(journal.text('2 decisions imported')).toBeVisible();
});

test('a long image of chosen decisions is shared whole, and one is made from its own page', async ({
  journal,
  page,
}) => {
  const long = buildDecision({ title: 'Long one', context: 'A line.\n'.repeat(80) });
  const short = buildDecision({ title: 'Short one' });
  await journal.open('/settings/data', { pro: true, decisions: [long, short] });
  await journal.button('Choose decisions for an image').click();
  await journal.textbox('Search').fill('ＬÓＮＧ');
  await expect(page.getByRole('checkbox')).toHaveText([/Long one/]);
  await page.getByRole('checkbox').click();
  await journal.button('Use 1 decision').click();
  const archive = (await download(journal, 'Share all pages (ZIP)')).toString('latin1');
  expect(archive.match(/\x89PNG/g)).toHaveLength(2);
  await expect(page.getByRole('dialog')).not.toContainText('Short one');

  await page.goto(`/decision/${short.id}`);
  expect((await download(journal, 'Export long image')).toString('latin1', 1, 4)).toBe('PNG');
  await expect(page.getByRole('dialog')).not.toContainText('Long one');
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
