import { buildDecision } from '@journal/core/testing';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useSettingsStore } from '@/stores/settingsStore';

import { decisions, settle } from '../support/app';
import { appPresence, disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const WORDS = 'Remember the light on the river.';
const SLOW = { timeout: 20_000 };
const button = (name) => screen.getByRole('button', { name });
const letterState = () => decisions()[0].cycles[0].letter.state;

async function openCycle(route, story = {}) {
  const decision = buildDecision({ on: '2026-12-07', letter: { text: WORDS }, ...story });
  await openApp(`/cycle/${decision.cycles[0].id}/${route}`, { decisions: [decision] });
}

async function press(...states) {
  await act(async () => {
    fireGestureHandler(
      getByGestureTestId('hold-to-open'),
      states.map((state) => ({ state })),
    );
  });
  await act(settle);
}

test('a hold that cannot be stored leaves the letter sealed, and the next one opens it', async () => {
  await openCycle('ritual');
  disk.failWritesAfter(0);
  await press(State.BEGAN, State.ACTIVE, State.END);
  expect(await screen.findByText(/your letter is still sealed/)).toBeTruthy();
  expect(letterState()).toBe('sealed');
  expect(screen.queryByText(WORDS)).toBeNull();

  disk.heal();
  await press(State.BEGAN, State.ACTIVE, State.END);
  await waitFor(() => expect(letterState()).toBe('opened'));
  expect(await screen.findByText(WORDS, {}, SLOW)).toBeTruthy();
});

test('a finger must hold, but a screen reader or a switch opens with one press', async () => {
  await openCycle('ritual');
  await fireEvent.press(button('Hold to open'), { nativeEvent: { touches: [] } });
  await act(settle);
  expect(letterState()).toBe('sealed');

  if (Platform.OS === 'ios') await fireEvent(button('Hold to open'), 'accessibilityTap');
  else await fireEvent(button('Hold to open'), 'click', { nativeEvent: {} });
  await waitFor(() => expect(letterState()).toBe('opened'));
});

test.each(['ritual', 'letter'])('a link to the %s before its day shows only the day', async (route) => {
  await openCycle(route, { on: '2027-01-06' });
  expect(screen.getByText('Opens on 5 Feb 2027')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Hold to open' })).toBeNull();
  expect(screen.queryByText(WORDS)).toBeNull();
});

test('a due cycle with no letter goes on to its review', async () => {
  await openCycle('ritual', { letter: undefined });
  expect(await screen.findByLabelText('Actual outcome')).toBeTruthy();
});

test('a letter is kept from screenshots and the app switcher until it is left', async () => {
  jest.clearAllMocks();
  await openCycle('letter', { review: {} });
  expect(screen.getByText(WORDS)).toBeTruthy();
  const [[holder]] = ScreenCapture.preventScreenCaptureAsync.mock.calls;
  const blurs = Platform.OS === 'ios' ? 1 : 0;
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(blurs);

  await act(async () => appPresence.become('inactive'));
  expect(screen.getByTestId('letter-cover')).toBeTruthy();
  await act(async () => appPresence.become('active'));
  expect(screen.queryByTestId('letter-cover')).toBeNull();
  expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();

  await fireEvent.press(button('Close'));
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledWith(holder);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(blurs);
});

test('Pro keeps the skin that it picks', async () => {
  await openApp('/settings/skins', { pro: true });
  await fireEvent.press(screen.getByRole('radio', { name: 'Airmail' }));
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Airmail' })).toBeChecked());
  expect(useSettingsStore.getState().settings.skin).toBe('airmail');
});

test('a Pro skin gives way to the free one once Pro has lapsed', async () => {
  await openApp('/settings/skins', { settings: { skin: 'airmail' } });
  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
});
