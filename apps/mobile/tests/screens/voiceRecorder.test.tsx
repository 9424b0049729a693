import { buildDecision } from '@journal/core/testing';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getDraft } from '@/stores/drafts/draftStore';

import { quit } from '../support/app';
import { appPresence, clock, disk, wakeLocks } from '../support/fakeServices';
import { touch } from '../support/finger';
import { audio, device } from '../support/jestDevice';
import { openApp } from '../support/openApp';
import { secondsIn } from '../support/soundFile';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const decision = buildDecision();
const cycleId = decision.cycles[0].id;

const button = (name) => screen.getByRole('button', { name });
const hold = () => touch(button('Hold to record'));
const stop = () => fireEvent(button('Stop recording'), 'accessibilityTap');
const note = () => getDraft('letter', cycleId)?.content.voice ?? null;
const keeps = (seconds) => waitFor(() => expect(note()?.seconds).toBe(seconds));
const compose = (pro = false) => openApp(`/cycle/${cycleId}/compose`, { decisions: [decision], pro });

async function speak(seconds, timer) {
  await screen.findByRole('timer');
  audio.pass(seconds);
  await screen.findByText(timer);
}

async function recordHandsFree(seconds, timer) {
  await fireEvent(button('Hold to record'), 'accessibilityTap');
  await speak(seconds, timer);
}

async function recordTake(seconds, timer) {
  await recordHandsFree(seconds, timer);
  await stop();
  await keeps(seconds);
  await expectNothingLeftBehind();
}

const microphoneIsOn = () => audio.recorders.some(({ released }) => !released);

async function pause(how = () => fireEvent.press(button('Pause recording'))) {
  await act(async () => how());
  await screen.findByText('Paused');
  await waitFor(() => expect(microphoneIsOn()).toBe(false));
}

async function resume(seconds, timer) {
  await fireEvent.press(button('Resume recording'));
  await waitFor(() => expect(audio.recorders.at(-1).state).toBe('recording'));
  await speak(seconds, timer);
}

async function expectNothingLeftBehind() {
  await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
  expect(audio.recorders.filter((recorder) => !recorder.released)).toEqual([]);
  expect(audio.mode.allowsRecording).toBeFalsy();
  expect([audio.holdsSession, wakeLocks.size]).toEqual([false, 0]);
  expect(getDraft('letter', cycleId)?.unfinishedTake).toBeUndefined();
  expect(disk.temporary.size).toBe(0);
}

beforeEach(() => void device.permissions.set('microphone', 'granted'));

test('a hold records mono AAC with its waveform', async () => {
  await compose();
  const finger = await hold();
  await speak(10, '0:10');
  expect([audio.enabled, wakeLocks.size]).toEqual([true, 1]);
  await finger.lift();

  await keeps(10);
  expect(note().file).toMatch(/\.m4a$/);
  expect(Math.max(...note().waveform)).toBe(100);
  expect(audio.recorders[0].options.numberOfChannels).toBe(1);
  await expectNothingLeftBehind();
});

test.each([
  ['Basic', 60, '0:50'],
  ['Pro', 180, '2:50'],
])('on %s it warns, then stops at %i s and keeps the note', async (plan, limit, timer) => {
  await compose(plan === 'Pro');
  await hold();
  await speak(limit - 10, timer);
  expect(screen.getByText('10 seconds left')).toBeOnTheScreen();
  audio.pass(9.9);
  await screen.findByText('1 second left');
  audio.pass(5);

  await keeps(limit);
  expect(
    await screen.findByText(`You reached the limit of ${limit / 60}:00. Your take is kept.`),
  ).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success');
  await expectNothingLeftBehind();
});

test.each([
  ['a call', () => audio.pauseForSystem()],
  ['leaving the app', () => appPresence.become('inactive')],
  ['leaving the screen', () => router.replace('/settings/reminders')],
  ['another screen on top', () => router.push('/settings/reminders')],
])('%s 40 s into a recording keeps the 40 s, and it does not resume', async (_, interrupt) => {
  await compose();
  await hold();
  await speak(40, '0:40');
  await act(async () => interrupt());

  await keeps(40);
  audio.resumeAfterSystem();
  await expectNothingLeftBehind();
});

test('sliding up records on without the finger', async () => {
  await compose();
  const finger = await hold();
  await finger.slide(-5, -70);
  await finger.lift();
  await speak(7, '0:07');
  await (await touch(button('Stop recording'))).lift();
  await keeps(7);
});

test('sliding away deletes the take', async () => {
  await compose();
  const finger = await hold();
  await speak(5, '0:05');
  await finger.slide(-120, 4);
  await finger.lift();

  await expectNothingLeftBehind();
  expect(note()).toBeNull();
});

test('a screen reader records without holding, and a discarded take leaves the note before it', async () => {
  await compose();
  await fireEvent(button('Hold to record'), 'accessibilityTap');
  await speak(4, '0:04');
  await fireEvent(button('Stop recording'), 'accessibilityTap');
  await keeps(4);
  await expectNothingLeftBehind();

  await fireEvent(button('Hold to record'), 'accessibilityTap');
  await speak(9, '0:09');
  await fireEvent.press(button('Discard recording'));
  await expectNothingLeftBehind();
  expect(note().seconds).toBe(4);
  await fireEvent.press(button('Bring it back'));
  await keeps(9);
});

test.each([0.1, 0.9])('a take of %f s is deleted, with a message', async (seconds) => {
  await compose();
  const finger = await hold();
  await speak(seconds, '0:00');
  await finger.lift();

  expect(await screen.findByText(/too short to keep/)).toBeOnTheScreen();
  await expectNothingLeftBehind();
  expect(note()).toBeNull();
});

test('a release while the recorder is still preparing leaves nothing running', async () => {
  let prepared;
  audio.preparing = () => new Promise((resolve) => (prepared = resolve));
  await compose();
  const finger = await hold();
  await waitFor(() => expect(prepared).toBeDefined());
  await finger.lift();
  await act(async () => prepared());

  expect(await screen.findByText(/too short to keep/)).toBeOnTheScreen();
  await expectNothingLeftBehind();
});

test.each([
  ['denied', /microphone is turned off/],
  ['granted', /Hold the button again/],
])(
  'the first hold only raises the prompt, which is %s, though its release never comes',
  async (answer, message) => {
    device.permissions.clear();
    device.allowsPermissions = answer === 'granted';
    await compose();
    await hold();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(audio.recorders).toEqual([]);
    await fireEvent.changeText(screen.getByLabelText('Your letter'), 'Words still work.');
    await fireEvent.press(button('Seal'));
    expect(await screen.findByRole('button', { name: 'Seal it' })).toBeOnTheScreen();
  },
);

test('a busy microphone gets a message, and the next hold works', async () => {
  audio.preparing = () => Promise.reject(new Error('Failed to configure audio session'));
  await compose();
  await (await hold()).lose();
  expect(await screen.findByText(/Could not record/)).toBeOnTheScreen();
  await expectNothingLeftBehind();

  audio.preparing = async () => {};
  const finger = await hold();
  await speak(2, '0:02');
  await finger.lift();
  await keeps(2);
});

describe('a hands-free take', () => {
  const storedSeconds = async () => secondsIn(await disk.files.readBytes(decision.id, note().file));

  test.each([
    ['the user', undefined],
    ['a call', () => audio.pauseForSystem()],
    ['leaving the app', () => appPresence.become('background')],
  ])('that %s pauses waits for the user, and becomes one file', async (_, how) => {
    await compose();
    await recordHandsFree(40, '0:40');
    await pause(how);
    await act(async () => {
      appPresence.become('active');
      audio.resumeAfterSystem();
      audio.pass(100);
    });
    expect([microphoneIsOn(), audio.holdsSession, wakeLocks.size]).toEqual([false, false, 0]);

    await resume(5, '0:45');
    await stop();
    await keeps(45);
    expect(await storedSeconds()).toBe(45);
    await expectNothingLeftBehind();
  });

  test('counts its parts together against the limit', async () => {
    await compose();
    await recordHandsFree(40, '0:40');
    await pause();
    await resume(19.5, '0:59');
    audio.pass(30);

    await screen.findByText(/You reached the limit/);
    expect(await storedSeconds()).toBe(60);
  });

  test('keeps what came before if it is resumed while a call still has the microphone', async () => {
    await compose();
    await recordHandsFree(40, '0:40');
    await pause(() => audio.pauseForSystem());
    audio.preparing = () => Promise.reject(new Error('Failed to configure audio session'));
    await fireEvent.press(button('Resume recording'));

    await keeps(40);
    expect(await screen.findByText(/cut short/)).toBeOnTheScreen();
  });

  test('keeps each of its parts if they cannot be joined', async () => {
    await compose();
    await recordHandsFree(40, '0:40');
    await pause();
    disk.temporary.set(audio.recorders[0].uri, Uint8Array.of(1, 2, 3));
    await resume(5, '0:45');
    await stop();

    expect(await screen.findByText(/could not be joined/)).toBeOnTheScreen();
    expect(note().seconds).toBe(40);
    expect(screen.getByText('Earlier take, 0:05')).toBeOnTheScreen();
  });
});

test('a good take can be had back after two slips of the finger', async () => {
  await compose();
  await recordTake(42, '0:42');
  await recordTake(2, '0:02');
  await recordTake(1, '0:01');

  await fireEvent.press(button('Listen'));
  await fireEvent.press(button('Bring it back: 0:42'));
  await keeps(42);
  expect(screen.getByText('2 earlier takes')).toBeOnTheScreen();
});

describe('after a kill during a take', () => {
  /** Unmounting would end the take in good order, so the disk is put back as it was at the kill. */
  async function killAndReturn(day = '2027-01-06', page = 'compose') {
    await act(() => disk.files.folders());
    const copy = (map) =>
      [...map].map(([key, value]) => [key, value instanceof Map ? new Map(value) : value]);
    const kept = [disk.values, disk.temporary, disk.folders].map((map) => [map, copy(map)]);
    await screen.unmount();
    await waitFor(() => expect(getDraft('letter', cycleId).unfinishedTake).toBeUndefined());
    await quit();
    for (const [map, entries] of kept) {
      map.clear();
      for (const entry of entries) map.set(...entry);
    }
    clock.set(day);
    await openApp(`/cycle/${cycleId}/${page}`);
  }

  test('it is said to be lost, and the earlier take stays', async () => {
    await compose();
    await recordTake(7, '0:07');
    await recordHandsFree(20, '0:20');
    await killAndReturn();

    expect(await screen.findByText(/that take was lost/)).toBeOnTheScreen();
    expect(note().seconds).toBe(7);
    await expectNothingLeftBehind();
  });

  test.each([
    ['while it was paused', async () => {}, /closed during your take. It is kept/],
    ['after it was resumed', () => resume(5, '0:25'), /kept up to its last pause/],
  ])('%s, what can be played is kept', async (_, goOn, message) => {
    await compose();
    await recordHandsFree(20, '0:20');
    await pause();
    await goOn();
    await killAndReturn();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(note().seconds).toBe(20);
    await expectNothingLeftBehind();
  });

  test('it is kept also where the review day has come, with its own date and the take before it', async () => {
    await compose();
    await recordTake(7, '0:07');
    await recordHandsFree(20, '0:20');
    await pause();
    await killAndReturn('2027-02-05', 'draft');

    expect(await screen.findByText(/closed during your take. It is kept/)).toBeOnTheScreen();
    expect([note().seconds, getDraft('letter', cycleId).writtenOn]).toEqual([20, '2027-01-06']);
    expect(screen.getByText('0:07', { includeHiddenElements: true })).toBeOnTheScreen();
    await expectNothingLeftBehind();
  });
});
