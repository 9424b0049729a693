// Prints as JSON what a file would import, with the app's reader and messages and without Basic's limits.
const { open, readFile, stat } = require('node:fs/promises');
const { basename, join } = require('node:path');

const { buildSync } = require('esbuild');

function loadReader() {
  const contents = `
    export { EMPTY_LIBRARY, momentIn, PLANS } from '@journal/core';
    export { planImport, readImport } from '@journal/formats/import';
    export { fileFaultWords, knownLabels, remarkWords } from './src/i18n/importWords';`;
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

async function headOf(path, length) {
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(length)).finally(() => handle.close());
  return buffer;
}

async function preview(path) {
  if (!path) throw new Error('Name the file: make -s import-preview FILE=path');
  const { size } = await stat(path);
  const app = loadReader();
  const today = app.momentIn(Intl.DateTimeFormat().resolvedOptions().timeZone, Date.now()).day;
  const file = {
    name: basename(path),
    size,
    bytes: () => readFile(path),
    head: (length) => headOf(path, length),
  };
  const read = await app.readImport(file, { today });
  if (!read.ok) throw new Error(app.fileFaultWords(read.refusal));

  const target = { decisions: [], labels: app.knownLabels(app.EMPTY_LIBRARY), limits: app.PLANS.pro };
  const { files, rows, skipped, notices } = app.planImport(read.value, target);
  const [{ layout, ambiguousDate }] = files;
  const unused = (layout.columns ?? []).filter(({ role, example }) => role === 'extra' && example);
  if (unused.length > 0) {
    const names = unused.map((column) => column.name || `#${layout.columns.indexOf(column) + 1}`);
    console.error(`Unused columns: ${names.join(', ')} (their cells go into the context)`);
  }
  if (ambiguousDate) console.error(`The date ${ambiguousDate} can be read in two ways. The app asks which.`);
  const reasonOf = (remark) => ({ row: remark.row, reason: app.remarkWords(remark) });
  return {
    decisions: rows.map(({ file, row, ...decision }) => decision),
    skipped: skipped.map(reasonOf),
    ...(notices.length > 0 && { notices: notices.map(reasonOf) }),
  };
}

preview(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
