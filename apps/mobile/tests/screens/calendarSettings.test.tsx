import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { settle } from '../support/app';
import { appPresence, phoneCalendar } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const syncSwitch = () => screen.getByRole('switch', { name: 'Sync to system calendar' });

async function flipSwitch() {
  await fireEvent.press(syncSwitch());
  await act(settle);
  await act(settle);
}

it('says why the switch stays off, and syncs once access is allowed', async () => {
  phoneCalendar.userAllows = false;
  await openApp('/settings/calendar', { decisions: [buildDecision()] });
  await flipSwitch();
  expect(syncSwitch()).not.toBeChecked();
  expect(screen.getByText(/may not use your calendar/)).toBeOnTheScreen();

  phoneCalendar.userAllows = true;
  await flipSwitch();
  expect(syncSwitch()).toBeChecked();
  expect(screen.queryByText(/may not use your calendar/)).toBeNull();
  expect(phoneCalendar.events).toMatchObject([{ day: '2027-02-05', title: 'Review day' }]);
});

it('says on any screen that sync turned off when access was taken away', async () => {
  phoneCalendar.access = true;
  await openApp('/settings', { decisions: [buildDecision()], settings: { calendarSync: true } });
  phoneCalendar.access = false;
  await act(async () => appPresence.become('active'));
  await act(settle);
  expect(await screen.findByText(/no longer has access/)).toBeOnTheScreen();
});
