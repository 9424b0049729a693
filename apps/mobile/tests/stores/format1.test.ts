import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { keptFields } from '@journal/core';
import { unwrap } from '@journal/core/testing';
import * as storage from '@journal/storage';

import { getDraft } from '@/stores/drafts/draftStore';
import { saveDecisionEdit } from '@/stores/journal/decisionActions';
import { auditJournal, decisionById, useJournalStore } from '@/stores/journal/journalStore';
import { unsealLetter } from '@/stores/journal/letterActions';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { clock, cloudOf, disk, reminders, resetPhone } from '../support/fakeServices';

// The fixtures are a phone's storage and its cloud folder as release 1.0.0 left them. Never regenerate or edit them.

const FIXTURE = join(__dirname, '../fixtures/format-1');
const CLOUD_FIXTURE = join(__dirname, '../fixtures/cloud-format-1');
const storedFile = (folder, name) => new Uint8Array(readFileSync(join(FIXTURE, 'journal', folder, name)));

function copyFiles() {
  for (const folder of readdirSync(join(FIXTURE, 'journal'))) {
    const names = readdirSync(join(FIXTURE, 'journal', folder));
    disk.folders.set(folder, new Map(names.map((name) => [name, storedFile(folder, name)])));
  }
}

function copyKeys() {
  for (const [key, value] of Object.entries(JSON.parse(readFileSync(join(FIXTURE, 'keys.json'), 'utf8'))))
    disk.values.set(key, typeof value === 'string' ? value : JSON.stringify(value));
}

const letterSaying = (text, photo, voice) => ({
  text,
  photos: [{ file: photo, bytes: 321, width: 16, height: 12 }],
  voice: { file: voice, bytes: 2629, seconds: 1, waveform: [10, 90, 40] },
});

const LISBON = {
  title: '搬去里斯本👨‍👩‍👧‍👦',
  context: 'The lease ends.\n租约到期。',
  options: ['Go', 'Stay'],
  chosenOption: 0,
  rationale: 'Now or never',
  expectedOutcome: 'Settled by spring',
  confidence: 5,
  importance: 'high',
  tagIds: ['home', 'sailing'],
  emotionIds: ['homesick'],
  templateId: 'move',
  createdOn: '2026-11-01',
  cycles: [
    {
      lengthDays: 30,
      startDate: '2026-11-01',
      dueDate: '2026-12-01',
      expectation: { outcome: 'Settled by spring', confidence: 5 },
      letter: {
        state: 'opened',
        sealedOn: '2026-11-01',
        openedOn: '2026-12-01',
        content: letterSaying('亲爱的我：勇敢一点。', 'id-4.jpg', 'id-5.m4a'),
      },
      review: {
        actualOutcome: '还在拆箱',
        satisfaction: 2,
        regret: 0,
        lesson: 'Visit first.',
        emotionId: 'calm',
        rememberedConfidence: 3,
        soundness: 'partly',
        reviewedOn: '2026-12-01',
      },
    },
    {
      lengthDays: 365,
      dueDate: '2027-12-01',
      letter: { state: 'sealed', sealedOn: '2026-12-01' },
      review: null,
    },
  ],
};

describe.each([
  ['as it was stored', copyKeys, 0],
  ['from its spare copies alone', () => undefined, 3],
])('a journal of format 1, %s,', (_, copyRest, restoredCount) => {
  beforeEach(async () => {
    copyFiles();
    copyRest();
    await launch();
    await auditJournal();
  });

  test('has every decision, review and reminder', async () => {
    expect(useJournalStore.getState()).toMatchObject({
      faults: [],
      restoredCount,
      deletedIds: new Set(['gone']),
    });
    expect(decisions()).toHaveLength(3);
    expect(decisionById('lisbon')).toMatchObject(LISBON);
    expect(decisionById('house')).toMatchObject({ title: 'Buy the house', confidence: null });
    expect(decisionById('job')).toMatchObject({
      title: 'Take the new job',
      rivalEdits: [{ fields: { title: 'Take the offer' } }],
      cycles: [
        { id: 'id-6', review: { actualOutcome: 'From the tablet', regret: null } },
        { id: 'id-6_twin-829d9308432f3e09', review: { actualOutcome: 'From the phone' } },
      ],
    });
    expect(await reminders.pendingIds()).toEqual(['review-2027-03-02T10:00', 'review-2027-12-01T10:00']);
  });

  test('keeps its letter sealed until the day, and then opens it with its media', async () => {
    expect(JSON.stringify(decisions())).not.toContain('A year on');
    expect((await unsealLetter('id-9')).refusal).toEqual({ code: 'not-due', opensOn: '2027-12-01' });

    clock.set('2027-12-01');
    expect(unwrap(await unsealLetter('id-9')).cycles[1].letter.content).toEqual(
      letterSaying('A year on: are you home?', 'id-11.jpg', 'id-12.m4a'),
    );
    for (const file of ['id-4.jpg', 'id-5.m4a', 'id-11.jpg', 'id-12.m4a'])
      expect(await disk.files.readBytes('lisbon', file)).toEqual(storedFile('lisbon', file));
  });

  test('has its settings, own labels and template', () => {
    expect(useSettingsStore.getState().settings).toMatchObject({
      onboarded: true,
      language: 'zh-Hans',
      quietEnd: '10:00',
      preDueReminderDays: 0,
      followUp: false,
      cloudSync: true,
      seenNotices: ['letter-keeping'],
    });
    expect(useLibraryStore.getState().library).toMatchObject({
      tags: [
        { id: 'sailing', name: '航海', deleted: false },
        { id: 'old', deleted: true },
      ],
      emotions: [{ id: 'homesick', name: 'Homesick' }],
      templates: [
        { id: 'move', name: 'A move', presetFields: { options: ['Go', 'Stay'], importance: 'high' } },
      ],
    });
  });
});

test('a journal of format 1 has each of its drafts, and loses only the photo that never reached one', async () => {
  copyFiles();
  copyKeys();
  await launch();

  expect(getDraft('new')).toMatchObject({ fields: { title: 'Sell the boat' }, cycleDays: '45' });
  expect(getDraft('edit', 'house')).toMatchObject({
    fields: { title: 'Buy the flat' },
    basis: { fields: { title: 'Buy the house' } },
  });
  expect(getDraft('letter', 'id-14').content).toMatchObject({
    text: 'Half a letter',
    photos: [{ file: 'id-16.jpg' }],
  });
  expect(getDraft('review', 'id-2')).toMatchObject({
    fields: { lesson: 'Visit twice.' },
    basis: { lesson: 'Visit first.' },
  });
  expect((await disk.files.names('house')).sort()).toEqual(['damaged-1.txt', 'id-16.jpg', 'spare-1.json']);
});

test.each([
  ['ENTITLEMENT_SLOT', { pro: true, source: 'lifetime' }],
  ['TEST_PURCHASE_SLOT', { pro: true, source: 'lifetime' }],
  ['DEVICE_SLOT', 'id-1'],
  ['LOCK_WAS_ON_SLOT', true],
  ['PHOTO_PICK_SLOT', 'id-14'],
  ['CALENDAR_SLOT', { deviceId: 'id-1', state: 'linked', calendarId: 'ours' }],
  ['SYNC_SLOT', { deviceId: 'id-1', account: 'first', syncedAt: '2026-12-02T12:00:00.000Z' }],
  ['WIDGET_SLOT', { language: 'zh-Hans', agenda: { tallies: [{ day: '2027-03-02' }, { letters: 1 }] } }],
])('the %s of format 1 is read', async (spec, value) => {
  copyKeys();
  expect({ value: await storage.openSlot(disk, storage[spec]).read() }).toMatchObject({ value });
});

const everyRecord = () => [...disk.values].filter(([key]) => key.startsWith('decision/'));

test('a start rewrites no record of format 1, and a save rewrites only its own', async () => {
  copyFiles();
  copyKeys();
  const before = everyRecord();
  await launch();
  await auditJournal();
  expect(everyRecord()).toEqual(before);

  unwrap(await saveDecisionEdit('lisbon', { ...decisionById('lisbon'), context: 'Rewritten' }));
  await restart();
  const rewritten = everyRecord().filter(([, text]) => JSON.parse(text).format > 1);
  expect(rewritten.map(([key]) => key)).toEqual(['decision/lisbon']);
  const lisbon = decisionById('lisbon');
  expect(lisbon.cycles.map((cycle) => keptFields(lisbon, cycle).context)).toEqual([
    LISBON.context,
    LISBON.context,
  ]);
});

test.each([
  ['as it was stored', copyKeys],
  ['from its spare copies alone', () => undefined],
])('a journal of format 1, %s, is whole after a kill at any write of its first use', async (_, copyRest) => {
  for (let allowed = 0, killed = true; killed; allowed++) {
    resetPhone();
    copyFiles();
    copyRest();
    let writes = 0;
    killed = false;
    disk.before = ({ kind }) => {
      killed ||= kind === 'write' && writes++ >= allowed;
      if (killed && kind === 'write') throw new Error('Killed');
    };
    await launch();
    if (decisionById('lisbon'))
      await saveDecisionEdit('lisbon', { ...decisionById('lisbon'), importance: 'normal' });
    await restart();

    expect(decisions()).toHaveLength(3);
    expect(decisionById('lisbon')).toMatchObject({ ...LISBON, importance: expect.any(String) });
    clock.set('2027-12-01');
    expect(unwrap(await unsealLetter('id-9')).cycles[1].letter.content.text).toBe('A year on: are you home?');
    await quit();
  }
});

test('a cloud folder of format 1 arrives whole on a new phone, and is left as it was', async () => {
  const files = readdirSync(CLOUD_FIXTURE).map((name) => [
    name,
    new Uint8Array(readFileSync(join(CLOUD_FIXTURE, name))),
  ]);
  for (const [name, bytes] of files) cloudOf().files.set(name, bytes);
  await launch({ settings: { cloudSync: true } });
  await syncNow();
  await settle();

  expect(decisions()).toHaveLength(3);
  expect(decisionById('lisbon')).toMatchObject(LISBON);
  expect(decisionById('job').cycles).toHaveLength(2);
  expect(useJournalStore.getState().deletedIds).toEqual(new Set(['gone']));
  expect(useLibraryStore.getState().library.tags[0].name).toBe('航海');
  expect(JSON.stringify(decisions())).not.toContain('A year on');
  for (const file of ['id-4.jpg', 'id-5.m4a', 'id-11.jpg', 'id-12.m4a'])
    expect(await disk.files.readBytes('lisbon', file)).toEqual(storedFile('lisbon', file));
  expect([...cloudOf().files]).toEqual(files);
});
