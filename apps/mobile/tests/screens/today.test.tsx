import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useJournalStore } from '@/stores/journal/journalStore';

import { reminders } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const button = (name) => screen.queryByRole('button', { name });

test('with one thing due, the hero names it and ends on Then and Now', async () => {
  await openApp('/', { decisions: [buildDecision({ on: '2026-12-01' })] });
  expect(button('Review all due')).toBeOnTheScreen();
  await fireEvent.press(button('Write your review'));
  await fireEvent.changeText(screen.getByLabelText('Actual outcome'), 'We stayed');
  await fireEvent.press(button('Save review'));
  expect(await screen.findByText('Then and Now')).toBeOnTheScreen();
});

test('of several notices the most important shows, whichever came first', async () => {
  reminders.state = 'undetermined';
  await openApp('/', { decisions: [buildDecision({ on: '2026-12-07', letter: { text: 'Hello' } })] });
  expect(button('Open your letter')).toBeOnTheScreen();
  const allow = 'Allow notifications';
  expect(button(allow)).toBeOnTheScreen();

  await act(async () => useJournalStore.setState({ faults: [{ id: 'lost', cause: 'newer' }] }));
  expect(button(allow)).toBeNull();
  await fireEvent.press(button('1 more notice'));
  expect(button(allow)).toBeOnTheScreen();
});
