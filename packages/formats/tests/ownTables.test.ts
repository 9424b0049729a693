import { PLANS } from '@journal/core';
import { buildDecision } from '@journal/core/testing';

import files from './ownFiles.json';
import { decision, placesOf, plan, read, readOk, titlesOf } from './support';
import { groupRemarks, joinImports, loadSources, needsAnswer, readSource, withRole } from '../src/import';

const table = (text, choices) => readOk('log.csv', text, choices);
const daysOf = ({ rows }) => rows.map(({ decidedOn }) => decidedOn);

test('columns match by the names that Markdown accepts, and the others go into the context', async () => {
  expect((await table(files['own-columns.csv'])).decisions).toEqual([
    decision({
      title: 'Take the job',
      decidedOn: '2026-11-13',
      rationale: 'More pay',
      options: ['Stay', 'Go'],
      expectedOutcome: 'Lead in a year',
      confidence: 4,
      cycleDays: 90,
      context: 'Owner: me',
    }),
  ]);
});

test('everyday names for a title, a prediction and a confidence match', async () => {
  expect((await table('What I decided,Prediction,How sure?\nMove,Happy,3/5')).decisions).toEqual([
    decision({ title: 'Move', expectedOutcome: 'Happy', confidence: 3 }),
  ]);
});

test('with no clear title the preview asks, and one answer is enough', async () => {
  const text = files['no-clear-title.csv'];
  const [file] = readSource({ name: 'log.csv', text }).files;
  expect(needsAnswer(file)).toBe(true);
  const roles = withRole(
    file.layout.columns.map(({ role }) => role),
    1,
    'title',
  );
  expect((await table(text, { roles })).decisions).toEqual([
    decision({
      title: '是否搬家',
      decidedOn: '2026-11-13',
      context: '现有证据: 房租涨了',
      options: ['搬', '不搬'],
    }),
  ]);
});

test('a field given to another column leaves its former one to the context', async () => {
  const roles = withRole(['title', 'extra', 'unused'], 1, 'title');
  expect((await table('title,name,id\nA,B,7', { roles })).rows).toMatchObject([
    { title: 'B', context: 'title: A' },
  ]);
});

test('a stray quote costs only its own row', async () => {
  const parsed = await table(files['stray-quote.csv']);
  expect(titlesOf(parsed)).toEqual(['Move', 'Sell car', 'Buy flat']);
  expect(placesOf(parsed)).toEqual([[3, 'stray-quote']]);
});

test.each(['- [ ] Go\n- [x] Stay', 'Go\n[x] Stay', 'Go | [x] Stay'])(
  'the cell %j keeps its tick',
  async (cell) => {
    const { rows } = await table(`title,options\nA,"${cell}"`);
    expect(rows).toMatchObject([{ options: ['Go', 'Stay'], chosenOption: 1 }]);
  },
);

test('a first row that names no field can be taken as a decision', async () => {
  const [text, roles] = ['Move,Sun\nSell,Cash', ['title', 'extra']];
  expect(await table(text, { roles })).toMatchObject({
    files: [{ layout: { firstRow: 'names' } }],
    rows: [{ title: 'Sell' }],
  });
  expect((await table(text, { roles, firstRow: 'decision' })).rows).toMatchObject([
    { row: 1, title: 'Move', context: 'Sun' },
    { row: 2, title: 'Sell', context: 'Cash' },
  ]);
  expect((await table('title\nMove')).files[0].layout.firstRow).toBeUndefined();
});

test.each([
  '2026-11-13',
  '2026-11-13T08:00:00Z',
  '2026/11/13 8:00',
  '13 Nov 2026',
  '13-Nov-26',
  'Friday, November 13th, 2026',
  '2026年11月13日',
  '2026年11月13日 下午3:00',
  '13.11.2026',
  '11/13/26',
  '46339',
])('the date %s is 13 November 2026', async (date) => {
  expect(daysOf(await table(`title,date\nA,"${date}"`))).toEqual(['2026-11-13']);
});

test.each(['2026-02-30', '2027-01-07', 'soon'])('the date %s goes into the context', async (date) => {
  expect(await table(`title,Date\nA,${date}`)).toMatchObject({
    rows: [{ decidedOn: null, context: `Date: ${date}` }],
    notices: [{ row: 2, code: 'moved', field: 'decidedOn' }],
  });
});

test('day and month are asked about only where the column leaves them open', async () => {
  const text = 'title,date\nA,03/04/2026\nB,05/05/2026';
  const asked = await table(text);
  expect([needsAnswer(asked.files[0]), ...daysOf(asked)]).toEqual([true, null, '2026-05-05']);
  expect(daysOf(await table(text, { dateOrder: 'monthFirst' }))[0]).toBe('2026-03-04');
  const settled = await table(`${text}\nC,25/04/2026`);
  expect([needsAnswer(settled.files[0]), daysOf(settled)[0]]).toEqual([false, '2026-04-03']);
});

describe('beside a journal', () => {
  const held = [
    buildDecision({ title: 'Renew the lease', decidedOn: '2025-03-01' }),
    buildDecision({ title: 'Move', context: 'Sun.', confidence: 4 }),
  ];

  test('one text on two days is two decisions', async () => {
    const days = ['2025-03-01', '2026-03-01', '2024-03-01', '2026-03-01'];
    const planned = plan(
      await table(`title,date\n${days.map((day) => `Renew the lease,${day}`).join('\n')}`),
      held,
    );
    expect(daysOf(planned)).toEqual(['2026-03-01', '2024-03-01']);
    expect(placesOf(planned)).toEqual([
      [2, 'duplicate'],
      [5, 'duplicate'],
    ]);
  });

  test.each(['move,Sun and sea.,4', 'Move,Sun.,2'])('the edited row %s waits for a tick', async (row) => {
    const parsed = await table(`title,context,confidence\n${row}`);
    expect(plan(parsed, held)).toMatchObject({ rows: [], skipped: [], similar: [{ row: 2 }] });
    expect(plan(parsed, held, PLANS.pro, ['0:2']).rows).toHaveLength(1);
  });

  test('a second row of a title is new where the first accounts for the held decision', async () => {
    expect(plan(await table('title,context\nMove,Sun.\nMove,Again.'), held)).toMatchObject({
      rows: [{ context: 'Again.' }],
      similar: [],
    });
  });

  test('reasons are grouped, with mistakes first', async () => {
    const { skipped } = plan(
      await table('title,context,cycleDays\nMove,Sun.,\nA,,365\n,x,\n,y,'),
      held,
      PLANS.basic,
    );
    expect(groupRemarks(skipped).map(({ first, members }) => `${first.code} ${members.length}`)).toEqual([
      'title-required 2',
      'needs-pro 1',
      'duplicate 1',
    ]);
  });
});

test('several files are one import, in which a bad one costs only itself', async () => {
  const picked = [
    ['a.md', '# Move'],
    ['b.jpg', [0xff, 0xd8]],
    ['c.csv', 'title\nSell'],
  ].map(([name, content]) => {
    const bytes = Buffer.from(content);
    return { name, size: bytes.length, bytes: async () => bytes };
  });
  const sources = (await loadSources(picked)).value;
  expect(joinImports(sources.map((source, file) => readSource(source, { file })))).toMatchObject({
    rows: [
      { file: 0, title: 'Move' },
      { file: 2, title: 'Sell' },
    ],
    files: [{}, { fault: { code: 'not-utf8' } }, {}],
  });
  expect((await loadSources(picked.map((file) => ({ ...file, size: 7e6 })))).refusal.code).toBe('too-large');
});

test('a file with a stray quote in every row is refused', async () => {
  expect((await read('a.csv', `title\n${'"A" b\n'.repeat(500)}`)).refusal.code).toBe('broken-quote');
});
