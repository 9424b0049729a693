import { buildDecision } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getDraft } from '@/stores/drafts/draftStore';

import { audio, resetAudio } from '../support/fakeAudio';
import { appPresence, disk } from '../support/fakeServices';
import { touch } from '../support/finger';
import { openApp } from '../support/openApp';

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    const { files } = require('../support/fakeAudio').audio;
    return { exists: files.has(uri), delete: () => files.delete(uri) };
  },
}));

const decision = buildDecision();
const cycleId = decision.cycles[0].id;

const button = (name) => screen.getByRole('button', { name });
const hold = () => touch(button('Hold to record'));
const note = () => getDraft('letter', cycleId)?.content.voice ?? null;
const keeps = (seconds) => waitFor(() => expect(note()?.seconds).toBe(seconds));
const compose = (pro = false) => openApp(`/cycle/${cycleId}/compose`, { decisions: [decision], pro });

async function speak(seconds, timer) {
  await screen.findByRole('timer');
  audio.pass(seconds);
  await screen.findByText(timer);
}

async function expectNothingLeftBehind() {
  await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
  expect(audio.recorders.filter((recorder) => !recorder.released)).toEqual([]);
  expect(audio.mode.allowsRecording).toBeFalsy();
  expect(disk.temporary.size).toBe(0);
}

beforeEach(() => {
  resetAudio();
  audio.files = disk.temporary;
});

test('a hold records mono AAC with its waveform', async () => {
  await compose();
  const finger = await hold();
  await speak(10, '0:10');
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
  audio.prepare = () => new Promise((resolve) => (prepared = resolve));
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
    Object.assign(audio, { permission: 'undetermined', prompt: async () => answer });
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
  audio.prepare = () => Promise.reject(new Error('Failed to configure audio session'));
  await compose();
  await (await hold()).lose();
  expect(await screen.findByText(/Could not record/)).toBeOnTheScreen();
  await expectNothingLeftBehind();

  audio.prepare = async () => {};
  const finger = await hold();
  await speak(2, '0:02');
  await finger.lift();
  await keeps(2);
});
