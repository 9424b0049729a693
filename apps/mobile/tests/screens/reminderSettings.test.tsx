import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { refreshClock } from '@/stores/clockStore';

import { clock, reminders } from '../support/fakeServices';
import { openApp } from '../support/openApp';

test('quiet hours move the next reminder', async () => {
  await openApp('/settings/reminders', { decisions: [buildDecision()] });
  expect(await screen.findByText('5 Feb 2027 at 09:00')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Until, 08:00' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Hour 10' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('5 Feb 2027 at 10:00')).toBeOnTheScreen();
  expect(await reminders.pendingIds()).toEqual(['review-2027-02-05T10:00']);
});

test('refused permission shows a banner that links to the system settings', async () => {
  reminders.state = 'denied';
  await openApp('/settings/reminders', {});
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('every time shown is the one that quiet hours leave', async () => {
  const settings = { quietStart: '13:00', quietEnd: '10:00' };
  await openApp('/settings/reminders', { pro: true, settings });
  expect(await screen.findByText('At 10:00 the next day, if you have not reviewed yet')).toBeOnTheScreen();
  expect(screen.getByText('At 10:00 the next day, for high-importance decisions')).toBeOnTheScreen();
  expect(screen.getByText('At 10:00, 3 and 10 days after the review day')).toBeOnTheScreen();
});

test('a reminder that fires while the page is open is no longer the next', async () => {
  clock.set('2027-02-05', '08:59');
  await openApp('/settings/reminders', { pro: true, decisions: [buildDecision()] });
  expect(await screen.findByText('5 Feb 2027 at 09:00')).toBeOnTheScreen();
  clock.set('2027-02-05', '09:00');
  await act(async () => refreshClock());
  expect(screen.getByText('5 Feb 2027 at 20:00')).toBeOnTheScreen();
});
