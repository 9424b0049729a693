import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';

const decision = buildDecision();

test.use({ hasTouch: true });
test.beforeEach(({ journal }) =>
  journal.open(`/cycle/${decision.cycles[0].id}/compose`, { decisions: [decision] }),
);

test('a keyboard alone records, plays and scrubs, and keeps its focus', async ({ journal, page }) => {
  await journal.button('Hold to record').press('Enter');
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await expect(journal.button('Stop recording')).toBeFocused();
  await page.keyboard.press('Space');
  await expect(journal.button('Play')).toBeEnabled();
  await expect(journal.button('Hold to record')).toBeFocused();
  await expectAccessible(page);

  const slider = page.getByRole('slider');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
  await journal.button('Play').press('Enter');
  await expect(journal.button('Pause')).toBeFocused();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(journal.button('Play')).toBeFocused();
});

test('a finger that slides up locks the recording and does not scroll the page', async ({
  journal,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await journal.button('Hold to record').scrollIntoViewIfNeeded();
  const box = await journal.button('Hold to record').boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, rise) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: box.x + 24, y: box.y + 24 - rise }],
    });

  await touch('touchStart', 0);
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  for (const rise of [20, 40, 60, 80]) await touch('touchMove', rise);
  await touch('touchEnd');
  expect((await journal.button('Stop recording').boundingBox()).y).toBe(box.y);

  await journal.button('Stop recording').tap();
  await expect(journal.button('Play')).toBeEnabled();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('sliding away cancels, and a mere click explains itself', async ({ journal, page }) => {
  await journal.button('Hold to record').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  const box = await journal.button('Hold to record').boundingBox();
  await page.mouse.move(box.x - 120, box.y + 24, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();

  await journal.button('Hold to record').click();
  await expect(journal.text(/too short to keep/)).toBeVisible();
  await expect(journal.button('Play')).toBeHidden();
});
