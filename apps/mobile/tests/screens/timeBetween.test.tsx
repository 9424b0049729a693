import { accept, notesOf } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { refreshClock } from '@/stores/clockStore';
import { getDraft } from '@/stores/drafts/draftStore';
import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import { changeDecision } from '@/stores/journal/journalStore';

import { decisions, launch, quit } from '../support/app';
import { clock, disk, reminders } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const openDetail = (story, pro = false) =>
  openApp('/decision/lisbon', { pro, decisions: [buildDecision({ id: 'lisbon', ...story })] });

function moveTo(day) {
  clock.set(day, '00:01');
  return act(async () => refreshClock());
}

test('a note outlasts a closed sheet and a full disk, and deleting it erases its words', async () => {
  await openDetail({});
  await press('Add a note');
  await type('Note', 'ZEBRA crossing');
  await press('Close');
  await press('Add a note');
  disk.failWritesAfter(0);
  await press('Save note');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  disk.heal();
  await press('Save note');
  expect(await screen.findByText('ZEBRA crossing')).toBeOnTheScreen();
  expect(getDraft('note', 'lisbon')).toBeUndefined();

  await moveTo('2027-01-07');
  expect(screen.queryByRole('button', { name: /^Correct the note/ })).toBeNull();
  await press('Delete the note of 6 Jan');
  await press('Delete note');
  await waitFor(() => expect(notesOf(decisions()[0])).toEqual([]));
  await waitFor(() => expect(disk.dump()).not.toContain('ZEBRA'));
});

test('a due review keeps the expectation folded in Detail and Edit, and unfolding counts as seen', async () => {
  await openDetail({ on: '2026-12-07', expectedOutcome: 'A flat', confidence: 5 });
  await press('Edit');
  expect(screen.queryByDisplayValue('A flat')).toBeNull();
  await press('Back');
  expect(screen.queryByText('A flat')).toBeNull();
  expect(screen.queryByLabelText(/^Confidence/)).toBeNull();

  await press(/^Show your expectation/);
  expect(screen.getByText('A flat')).toBeOnTheScreen();
  await press('Start review');
  await screen.findByLabelText('Actual outcome');
  expect(screen.queryByRole('button', { name: 'Show what you expected' })).toBeNull();
});

test('a cycle added by mistake is removed with its reminder, and the last one stays', async () => {
  await openDetail({}, true);
  await press('Add cycle');
  await press(/^90 days/, 'radio');
  await press('Save');
  await screen.findByText('90-day review');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Remove review day' })[0]);
  await press('Remove it');
  await waitFor(() => expect(screen.queryByText('90-day review')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Remove review day' })).toBeNull();
  await waitFor(async () => expect((await reminders.pendingIds()).join()).not.toContain('2027-04'));
});

test('"Add cycle" does not start on a review day that the decision already has', async () => {
  await openDetail({}, true);
  await press('Add cycle');
  expect(await screen.findByRole('radio', { name: /^90 days/ })).toBeChecked();
});

test('a later cycle offers the earlier words, and keeps them as its own with no confidence', async () => {
  await openDetail({ on: '2026-11-01', expectedOutcome: 'A flat', confidence: 5, review: {} }, true);
  await press('Add cycle');
  await press(/Start from your earlier words/);
  await press('Save');
  await waitFor(() => expect(decisions()[0].cycles).toHaveLength(2));
  expect(decisions()[0].cycles[1].expectation).toEqual({ outcome: 'A flat', confidence: null, fresh: true });
});

test.each([
  ['on Basic', false, /20 Jan 2027/],
  ['in the past', true, /Mon, 4 Jan 2027/],
])('an empty day in Calendar promises no review %s', async (_, pro, day) => {
  await openApp('/calendar', { pro });
  await press(day);
  expect(screen.getByRole('button', { name: day })).toBeSelected();
  expect(screen.queryByRole('button', { name: /review on this day/ })).toBeNull();
});

test('a decision with no cycle is listed, and Basic can give it one', async () => {
  await openApp('/decisions', { decisions: [{ ...buildDecision(), cycles: [] }] });
  await press(/^Move to Lisbon, No review day/);
  await press('Add cycle');
  await press('Save');
  expect(await screen.findByText('Opens on 5 Feb 2027')).toBeOnTheScreen();
});

test('Today names a decision with no cycle, and adds one', async () => {
  await openApp('/', { decisions: [{ ...buildDecision(), cycles: [] }] });
  await press('Add cycle');
  await press('Save');
  expect(await screen.findByText('Opens on 5 Feb 2027')).toBeOnTheScreen();
});

test('a day picked in Calendar stays that day when the form is saved after midnight', async () => {
  await openApp('/calendar', { pro: true });
  await press(/20 Jan 2027/);
  await press('Log a decision to review on this day');
  await type('Title', 'Move to Lisbon');
  await moveTo('2027-01-07');
  await press('Next');
  await press('Save');
  expect(await screen.findByText('Opens on 20 Jan 2027')).toBeOnTheScreen();
});

test('Today offers to count a cycle from 2030 again, and its letter stays sealed', async () => {
  await openApp('/', { decisions: [buildDecision({ on: '2030-01-06', letter: { text: 'Hello' } })] });
  await press('Count from today');
  await press('Yes, count from today');
  await press(/^Move to Lisbon, 30 days left, 5 Feb/);
  expect(await screen.findByRole('button', { name: 'Open letter' })).toBeDisabled();
});

test('a date earlier than one already seen is questioned once before a cycle is made', async () => {
  clock.set('2028-06-01');
  await launch({});
  await quit();
  clock.set('2027-06-01');
  await openApp('/decision/new');
  await type('Title', 'Move to Lisbon');
  await press('Next');
  expect(screen.getByText('Is today 1 Jun 2027?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('The date is right');
  await press('Save');
  expect(await screen.findByText('Opens on 1 Jul 2027')).toBeOnTheScreen();
});

test.each([
  ['its day has come', () => moveTo('2027-02-05')],
  [
    'a merge took its cycle',
    () => act(() => changeDecision('lisbon', (decision) => accept({ ...decision, cycles: [] }))),
  ],
])('an unsealed letter can still be read from Detail once %s', async (_, happen) => {
  await openDetail({});
  await act(() => writeLetterText(decisions()[0].cycles[0].id, 'Dear me'));
  await happen();
  await press('Read your draft');
  expect(await screen.findByText('Dear me')).toBeOnTheScreen();
});

test.each([
  ['its letter', { letter: { text: 'Hello' } }],
  ['its review', {}],
])('a due row that leads to %s is two taps from a note, and nothing is opened', async (_, story) => {
  await openApp('/', { decisions: [buildDecision({ on: '2026-12-07', ...story })] });
  await press(/^Move to Lisbon/);
  await press('Add a note');
  await type('Note', 'Not ready to look yet');
  await press('Save note');
  expect(await screen.findByText('Note saved.')).toBeOnTheScreen();
  const [decision] = decisions();
  expect(notesOf(decision)).toMatchObject([{ text: 'Not ready to look yet' }]);
  expect(decision.cycles[0].review).toBeNull();
  expect(decision.cycles[0].letter?.state).not.toBe('opened');
});

test('Letter Box opens on a shelf that holds something', async () => {
  await openApp('/letters', {
    decisions: [buildDecision({ on: '2026-12-07', letter: { text: 'Hello from December' }, opened: true })],
  });
  expect(await screen.findByText('Hello from December')).toBeOnTheScreen();
});
