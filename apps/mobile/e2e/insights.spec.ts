import { readFile } from 'node:fs/promises';

import { buildDecision } from '@journal/core/testing';

import { expect, test } from './support/journal';

const reviewed = (title, confidence, satisfaction, regret, story) =>
  buildDecision({ title, on: '2026-10-01', confidence, review: { satisfaction, regret }, ...story });

const decisions = [
  // Sealed with confidence 5, and edited afterwards.
  { ...reviewed('Open a cafe', 5, 1, 5, { letter: { text: 'Be brave.' } }), confidence: 1 },
  reviewed('Buy the flat', 4, 2, 4, { emotionIds: ['anxious'], letter: { text: 'Mind the roof.' } }),
  reviewed('Hire Ana', 4, 4, 0, { tagIds: ['career'] }),
  reviewed('Learn Portuguese', 2, 5, 0),
  reviewed('Sell the car', 3, 2, 4, { emotionIds: ['anxious'] }),
  buildDecision({ title: 'Still waiting', on: '2026-10-01', letter: { text: 'ZEBRA' } }),
];

test('Basic reads its rates with their counts and decisions, and its regrets', async ({ journal, page }) => {
  await journal.open('/insights', { decisions });
  await expect(journal.button(/On-time rate/)).toContainText(/5 of 6.*83%/);
  await expect(journal.button(/Outcome mismatch/)).toContainText(/3 of 5.*60%/);
  await expect(journal.button(/Emotion on regretted/)).toContainText(/2 of 3.*Anxious/);
  await expect(journal.button(/Overconfidence/)).toContainText(/2 of 5.*40%/);
  await journal.button(/Overconfidence/).click();
  await expect(journal.text(/^How often you were sure/)).toBeVisible();
  await expect(journal.button(/Satisfaction \d/)).toHaveCount(5);
  await expect(journal.button('Open a cafe, Confidence 5 · Satisfaction 1')).toBeVisible();
  await journal.button('Back').click();
  await expect(journal.button(/, Regret \d/)).toContainText([/Open a cafe.*Confidence 5/, /Buy the flat/]);
  expect(await page.content()).not.toContain('ZEBRA');

  await journal.button(/^Mirror/).click();
  await expect(page).toHaveURL('/insights/mirror');
  await journal.button('Back').click();
  await journal.button(/^Full report/).click();
  await expect(page).toHaveURL('/paywall');
});

test('Pro reads the full report, the charts and the yearbook', async ({ journal, page }) => {
  await journal.open('/insights', { decisions, pro: true });
  async function visit(name, read) {
    await journal.button(name).click();
    await read();
    expect(await page.content()).not.toContain('ZEBRA');
    await journal.button('Back').click();
  }

  await visit(/^Full report/, async () => {
    await expect(journal.button(/^Confidence 4/)).toContainText(/2 reviews.*3\.0/);
    await page.getByRole('tab', { name: 'Tags' }).click();
    await journal.button(/^Career/).click();
    await expect(journal.button(/^Overconfidence/)).toContainText(/Too few ratings for a rate0 of 1/);
  });
  await visit(/^Charts/, async () => {
    await expect(journal.button('Q4 2026: satisfaction 2.8 of 5, from 5 ratings.')).toBeVisible();
    await journal.button('Show as text: Confidence against satisfaction').click();
    await expect(journal.text('Confidence 5, satisfaction 1: 1 review.')).toBeVisible();
  });
  await visit(/^Opening yearbook/, async () => {
    await expect(journal.text('2 letters from your past self')).toBeVisible();
    await expect(journal.text('Be brave.')).toBeVisible();
  });
});

test('the annual card quotes only the opened letters that are picked', async ({ journal, page }) => {
  async function pictureHeight() {
    const download = page.waitForEvent('download');
    await journal.button('Share').click();
    const png = await readFile(await (await download).path());
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    return png.readUInt32BE(20);
  }
  await journal.open('/insights/reports', { decisions, pro: true });
  await journal.button('All of 2026, 5 reviews').click();
  await journal.button('Share card').click();
  await expect(page).toHaveURL(/\/share$/);
  // The report beneath the card names decisions. After a reload the page holds the card alone.
  await page.reload();
  const plain = await pictureHeight();
  expect(await page.content()).not.toMatch(/Be brave|Mind the roof|Open a cafe|ZEBRA/);

  await journal.button('Quote letters, None').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: /Open a cafe/ }).click();
  await journal.button('Done').click();
  await expect(journal.text('Be brave.')).toBeVisible();
  expect(await page.content()).not.toMatch(/Mind the roof|Open a cafe|ZEBRA/);
  expect(await pictureHeight()).toBeGreaterThan(plain);

  await journal.button('Close').click();
  await journal.button('Share card').click();
  await expect(journal.button('Quote letters, None')).toBeVisible();
});
