import { expectAccessible } from './support/access';
import { expect, test } from './support/journal';

test('logged late, with three notes and a change of course, too early at 30 days and reviewed at 90', async ({
  journal,
  page,
}) => {
  test.slow();
  const tap = (name) => journal.button(name).click();

  async function writeNote(day, text, before = async () => {}) {
    await journal.reopenOn(day);
    await tap(/^Move to Lisbon/);
    await tap('Add a note');
    await journal.textbox('Note').fill(text);
    await before();
    await tap('Save note');
  }

  await journal.open('/', { pro: true });
  await tap('New decision');
  await journal.textbox('Title').fill('Move to Lisbon');
  await tap('Decided today');
  await expect(journal.button('Thu, 7 Jan 2027')).toBeDisabled();
  await tap('Previous month');
  await tap('Thu, 3 Dec 2026');
  await journal.textbox('Context').fill('The lease ends in March. '.repeat(8));
  await journal.textbox('Rationale').fill('A year is short enough to undo. '.repeat(6));
  await expect(journal.button('Review on 5 Feb')).toBeVisible();
  await journal.textbox('Expected outcome').fill('We have a flat');
  await journal.radio('Confidence 5').click();
  await tap('Next');
  await tap('Save');
  await expect(journal.text('Decided on 3 Dec 2026 · written 34 days later')).toBeVisible();
  await expect(journal.text('Opens on 5 Feb 2027')).toBeInViewport();

  await writeNote('2027-01-10', 'Rents are higher', () => journal.radio('Confidence now 3').click());
  await expect(journal.text('Rents are higher')).toBeInViewport();
  await writeNote('2027-01-15', 'Two viewings', () => expectAccessible(page));
  await expect(journal.text('Note saved.')).toBeVisible();
  await writeNote('2027-01-20', 'Outbid again');
  await expect(journal.text('Note saved.')).toBeVisible();
  await writeNote('2027-01-25', 'Looking across the river', () =>
    page.getByRole('switch', { name: 'I changed course' }).click(),
  );
  await tap('Log the new decision');
  await journal.textbox('Title').fill('Try Almada');
  await tap('Next');
  await journal.radio(/^Custom/).click();
  await tap('Pick a date');
  await tap('Next year');
  await tap(/14 Jan 2028$/);
  await tap('Save');
  await expect(journal.text('Opens on 14 Jan 2028')).toBeVisible();
  await tap('A change of course from “Move to Lisbon”');
  await expect(journal.button('Led to “Try Almada”')).toBeVisible();
  await expect(journal.button('Start review')).toBeDisabled();
  await expectAccessible(page);
  const detail = new URL(page.url()).pathname;

  await journal.reopenOn('2027-02-05', detail);
  await expect(journal.button(/^Show your expectation/)).toBeVisible();
  await expect(journal.text('We have a flat')).toHaveCount(0);
  await tap('Start review');
  await journal.textbox('Actual outcome').fill('Still looking');
  await tap('Too early to tell');
  await tap('Save review');
  await expect(journal.button('Done')).toBeVisible();

  await page.goto(detail);
  await tap('Add cycle');
  await journal.radio(/^Custom/).click();
  await journal.textbox('Number of days').fill('60');
  await expect(journal.button(/We have a flat/)).toBeVisible();
  await expect(journal.radio('Confidence 5')).not.toBeChecked();
  await journal.textbox('Expected outcome').fill('A lease is signed');
  await journal.radio('Confidence 2').click();
  await tap('Save');
  await expect(journal.text('Opens on 6 Apr 2027')).toBeVisible();

  await journal.reopenOn('2027-04-06');
  await tap(/^Move to Lisbon/);
  await journal.textbox('Actual outcome').fill('We signed in March');
  await tap('Show what you expected');
  await expect(journal.text('A lease is signed')).toBeVisible();
  await journal.radio('Satisfaction 4').click();
  await tap('Save review');
  await expect(journal.button('Done')).toBeVisible();

  await page.goto(detail);
  await expect(page.getByRole('listitem')).toHaveText([
    /60-day review.*A lease is signed.*We signed in March/,
    /30-day review.*Too early to tell.*Still looking/,
    /I changed course.*25 Jan/,
    /Outbid again/,
    /Two viewings/,
    /Rents are higher/,
    /Decided.*3 Dec 2026/,
  ]);
  await expect(journal.text('edited since')).toHaveCount(0);
});
