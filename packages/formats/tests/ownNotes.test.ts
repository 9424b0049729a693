import files from './ownFiles.json';
import { decision, placesOf, read, readOk, titlesOf } from './support';
import { WHOLE_FILE } from '../src/import';

// The files in ownFiles.json are model-written examples of people's own notes and logs.

const note = (text, choices) => readOk('note.md', text, choices);
const only = async (text) => (await note(text)).decisions[0];

test.each([
  ['own-subheadings.md', ['Should I take the Berlin job?']],
  ['chinese-title.md', ['我决定搬到上海']],
  ['rules-between.md', ['Decision: Move to Lisbon', 'Decision: Sell the car', 'Decision: Quit the band']],
  ['nested-why.md', ['Move to Lisbon', 'Sell the car', 'Quit the band']],
  ['year-heading.md', ['Move to Lisbon', 'Sell the car', 'Quit the band']],
  ['grouped.md', ['Take the Berlin job', 'Turn down the promotion', 'Buy the flat', 'Sell the car']],
  ['notes-between.md', ['Buy the flat', 'Sell the car']],
])('%s gives %j', async (name, titles) => {
  expect(titlesOf(await readOk(name, files[name]))).toEqual(titles);
});

test('a note between two decisions goes with the first, and the preview says so', async () => {
  expect(await note(files['notes-between.md'])).toMatchObject({
    rows: [{ context: 'Rates are falling.\n\nNotes\n\nAsk about the survey.' }, {}],
    notices: [{ row: 6, code: 'same-level' }],
  });
});

test('front matter gives a title, a day and tags', async () => {
  expect((await note(files['front-matter-title.md'])).decisions).toEqual([
    decision({
      title: 'Take the Berlin job',
      context: 'They offered 85k and I have to answer by Friday.',
      options: ['Accept', 'Decline'],
      rationale: 'Growth.',
      decidedOn: '2026-10-01',
      tags: ['career'],
    }),
  ]);
});

test('each level of heading is offered, and choosing one changes the decisions', async () => {
  const text = files['grouped.md'];
  expect((await note(text)).files[0].layout).toEqual({
    format: 'markdown',
    level: 2,
    levels: [
      { level: 1, example: 'Career' },
      { level: 2, example: 'Take the Berlin job' },
      { level: WHOLE_FILE, example: 'note' },
    ],
  });
  expect(titlesOf(await note(text, { level: 1 }))).toEqual(['Career', 'Home']);
  expect(titlesOf(await note(text, { level: WHOLE_FILE }))).toEqual(['note']);
});

test.each([
  ['# Sell the car\n# Why?\n# Status\n# Learn piano', ['Sell the car', 'Why?', 'Status', 'Learn piano']],
  ['# Why?\nBecause.\n# Status', ['Why?', 'Status']],
  ['# Move\n# やめる理由\n# Продать Notes', ['Move', 'やめる理由', 'Продать Notes']],
  ['# Move\n#career #home\n#1 worry\n\n#换工作\n太累了', ['Move', '换工作']],
  ['#换工作\n太累了\n#2027年买房\n##背景\n房租涨了', ['换工作', '2027年买房']],
  [
    '# **Sell** the _old_ `car`\n# Rent [the flat](https://example.com/1)',
    ['Sell the old car', 'Rent the flat'],
  ],
  ['# snake_case_name and 2 * 3 * 4', ['snake_case_name and 2 * 3 * 4']],
  ['## Context\nA note that its file names.\n## My doubts\nMany.', ['note']],
])('%j has the titles %j', async (text, titles) => {
  expect(titlesOf(await note(text))).toEqual(titles);
});

test('a link in a title or an option keeps its address in the context', async () => {
  expect(
    await only('# Rent [it](https://example.com/1)\n## Options\n- [Loft](https://example.com/2)'),
  ).toMatchObject({
    options: ['Loft'],
    context: 'https://example.com/1\n\nhttps://example.com/2',
  });
});

test('dates as headings date the decisions under them', async () => {
  const { rows, skipped } = await note('# 2026-11-13\n## Move\n## Sell\n# 2026年12月1日\n## Quit');
  expect(rows.map(({ title, decidedOn }) => `${title} ${decidedOn}`)).toEqual([
    'Move 2026-11-13',
    'Sell 2026-11-13',
    'Quit 2026-12-01',
  ]);
  expect(skipped).toEqual([]);
});

test.each(['# Move\nA working\ntitle, here\n# Sell', 'Title, here\n\n# Move\n# Sell'])(
  '%j saved as .txt is Markdown',
  async (text) => {
    expect(titlesOf(await readOk('a.txt', text))).toEqual(['Move', 'Sell']);
  },
);

test.each([
  ['| Option | Cost |\n|---|---|\n| Stay | 0 |\n| **Go** | 9 |', ['Stay', 'Go'], null],
  [
    'We could stay where we are\nand wait for the rents\nto fall.',
    ['We could stay where we are and wait for the rents to fall.'],
    null,
  ],
  ['留在北京，\n或者搬走。', ['留在北京，或者搬走。'], null],
  ['stay\ngo', ['stay', 'go'], null],
  ['- Stay for one\n  more year\n- Go', ['Stay for one more year', 'Go'], null],
  ['- [ ] Go\n- [x] Stay', ['Go', 'Stay'], 1],
  ['Go\n[x] Stay', ['Go', 'Stay'], 1],
  ['Option | Cost\n--- | ---\nGo | 9\n[x] Stay | 0', ['Go', 'Stay'], 1],
  ['1、搬家\n2、不搬', ['搬家', '不搬'], null],
])('the options %j are %j', async (body, options, chosenOption) => {
  expect(await only(`# Move\n## Options\n${body}`)).toMatchObject({ options, chosenOption });
});

test('labelled lines fill their fields', async () => {
  const lines = [
    '# Move',
    'Date: 13 Nov 2026',
    '**Context:** The lease ends.',
    '**Options**:',
    '- Go',
    '- Stay',
    '- **Confidence:** 4/5',
    '**Why:** Sun',
    'and sea.',
    '**Owner:** me',
  ];
  expect(await only(lines.join('\n'))).toEqual(
    decision({
      title: 'Move',
      decidedOn: '2026-11-13',
      context: 'The lease ends.\n\n**Owner:** me',
      options: ['Go', 'Stay'],
      confidence: 4,
      rationale: 'Sun\nand sea.',
    }),
  );
});

test('a label without bold takes its own paragraph alone', async () => {
  expect(await only('# Move\nReason: cheap\nand sunny.\n\nWe leave in May.')).toMatchObject({
    rationale: 'cheap\nand sunny.',
    context: 'We leave in May.',
  });
});

test('a date that is the only title also dates its decision', async () => {
  expect(await only('# 2026-11-13\nI will move.')).toMatchObject({
    title: '2026-11-13',
    decidedOn: '2026-11-13',
  });
});

test('what does not fit goes into the context, and the preview says so', async () => {
  const title = 'word '.repeat(26).trim();
  const options = Array.from({ length: 11 }, (_, at) => `- Option ${at + 1}`).join('\n');
  const { rows, notices } = await note(`# ${title}\n## Options\n${options}\n## Cycle days\n3 months`);
  expect(rows[0]).toMatchObject({ context: `${title}\n\nOption 11\n\nCycle days: 3 months`, cycleDays: 30 });
  expect([rows[0].title.length, rows[0].options.length]).toEqual([120, 10]);
  expect(notices.map(({ code, field }) => `${code} ${field}`)).toEqual([
    'moved title',
    'moved options',
    'moved cycleDays',
  ]);
});

test('words added to our own export go into the context', async () => {
  const lines = [
    '# Decision Journal export',
    '6 Jan 2027 · 1 decision',
    'Mine, above.',
    '## Move',
    '### Journal details',
    '- Confidence: 4 of 5\n- 30-day cycle: 1 Nov 2026 to 1 Dec 2026 · Reviewed\n- Mine, listed.',
    '### Saved review',
    '#### Actual outcome',
    'Fine.',
    '#### Mine, headed',
  ];
  const parsed = await note(lines.join('\n\n'));
  expect(parsed.decisions).toEqual([
    decision({ title: 'Move', confidence: 4, context: 'Mine, above.\n\n- Mine, listed.\n\nMine, headed' }),
  ]);
  expect(placesOf(parsed)).toEqual([[15, 'review']]);
});

test('a note without headings takes the name of its file, among others or on request', async () => {
  expect((await read('Sell the car.md', 'We hardly drive.')).refusal.code).toBe('no-headings');
  for (const choices of [{ amongOthers: true }, { level: WHOLE_FILE }])
    expect(titlesOf(await readOk('Sell the car.md', 'We hardly drive.', choices))).toEqual(['Sell the car']);
});
