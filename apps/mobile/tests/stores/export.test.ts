import { addCycle, editDecision, fieldsOf, recordNote } from '@journal/core';
import { passagesOf } from '@journal/core/search';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { readImport } from '@journal/formats/import';
import { recordKey } from '@journal/storage';

import { t } from '@/i18n';
import { useEntitlementStore } from '@/stores/billing/entitlementStore';
import {
  exportCsv,
  exportIcs,
  exportLongImage,
  exportMarkdown,
  exportPdf,
  exportZip,
  markdownToCopy,
} from '@/stores/data/exportActions';
import { deleteDecision, saveDecisionEdit } from '@/stores/journal/decisionActions';

import { decisions, launch, logDecision, seed } from '../support/app';
import { clock, disk } from '../support/fakeServices';

const RICH = [exportCsv, exportPdf, exportLongImage, exportZip];
const TITLES = ['=SUM(A1)', '<script>', '# x', '搬到里斯本'];

async function storedPhoto(decisionId, file, content) {
  await disk.files.writeText(decisionId, file, content);
  return { file, bytes: content.length, width: 4, height: 3 };
}

async function storedVoice(decisionId, file, content) {
  await disk.files.writeText(decisionId, file, content);
  return { file, bytes: content.length, seconds: 12, waveform: [50] };
}

/** Every export that holds decisions, as text. A ZIP is not compressed, so its contents show. */
async function allExports() {
  const chunks = [];
  await unwrap(await exportZip()).fill(async (bytes) => void chunks.push(bytes.slice()));
  return {
    markdown: unwrap(await exportMarkdown()).text,
    copy: unwrap(await markdownToCopy()),
    csv: unwrap(await exportCsv()).text,
    pdf: await unwrap(await exportPdf())[0].html(),
    image: JSON.stringify(unwrap(await exportLongImage()).pages),
    zip: String(Buffer.concat(chunks)),
  };
}

async function readBack(name, text) {
  const bytes = Buffer.from(text);
  return unwrap(await readImport({ name, size: bytes.length, bytes: async () => bytes }));
}

test('no export or search has a trace of a sealed letter, and each has the opened one and the review', async () => {
  const sealed = {
    text: 'ZEBRA',
    photos: [await storedPhoto('a', 'ZEBRA.jpg', 'ZEBRA!')],
    voice: await storedVoice('a', 'ZEBRA.m4a', 'ZEBRA!'),
  };
  const missing = { file: 'gone.jpg', bytes: 9, width: 4, height: 3 };
  const opened = {
    text: 'Be brave.',
    photos: [await storedPhoto('d', 'sea.jpg', 'PIXELS'), missing],
    voice: await storedVoice('d', 'me.m4a', 'SOUND'),
  };
  await launch({
    pro: true,
    decisions: [
      ...['a', 'b', 'c'].map((id) => buildDecision({ id, letter: sealed })),
      buildDecision({
        id: 'd',
        on: '2026-11-01',
        tagIds: ['home'],
        letter: opened,
        review: { lesson: 'Visit first.' },
      }),
    ],
  });
  // Its day has come, but nobody has opened it.
  clock.set('2027-02-05');
  const exports = await allExports();
  const searchable = JSON.stringify(decisions().map((decision) => passagesOf(decision, '2027-02-05')));
  expect(['ZEBRA', 'brave'].map((word) => searchable.includes(word))).toEqual([false, true]);

  for (const text of Object.values(exports)) {
    for (const words of ['3 sealed letters not included.', 'Be brave.', 'Visit first.', 'Home'])
      expect(text).toContain(words);
    expect(text).not.toMatch(new RegExp(`ZEBRA|${btoa('ZEBRA!')}`));
  }
  expect(unwrap(exportIcs()).text).not.toContain('ZEBRA');
  expect(exports.pdf).toContain(btoa('PIXELS'));
  expect(exports.markdown).toContain('Photo 1 not included.');
  expect(exports.pdf).toContain('Voice note (12 s) not included.');
  for (const part of ['[Voice note (12 s)](voice/d/me.m4a)', 'SOUND']) expect(exports.zip).toContain(part);
  for (const part of ['![Photo 1](photos/d/sea.jpg)', 'PIXELS', 'Photo 2 not included.'])
    expect(exports.zip).toContain(part);
});

test.each(['en', 'zh-Hans', 'zh-Hant'])(
  'in %s, odd titles stay text and come back equal',
  async (language) => {
    const sixFields = TITLES.map((title) => ({
      title,
      context: `${title}\n\n- a`,
      options: [title, 'a|b'],
      rationale: '+1',
      expectedOutcome: '@home',
      cycleDays: 45,
    }));
    const lived = sixFields.map((fields, at) =>
      buildDecision({
        ...fields,
        on: `2026-11-0${at + 1}`,
        ...(at === 0 && { letter: { text: '# Dear me' }, review: {} }),
      }),
    );
    lived[1] = unwrap(addCycle(lived[1], 365, contextOn('2026-12-01')));
    await launch({ pro: true, decisions: lived, settings: { language } });
    const { markdown, csv, pdf } = await allExports();

    expect(csv).toMatch(
      /^\ufeff"title","context","options","rationale","expectedOutcome","cycleDays",.*\r\n"'=SUM\(A1\)",/,
    );
    expect(pdf + markdown).not.toMatch(/<script>|cycle|[周週]期/i);
    for (const [name, text, leftOut] of [
      ['a.md', markdown, ['letter', 'review']],
      ['a.csv', csv, ['later-cycle']],
    ]) {
      const { rows, skipped } = await readBack(name, text);
      expect(rows).toMatchObject(sixFields);
      expect(skipped.map(({ code }) => code)).toEqual(leftOut);
    }
    const six = Object.keys(sixFields[0]);
    // As exports name them, and as the form does, which has no field for the days.
    for (const [catalogue, fields] of [
      ['formats', six],
      ['common', six.filter((field) => field !== 'cycleDays')],
    ]) {
      const labels = fields.map((field) => t(`${catalogue}.fields.${field}`));
      const { columns } = (await readBack('a.csv', `${labels}\nA`)).files[0].layout;
      expect(columns.map(({ role }) => role)).toEqual(fields);
    }
  },
);

test('every export has the notes, the day, an interim review, "as expected?" and what each cycle kept', async () => {
  const on = contextOn('2026-12-02');
  const early = buildDecision({
    on: '2026-11-01',
    decidedOn: '2026-10-17',
    context: 'First thoughts.',
    review: { interim: true },
  });
  const noted = unwrap(
    recordNote(early, { kind: 'changedCourse', text: 'Porto instead.', confidence: 2 }, null, on),
  );
  const edited = unwrap(editDecision(noted, { ...fieldsOf(noted), context: 'Second thoughts.' }, on));
  const again = unwrap(addCycle(edited, 90, on, { outcome: 'A fresh guess.', confidence: 3 }));
  const answered = buildDecision({ on: '2026-11-02', review: { asExpected: 'partly' } });
  await launch({
    pro: true,
    decisions: [again, answered, { ...buildDecision({ title: 'No cycle' }), cycles: [] }],
  });
  const { csv, ...written } = await allExports();

  const everywhere = [
    'Porto instead.',
    'I changed course',
    'Confidence now: 2 of 5',
    'First thoughts.',
    'Second thoughts.',
    'A fresh guess.',
    'No cycle',
  ];
  for (const text of Object.values(written)) {
    for (const words of [
      ...everywhere,
      'Decided on: 17 Oct 2026',
      'Too early to tell',
      'as you expected: Partly',
    ])
      expect(text).toContain(words);
  }
  for (const words of [...everywhere, '"2026-10-17"', '"yes","First thoughts."', '"partly","no"'])
    expect(csv).toContain(words);
  const { rows, skipped } = await readBack('a.md', written.markdown);
  expect(rows[0].context).toBe('Second thoughts.');
  expect(skipped.map(({ code }) => code)).toEqual([
    'note',
    'earlier-text',
    'review',
    'earlier-text',
    'review',
  ]);
});

test('a long image of chosen decisions has no others, and counts only their sealed letters', async () => {
  await launch({
    pro: true,
    decisions: [
      buildDecision({ id: 'a', title: 'Chosen one' }),
      buildDecision({ title: 'Other', letter: { text: 'x' } }),
    ],
  });
  const drawn = JSON.stringify(unwrap(await exportLongImage(undefined, new Set(['a']))).pages);
  expect(drawn).toContain('Chosen one');
  expect(drawn).not.toMatch(/Other|sealed/);
});

test('a journal of several batches is one CSV with one header', async () => {
  await launch({
    pro: true,
    decisions: Array.from({ length: 250 }, (_, at) => buildDecision({ title: `Row ${at}` })),
  });
  const onProgress = jest.fn();
  expect(
    unwrap(await exportCsv(onProgress))
      .text.trimEnd()
      .split('\r\n'),
  ).toHaveLength(251);
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test.each(['Basic', 'a lapsed Pro'])('%s has Markdown and .ics, and no other export', async (plan) => {
  await launch({ pro: plan !== 'Basic', decisions: [buildDecision()] });
  useEntitlementStore.setState(({ entitlement }) => ({
    entitlement: { ...entitlement, pro: false, source: 'none' },
  }));
  for (const action of RICH) expect((await action()).refusal).toEqual({ code: 'needs-pro' });
  expect([(await exportMarkdown()).ok, exportIcs().ok]).toEqual([true, true]);
});

test('an empty journal, and one too long for the clipboard, say so', async () => {
  await launch({ pro: true });
  expect([(await exportZip()).refusal.code, exportIcs().refusal.code]).toEqual([
    'nothing-to-export',
    'no-review-days',
  ]);
  for (let count = 0; count < 41; count++) await logDecision({ context: 'x'.repeat(10_000) });
  expect((await markdownToCopy()).refusal.code).toBe('too-large-to-copy');
});

test('an export says when a record could not be read', async () => {
  seed({ decisions: [buildDecision()] });
  disk.values.set(recordKey('cut'), '{"format":1,');
  await launch();
  expect(unwrap(await exportMarkdown()).text).toContain('1 decision could not be read and is not included.');
});

describe('the calendar file', () => {
  const values = (name) => unwrap(exportIcs()).text.match(new RegExp(`(?<=^${name}:).*`, 'gm'));

  test.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
    'keeps the 12th in %s, also after an edit',
    async (zone) => {
      clock.set('2027-01-06', '23:30', zone);
      await launch({
        decisions: [buildDecision({ on: '2026-12-13' }), buildDecision({ on: '2026-10-01', review: {} })],
      });
      const waiting = decisions().find(({ cycles }) => !cycles[0].review);
      unwrap(await saveDecisionEdit(waiting.id, { ...fieldsOf(waiting), title: 'Stay' }));
      expect([values('DTSTART;VALUE=DATE'), values('DTEND;VALUE=DATE')]).toEqual([
        ['20270112'],
        ['20270113'],
      ]);
    },
  );

  test('keeps the UIDs of survivors', async () => {
    await launch({ decisions: [buildDecision({ id: 'first' }), buildDecision({ cycleDays: 90 })] });
    const [deleted, survivor] = values('UID');
    unwrap(await deleteDecision('first'));
    await logDecision();
    expect(values('UID')).toEqual([expect.not.stringContaining(deleted), survivor]);
  });
});
