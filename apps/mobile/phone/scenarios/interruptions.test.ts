import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';

import { install, storedDecisions } from '../journal';
import { onBothPhones } from '../onBothPhones';
import type { Phone } from '../phone';

async function compose(phone: Phone): Promise<void> {
  const decision = buildDecision();
  await install(phone, { decisions: [decision], pro: true });
  phone.device.permissions.set('microphone', 'granted');
  await phone.launch();
  await phone.open(`/cycle/${decision.cycles[0]?.id}/compose`);
  await phone.type('Your letter', 'Be kind about it.');
}

onBothPhones(
  'the lock comes down over an open sheet, and the sheet is still there after Unlock',
  async (phone) => {
    phone.device.secrets.set('app-lock', 'on');
    await compose(phone);
    await phone.press('Seal');
    phone.device.passesAuthentication = false;
    await phone.leaveFor(61_000);
    await phone.see('Your journal is locked');
    assert.ok(!phone.shows('Be kind') && !phone.control('Seal it'));

    phone.device.passesAuthentication = true;
    await phone.press('Unlock');
    await phone.press('Seal it');
    await phone.see('Your letter is sealed');
    assert.equal(storedDecisions(phone)[0]?.cycles[0]?.letter?.content.text, 'Be kind about it.');
  },
);

onBothPhones('Back goes one step: from a sheet, from the preview, and then from the page', async (phone) => {
  await compose(phone);
  await phone.press('Seal');
  // On iOS a sheet covers the edge where the swipe begins.
  await (phone.device.platform === 'ios' ? phone.press('Close') : phone.back());
  assert.ok(!phone.control('Seal it') && phone.control('Your letter'));
  await phone.press('Preview');
  await phone.back();
  assert.ok(phone.control('Your letter'));
  await phone.back();
  assert.ok(phone.control('New decision'));
});

onBothPhones(
  'the screen stays awake for a take and its playback, and music resumes after each',
  async (phone) => {
    await compose(phone);
    const { audio, screen } = phone.app;
    const isAwake = () => screen.keepAwakeTags.size > 0;

    const finger = await phone.touch('Hold to record');
    await phone.wait(3000);
    assert.ok(isAwake() && audio.recorders[0]?.isRecording);
    finger.lift();
    await phone.wait(1000);
    assert.ok(!isAwake() && !audio.holdsSession);

    await phone.press('Play');
    assert.ok(isAwake() && audio.players.at(-1)?.playing);
    await phone.wait(4000);
    assert.ok(!isAwake() && !audio.holdsSession);
  },
);
