import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

test('quiet hours move the next reminder, and a browser says what it cannot do', async ({
  journal,
  page,
}) => {
  await journal.open('/settings/reminders', { decisions: [buildDecision()] });
  await expect(journal.text('5 Feb 2027 at 09:00')).toBeVisible();
  await expect(journal.text(/cannot remind you while it is closed/)).toBeVisible();

  await journal.button('Until, 08:00').click();
  await journal.radio('Hour 10').click();
  await journal.button('Save').click();
  await expect(journal.text('5 Feb 2027 at 10:00')).toBeVisible();

  await page.reload();
  await expect(journal.text('5 Feb 2027 at 10:00')).toBeVisible();
});
