import { buildDecision } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';

const EMPTY = 'No decisions yet — log your first';

async function fillTitleAndGoOn(journal, title = 'Move to Lisbon') {
  await journal.textbox('Title').fill(title);
  await journal.button('Next').click();
}

test('acceptance 1: Empty app', async ({ journal, page }) => {
  await journal.open('/');
  await journal.button('Get started').click();
  await expect(journal.text(EMPTY)).toBeVisible();
  await journal.button('Log a decision').click();
  await expect(page).toHaveURL('/decision/new');
});

test('acceptance 2: New decision with a 30-day cycle', async ({ journal, page }) => {
  await journal.open('/', {});
  await journal.button('New decision').click();
  await fillTitleAndGoOn(journal);
  await journal.radio(/^30 days, Fri, 5 Feb 2027, Reminder at 09:00/).click();
  await journal.button('Save').dblclick();
  await expect(journal.text('Opens on 5 Feb 2027')).toBeVisible();

  await journal.button('Back').click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(journal.button(/^Move to Lisbon, 30 days left/)).toHaveCount(1);

  await page.goto('/settings/reminders');
  await expect(journal.text('5 Feb 2027 at 09:00')).toBeVisible();
});

test('acceptance 3: Early opening refused', async ({ journal, page }) => {
  await journal.open('/', { decisions: [buildDecision({ letter: { text: 'ZEBRA' } })] }, '2027-02-04');
  await journal.button(/^Move to Lisbon, 1 day left/).click();
  await expect(journal.button('Open letter')).toBeDisabled();
  await expect(journal.button('Start review')).toBeDisabled();
  await journal.button('Open letter').click({ force: true });
  await expect(journal.text('Opens on 5 Feb 2027')).toBeVisible();
  await expect(page).toHaveURL(/\/decision\//);
  expect(await page.content()).not.toContain('ZEBRA');
});

test('acceptance 7: Decision cap', async ({ journal, page }) => {
  const decisions = Array.from({ length: 25 }, (_, number) => buildDecision({ title: `Choice ${number}` }));
  await journal.open('/', { decisions });
  await journal.button('New decision').click();
  await fillTitleAndGoOn(journal, 'One too many');
  await journal.button('Save').click();
  await expect(journal.button('Buy lifetime')).toBeVisible();

  await journal.button('Close').click();
  await expect(journal.textbox('Title')).toHaveValue('One too many');
  await page.goto('/decisions');
  await expect(journal.radio(/^All\s*25$/)).toBeVisible();
});

test('"Seal a letter?" saves first, and leaving the letter lands on the decision', async ({ journal }) => {
  await journal.open('/', {});
  await journal.button('New decision').click();
  await fillTitleAndGoOn(journal);
  await journal.button('Seal a letter?').click();
  await expect(journal.textbox('Your letter')).toBeVisible();
  await journal.button(/^(Back|Close)$/).click();
  await expect(journal.button('Write a letter')).toBeVisible();
  await journal.button('Back').click();
  await expect(journal.button(/^Move to Lisbon/)).toBeVisible();
});

test('a bad custom length gets a message at the field, and the form is kept', async ({ journal }) => {
  await journal.open('/decision/new', { pro: true });
  await fillTitleAndGoOn(journal);
  await journal.radio(/^Custom/).click();
  for (const typed of ['0', '3651', 'abc', '']) {
    await journal.textbox('Number of days').fill(typed);
    await journal.button('Save').click();
    await expect(journal.text('Enter a whole number of days from 1 to 3,650.')).toBeVisible();
    await expect(journal.textbox('Number of days')).toHaveValue(typed);
  }
  await journal.textbox('Number of days').pressSequentially('300');
  await journal.button('Save').click();
  await expect(journal.text('300-day review')).toBeVisible();
  await expect(journal.text('Move to Lisbon')).toBeVisible();
});

test('a draft survives a reload, and a fault in the title is scrolled to', async ({ journal, page }) => {
  await journal.open('/decision/new', {});
  await journal.textbox('Rationale').fill('The light');
  await page.reload();
  await expect(journal.text('Your unfinished draft is back.')).toBeVisible();
  await expect(journal.textbox('Rationale')).toHaveValue('The light');

  await page.getByRole('checkbox', { name: 'Disappointed' }).click();
  await journal.button('Next').click();
  await expect(journal.text('Give the decision a title.')).toBeInViewport();

  await journal.button('Discard draft').click();
  await journal.button('Discard it').click();
  await page.reload();
  await expect(journal.textbox('Rationale')).toHaveValue('');
});

test('a title of 120 characters is seen whole, and one more is refused and never cut', async ({
  journal,
}) => {
  const longest = `${'搬去里斯本'.repeat(23)}${'👨‍👩‍👧‍👦'.repeat(5)}`;
  const title = journal.textbox('Title');
  await journal.open('/decision/new', {});
  await title.fill(`${longest}吗`);
  await expect(journal.text(/up to 120 characters/)).toBeVisible();
  await expect(title).toHaveValue(`${longest}吗`);

  await title.press('Backspace');
  await title.press('Enter');
  await expect(title).toHaveValue(longest);
  expect(await title.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  expect(await title.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await journal.button('Next').click();
  await journal.button('Save').click();
  await expect(journal.text(longest)).toBeVisible();
});

test('a cycle added under a long review comes into view', async ({ journal }) => {
  const review = { actualOutcome: 'We stayed.\n'.repeat(30) };
  const decision = buildDecision({ on: '2026-12-01', review });
  await journal.open(`/decision/${decision.id}`, { decisions: [decision], pro: true });
  await journal.button('Add cycle').click();
  await journal.radio(/^90 days/).click();
  await journal.button('Save').click();
  await expect(journal.text('90-day review')).toBeInViewport();
});

test('Today turns over at midnight, untouched', async ({ journal, page }) => {
  await journal.open('/metadata.json', { decisions: [buildDecision({ letter: { text: 'Hello' } })] });
  await journal.setClock('2027-02-04T23:59:48Z');
  await page.goto('/');
  await expect(journal.text('1 day left')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ready to open' })).toBeVisible();
  await expect(journal.button('Review all due')).toBeVisible();
});

test('the decision screens have no serious accessibility fault', async ({ journal, page }) => {
  await journal.open('/', { decisions: [buildDecision({ tagIds: ['home'], letter: { text: 'Hello' } })] });
  for (const name of ['All decisions', /^Move to Lisbon/, 'Edit']) {
    await journal.button(name).waitFor();
    await expectAccessible(page);
    await journal.button(name).click();
  }
  await journal.textbox('Title').waitFor();
  await expectAccessible(page);
});

test('at 320 px a pasted title shows its error, and long options and links wrap', async ({
  journal,
  page,
}) => {
  const link = `https://example.com/${'path'.repeat(30)}`;
  await page.setViewportSize({ width: 320, height: 568 });
  await journal.open('/decision/new', {});
  await journal.textbox('Title').fill('A very long title. '.repeat(11));
  await journal.textbox('Option 1').fill(link);
  expect(await journal.textbox('Option 1').evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  await journal.textbox('Expected outcome').fill(link);
  await journal.button('Next').click();
  await expect(journal.text(/up to 120 characters/)).toBeInViewport({ ratio: 1 });

  await fillTitleAndGoOn(journal);
  await journal.button('Save').click();
  await expect(journal.text('Opens on 5 Feb 2027')).toBeInViewport();
  for (const text of await journal.text(link).all()) {
    const { x, width } = await text.boundingBox();
    expect(x + width).toBeLessThanOrEqual(304);
  }
});
