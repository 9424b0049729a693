import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

const decisions = [
  buildDecision({
    title: 'Move to Berlin',
    on: '2025-03-01',
    context: 'Mum’s café is in São Paulo, far from here.',
    review: { satisfaction: 2, lesson: 'Visit in winter first.' },
  }),
  buildDecision({ title: '買股票', on: '2026-03-01', tagIds: ['money'], review: { lesson: '別追高。' } }),
  buildDecision({ title: 'Hire Ana', letter: { text: 'ZEBRA' } }),
];

test('a past lesson comes back in the form, and never moves the field being typed in', async ({
  journal,
  page,
}) => {
  const lesson = journal.button(/^From a past review/);
  await journal.open('/decision/new', { decisions });
  await page.getByRole('checkbox', { name: 'Money' }).click();
  await expect(lesson).toContainText('別追高。');
  await journal.textbox('Title').fill('Moving to Oslo');
  await expect(lesson).toContainText(/Visit in winter first.*31 Mar 2025 · Move to Berlin/);

  // Without the hold, the lesson would go after the typing pause and pull Context up.
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await journal.textbox('Context').focus();
  const place = await journal.textbox('Context').boundingBox();
  await page.keyboard.type('The light.', { delay: 80 });
  expect(await journal.textbox('Context').boundingBox()).toEqual(place);
});

test('Today recalls a lesson, and Lessons finds each and leads to its review', async ({ journal, page }) => {
  await journal.open('/', { decisions });
  await expect(journal.button(/^From a past review/)).toBeVisible();
  await page.goto('/insights');
  await journal.button('All lessons (2)').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2026', '2025']);
  await journal.textbox('Search').fill('别追');
  await expect(journal.button(/Visit in winter/)).toBeHidden();
  await journal.button(/別追高/).click();
  await expect(page).toHaveURL(`/cycle/${decisions[1].cycles[0].id}/review`);
});

test('a search result shows its passage, its day and how it turned out', async ({ journal }) => {
  await journal.open('/decisions', { decisions });
  await journal.textbox('Search').fill("sao paulo, mum's");
  await expect(journal.button(/Decided/)).toHaveText([
    /Move to Berlin.*Went badly.*Decided 1 Mar.*Mum’s café is in São Paulo/,
  ]);
  await journal.textbox('Search').fill('zebra');
  await expect(journal.text('Nothing matches')).toBeVisible();
});
