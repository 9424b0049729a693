import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';

test('a fresh install leads through onboarding to Today, once', async ({ page, journal }) => {
  await journal.open('/');
  await expect(page).toHaveURL('/onboarding');
  await expectAccessible(page);

  await journal.button('Get started').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await page.goto('/onboarding');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a notification prompt that is never answered does not hold the user up', async ({ page, journal }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    Notification.requestPermission = () => new Promise(() => (window.wasAsked = true));
  });
  await journal.open('/');
  await journal.button('Get started').click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test('the language switches at once, is kept, and can follow the system again', async ({ page, journal }) => {
  await journal.open('/');
  await journal.radio('简体中文').click();
  await journal.button('开始使用').click();
  await expect(page.getByRole('tab', { name: '今天' })).toBeVisible();

  await page.goto('/settings');
  await journal.button('语言, 简体中文').click();
  await journal.radio('跟随系统').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
