/** Runs in the page. Half a second lasts until `endHalfSecond`, so that a slow machine cannot part the taps. */
function holdHalfSecond() {
  const realTimeout = setTimeout;
  const held = [];
  window.setTimeout = (task, ms, ...rest) => (ms === 500 ? -held.push(task) : realTimeout(task, ms, ...rest));
  window.endHalfSecond = () => {
    window.setTimeout = realTimeout;
    held.forEach((task) => task());
  };
}

/** Taps `control`, then the same spot again, whatever lies there by then. Gives how many taps reached the app. */
export async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const reached = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    const inApp = ({ target }) => Number(target.closest('#root, [aria-modal]') !== null);
    addEventListener('mousedown', (event) => (count.taps += inApp(event)), { capture: true });
    return count;
  });
  await page.evaluate(holdHalfSecond);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(300);
  await page.mouse.click(x + width / 2 + 4, y + height / 2 - 3);
  await page.evaluate(() => window.endHalfSecond());
  return reached.evaluate(({ taps }) => taps);
}
