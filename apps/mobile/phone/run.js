// Runs the release bundles in dist/ with no phone.
//   node phone/run.js [part of a file name] [options of node --test]   the scenarios
//   node phone/run.js --calls | --times                                what a start costs
//   node phone/run.js --taps                                           what each tap and keystroke costs
const { spawnSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const bundleForNode = require('../scripts/bundleForNode');

// Hermes only interprets. `--jitless` would also turn off WebAssembly, which Yoga needs.
const WITHOUT_JIT = [
  '--no-turbofan',
  '--no-maglev',
  '--no-sparkplug',
  '--regexp-interpret-all',
  '--no-flush-bytecode',
  '--expose-gc',
];
const BENCHES = { '--times': 'phoneStarts.ts', '--taps': 'phoneTaps.ts' };

function plan([first = '', ...options]) {
  if (first === '--calls') return { flags: [], files: ['startUp/printCalls.ts'] };
  if (first in BENCHES) {
    // A new journal on each run, so that nothing can be tuned to one.
    process.env.BENCH_SEED ??= String(Date.now() % 100_000);
    return { flags: WITHOUT_JIT, files: [`../bench/screens/${BENCHES[first]}`] };
  }
  const files = readdirSync(join(__dirname, 'scenarios'))
    .filter((name) => name.endsWith('.test.ts') && name.includes(first))
    .map((name) => `scenarios/${name}`);
  if (files.length === 0) throw new Error(`No scenario has "${first}" in its name`);
  return { flags: ['--test', ...options], files };
}

const { flags, files } = plan(process.argv.slice(2));
void Promise.all(files.map((file) => bundleForNode(join(__dirname, file)))).then((scripts) => {
  const args = ['--enable-source-maps', ...flags, ...scripts];
  process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
});
