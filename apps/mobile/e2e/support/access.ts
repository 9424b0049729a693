import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** What axe finds serious or critical on the page as it is now, in a form that reads well in a failure. */
export async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

export async function expectAccessible(page) {
  // Words that are still fading in read as low in contrast, so it looks again until they have arrived.
  await expect.poll(() => seriousFaults(page)).toEqual([]);
}
