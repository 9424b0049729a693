// Remakes the README's pictures from the running app: `make screenshots`.
import { join } from 'node:path';

import { livedInJournal } from '../e2e/support/everyRoute';
import { test } from '../e2e/support/journal';

const FOLDER = join(__dirname, '../../../docs/screenshots');
const LETTER =
  'The garage is empty and I keep reaching for the keys.\n\nDid you learn the bus routes? Do you walk more? I hope the money went somewhere kind.';

test.use({ deviceScaleFactor: 1.5 });

test('screenshots', async ({ journal, page }) => {
  const { decisions, cycleFor } = livedInJournal();
  async function save(name, afterMs = 1500) {
    await page.waitForTimeout(afterMs);
    await page.screenshot({ path: join(FOLDER, `${name}.png`) });
  }

  await journal.open('/', { decisions });
  await save('today');

  await page.goto(`/cycle/${cycleFor.compose}/compose`);
  await journal.textbox('Your letter').fill(LETTER);
  await journal.textbox('Your letter').blur();
  await save('compose');

  await page.goto(`/cycle/${cycleFor.ritual}/ritual`);
  await journal.hold(journal.button('Hold to open'), 1700);
  await save('ritual', 1150);

  await page.goto('/insights/mirror');
  await save('mirror');
});
