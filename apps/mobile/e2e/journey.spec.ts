import { expect, test } from './support/journal';

test('taps alone lead from a fresh install to Mirror, and back', async ({ journal, page }) => {
  const tap = (name) => journal.button(name).click();
  const tab = (name) => page.getByRole('tab', { name }).click();

  await journal.open('/');
  await tap('Get started');
  await tap('New decision');
  await journal.textbox('Title').fill('Move to Lisbon');
  await journal.textbox('Expected outcome').fill('We settle in');
  await journal.radio('Confidence 5').click();
  await tap('Next');
  await tap('Seal a letter?');
  await journal.textbox('Your letter').fill('Be kind about it.');
  await tap('Seal');
  await tap('Seal it');
  await tap('Done');
  await expect(journal.button('Open letter')).toBeDisabled();
  await tap('Back');
  await expect(journal.button(/^Move to Lisbon, 30 days left/)).toBeVisible();

  await journal.reopenOn('2027-02-05');
  await tap(/^Move to Lisbon/);
  await journal.hold(journal.button('Hold to open'), 2200);
  await expect(journal.text('Be kind about it.')).toBeVisible();
  await tap('Continue to review');
  await journal.textbox('Actual outcome').fill('We came home');
  await journal.radio('Satisfaction 2').click();
  await tap('Save review');
  await tap('Done');
  await expect(journal.text('All caught up')).toBeVisible();

  await tap('All decisions');
  await tap(/^Move to Lisbon/);
  await tap('Read the letter again');
  await tap('See the review');
  await expect(page.getByRole('heading', { name: 'Then and Now' })).toBeVisible();
  await tap('Done');
  await tap('Correct this review');
  await expect(journal.textbox('Actual outcome')).toHaveValue('We came home');
  await tap('Back');
  await tap('Back');
  await expect(journal.textbox('Search')).toBeVisible();
  await page.goBack();

  await tab('Insights');
  await tap(/^Mirror/);
  await expect(journal.text('We settle in')).toBeVisible();
  await expect(journal.text('We came home')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Satisfaction, 2 of 5' })).toBeVisible();
});
