import { decision, placesOf, read, readOk } from './support';

const CLEAN = '# Move\n\nSun.\n\n## Options\n\n- Go\n- Stay\n\n## Rationale\n\nNow.\n\n## Cycle days\n\n90\n';
const MOVE = decision({
  title: 'Move',
  context: 'Sun.',
  options: ['Go', 'Stay'],
  rationale: 'Now.',
  cycleDays: 90,
});
const decisionsOf = async (text) => (await readOk('notes.md', text)).decisions;

test.each([
  ['nothing odd', CLEAN],
  ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['no-break spaces', CLEAN.replace(/([#-]) /g, '$1\u00a0')],
  ['no blank lines', CLEAN.replaceAll('\n\n', '\n')],
  ['underlined headings', CLEAN.replace('# Move', 'Move\n====').replace(/## (.*)/g, '$1\n---')],
  ['bold headings with colons', CLEAN.replace('Move', '**Move**').replace(/## (.*)/g, '## **$1:** ##')],
  ['a numbered list and "90 days"', CLEAN.replaceAll('- ', '1. ').replace('90', '90 days')],
  ['options without bullets', CLEAN.replaceAll('- ', '')],
  ['options as subheadings', CLEAN.replaceAll('- ', '### ')],
  ['every heading on one level', CLEAN.replaceAll('##', '#')],
  ['a title above it', `# My decisions\n\n${CLEAN.replace(/^#/gm, '##')}\n---\n`],
  ['front matter', `---\naliases: home\n---\n${CLEAN}`],
])('a note with %s reads as a clean one', async (_, text) => {
  expect(await decisionsOf(text)).toEqual([MOVE]);
});

test('all other prose goes into the context, also under a heading named Review', async () => {
  const text =
    'Before.\n# Move\n## Options\nWe saw two.\n\n- Go\n  - by train\n\nBoth cost.\n## Review\n### Later\n> Quoted.';
  const context = 'Before.\n\nWe saw two.\nBoth cost.\n\nReview\n\nLater\n\n> Quoted.';
  expect(await decisionsOf(text)).toEqual([
    decision({ title: 'Move', context, options: ['Go\n- by train'] }),
  ]);
});

test('headings inside code fences are text', async () => {
  const code = '````md\n# One\n```\n## Options\n````\n\n- ~~~\n  # Two \\*\n  ~~~';
  expect(await decisionsOf(`# Move\n${code}\n# Stay`)).toEqual([
    decision({ title: 'Move', context: code }),
    decision({ title: 'Stay' }),
  ]);
});

test('a heading that only groups decisions is reported, and one with its own notes is a decision', async () => {
  const grouped = await readOk('a.md', '# 2027\n## Move\nSun.\n## Sell\n');
  expect(grouped.decisions.map(({ title }) => title)).toEqual(['Move', 'Sell']);
  expect(placesOf(grouped)).toEqual([[1, 'group-heading']]);
  expect(await decisionsOf('# Move\n## Pros\nSun.\n## Cons\nRent.')).toEqual([
    decision({ title: 'Move', context: 'Pros\n\nSun.\n\nCons\n\nRent.' }),
  ]);
});

test('a bad decision is reported under the line of its heading', async () => {
  const reading = await readOk('a.md', `#\n## Cycle days\n30\n\n# B\n${'x'.repeat(10_001)}\n# C`);
  expect(placesOf(reading)).toEqual([
    [1, 'title-required'],
    [5, 'too-long'],
  ]);
});

test.each([
  ['no-headings', 'Only prose.'],
  ['too-many-rows', '# A\n'.repeat(20_001)],
])('a whole note is refused as %s', async (code, text) => {
  expect((await read('a.md', text)).refusal.code).toBe(code);
});

test.each(['> ', '- ', '[', '*a ', '`', '- a\n', '<a '])(
  '200,000 of %j do not stop the reader',
  async (piece) => {
    const reading = await readOk('a.md', `# Odd\n${piece.repeat(200_000)}x\n\n# Fine`);
    expect(placesOf(reading)).toEqual([[1, 'too-long']]);
    expect(reading.decisions).toEqual([decision({ title: 'Fine' })]);
  },
);
