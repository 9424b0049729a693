import { BLANK_DECISION, checkFields, tidyFields } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import * as fc from 'fast-check';
import ICAL from 'ical.js';
import JSZip from 'jszip';
import { Lexer } from 'marked';
import Papa from 'papaparse';

import { readOk } from './support';
import {
  csvRows,
  decisionBlocks,
  imagePages,
  pdfParts,
  photoPath,
  writeHtml,
  writeIcs,
  writeMarkdown,
  writeZip,
} from '../src/export';

const words = {
  captions: new Proxy({ details: 'Journal details' }, { get: (own, name) => own[name] ?? name }),
  day: String,
  fact: (caption, value) => `${caption}: ${value}`,
  labels: () => '',
  cycle: ({ dueDate }) => dueDate,
};

const MARKUP = [
  ...'#-+=*_`~\\|｜<>[]()!&;@$,."\' \t\n\u00a0\u2028\ufeff',
  '\n\n',
  '```',
  '1. ',
  '&amp;',
  '&#35;',
  '---',
  '    ',
  ', "',
  'Context',
  'title',
  'Opened letter',
  '里',
];
const text = fc.oneof(fc.string({ unit: fc.constantFrom(...MARKUP) }), fc.string({ unit: 'grapheme' }));
const fields = fc
  .record({
    title: text,
    context: text,
    options: fc.array(text, { maxLength: 4 }),
    rationale: text,
    expectedOutcome: text,
  })
  .map((typed) => tidyFields({ ...BLANK_DECISION, ...typed }))
  .filter((tidy) => !checkFields(tidy));
const journal = fc
  .array(fc.tuple(fields, fc.integer({ min: 1, max: 3650 })), { minLength: 1, maxLength: 3 })
  .map((each) => each.map(([typed, cycleDays]) => buildDecision({ ...typed, cycleDays })));
const sixFields = ({ title, context, options, rationale, expectedOutcome, cycles }) => ({
  title,
  context,
  options,
  rationale,
  expectedOutcome,
  cycleDays: cycles[0].lengthDays,
});

const toCsv = (decisions) => csvRows(decisions, words, '2027-01-06', { note: '' });
const toMarkdown = (decisions) =>
  writeMarkdown([
    { kind: 'cover', text: 'Decision Journal export' },
    ...decisions.flatMap((each) => decisionBlocks(each, words)),
  ]);

test.each([
  ['csv', toCsv],
  ['md', toMarkdown],
])(
  'any text comes back equal from .%s',
  (extension, write) =>
    fc.assert(
      fc.asyncProperty(journal, async (decisions) => {
        const reading = await readOk(`a.${extension}`, write(decisions));
        expect(reading.decisions).toEqual(decisions.map(sixFields));
        expect(reading.skipped).toEqual([]);
      }),
      { numRuns: 500 },
    ),
  60_000,
);

test('no cell begins as a formula', async () => {
  await fc.assert(
    fc.property(journal, (decisions) => {
      expect(
        Papa.parse(toCsv(decisions), { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
    }),
  );
});

test('no text becomes Markdown markup', async () => {
  const kindsIn = (tokens) => tokens.flatMap((token) => [token.type, ...kindsIn(token.tokens ?? [])]);
  await fc.assert(
    fc.property(fields, ({ title }) => {
      const kinds = kindsIn(new Lexer({ gfm: false }).lex(writeMarkdown([{ kind: 'text', text: title }])));
      expect(kinds.filter((kind) => !['paragraph', 'space', 'text', 'escape', 'br'].includes(kind))).toEqual(
        [],
      );
    }),
    { numRuns: 300 },
  );
});

test('the printed page escapes text and holds its photos', async () => {
  const bytes = Uint8Array.from({ length: 10_000 }, (_, at) => at);
  const blocks = [
    { kind: 'title', text: '</title><script>' },
    { kind: 'photo', photo: {}, text: '" onerror="' },
  ];
  const html = await writeHtml(blocks, 'en', async () => bytes);
  expect(html).not.toMatch(/<script|" onerror/);
  expect(html).toContain(`base64,${Buffer.from(bytes).toString('base64')}"`);
});

test('an independent reader finds all-day events in the calendar', () => {
  const cycle = { ...buildDecision().cycles[0], id: 'twin-'.repeat(30), revision: { a: 1, b: 2 } };
  const summary = `复盘日, ${'回顧😀;'.repeat(20)}`;
  const calendar = writeIcs([cycle], summary, '2027-01-06T12:00:00.000Z');
  const event = new ICAL.Event(new ICAL.Component(ICAL.parse(calendar)).getFirstSubcomponent('vevent'));

  expect(event).toMatchObject({
    summary,
    description: null,
    sequence: 3,
    uid: `${cycle.id}@decision-journal`,
  });
  expect([event.startDate, event.endDate].map(String)).toEqual(['2027-02-05', '2027-02-06']);
  expect(calendar).toContain('DTSTAMP:20270106T120000Z\r\n');
  expect(Math.max(...calendar.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('a ZIP reads each entry only after the one before is written', async () => {
  const [written, writtenAtRead] = [[], []];
  const entries = [1, 2, 3].map((value) => ({
    name: `photos/${value}.jpg`,
    read: async () => {
      writtenAtRead.push(Math.floor(Buffer.concat(written).length / 100_000));
      return new Uint8Array(100_000).fill(value);
    },
  }));
  await writeZip(entries, async (bytes) => void written.push(bytes.slice()));

  expect(writtenAtRead).toEqual([0, 1, 2]);
  const zip = await JSZip.loadAsync(Buffer.concat(written), { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(entries.map(({ name }) => name));
  expect((await zip.file('photos/3.jpg').async('uint8array')).at(-1)).toBe(3);
});

test("a photo's path stays inside its folder", () => {
  expect(photoPath({ decisionId: '..', photo: { file: '../a b.jpg' } })).toBe('photos/_./_._a_b.jpg');
});

test('image pages lose no text, split no emoji and never end on a heading', () => {
  const passages = ['里斯本👨‍👩‍👧‍👦'.repeat(2500), 'word '.repeat(2000), 'a\n'.repeat(500), 'short'];
  const blocks = passages.flatMap((each) => [
    { kind: 'heading', text: 'Context' },
    { kind: 'text', text: each },
  ]);
  const pages = imagePages(blocks);
  const textOf = (some) => some.map((block) => block.text).join('');

  expect(textOf(pages.flat())).toBe(textOf(blocks));
  for (const page of pages) {
    expect(page.at(-1).kind).toBe('text');
    expect(page[0].text).toMatch(/^[\w里斯本👨]/u);
    expect(textOf(page).split('\n').length).toBeLessThanOrEqual(62);
  }
});

test('a PDF is parted between decisions once its photos pass 12 MB', () => {
  const heavy = [
    { kind: 'title', text: 'A' },
    { kind: 'photo', photo: { bytes: 5_000_000 } },
  ];
  expect(pdfParts([heavy, heavy, heavy]).map(({ length }) => length)).toEqual([4, 2]);
});
