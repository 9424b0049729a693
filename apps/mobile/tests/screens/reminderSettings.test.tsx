import { buildDecision } from '@journal/core/testing';
import { fireEvent, screen } from 'expo-router/testing-library';

import { reminders } from '../support/fakeServices';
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
