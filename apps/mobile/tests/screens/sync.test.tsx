import { rescheduleCycle, withCycle } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { absorbRecords } from '@journal/sync/merge';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { localJournal } from '@/stores/sync/syncJournal';

import { decisions } from '../support/app';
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

test('a damaged cloud file is discarded only after a question', async () => {
  cloudOf().files.set('part~00~abc~tablet.txt', new TextEncoder().encode('decision-journal 1 abc\n[{'));
  await openApp('/settings/sync', { decisions: [buildDecision()], settings: { cloudSync: true } });
  await fireEvent.press(await screen.findByRole('button', { name: 'Discard damaged files…' }));
  expect(cloudOf().files.has('part~00~abc~tablet.txt')).toBe(true);
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await screen.findByText('Up to date with iCloud')).toBeOnTheScreen();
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

test('Today and the row in Settings say that sync has stopped', async () => {
  sky.account = null;
  await openApp('/', { decisions: [buildDecision()], settings: { cloudSync: true } });
  expect(await screen.findByText(/Sync has stopped, because this device is signed out/)).toBeOnTheScreen();
  await act(async () => router.push('/settings'));
  expect(screen.getByRole('button', { name: 'Cloud sync, Signed out' })).toBeOnTheScreen();
});

test('a review stays open, and is saved, when a longer cycle arrives', async () => {
  const decision = buildDecision({ on: '2026-12-07' });
  const { id } = decision.cycles[0];
  await openApp(`/cycle/${id}/review`, { decisions: [decision] });
  await fireEvent.changeText(screen.getByLabelText('Actual outcome'), 'Still in boxes');
  const longer = withCycle(decision, id, (cycle) => rescheduleCycle(cycle, 365, contextOn('2026-12-08')));
  await act(() => absorbRecords(localJournal(), [unwrap(longer)]));

  await fireEvent.press(screen.getByRole('button', { name: 'Save review' }));
  expect(await screen.findByText('Still in boxes')).toBeOnTheScreen();
  expect(screen.queryByText(/Opens on/)).toBeNull();
  expect(decisions()[0].cycles.map(({ dueDate, review }) => [dueDate, review?.actualOutcome])).toEqual([
    ['2027-01-06', 'Still in boxes'],
    ['2027-12-07', undefined],
  ]);
});
