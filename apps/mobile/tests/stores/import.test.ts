import { byUrgency, cycleEntries, newestDecisionsFirst, PLANS } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { readImport } from '@journal/formats/import';

import { exportMarkdown, sampleImportFile } from '@/stores/data/exportActions';
import { previewImport, runImport } from '@/stores/data/importActions';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { followJournal } from '@/stores/surfaces/followJournal';

import { decisions, launch, logDecision, restart, settle } from '../support/app';
import { disk } from '../support/fakeServices';

async function readCsv(text) {
  const bytes = Buffer.from(text);
  return unwrap(await readImport({ name: 'a.csv', size: bytes.length, bytes: async () => bytes }));
}

const numbered = (count) =>
  readCsv(`title\n${Array.from({ length: count }, (_, at) => `Row ${at}`).join('\n')}`);
const held = (count) => Array.from({ length: count }, (_, at) => buildDecision({ title: `Held ${at}` }));
const reasons = ({ skipped }) => skipped.map(({ row, code }) => `${row} ${code}`);

test('on Basic an import stops at the cap, and reports every row that it left', async () => {
  await launch({ decisions: held(23) });
  const reading = await readCsv('\ufefftitle,context,cycleDays\nA,"one\ntwo",90\n,untitled,\nB,,\nC,,\nD,,');
  const preview = previewImport(reading, PLANS.basic);
  expect(decisions()).toHaveLength(23);

  const report = await runImport(reading);
  expect(report).toEqual({ ...preview, failure: null });
  expect(reasons(report)).toEqual(['3 title-required', '5 decision-cap', '6 decision-cap']);
  await restart();
  expect(decisions()).toHaveLength(25);
  expect(decisions().find(({ title }) => title === 'A')).toMatchObject({
    context: 'one\ntwo',
    confidence: null,
    cycles: [{ startDate: '2027-01-06', dueDate: '2027-04-06', letter: null, review: null }],
  });
});

test("forty rows are listed and exported in the file's order", async () => {
  await launch({ pro: true });
  const parsed = await numbered(40);
  await runImport(parsed);
  await restart();

  const titlesOf = (list) => list.map(({ title }) => title);
  const inFile = titlesOf(parsed.rows);
  const due = cycleEntries([...decisions()].reverse(), () => true).sort(byUrgency);
  expect(titlesOf(newestDecisionsFirst(decisions()))).toEqual(inFile);
  expect(titlesOf(due.map(({ decision }) => decision))).toEqual(inFile);
  expect(unwrap(await exportMarkdown()).text.match(/Row \d+/g)).toEqual(inFile);
});

test('tags are found by name in any language, and those that Basic has no room for go into the context', async () => {
  await launch();
  const names = Array.from({ length: 11 }, (_, at) => `Tag${at}`);
  const parsed = await readCsv(`title,tags\nA,"career, 健康, ${names}"`);
  expect((await runImport(parsed)).notices).toMatchObject([
    { code: 'moved', field: 'tagIds', value: 'Tag10' },
  ]);

  const own = useLibraryStore.getState().library.tags;
  expect(own.map(({ name }) => name)).toEqual(names.slice(0, 10));
  expect(decisions()).toMatchObject([
    { context: 'Tag10', tagIds: ['career', 'health', ...own.map(({ id }) => id)] },
  ]);
  expect(reasons(await runImport(parsed))).toEqual(['2 duplicate']);
});

test('the cap and doubles are checked again when the rows are saved', async () => {
  await launch({ decisions: held(23) });
  const reading = await numbered(3);
  const [report] = await Promise.all([runImport(reading), logDecision({ title: 'Row 0' })]);
  expect(reasons(report)).toEqual(['2 duplicate', '4 decision-cap']);
  expect(decisions()).toHaveLength(25);
});

test('an import that a full disk cut short is finished by a second, without doubles', async () => {
  await launch({ pro: true });
  const reading = await numbered(450);
  let room = 250;
  disk.before = ({ kind, bytes, target }) => {
    if (kind === 'write' && bytes && !target.includes('.json') && room-- <= 0)
      throw new Error('No space left on device');
  };
  const first = await runImport(reading);
  expect(first.failure).toEqual({ code: 'storage-failed' });
  expect(first.rows).toHaveLength(250);

  disk.heal();
  expect((await runImport(reading)).rows).toHaveLength(200);
  await restart();
  expect(decisions()).toHaveLength(450);
});

test('a long import shows progress, can be stopped, and rebuilds reminders and widgets once', async () => {
  await launch({ pro: true });
  const surface = jest.fn(async () => undefined);
  const stopFollowing = followJournal([surface]);
  await settle();
  surface.mockClear();

  const [stop, shares] = [new AbortController(), []];
  const onProgress = (share) => shares.push(share) === 3 && stop.abort();
  await runImport(await numbered(800), { onProgress, signal: stop.signal });
  await settle();
  stopFollowing();

  expect(shares).toEqual([0.25, 0.5, 0.75]);
  expect(surface.mock.calls.map(([{ agenda }]) => agenda.length)).toEqual([600]);
});

test.each(['en', 'zh-Hans', 'zh-Hant'])('the sample file in %s imports on Basic', async (language) => {
  await launch({ settings: { language } });
  expect(await runImport(await readCsv(sampleImportFile().text))).toMatchObject({
    rows: [{ cycleDays: 90 }],
    skipped: [],
  });
});
