// Prints as JSON what a file would import, with the app's reader and messages and without Basic's limits.
const { readFile, stat } = require('node:fs/promises');
const { basename, join } = require('node:path');

const { buildSync } = require('esbuild');

function loadReader() {
  const contents = `
    export { PLANS } from '@journal/core';
    export { planImport, readImport } from '@journal/formats/import';
    export { fileFaultWords, skipWords } from './src/i18n/importWords';`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: join(__dirname, '../../../apps/mobile') },
    bundle: true,
    platform: 'node',
    write: false,
  });
  const bundle = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(bundle, require);
  return bundle.exports;
}

async function preview(path) {
  if (!path) throw new Error('Name the file: make -s import-preview FILE=path');
  const { size } = await stat(path);
  const { PLANS, planImport, readImport, fileFaultWords, skipWords } = loadReader();
  const read = await readImport({ name: basename(path), size, bytes: () => readFile(path) });
  if (!read.ok) throw new Error(fileFaultWords(read.refusal));

  const { rows, skipped, unusedColumns } = planImport(read.value, [], PLANS.pro);
  if (unusedColumns.length > 0) console.error(`Unused columns: ${unusedColumns.join(', ')}`);
  return {
    decisions: rows.map(({ row, ...decision }) => decision),
    skipped: skipped.map((skip) => ({ row: skip.row, reason: skipWords(skip) })),
  };
}

preview(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
