import { addCycle } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { decisions, settle } from '../support/app';
import { appPresence, clock, disk, reminders } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function reachPicker(data = {}) {
  await openApp('/decision/new', data);
  await type('Title', 'Move to Lisbon');
  await press('Next');
}

test('a full disk at Save is said, the form is kept, and a retry makes one decision', async () => {
  await reachPicker();
  disk.failWritesAfter(0);
  await press('Save');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Move to Lisbon', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(decisions()).toEqual([]);

  disk.heal();
  await press('Save');
  expect(await screen.findByText('Opens on 5 Feb 2027')).toBeOnTheScreen();
  expect(decisions()).toHaveLength(1);
});

test('a second tap during a slow save makes no second decision, and reminders are asked for', async () => {
  reminders.state = 'undetermined';
  await reachPicker();
  const slowDisk = Promise.withResolvers();
  disk.before = () => slowDisk.promise;
  await press('Save');
  await press('Save');
  slowDisk.resolve();
  await screen.findByText('Opens on 5 Feb 2027');
  await act(settle);
  expect(decisions()).toHaveLength(1);
  expect(await reminders.pendingIds()).toEqual(['review-2027-02-05T09:00']);
});

test('a form begun on 6 January and saved on the 7th shows and saves 6 February', async () => {
  await reachPicker();
  expect(screen.getByText('Fri, 5 Feb 2027')).toBeOnTheScreen();
  clock.set('2027-01-07', '00:01');
  await act(async () => appPresence.become('active'));
  expect(screen.getByText('Sat, 6 Feb 2027')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('Opens on 6 Feb 2027')).toBeOnTheScreen();
});

test('a title is counted in graphemes, and one too long is refused but never cut', async () => {
  const family = '👨‍👩‍👧‍👦';
  await openApp('/decision/new', {});
  await type('Title', family.repeat(121));
  await press('Next');
  expect(screen.getByText(/up to 120 characters/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(family.repeat(121))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await type('Title', family.repeat(120));
  await press('Next');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('the mark stays on the chosen option when a row above it is removed', async () => {
  const decision = buildDecision({ id: 'lisbon', options: ['Berlin', 'Porto', 'Lisbon'], chosenOption: 2 });
  await openApp('/decision/lisbon/edit', { decisions: [decision] });
  await press('Remove option 1');
  await press('Save');
  await screen.findByText('Chosen');
  expect(decisions()[0]).toMatchObject({ options: ['Porto', 'Lisbon'], chosenOption: 1 });
});

test('on Basic a Pro length leads to the Paywall', async () => {
  await reachPicker();
  await press(/^365 days, Pro/, 'radio');
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('the length that led to buying Pro is the one chosen afterwards', async () => {
  await reachPicker();
  await press(/^365 days, Pro/, 'radio');
  await press(/^Buy lifetime/);
  expect(await screen.findByRole('radio', { name: /^365 days/, checked: true })).toBeOnTheScreen();
});

test('with notifications refused, the picker promises no reminder', async () => {
  reminders.state = 'denied';
  await reachPicker();
  expect(screen.getByRole('radio', { name: /^30 days.*No reminder/ })).toBeOnTheScreen();
});

test('a full Basic journal and a tenth option are both told before saving', async () => {
  await openApp('/decision/new', { decisions: Array.from({ length: 25 }, () => buildDecision()) });
  expect(await screen.findByText(/^Basic holds 25 decisions/)).toBeOnTheScreen();
  for (let row = 1; row < 10; row++) await press('Add an option');
  expect(screen.getByText('A decision can have up to 10 options.')).toBeOnTheScreen();
});

test('Today leads back to a decision that was never saved', async () => {
  await openApp('/decision/new', {});
  await type('Title', 'Move to Lisbon');
  await press('Back');
  await press('Unfinished decision, Move to Lisbon');
  expect(await screen.findByDisplayValue('Move to Lisbon')).toBeOnTheScreen();
});

test('with several cycles, Edit then Next names the one that it changes', async () => {
  const decision = unwrap(
    addCycle(buildDecision({ id: 'lisbon', letter: { text: 'Hi' } }), 90, contextOn('2027-01-06')),
  );
  await openApp('/decision/lisbon/edit', { pro: true, decisions: [decision] });
  await press('Next');
  expect(screen.getByText('This changes the 90-day review, now due on 6 Apr 2027.')).toBeOnTheScreen();
});

test('a Pro length is not chosen by a Paywall that was closed', async () => {
  await reachPicker();
  await press(/^365 days, Pro/, 'radio');
  await screen.findByRole('button', { name: 'Restore purchases' });
  await press('Close');
  expect(await screen.findByRole('radio', { name: /^30 days/, checked: true })).toBeOnTheScreen();
});

test('the skin that led to buying Pro is the one chosen afterwards', async () => {
  await openApp('/settings/skins', {});
  await fireEvent.press((await screen.findAllByRole('radio'))[1]);
  await press(/^Buy lifetime/);
  await waitFor(() => expect(screen.getAllByRole('radio')[1]).toBeChecked());
});
