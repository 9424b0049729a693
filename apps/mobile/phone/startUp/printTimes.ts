import { SIZES, startUntilToday, usedPhone } from './largeJournal';
import { printTable } from '../../bench/table';
import type { Phone } from '../phone';
import { bundleSource, compile, releaseBundle } from '../runtime/bundle';
import { cpuMs } from '../runtime/cpuTime';

const ROUNDS = 7;

async function timeStart(phone: Phone, compiles: boolean): Promise<number> {
  // V8 keeps the code of a source that it has seen, so each has its own last line.
  const source = compiles ? `${bundleSource('ios')}\n// ${performance.now()}` : '';
  globalThis.gc?.();
  const start = cpuMs();
  phone.bundle = compiles ? compile(source) : releaseBundle('ios');
  const compileMs = cpuMs() - start;
  const { ms } = await startUntilToday(phone);
  phone.kill();
  return compileMs + ms;
}

const phones: Phone[] = [];
for (const size of SIZES) phones.push(await usedPhone('ios', size));

const figures = [];
// A phone loads bytecode, which costs less than compiling and more than nothing: these two bracket it.
for (const [compiles, name] of [
  [true, 'compiling the bundle'],
  [false, 'already compiled'],
] as const) {
  // The sizes take turns, and the quickest start counts, so that other work on the machine affects none alone.
  const best = phones.map(() => Infinity);
  for (let round = 0; round < ROUNDS; round++) {
    for (const [at, phone] of phones.entries())
      best[at] = Math.min(best[at] ?? Infinity, await timeStart(phone, compiles));
  }
  for (const [at, ms] of best.entries()) {
    const size = SIZES[at];
    figures.push({ size, measure: `Start to a usable Today, ${name}`, value: ms, unit: 'ms' });
    figures.push({
      size,
      measure: `Against ${SIZES[0]} decisions, ${name}`,
      value: (100 * ms) / (best[0] ?? ms),
      unit: '%',
    });
  }
}
printTable('The iOS release bundle, without a JIT', figures);
