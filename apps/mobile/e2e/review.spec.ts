import { buildDecision, generateJournal } from '@journal/core/testing';

import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';

const DUE_TODAY = { on: '2026-12-07', expectedOutcome: 'We settle in', confidence: 5 };
const reviewOf = (decision) => `/cycle/${decision.cycles[0].id}/review`;

async function saveOutcome(journal, outcome) {
  await journal.textbox('Actual outcome').fill(outcome);
  await journal.button('Save review').click();
}

test('acceptance 8: Overdue and batch review', async ({ journal, page }) => {
  const decisions = [
    buildDecision({ title: 'Sell the car', on: '2026-12-01' }),
    buildDecision({ title: 'Move to Lisbon', on: '2026-11-20', letter: { text: 'Be kind about it.' } }),
  ];
  await journal.open('/', { decisions });
  await journal.button('Review all due').click();

  await expect(journal.text('1 of 2')).toBeVisible();
  await expect(journal.textbox('Actual outcome')).toHaveCount(0);
  await journal.hold(journal.button('Hold to open'), 2200);
  await expect(journal.text('Be kind about it.')).toBeVisible();
  await journal.button('Continue to review').click();
  await journal.textbox("What I'd do differently").fill('Visit in winter first');
  await saveOutcome(journal, 'We stayed');

  await expect(journal.text('2 of 2')).toBeVisible();
  await expect(journal.textbox('Actual outcome')).toHaveValue('');
  await saveOutcome(journal, 'I do not miss it');

  await expect(journal.text('2 reviewed, 0 still due')).toBeFocused();
  await expect(journal.text('Reviewed')).toHaveCount(2);
  await expect(journal.text('Visit in winter first')).toBeVisible();
  await expectAccessible(page);
  await journal.button(/Sell the car/).click();
  await expect(journal.text('I do not miss it')).toBeVisible();
  await page.goBack();
  await expect(journal.text('2 reviewed, 0 still due')).toBeVisible();
  await journal.button('Done').click();
  await expect(journal.button('New decision')).toBeVisible();
  await expect(journal.button('Review all due')).toHaveCount(0);
  for (const { id } of decisions) {
    await page.goto(`/decision/${id}`);
    await expect(journal.text(/Reviewed/).first()).toBeVisible();
  }
});

test('a batch that dies in its third review keeps two saved and the draft', async ({ journal, page }) => {
  const decisions = [1, 2, 3, 4, 5].map((day) =>
    buildDecision({ title: `Choice ${day}`, on: `2026-11-0${day}` }),
  );
  await journal.open('/batch', { decisions });
  await saveOutcome(journal, 'First');
  await expect(journal.text('2 of 5')).toBeVisible();
  await saveOutcome(journal, 'Second');
  await expect(journal.text('3 of 5')).toBeVisible();
  await journal.textbox('Actual outcome').fill('Half a thou');
  await journal.radio('Regret 0').click();

  await page.reload();
  await expect(journal.text('1 of 3')).toBeVisible();
  await expect(journal.text('Choice 3')).toBeVisible();
  await expect(journal.textbox('Actual outcome')).toHaveValue('Half a thou');
  await expect(journal.radio('Regret 0')).toBeChecked();
});

test('skipping leaves a letter sealed and its review due', async ({ journal, page }) => {
  const sealed = buildDecision({ on: '2026-11-01', letter: { text: 'Not yet' } });
  await journal.open('/batch', { decisions: [sealed, buildDecision(DUE_TODAY)] });
  await journal.button('Skip').click();
  await saveOutcome(journal, 'Fine');
  await expect(journal.text('1 reviewed, 1 still due')).toBeFocused();

  await page.goto(reviewOf(sealed));
  await expect(journal.button('Hold to open')).toBeVisible();
  await expect(page).toHaveURL(/\/ritual$/);
});

test('an empty outcome is refused beside its field, and the other words stay', async ({ journal, page }) => {
  const decision = buildDecision({ ...DUE_TODAY, letter: { text: 'Be kind about it.' }, opened: true });
  await journal.open(reviewOf(decision), { decisions: [decision] });
  await journal.button('Continue to review').click();
  await journal.textbox("What I'd do differently").fill('Ask sooner');
  await saveOutcome(journal, '  ');
  await expect(journal.text(/Write what actually happened/)).toBeInViewport();
  await expect(journal.textbox('Actual outcome')).toBeFocused();
  await expectAccessible(page);

  await journal.button('Your letter').click();
  await expect(journal.text('Be kind about it.')).toBeVisible();
  await journal.button('Close').click();
  await expect(journal.textbox("What I'd do differently")).toHaveValue('Ask sooner');
});

test('a review is corrected later without moving its day, and Pro is offered another cycle', async ({
  journal,
  page,
}) => {
  const decision = buildDecision({ ...DUE_TODAY, review: { actualOutcome: 'We left' } });
  await journal.open(reviewOf(decision), { decisions: [decision], pro: true }, '2027-03-01');
  await journal.button('Correct this review').click();
  await journal.textbox('Actual outcome').fill('A slip');
  await journal.button('Cancel').click();
  await journal.button('Discard').click();
  await expect(journal.text('We left')).toBeVisible();

  await journal.button('Correct this review').click();
  await saveOutcome(journal, 'We stayed');
  await journal.button('Add another review day').click();
  await expect(journal.radio(/^365 days/)).toBeVisible();
  await page.reload();
  await expect(journal.text('We stayed')).toBeVisible();
  await expect(journal.text('6 Jan 2027')).toBeVisible();
});

test('Mirror shows the expectation that was sealed, and not a later edit', async ({ journal, page }) => {
  const sealed = buildDecision({
    ...DUE_TODAY,
    expectedOutcome: 'will succeed',
    letter: { text: 'Hello' },
    opened: true,
  });
  await journal.open(reviewOf(sealed), { decisions: [sealed] });
  await journal.button('Continue to review').click();
  await journal.radio('Remembered confidence 2').click();
  await page.goto(`/decision/${sealed.id}/edit`);
  await journal.button(/^Show your expectation/).click();
  await journal.textbox('Expected outcome').fill('will fail');
  await journal.radio('Confidence 1').click();
  await journal.button('Save').click();
  await expect(page).not.toHaveURL(/edit$/);

  await page.goto(reviewOf(sealed));
  await journal.radio('Satisfaction 1').click();
  await journal.radio('Regret 5').click();
  await saveOutcome(journal, 'It failed');
  await expect(journal.text('Review saved')).toBeFocused();
  await expectAccessible(page);

  await page.goto('/insights/mirror');
  for (const text of [
    'will succeed',
    'It failed',
    'edited since',
    /less sure than you were: 2, where you wrote 5/,
  ]) {
    await expect(journal.text(text)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Confidence, 5 of 5' })).toBeVisible();
  await expect(journal.text('will fail')).toHaveCount(0);
  await expectAccessible(page);
});

test('Mirror draws only the reviews in view', async ({ journal }) => {
  await journal.open('/insights/mirror', { decisions: generateJournal(500, '2027-01-06'), pro: true });
  await expect(journal.text('Then').first()).toBeVisible();
  expect(await journal.text('Then').count()).toBeLessThan(20);
});

test('Mirror counts soundness against result, and leaves out what was not answered', async ({
  journal,
  page,
}) => {
  const reviews = [{ satisfaction: 1 }, { satisfaction: 2 }, { satisfaction: null }];
  const decisions = reviews.map((review) =>
    buildDecision({ ...DUE_TODAY, review: { ...review, soundness: 'yes' } }),
  );
  await journal.open('/insights/mirror', { decisions });
  await page.getByRole('tab', { name: 'Patterns' }).click();
  await expect(journal.text('From 2 reviews')).toBeVisible();
  await expect(journal.button('Sound, Went badly: 2')).toBeVisible();
  await expectAccessible(page);
});
