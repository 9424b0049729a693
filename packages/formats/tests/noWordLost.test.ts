import * as fc from 'fast-check';
import Papa from 'papaparse';

import { FILE_FIELDS, readSource } from '../src/import';

// Every word of a file ends in a decision, or in a line of the preview that says it was left out.
// In these templates, each @ becomes a word that the file holds only once.

const SEEDED = { seed: 20_270_106, numRuns: 1500 };
const LEFT_OUT_NOTICES = ['above-header', 'no-room'];

function numbered(template) {
  let count = 0;
  return template.replaceAll('@', () => `W${count++}z`);
}
const wordsIn = (text) => text.match(/W\d+z/g) ?? [];

/** `rows` is the file's text for each row number. */
function lostWords(rows, parsed, leftOutText = '') {
  const reported = [
    ...parsed.skipped,
    ...parsed.notices.filter(({ code }) => LEFT_OUT_NOTICES.includes(code)),
  ];
  const leftOut = reported.map(({ row, firstRow = row, lastRow = row, code, value }) =>
    code === 'no-room' ? value : rows.slice(firstRow - 1, lastRow).join(' '),
  );
  const found = new Set(wordsIn(JSON.stringify([parsed.rows, leftOut, leftOutText])));
  return wordsIn(rows.join(' ')).filter((word) => !found.has(word));
}

const NAMES = [
  'Context',
  'Options',
  'Why?',
  'Expected outcome',
  'Cycle days',
  'Confidence',
  'Date',
  'Tags',
  'Chosen',
];
const heading = fc
  .tuple(
    fc.constantFrom('# ', '## ', '## ', '### ', '#### ', '##'),
    fc.oneof(
      fc.constantFrom(
        '@',
        '@ @ @',
        '**@** [@](@)',
        '@ '.repeat(40),
        '2026',
        '2026-11-13',
        'My decisions',
        '',
      ),
      fc.constantFrom(...NAMES, 'Notes', 'Journal details', 'Saved review', 'Decision Journal export'),
    ),
  )
  .map((parts) => parts.join(''));
const prose = fc.oneof(
  fc.constantFrom(
    ...[
      '@ @.',
      '@,\n@',
      '- @\n  - @\n- [x] @\n@',
      '- @\n'.repeat(12),
      '| @ | @ |\n|---|---|\n| @ | @ |\n@',
      '@ | @',
      '[x] @\n1、[@](@)',
    ],
    ...[
      '```\n# @\n```',
      '---',
      '@\n===',
      '> @',
      '90',
      '**@:** @',
      '- 30-day cycle: a to b · c',
      '- High importance',
    ],
  ),
  fc
    .tuple(fc.constantFrom(...NAMES, 'Title'), fc.constantFrom('**%:** @', '%: @\n@', '- %: @', '**%**'))
    .map(([name, form]) => form.replace('%', name)),
);
const frontMatter = fc
  .subarray([
    'title: @',
    'date: @',
    'tags: [@, @]',
    '@: @',
    'options:\n  - @\n  - @',
    'tags:\n- @',
    'title: "@"',
  ])
  .map((lines) => (lines.length > 0 ? `---\n${lines.join('\n')}\n---\n` : ''));
const outline = fc
  .tuple(
    fc.oneof(fc.constant(''), frontMatter),
    fc.array(fc.oneof(heading, prose), { size: 'medium', maxLength: 25 }),
    fc.constantFrom('\n', '\n\n'),
  )
  .map(([top, blocks, gap]) => numbered(top + blocks.join(gap)));

test('no word of an outline is lost, on whichever level its decisions are', async () => {
  let read = 0;
  await fc.assert(
    fc.property(outline, fc.option(fc.nat(4), { nil: undefined, freq: 2 }), (text, level) => {
      const parsed = readSource({ name: 'a.md', text }, { level });
      if (parsed.files[0].fault) return;
      read++;
      expect(lostWords(text.split('\n'), parsed)).toEqual([]);
    }),
    SEEDED,
  );
  expect(read).toBeGreaterThan(SEEDED.numRuns / 2);
});

const cell = fc.constantFrom(
  '',
  '@',
  '@',
  '@ @',
  '@|@',
  '@\n@',
  '"@", @',
  '4',
  '2026-11-13',
  '@|'.repeat(12),
);
const sheet = fc.record({
  above: fc.constantFrom([], [['@ @']]),
  header: fc
    .shuffledSubarray([...NAMES, 'Decision', 'Owner', '', 'Background'], { minLength: 1 })
    .map((names) => ['Title', ...names]),
  rows: fc.array(fc.array(cell, { minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 6 }),
  delimiter: fc.constantFrom(',', ';', '\t'),
  roles: fc.option(fc.shuffledSubarray([...FILE_FIELDS.slice(1), 'extra', 'unused']), { freq: 2 }),
});

test('no word of a table is lost, whichever column fills which field', async () => {
  let imported = 0;
  await fc.assert(
    fc.property(sheet, ({ above, header, rows, delimiter, roles: chosen }) => {
      const cells = JSON.parse(numbered(JSON.stringify([...above, header, ...rows])));
      const text = cells.map((row) => Papa.unparse([row], { delimiter })).join('\n');
      const roles = chosen ? header.map((_, at) => ['title', ...chosen][at] ?? 'extra') : undefined;
      const parsed = readSource({ name: 'a.csv', text }, { roles });
      if (parsed.files[0].fault) return;
      imported += parsed.rows.length;
      const unused = parsed.files[0].layout.columns.findIndex(({ role }) => role === 'unused');
      const unusedText = cells.map((row) => row[unused]).join(' ');
      expect(
        lostWords(
          cells.map((row) => row.join(' ')),
          parsed,
          unusedText,
        ),
      ).toEqual([]);
    }),
    SEEDED,
  );
  expect(imported).toBeGreaterThan(SEEDED.numRuns / 2);
});
