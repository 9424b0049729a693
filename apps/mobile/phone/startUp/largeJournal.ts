import { generateJournal } from '@journal/core/testing';

import type { Platform } from '../../tests/support/native/device';
import { install } from '../journal';
import { Phone } from '../phone';
import { cpuMs } from '../runtime/cpuTime';
import type { RunningApp } from '../runtime/runningApp';

/** Long enough for everything that follows a start. */
export const SETTLE_MS = 60_000;
export const SIZES = (process.env.BENCH_SIZES ?? '25,1000,10000').split(',').map(Number);

/** A phone with a generated journal, its spare copies and a photo in every third letter, which has run the app before. */
export async function usedPhone(platform: Platform, size: number): Promise<Phone> {
  const decisions = generateJournal(size, '2027-01-06', Number(process.env.BENCH_SEED ?? 1));
  decisions
    .flatMap(({ cycles }) => cycles.flatMap(({ letter }) => letter ?? []))
    .forEach(({ id, content }, at) => {
      if (at % 3 === 0) content.photos = [{ file: `${id}.jpg`, bytes: 2000, width: 2048, height: 1536 }];
    });
  const phone = new Phone(platform);
  await install(phone, { decisions, pro: true });
  await phone.launch();
  await phone.wait(SETTLE_MS);
  phone.kill();
  return phone;
}

/** Starts cold, and stops at the first task after which Today lists decisions and takes taps. */
export async function startUntilToday(phone: Phone): Promise<{ app: RunningApp; ms: number }> {
  const app = phone.start();
  let [checked, checkingMs, usable] = [0, 0, false];
  const start = cpuMs();
  await app.loop.advance(SETTLE_MS, () => {
    if (app.surface.revision === checked) return false;
    const before = cpuMs();
    checked = app.surface.revision;
    usable = phone.control('New decision') !== undefined && phone.shows(/^(Ready to open|Overdue|Upcoming)$/);
    checkingMs += cpuMs() - before;
    return usable;
  });
  if (!usable) throw new Error(`Today never came. On the screen: ${phone.texts().join(' | ')}`);
  return { app, ms: cpuMs() - start - checkingMs - app.surface.layoutMs };
}
