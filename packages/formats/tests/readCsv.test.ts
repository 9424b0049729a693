import { PLANS } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import Papa from 'papaparse';

import { decision, placesOf, plan, read, readOk } from './support';
import { readImport } from '../src/import';

const HEADER = 'title,context,options,rationale,expectedOutcome,cycleDays';
const ROW = 'Move,"Sun, sea\nand rent",Go|Stay,Now or never,Happy,90';
const CLEAN = `${HEADER}\n${ROW}\n`;
const MOVE = decision({
  title: 'Move',
  context: 'Sun, sea\nand rent',
  options: ['Go', 'Stay'],
  rationale: 'Now or never',
  expectedOutcome: 'Happy',
  cycleDays: 90,
});
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);

test.each([
  ['nothing odd', CLEAN],
  ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['CR alone, and no end to the last line', `${HEADER}\r\r${ROW}`],
  ['mixed line ends', `${HEADER}\r${ROW}\r\n`],
  ['semicolons', separatedBy(';')],
  ['tabs', separatedBy('\t')],
  ['an Excel sep line', `sep=;\n${separatedBy(';')}`],
  ['a title above the header', `My decisions,,\nTitle\n\n${CLEAN}`],
  ['empty rows', `\n${HEADER}\n,,,,,\n  \n${ROW}\n\n,,\n`],
  ['spelled-out headers', ` Title ,CONTEXT,Options,rationale,Expected Outcome,cycle_days\n${ROW}`],
  ['Chinese headers', `標題,背景,选项,理由,預期結果,周期天数\n${ROW.replace('|', '｜')}`],
  [
    'another order',
    'cycleDays,expectedOutcome,rationale,options,context,title\n90,Happy,Now or never,Go | Stay|,"Sun, sea\nand rent",Move',
  ],
  ['a space after each separator', separatedBy(', ')],
  ['a code fence around it', `\`\`\`csv\n${CLEAN}\`\`\``],
  ['its header repeated', `${CLEAN}${HEADER}\n`],
])('a file with %s reads as a clean one', async (_, text) => {
  expect(await readOk('a.csv', text)).toMatchObject({ decisions: [MOVE], skipped: [] });
});

test.each([
  ['', 30],
  ['30 days', 30],
  ['90.0', 90],
  ['9.00E+01', 90],
  ['90,00', 90],
  ['９０天', 90],
  [' 45D ', 45],
  ['1,095', 1095],
  ['1 000', 1000],
  ['1.000', 'unclear-number'],
  ['3 months', 'bad-cycle-length'],
  ['30.5', 'bad-cycle-length'],
  ['0', 'bad-cycle-length'],
  ['-30', 'bad-cycle-length'],
  ['3651', 'bad-cycle-length'],
])('the cycle "%s" is %s', async (spelled, expected) => {
  const { rows, skipped } = await readOk('a.csv', `title;cycleDays\nMove;${spelled}`);
  expect(rows[0]?.cycleDays ?? skipped[0].code).toBe(expected);
});

test('the options bar is never the separator, and one column keeps its commas', async () => {
  expect((await readOk('a.csv', 'title,options\nA,x|y|z\nB,x|y|z')).rows[1].options).toEqual(['x', 'y', 'z']);
  expect((await readOk('a.txt', 'title\nSell, then rent')).rows[0].title).toBe('Sell, then rent');
});

test('a bad row is reported under the number that a spreadsheet shows', async () => {
  const rows = [
    ',"two\nlines",,',
    '',
    `${'长'.repeat(121)},,,`,
    `A,,${'x|'.repeat(11)},`,
    'B,one,two,three,four',
    'Good,,,calm',
  ];
  const reading = await readOk('a.csv', ['title,context,options,Mood', ...rows].join('\n'));
  expect(placesOf(reading)).toEqual([
    [2, 'title-required'],
    [4, 'too-long'],
    [5, 'too-many-options'],
    [6, 'extra-cells'],
  ]);
  expect(reading).toMatchObject({ decisions: [{ title: 'Good', context: 'Mood: calm' }] });
});

test('a row that would pass 1 MB is skipped', async () => {
  const families = '👨‍👩‍👧‍👦'.repeat(10_000);
  const reading = await readOk('a.csv', `${HEADER}\nBig,${families},,${families},${families},`);
  expect(placesOf(reading)).toEqual([[2, 'record-too-large']]);
});

test.each([
  [{ code: 'not-utf8' }, Buffer.from('title\nCafé', 'latin1')],
  [{ code: 'not-utf8' }, Buffer.from('title\nMove', 'utf16le')],
  [{ code: 'backup' }, Buffer.from([0x89, 0x44, 0x52, 0x4a, 0x0d, 0x0a])],
  [{ code: 'empty' }, ' \n'],
  [{ code: 'empty' }, `${HEADER}\n`],
  [{ code: 'no-title-column' }, 'name,context\nA,B'],
  [{ code: 'no-title-column' }, 'title,Title\nA,B'],
  [{ code: 'broken-quote', row: 3 }, 'title,context\nA,b\nC,"open\nD,e'],
  [{ code: 'too-many-rows', limit: 20_000 }, `title\n${'A\n'.repeat(20_001)}`],
])('a whole file is refused with %j', async (refusal, content) => {
  expect(await read('a.csv', content)).toEqual({ ok: false, refusal });
});

test.each([
  ['quoted', `"${'a ""b"",\n'.repeat(200_000)}"`],
  ['bare', 'a "b" '.repeat(300_000)],
])('a %s cell that no record could hold costs only its own row', async (_, cell) => {
  const reading = await readOk('a.csv', `title,context\nA,a\nBig,${cell}\nB,"b\nb"\n,c`);
  expect(reading.rows.map(({ title }) => title)).toEqual(['A', 'B']);
  expect(placesOf(reading)).toEqual([
    [3, 'record-too-large'],
    [5, 'title-required'],
  ]);
});

test.each([',', ', '])(
  'a file of several megabytes, with "%s" between cells, loses no row or line',
  async (separator) => {
    const contexts = Array.from({ length: 3000 }, (_, at) => `${at}${'\nSun, sea'.repeat(100 + (at % 7))}`);
    const rows = contexts.map((context) => `Move${separator}"${context}"`);
    const reading = await readOk('a.csv', ['title,context', ...rows].join('\n').replaceAll('\n', '\r\n'));
    expect(reading.rows.map(({ row, context }) => [row, context])).toEqual(
      contexts.map((context, at) => [at + 2, context]),
    );
  },
);

test('millions of stray quotes are refused without the parser being given them all', async () => {
  const parse = jest.spyOn(Papa, 'parse');
  const { refusal } = await read('a.csv', `title,context\nA,"${'a"'.repeat(3_000_000)}`);
  expect(refusal).toEqual({ code: 'broken-quote', row: 2 });
  expect(Math.max(...parse.mock.calls.map(([text]) => text.length))).toBeLessThan(1_500_000);
  parse.mockRestore();
});

test('a file over 20 MB is refused unread', async () => {
  const bytes = jest.fn();
  expect((await readImport({ name: 'a.csv', size: 20_000_001, bytes })).refusal.code).toBe('too-large');
  expect(bytes).not.toHaveBeenCalled();
});

test('doubles are skipped, and Basic skips a long cycle without shortening it', async () => {
  const reading = await readOk('a.csv', 'title,cycleDays\nHeld,30\nYear,365\nNew,90\nNew,90');
  const held = [buildDecision({ title: 'Held' })];
  expect(placesOf(plan(reading, held, PLANS.basic))).toEqual([
    [2, 'duplicate'],
    [3, 'needs-pro'],
    [5, 'duplicate'],
  ]);
  expect(plan(reading, held).rows.map(({ title }) => title)).toEqual(['Year', 'New']);
});
