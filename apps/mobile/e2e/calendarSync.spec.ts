import { expect, test } from './support/journal';

test('a browser says that it has no calendar sync and no widgets', async ({ journal, page }) => {
  await journal.open('/settings/calendar', { settings: { calendarSync: true } });
  await expect(page.getByText('Calendar sync and widgets are not available in a browser.')).toBeVisible();
  const sync = page.getByRole('switch', { name: 'Sync to system calendar' });
  await expect(sync).toBeDisabled();
  await expect(sync).not.toBeChecked();
});
