/** The smallest phone with the largest text. Call it before the app opens. */
export async function enlargeText(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}
