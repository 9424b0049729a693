import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';

import { install } from '../journal';
import { onBothPhones } from '../onBothPhones';
import type { Phone } from '../phone';
import { bundleSource, compile } from '../runtime/bundle';

// Each test breaks the bundle in a way that a browser would not show, to prove that the checks see it.

function plant(phone: Phone, sound: string | RegExp, broken: string): void {
  const source = bundleSource(phone.device.platform);
  const planted = source.replaceAll(sound, broken);
  assert.ok(planted !== source, `The bundle no longer holds ${sound}`);
  phone.bundle = compile(planted);
}

onBothPhones('a class that exists only in a browser leaves controls out of reach', async (phone) => {
  plant(phone, 'className:"flex-1 bg-page"', 'className:"web:flex-1 bg-page"');
  await install(phone);
  await phone.launch('/decision/new');
  assert.throws(() => phone.checkLayout(), /"Title" (has no size|is cut off)/);
});

onBothPhones("a class on a library's component does nothing", async (phone) => {
  plant(phone, /,viewBox:(?=["`])/g, ',className:"mt-8",viewBox:');
  await phone.launch();
  assert.throws(() => phone.checkLayout(), /"mt-8" do nothing on a phone/);
});

onBothPhones('a single-line field with a line height fails', async (phone) => {
  plant(phone, ":'text-[1rem]'", ":'text-base'");
  await install(phone, { decisions: [buildDecision()] });
  await phone.launch('/decisions');
  assert.throws(() => phone.checkLayout(), /"Search" is a single line with a line height/);
});

onBothPhones('a native method with no stand-in fails, though the app catches the error', async (phone) => {
  plant(phone, '.getValueWithKeyAsync(', '.getValueWithKeySync(');
  await assert.rejects(phone.launch(), /ExpoSecureStore.getValueWithKeySync has no stand-in/);
});

onBothPhones('a logged error fails', async (phone) => {
  phone.bundle = compile(`${bundleSource(phone.device.platform)}\nconsole.error('Planted')`);
  await assert.rejects(phone.launch(), /The app logged: .*Planted/s);
});

onBothPhones(
  "a worklet that calls one of the app's own functions fails, as it does on the UI thread",
  async (phone) => {
    plant(phone, /scheduleOnRN\((onLetGo)\)/g, '$1()');
    const decision = buildDecision({ on: '2026-12-07', letter: { text: 'Be kind' } });
    await install(phone, { decisions: [decision] });
    await phone.launch(`/cycle/${decision.cycles[0]?.id}/ritual`);
    await assert.rejects(phone.hold('Hold to open', 300), /synchronously call a Remote Function/);
  },
);
