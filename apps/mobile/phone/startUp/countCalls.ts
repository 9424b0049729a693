import assert from 'node:assert/strict';

import { sumBy } from 'es-toolkit/math/sumBy';

import { SETTLE_MS, startUntilToday, usedPhone } from './largeJournal';
import { cloudAccount, resetCloud } from '../../tests/support/native/cloud';
import type { Platform } from '../../tests/support/native/device';
import type { RunningApp } from '../runtime/runningApp';

export interface StartUpCalls {
  decisions: number;
  fileCallsBeforeToday: number;
  fileCallsAfterStart: number;
  fileCallsIdleSync: number;
  storageBytesBeforeToday: number;
}

const callsTo = (counts: Map<string, number>, pattern: RegExp): number =>
  sumBy([...counts], ([name, count]) => (pattern.test(name) ? count : 0));

/** The synchronous ones, for which JavaScript waits. */
const fileCalls = ({ bridge }: RunningApp): number => callsTo(bridge.calls.sync, /^(Exponent)?FileSystem\./);
const cloudCalls = ({ bridge }: RunningApp): number =>
  callsTo(bridge.calls.async, /^(CloudAccess|ExpoFetchModule)\./);

async function countOn(platform: Platform, decisions: number): Promise<StartUpCalls> {
  resetCloud();
  const phone = await usedPhone(platform, decisions);
  const { app } = await startUntilToday(phone);
  const [fileCallsBeforeToday, storageBytesBeforeToday] = [fileCalls(app), app.bytesRead];
  await phone.wait(SETTLE_MS);
  const fileCallsAfterStart = fileCalls(app) - fileCallsBeforeToday;

  await phone.open('/settings/sync');
  await phone.press(/^Cloud sync/);
  await phone.wait(SETTLE_MS);
  await phone.see('Up to date');
  assert.ok(cloudAccount.files.size > 0);

  // Coming back to the app starts a pass.
  const before = { files: fileCalls(app), cloud: cloudCalls(app) };
  await phone.leaveFor(1000);
  await phone.wait(SETTLE_MS);
  assert.ok(cloudCalls(app) > before.cloud, 'No pass ran');
  const fileCallsIdleSync = fileCalls(app) - before.files;
  phone.kill();
  return { decisions, fileCallsBeforeToday, fileCallsAfterStart, fileCallsIdleSync, storageBytesBeforeToday };
}

/** Each figure is the higher of the two platforms'. */
export async function countCalls(decisions: number): Promise<StartUpCalls> {
  const [ios, android] = [await countOn('ios', decisions), await countOn('android', decisions)];
  for (const name of Object.keys(ios) as (keyof StartUpCalls)[])
    ios[name] = Math.max(ios[name], android[name]);
  return ios;
}
