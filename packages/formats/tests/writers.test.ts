import { BLANK_DECISION, checkFields, fieldsOf, tidyFields } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import * as fc from 'fast-check';
import ICAL from 'ical.js';
import JSZip from 'jszip';
import { Lexer } from 'marked';
import Papa from 'papaparse';

import { decision, readOk } from './support';
import {
  csvRows,
  decisionBlocks,
  imagePages,
  pdfParts,
  photoWidthShare,
  joinLabels,
  mediaPath,
  writeHtml,
  writeIcs,
  writeMarkdown,
  writeZip,
} from '../src/export';

const words = {
  captions: new Proxy(
    { details: 'Journal details', importance: 'High importance', tagIds: 'Tags' },
    { get: (own, name) => own[name] ?? name },
  ),
  day: String,
  fact: (caption, value) => `${caption}: ${value}`,
  rating: (value) => `${value} of 5`,
  labels: (_, ids) => joinLabels(ids, ', '),
  cycle: ({ lengthDays }) => `${lengthDays}-day cycle: soon · Scheduled`,
};

const MARKUP = [
  ...'#-+=*_`~\\|｜<>[]()!&;@$,."\' \t\n\u00a0\u2028\ufeff',
  '\n\n',
  '```',
  '1. ',
  '1、',
  '[x] ',
  '[a](b)',
  '＃',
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
    options: fc.uniqueArray(text, { maxLength: 4, selector: (option) => option.trim() }),
    rationale: text,
    expectedOutcome: text,
    chosenOption: fc.option(fc.nat(3)),
    confidence: fc.option(fc.integer({ min: 1, max: 5 })),
    importance: fc.constantFrom('normal', 'high'),
    decidedOn: fc.constantFrom('2026-03-04', '2027-01-06'),
    tagIds: fc.array(text.map((name) => name.replace(/\s+/g, ' ').trim()).filter(Boolean), { maxLength: 3 }),
  })
  .map((typed) => tidyFields({ ...BLANK_DECISION, ...typed }))
  .filter((tidy) => !checkFields(tidy));
const journal = fc
  .array(fc.tuple(fields, fc.integer({ min: 1, max: 3650 })), { minLength: 1, maxLength: 3 })
  .map((each) => each.map(([typed, cycleDays]) => buildDecision({ ...typed, cycleDays })));
const fileFields = (held) => {
  const { tagIds, emotionIds, templateId, ...named } = fieldsOf(held);
  return decision({ ...named, tags: tagIds, cycleDays: held.cycles[0].lengthDays });
};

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
  'any decision comes back equal from .%s',
  (extension, write) =>
    fc.assert(
      fc.asyncProperty(journal, async (decisions) => {
        const reading = await readOk(`a.${extension}`, write(decisions));
        expect(reading.decisions).toEqual(decisions.map(fileFields));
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
    { kind: 'photo', media: {}, text: '" onerror="' },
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

test('a ZIP reads each entry only after the one before is written, and dates it in local time', async () => {
  const [written, writtenAtRead] = [[], []];
  const entries = [1, 2, 3].map((value) => ({
    name: `photos/${value}.jpg`,
    read: async () => {
      writtenAtRead.push(Math.floor(Buffer.concat(written).length / 100_000));
      return new Uint8Array(100_000).fill(value);
    },
  }));
  await writeZip(
    entries,
    { day: '2027-01-06', time: '23:30', instant: '2027-01-07T04:30:00.000Z' },
    async (bytes) => void written.push(bytes.slice()),
  );

  expect(writtenAtRead).toEqual([0, 1, 2]);
  const zip = await JSZip.loadAsync(Buffer.concat(written), { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(entries.map(({ name }) => name));
  expect((await zip.file('photos/3.jpg').async('uint8array')).at(-1)).toBe(3);
  // The first entry's time of day, as the format packs it.
  expect(Buffer.concat(written).readUInt16LE(10)).toBe((23 << 11) | (30 << 5));
});

test("a photo's path stays inside its folder", () => {
  expect(mediaPath({ kind: 'photo', decisionId: '..', media: { file: '../a b.jpg' } })).toBe(
    'photos/_./_._a_b.jpg',
  );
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
    { kind: 'photo', media: { bytes: 5_000_000 } },
  ];
  expect(pdfParts([heavy, heavy, heavy]).map(({ length }) => length)).toEqual([4, 2]);
});

test('one decision with 900 photos is divided too, and its title heads each part', () => {
  const letter = [
    { kind: 'heading', text: 'Letter' },
    ...Array(9).fill({ kind: 'photo', media: { bytes: 400_000 } }),
  ];
  const parts = pdfParts([[{ kind: 'title', text: 'A' }, ...Array(100).fill(letter).flat()]]);
  const photos = parts.map((part) => part.filter(({ kind }) => kind === 'photo').length);

  expect(Math.max(...photos)).toBeLessThanOrEqual(30);
  expect(photos.reduce((sum, count) => sum + count)).toBe(900);
  for (const part of parts) expect([part[0].text, part.at(-1).kind]).toEqual(['A', 'photo']);
});

test('a spreadsheet set to semicolons finds no formula in a title', () => {
  const [, row] = toCsv([buildDecision({ title: 'Rent;=1+1;ok' })]).split('\r\n');
  expect(row).toMatch(/^"Rent;=1\+1;ok",/);
  expect(row.replace(/"[^"]*"/g, '')).toMatch(/^,+$/);
});

test('a photo too tall for a page is drawn narrower, and a wide one at full width', () => {
  const shares = [
    [1170, 2532],
    [8000, 1000],
    [1080, 11_000],
  ].map(([width, height]) => photoWidthShare({ width, height }));
  expect(shares).toEqual([1, 1, expect.closeTo(0.34)]);
});
