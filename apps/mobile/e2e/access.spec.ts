import { expectAccessible } from './support/access';
import { everyRoute, livedInJournal } from './support/everyRoute';
import { expect, test } from './support/journal';
import { enlargeText } from './support/largeText';
import english from '../src/i18n/en/shell';
import traditional from '../src/i18n/zh-Hant/shell';

const SHELL_WORDS = { en: english, 'zh-Hant': traditional };

test.setTimeout(300_000);

async function visitEveryRoute(journal, { language, pro }, check) {
  const sample = livedInJournal(language);
  const shell = SHELL_WORDS[language];
  // Not onboarded at first, or /onboarding would lead to Today.
  await journal.open('/onboarding', {
    decisions: sample.decisions,
    pro,
    settings: { language, onboarded: false },
  });
  const start = journal.button(/^(Get started|開始使用)$/);
  await start.waitFor();
  await check();
  await start.click();
  await journal.page.getByRole('tablist').waitFor();

  for (const path of everyRoute(sample).filter((route) => route !== '/onboarding')) {
    await test.step(path, async () => {
      await journal.page.goto(path);
      await journal.page.getByRole('button').first().waitFor();
      for (const trouble of [shell.crashed, shell.loadFailed])
        await expect(journal.text(trouble.title)).toHaveCount(0);
      await check();
    });
  }
}

for (const [colorScheme, pro] of [
  ['light', true],
  ['dark', true],
  ['light', false],
]) {
  test(`axe finds no serious fault on any route: ${colorScheme}, ${pro ? 'Pro' : 'Basic'}`, async ({
    journal,
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await visitEveryRoute(journal, { language: 'en', pro }, () => expectAccessible(page));
  });
}

/** Runs in the page: the words that pass its edge, unless their row scrolls sideways. */
function wordsPastTheEdge() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]') && !scrollsSideways(element),
    )
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth + 1 || element.getBoundingClientRect().left < -1,
    )
    .map((element) => element.textContent);
}

/** Runs in the page: the English words that are split over two lines. */
function brokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken = [];
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    for (const { 0: word, index } of node.textContent.matchAll(/[a-z]{3,}/gi)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const drawn = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(drawn.map(({ top }) => Math.round(top))).size > 1) broken.push(word);
    }
  }
  return broken;
}

for (const language of ['en', 'zh-Hant']) {
  test(`no words break or pass the edge of any route at 320 px and 200% text: ${language}`, async ({
    journal,
    page,
  }) => {
    await enlargeText(page);
    await visitEveryRoute(journal, { language, pro: true }, async () => {
      await expect.poll(() => page.evaluate(wordsPastTheEdge)).toEqual([]);
      await expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
    });
  });
}
