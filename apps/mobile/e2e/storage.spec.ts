import { generateJournal } from '@journal/core/testing';

import { expect, test } from './support/journal';

test('a large journal starts from its index, and a link still finds a finished decision', async ({
  journal,
  page,
}) => {
  const decisions = generateJournal(400, '2027-01-06');
  const finished = decisions.find(({ cycles }) => cycles[0].review);
  await journal.open('/', { decisions, pro: true });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('slot/due-index'))).not.toBeNull();

  await page.reload();
  await expect(journal.button('Review all due')).toBeVisible();
  await page.goto(`/decision/${finished.id}`);
  await expect(journal.text(finished.title).first()).toBeVisible();
});
