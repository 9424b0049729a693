import { BLANK_DECISION } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { recordKey } from '@journal/storage';

import { startApp, useAppStore } from '@/stores/appStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { getDraft, saveDraft } from '@/stores/drafts/draftStore';
import { deleteDecision, saveNewDecision } from '@/stores/journal/decisionActions';
import { auditJournal, useJournalStore } from '@/stores/journal/journalStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { decisions, launch, logDecision, quit, restart, seed, settle } from '../support/app';
import { deviceSecrets, disk, reminders } from '../support/fakeServices';

const titles = () =>
  decisions()
    .map((decision) => decision.title)
    .sort();
const input = { id: 'new', cycleDays: 30, fields: { ...BLANK_DECISION, title: 'Move to Lisbon' } };
const pair = [buildDecision({ id: 'a', title: 'A' }), buildDecision({ id: 'b', title: 'B', cycleDays: 90 })];

test('a setting changed during a slow load costs no decision and no other setting', async () => {
  seed({ decisions: pair, settings: { quietEnd: '10:00' } });
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  disk.before = ({ kind }) => (kind === 'read' ? slow : undefined);

  const work = [startApp(), updateSettings({ language: 'zh-Hans' })];
  release();
  await Promise.all(work);
  await restart();

  expect(titles()).toEqual(['A', 'B']);
  expect(useSettingsStore.getState().settings).toMatchObject({ language: 'zh-Hans', quietEnd: '10:00' });
});

describe.each([
  [
    'is cut short',
    'damaged',
    () => disk.values.set(recordKey('b'), disk.values.get(recordKey('b')).slice(0, 40)),
  ],
  [
    'throws when read',
    'unreadable',
    () =>
      (disk.before = ({ target }) =>
        target === recordKey('b') ? Promise.reject(new Error('I/O')) : undefined),
  ],
])('when one record %s', (_, cause, spoil) => {
  test('the rest load, and its bytes, media and reminder are kept', async () => {
    await launch({ decisions: pair });
    await disk.files.writeText('b', 'photo.jpg', 'pixels');
    await quit();
    spoil();
    const bytes = disk.values.get(recordKey('b'));
    await launch();
    await logDecision({ title: 'C' });
    await settle();

    expect(titles()).toEqual(['A', 'C']);
    expect(useJournalStore.getState().faults).toEqual([{ id: 'b', cause }]);
    expect(disk.values.get(recordKey('b'))).toBe(bytes);
    expect(await disk.files.names('b')).toContain('photo.jpg');
    expect(await reminders.pendingIds()).toContain('review-2027-04-06T09:00');
  });
});

test('storage that does not answer fails the start, writes nothing, and works on a retry', async () => {
  seed({ decisions: pair });
  const before = disk.dump();
  disk.before = () => Promise.reject(new Error('I/O'));
  await launch();
  expect(useAppStore.getState().phase).toBe('failed');
  expect(disk.dump()).toBe(before);

  disk.heal();
  await launch();
  expect(titles()).toEqual(['A', 'B']);
});

test('2,000 long Chinese decisions load from storage that refuses values over 2 MB', async () => {
  await launch({ pro: true });
  disk.before = ({ bytes = 0 }) => (bytes > 2_000_000 ? Promise.reject(new Error('Row too big')) : undefined);
  for (let count = 0; count < 2000; count++)
    await logDecision({ title: `决定 ${count}`, context: '搬去里斯本'.repeat(400) });
  await restart();
  expect(decisions()).toHaveLength(2000);
});

test('a full disk refuses a save and keeps its draft; a retry makes one decision', async () => {
  await launch({});
  await saveDraft({ kind: 'new', decisionId: 'new', fields: input.fields, cycleDays: '30' });
  disk.failWritesAfter(0);
  expect((await saveNewDecision(input)).refusal.code).toBe('storage-failed');
  expect([titles(), getDraft('new').fields.title]).toEqual([[], 'Move to Lisbon']);

  disk.heal();
  await saveNewDecision(input);
  await restart();
  expect([titles(), getDraft('new')]).toEqual([['Move to Lisbon'], undefined]);
});

test('a paste too large to be read back is not stored, and the draft before it is kept', async () => {
  await launch({});
  const draft = { kind: 'new', decisionId: 'new', fields: input.fields, cycleDays: '30' };
  await saveDraft(draft);
  const pasted = await saveDraft({ ...draft, fields: { ...input.fields, context: '字'.repeat(700_000) } });
  expect([pasted.ok, getDraft('new').fields.context.length]).toEqual([false, 700_000]);
  await restart();
  expect(getDraft('new').fields).toEqual(input.fields);
});

test('drafts that are damaged or cannot be read keep neither the journal nor other drafts from loading', async () => {
  await launch({ decisions: pair });
  for (const decisionId of ['a', 'b']) await saveDraft({ kind: 'edit', decisionId, fields: input.fields });
  await quit();
  disk.values.set('draft/new:', '{"format":1,');
  disk.before = ({ target }) => (target === 'draft/edit:a' ? Promise.reject(new Error('I/O')) : undefined);
  await launch();
  expect([useAppStore.getState().phase, titles()]).toEqual(['ready', ['A', 'B']]);
  expect(getDraft('edit', 'b').fields).toEqual(input.fields);
});

test('two taps on Save make one decision', async () => {
  await launch({});
  const results = await Promise.all([saveNewDecision(input), saveNewDecision(input)]);
  expect(results.map((result) => result.ok)).toEqual([true, true]);
  await restart();
  expect(titles()).toEqual(['Move to Lisbon']);
});

test('deleting erases the words, the media and the drafts', async () => {
  const decision = buildDecision({ id: 'z', title: 'ZEBRA', letter: { text: 'ZEBRA' } });
  await launch({ decisions: [decision] });
  await disk.files.writeText('z', 'photo.jpg', 'ZEBRA');
  await saveDraft({ kind: 'edit', decisionId: 'z', fields: { ...BLANK_DECISION, title: 'ZEBRA too' } });
  await auditJournal();
  for (const stored of [recordKey('z'), 'draft/edit:z']) expect(disk.values.get(stored)).toContain('ZEBRA');
  expect(await disk.files.readText('z', 'spare-1.json')).toContain('ZEBRA');
  await deleteDecision('z');
  await settle();
  expect(disk.dump()).not.toContain('ZEBRA');
});

test('a wiped store comes back with its decisions and settings, and says so', async () => {
  await launch({});
  await updateSettings({ language: 'zh-Hant' });
  await logDecision();
  await deleteDecision((await logDecision({ title: 'Gone' })).id);
  await quit();
  disk.values.clear();
  await launch();

  expect(titles()).toEqual(['Move to Lisbon']);
  expect(useJournalStore.getState().restoredCount).toBe(1);
  expect(useSettingsStore.getState().language).toBe('zh-Hant');
});

test('the device id lasts, until a backup lands on another phone', async () => {
  const deviceId = () => useDeviceStore.getState().deviceId;
  await launch({});
  const first = deviceId();
  await restart();
  expect(deviceId()).toBe(first);
  deviceSecrets.clear();
  await restart();
  expect(deviceId()).not.toBe(first);
});
