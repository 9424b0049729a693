import { printTable } from '../../bench/table';
import type { Phone } from '../phone';

import { SIZES, startUntilToday, usedPhone } from './largeJournal';

const ROUNDS = 9;

// Each phone has run the bundle once, so nothing is compiled while timing, as with Hermes's bytecode.
const runs: { size: number; phone: Phone; best: number }[] = [];
for (const size of SIZES) runs.push({ size, phone: await usedPhone('ios', size), best: Infinity });

// The sizes take turns, and the quickest start counts, so that other work on the machine affects none alone.
for (let round = 0; round < ROUNDS; round++) {
  for (const run of runs) {
    globalThis.gc?.();
    run.best = Math.min(run.best, (await startUntilToday(run.phone)).ms);
    run.phone.kill();
  }
}

const [smallest] = runs;
printTable(
  'The iOS release bundle, without a JIT',
  runs.flatMap(({ size, best }) => [
    { size, measure: 'Start to a usable Today', value: best, unit: 'ms' },
    {
      size,
      measure: `Against ${smallest?.size} decisions`,
      value: (100 * best) / (smallest?.best ?? best),
      unit: '%',
    },
  ]),
);
