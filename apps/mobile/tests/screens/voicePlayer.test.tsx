import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { VoicePlayer } from '@/components/voice';
import { CoveredContext } from '@/hooks/CoveredContext';
import { CLASSIC_SKIN } from '@/theme/skins';

import { appPresence, disk } from '../support/fakeServices';
import { touch } from '../support/finger';
import { audio } from '../support/jestDevice';
import { soundFile } from '../support/soundFile';

let mockFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockFocused }));

const player = ({ covered = false, file = 'note.m4a' } = {}) => (
  <CoveredContext value={covered}>
    <VoicePlayer
      decisionId="lisbon"
      note={{ file, bytes: 3, seconds: 60, waveform: [10, 100, 40] }}
      paper={CLASSIC_SKIN.paper.light}
    />
  </CoveredContext>
);

const slider = () => screen.getByRole('adjustable');
const sounding = () => audio.players.filter(({ playing, released }) => playing && !released);
const positions = () => sounding().map(({ currentTime }) => currentTime);

async function play() {
  await fireEvent.press(await screen.findByRole('button', { name: 'Play', disabled: false }));
  await waitFor(() => expect(sounding()).toHaveLength(1));
}

beforeEach(async () => {
  mockFocused = true;
  disk.folders.set('lisbon', new Map([['note.m4a', soundFile(60)]]));
  await render(player());
});

test('it waits for Play, sounds in silent mode, and goes on from a pause', async () => {
  expect(audio.players).toEqual([]);
  await play();
  expect(audio.mode.playsInSilentMode && !audio.mode.allowsRecording).toBe(true);

  await act(async () => audio.pass(12));
  await fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(sounding()).toEqual([]);
  await play();
  expect(positions()).toEqual([12]);
});

test('at its end it returns to the start', async () => {
  await play();
  await act(async () => audio.pass(59));
  await act(async () => audio.pass(1));
  await play();
  expect(positions()).toEqual([0]);
});

test('a finger and a screen reader both move it', async () => {
  await fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 200 } } });
  await play();
  const finger = await touch(slider(), 50);
  await finger.slide(50, 30);
  expect(slider()).toHaveAccessibilityValue({ text: '0:30 of 1:00' });
  await finger.lift();
  await waitFor(() => expect(positions()).toEqual([30]));

  await fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await waitFor(() => expect(positions()).toEqual([25]));
});

test.each([
  ['a call', () => act(async () => audio.pauseForSystem())],
  ['leaving the app', () => act(async () => appPresence.become('inactive'))],
  ['the app lock', () => screen.rerender(player({ covered: true }))],
  ['another screen', () => ((mockFocused = false), screen.rerender(player()))],
  ['closing the letter', () => screen.unmount()],
])('%s stops it for good', async (_, leave) => {
  await play();
  await leave();
  await act(async () => audio.resumeAfterSystem());
  expect(audio.players.map(({ released }) => released)).toEqual([true]);
});

test('a missing file says so in its place', async () => {
  await screen.rerender(player({ file: 'gone.m4a' }));
  expect(await screen.findByText('The voice note is missing from this device.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('a damaged file says so', async () => {
  await play();
  await act(async () => audio.players[0].report({ playing: false }, { error: 'Cannot open' }));
  expect(screen.getByText('This voice note could not be played.')).toBeOnTheScreen();
});
