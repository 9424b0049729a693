import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDecision } from '@journal/core/testing';

import { secondsOf } from '../../tests/support/native/audioRecorder';
import { install, mediaFilesOn, photo, storedDecisions, storedMedia } from '../journal';
import { onBothPhones } from '../onBothPhones';
import { Phone } from '../phone';
import { SCREENS } from '../screens';

const decision = buildDecision();
const CYCLE = `/cycle/${decision.cycles[0]?.id}`;

async function compose(phone: Phone, pro = false): Promise<void> {
  const { device } = phone;
  Object.assign(device, { screen: SCREENS[device.platform][0] });
  device.permissions.set('microphone', 'granted');
  await install(phone, { decisions: [decision], pro });
  await phone.launch();
  await phone.open(`${CYCLE}/compose`);
}

async function recordHandsFree(phone: Phone, ms: number): Promise<void> {
  const finger = await phone.touch('Hold to record');
  await phone.wait(200);
  for (const rise of [20, 80]) finger.slide(0, -rise);
  finger.lift();
  await phone.wait(ms - 200);
}

async function seal(phone: Phone) {
  await phone.press('Seal');
  await phone.press('Seal it');
  await phone.see('Your letter is sealed');
  const [stored] = storedDecisions(phone);
  assert.ok(stored?.cycles[0]?.letter);
  const media = storedMedia(phone, stored);
  assert.equal(mediaFilesOn(phone).length, media.length, 'Nothing but the letter is left on the disk');
  return {
    ...stored.cycles[0].letter.content,
    heard: Math.round(secondsOf(media.at(-1) as Uint8Array) ?? 0),
  };
}

onBothPhones('the camera is asked for, and a removed photo comes back', async (phone) => {
  const { device } = phone;
  await compose(phone, true);
  device.allowsPermissions = false;
  await phone.press('Take a photo');
  await phone.see('The camera is turned off');

  device.permissions.set('camera', 'granted');
  device.nextPick = [photo('selfie.jpg', 3024, 4032)];
  await phone.press('Take a photo');
  await phone.see('1 of 9 added');
  device.nextPick = [photo('chat.png', 1080, 9000), photo()];
  await phone.press('Add photo');
  await phone.see('3 of 9 added');
  await phone.press('Remove photo 1');
  await phone.press('Undo');
  await phone.press('Remove photo 3');

  await phone.press('Preview');
  assert.ok(phone.app.screen.captureBlocked);
  await phone.press('Photo 2 of 2');
  await phone.press('Close');
  await phone.back();
  await phone.see('2 of 9 added');
  assert.ok(!phone.app.screen.captureBlocked);

  const { photos } = await seal(phone);
  assert.deepEqual(
    photos.map(({ width, height, backdrop }) => [width, height, backdrop]),
    [
      [1536, 2048, undefined],
      [1080, 9000, 'light'],
    ],
  );
});

void test('android: a photo arrives although the app was killed behind the camera', async (context) => {
  const phone = new Phone('android');
  context.after(() => phone.kill());
  await compose(phone);
  phone.device.permissions.set('camera', 'granted');
  phone.device.nextPick = [photo()];
  (await phone.touch('Take a photo')).lift();
  for (let waits = 0; waits < 100 && phone.device.undeliveredPick.length === 0; waits++) await phone.wait(20);
  assert.equal(mediaFilesOn(phone).length, 0);

  await phone.launch(`${CYCLE}/compose`);
  await phone.see('1 of 1 added');
});

onBothPhones(
  'a take pauses for a call, stops at the limit, and outlives a slip of the finger',
  async (phone) => {
    await compose(phone);
    await recordHandsFree(phone, 40_000);
    const { audio } = phone.app;
    audio.pauseForSystem();
    await phone.leaveFor(5000);
    audio.resumeAfterSystem();
    await phone.wait(5000);
    await phone.see('Paused');
    assert.ok(!audio.holdsSession && audio.recorders.every(({ released }) => released));

    await phone.press('Resume recording');
    await phone.press('Pause recording');
    await phone.press('Resume recording');
    await phone.wait(20_000);
    await phone.see('You reached the limit of 1:00');
    assert.ok(!audio.holdsSession, 'The music may resume');

    await phone.hold('Hold to record', 1500);
    await phone.see('Earlier take, 1:00');
    await phone.press('Bring it back');
    await phone.press('Play');
    assert.ok(audio.players.at(-1)?.playing);
    const { voice, heard } = await seal(phone);
    assert.deepEqual([voice?.seconds, heard], [60, 60]);
  },
);

onBothPhones('a take survives a kill in the background, and is shared once it is opened', async (phone) => {
  await compose(phone);
  await phone.type('Your letter', 'a'.repeat(205));
  await phone.see('5 characters did not fit');
  await recordHandsFree(phone, 12_000);
  phone.app.become('background');
  await phone.wait(500);
  await phone.launch(`${CYCLE}/compose`);
  await phone.see('The app closed during your take');
  await recordHandsFree(phone, 3000);
  await phone.launch(`${CYCLE}/compose`);
  await phone.see('that take was lost');
  assert.equal((await seal(phone)).heard, 12);
  phone.kill();

  phone.setDate('2027-02-05');
  await phone.launch(`${CYCLE}/ritual`);
  await phone.hold('Hold to open', 1800);
  await phone.press('Copy text');
  await phone.press('Share voice note');
  const { clipboard, shared } = phone.device;
  assert.equal(clipboard, 'a'.repeat(200));
  assert.deepEqual(
    shared.map(({ name, bytes }) => [name, Math.round(secondsOf(bytes) ?? 0)]),
    [['letter-2027-01-06-voice.m4a', 12]],
  );
});
