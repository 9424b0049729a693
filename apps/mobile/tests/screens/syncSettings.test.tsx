import { buildDecision } from '@journal/core/testing';
import { fireEvent, screen } from 'expo-router/testing-library';

import { cloud, cloudOf, sky } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const syncSwitch = () => screen.getByRole('switch', { name: 'Cloud sync' });

test('the switch starts a sync, and the status follows a change of account', async () => {
  await openApp('/settings/sync', { decisions: [buildDecision()] });
  await fireEvent.press(syncSwitch());
  expect(await screen.findByText('Up to date with iCloud')).toBeOnTheScreen();
  expect(screen.getByText('6 Jan 2027 at 12:00')).toBeOnTheScreen();

  sky.account = 'second';
  await fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Merge with this account' }));
  expect(await screen.findByText('Up to date with iCloud')).toBeOnTheScreen();
  expect(cloudOf('second').dump()).toContain('Move to Lisbon');
});

test('onboarding offers sync, and says so when access is refused', async () => {
  cloud.service = 'drive';
  Object.assign(sky, { consented: false, consents: false });
  await openApp('/onboarding');
  await fireEvent.press(syncSwitch());
  expect(await screen.findByText(/Google Drive access is needed/)).toBeOnTheScreen();
});

test('without a cloud the switch cannot be turned on', async () => {
  cloud.service = null;
  await openApp('/settings/sync', { settings: { cloudSync: true } });
  expect(syncSwitch()).toBeDisabled();
  expect(syncSwitch()).not.toBeChecked();
  expect(screen.getByText('Not available here')).toBeOnTheScreen();
  expect(screen.queryByText(/browser/)).toBeNull();
});
