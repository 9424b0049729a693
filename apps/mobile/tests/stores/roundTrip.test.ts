import { fieldsOf } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';
import { readSource } from '@journal/formats/import';

import { exportCsv, exportMarkdown } from '@/stores/data/exportActions';
import { runImport } from '@/stores/data/importActions';
import { saveLabel } from '@/stores/library/libraryActions';
import { useLibraryStore } from '@/stores/library/libraryStore';

import released from '../fixtures/exportsOfVersion1.json';
import { decisions, launch, quit } from '../support/app';
import { disk } from '../support/fakeServices';

const CASES = ['en', 'zh-Hans', 'zh-Hant'].flatMap((language) => [
  [language, 'md'],
  [language, 'csv'],
]);
const MOVE = {
  title: 'Move to Lisbon',
  context: 'Sun.\n\n- and sea',
  options: ['Go', 'Stay|wait'],
  chosenOption: 1,
  rationale: 'Now.',
  expectedOutcome: 'Home by autumn.',
  confidence: 4,
  importance: 'high',
  emotionIds: ['calm', 'torn'],
  templateId: null,
  decidedOn: '2026-11-01',
};

const importText = (extension, text) =>
  runImport(
    readSource({ name: `a.${extension}`, text: text.replace('\ufeff', '').replaceAll('\r\n', '\n') }),
  );
const ownTags = () => useLibraryStore.getState().library.tags;
const codesOf = ({ skipped, notices }) => [...skipped, ...notices].map(({ code }) => code).sort();

test.each(CASES)(
  'a %s .%s export gives equal fields on a new install in English',
  async (language, extension) => {
    const lived = { on: '2026-11-20', letter: { text: 'Be brave.' }, review: {} };
    await launch({
      pro: true,
      settings: { language },
      decisions: [buildDecision({ ...MOVE, ...lived, tagIds: ['home', 'own'] })],
    });
    unwrap(await saveLabel('tag', { id: 'own', name: 'Sun, sea' }));
    const { text } = unwrap(await (extension === 'md' ? exportMarkdown() : exportCsv()));
    expect(await importText(extension, text)).toMatchObject({ rows: [], similar: [] });

    await quit();
    disk.reset();
    await launch();
    const report = await importText(extension, text);
    expect(ownTags()).toMatchObject([{ name: 'Sun, sea' }]);
    expect(decisions().map(fieldsOf)).toEqual([{ ...MOVE, tagIds: ['home', ownTags()[0].id] }]);
    expect(decisions()[0].cycles).toMatchObject([{ startDate: '2027-01-06', letter: null, review: null }]);
    expect([report.files[0].ownExport, ...codesOf(report)]).toEqual([true, 'letter', 'review']);
  },
);

test.each(CASES)('the %s .%s that version 1.0 exported imports whole', async (language, extension) => {
  await launch();
  const report = await importText(extension, released[language][extension]);
  expect(decisions()).toMatchObject([
    { ...MOVE, tagIds: ['home', 'money', ownTags()[0].id] },
    {
      title: 'Sell the car',
      context: '',
      decidedOn: '2026-12-01',
      cycles: [{ lengthDays: 90, letter: null }],
    },
  ]);
  expect(codesOf(report)).toEqual(['later-cycle', 'letter', 'review']);
});
