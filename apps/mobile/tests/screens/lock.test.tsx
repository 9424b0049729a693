import { buildDecision } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Keyboard, Platform } from 'react-native';

import { useLockStore } from '@/stores/lock/lockStore';
import { showToast } from '@/stores/toastStore';

import { quit, seedSlot, settle } from '../support/app';
import { appPresence, authenticator, clock, deviceSecrets, reminders } from '../support/fakeServices';
import { openApp } from '../support/openApp';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const HIDDEN = { includeHiddenElements: true };
const scheduled = buildDecision({ title: 'Take the job' });
const dueYesterday = buildDecision({ on: '2026-12-06', letter: { text: 'Remember the river.' } });

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const answer = (check) => act(() => authenticator.answer(check));
const become = (presence) => act(async () => appPresence.become(presence));

async function openLocked(url) {
  await deviceSecrets.set('app-lock', 'on');
  await openApp(url, { decisions: [scheduled, dueYesterday] });
}

async function beAway(meanwhile = () => {}) {
  await become('background');
  clock.advance(120_000);
  await act(async () => meanwhile());
  await become('active');
  await act(settle);
}

function expectOnlyTheLock() {
  expect(screen.getAllByText(/\p{L}/u).map((text) => text.props.children)).toEqual([
    'Your journal is locked',
    'Use your face, fingerprint or passcode.',
    'Unlock',
  ]);
}

test('a half-written letter outlasts the lock, a failed unlock and the end of the app', async () => {
  const compose = `/cycle/${scheduled.cycles[0].id}/compose`;
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openLocked(compose);
  await answer('passed');
  await fireEvent.changeText(screen.getByLabelText('Your letter'), 'Dear me, I hope');
  dismiss.mockClear();

  await beAway();
  expectOnlyTheLock();
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByDisplayValue('Dear me, I hope', HIDDEN)).not.toBeVisible();
  await answer('failed');
  expect(screen.getByText(/Could not confirm/)).toBeTruthy();

  await screen.unmount();
  await quit();
  await openApp(compose);
  await answer('cancelled');
  expectOnlyTheLock();
  await press('Unlock');
  await answer('passed');
  expect(screen.getByDisplayValue('Dear me, I hope')).toBeVisible();
});

test('a deep link, a sheet and a toast all wait under the lock', async () => {
  await openLocked('/settings/lock');
  await act(async () => router.navigate(`/decision/${scheduled.id}`));
  expectOnlyTheLock();
  await answer('passed');
  expect(screen.getByText('Take the job')).toBeVisible();

  await press('Delete');
  await become('inactive');
  expect(screen.queryAllByText(/./)).toEqual([]);
  await beAway(() => showToast('Imported'));
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.queryByText('Imported', HIDDEN)).toBeNull();
  await answer('passed');
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
  expect(screen.getByText('Imported', HIDDEN)).toBeTruthy();
});

test('screens that start again in a living process are locked', async () => {
  await openLocked('/settings/lock');
  await answer('passed');
  await screen.unmount();
  await openApp('/settings/lock');
  expectOnlyTheLock();
  await answer('no-passcode');
  expect(screen.getByText('This phone has no passcode')).toBeTruthy();
  await press('Open journal');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a restored journal offers the lock, and the setting turns it on', async () => {
  preventScreenCaptureAsync.mockClear();
  seedSlot('lock-was-on', true);
  await openApp('/', { pro: true });
  await press('Set up app lock');
  await press('Lock the journal', 'switch');
  await answer('passed');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(useLockStore.getState()).toMatchObject({ locked: false, offered: false });
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

describe("yesterday's reminder", () => {
  const cycleId = dueYesterday.cycles[0].id;
  const ritual = (options) => screen.queryByRole('button', { name: 'Hold to open', ...options });

  test('leads from a cold start, through the lock, to the letter', async () => {
    reminders.tap(cycleId);
    await openLocked('/');
    expectOnlyTheLock();
    expect(ritual(HIDDEN)).toBeNull();
    await answer('passed');
    await waitFor(() => expect(ritual()).toBeTruthy());
  });

  test('leads from a cold start without the lock to the letter, with Today beneath it', async () => {
    reminders.tap(cycleId);
    await openApp('/', { decisions: [dueYesterday] });
    await waitFor(() => expect(ritual()).toBeTruthy());
    expect(router.canGoBack()).toBe(true);
  });

  test('waits while the app is running, though it arrives before the app hears that it is back', async () => {
    await openLocked('/settings/lock');
    await answer('passed');
    await beAway(() => reminders.tap(cycleId));
    await answer('cancelled');
    expect(ritual(HIDDEN)).toBeNull();
    await press('Unlock');
    await answer('passed');
    await waitFor(() => expect(ritual()).toBeTruthy());
  });

  test.each([
    ['it covered several', null],
    ['its cycle is gone', 'deleted-cycle'],
  ])('leads to Today where %s', async (_, tapped) => {
    await openLocked('/');
    await answer('passed');
    await fireEvent.press(screen.getByText('Letter Box'));
    expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();
    await press('Settings');
    await beAway(() => reminders.tap(tapped));
    await answer('passed');
    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeTruthy();
  });
});
