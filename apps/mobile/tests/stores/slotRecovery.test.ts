import { buildDecision, unwrap } from '@journal/core/testing';
import { slotKey } from '@journal/storage';

import { useAppStore } from '@/stores/appStore';
import { auditJournal } from '@/stores/journal/journalStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { decisions, launch, quit, seed } from '../support/app';
import { cutShort, damageRecord, fail } from '../support/damage';
import { deviceSecrets, disk } from '../support/fakeServices';

const KEY = slotKey('settings');
const settings = () => useSettingsStore.getState().settings;

async function relaunch(spoil) {
  await launch({ decisions: [buildDecision({ id: 'lisbon' })], pro: true });
  unwrap(await updateSettings({ quietEnd: '10:00' }));
  await quit();
  spoil();
  await launch();
  expect([useAppStore.getState().phase, decisions().length]).toEqual(['ready', 1]);
}

test('damaged slots on a full disk give way to their spare or default', async () => {
  await relaunch(() => {
    for (const name of ['settings', 'entitlement', 'device']) cutShort(slotKey(name));
    disk.fillUp();
  });
  expect([settings().quietEnd, useAppStore.getState().slotFaults]).toEqual(['10:00', []]);
});

test('a slot that cannot be read gives way to its spare', async () => {
  await relaunch(() => fail('read', /^slot\//));
  expect(settings().quietEnd).toBe('10:00');
});

test.each([
  ['newer', 'stored-by-newer', () => disk.values.set(KEY, '{"format":99}')],
  ['unreadable', 'unreadable', () => fail('read', /settings/)],
])('settings that are %s are told of, and never written over', async (cause, code, spoil) => {
  await relaunch(spoil);
  const bytes = disk.values.get(KEY);
  expect([useAppStore.getState().slotFaults, settings().onboarded]).toEqual([
    [{ name: 'settings', cause }],
    true,
  ]);
  expect((await updateSettings({ followUp: false })).refusal.code).toBe(code);
  await auditJournal();
  expect(disk.values.get(KEY)).toBe(bytes);
});

test('settings that lack a field keep the others', async () => {
  await relaunch(() => {
    disk.folders.delete('_slots');
    disk.values.set(KEY, disk.values.get(KEY).replace(/"followUp":\w+,/, ''));
  });
  expect(settings()).toMatchObject({ quietEnd: '10:00', onboarded: true });
});

test("a slot's spare that failed is written by the next check", async () => {
  await launch({});
  fail('write', /^_slots/);
  unwrap(await updateSettings({ quietEnd: '10:00' }));
  disk.heal();
  await auditJournal();
  await quit();
  disk.values.clear();
  await launch();
  expect(settings().quietEnd).toBe('10:00');
});

test.each([0, 1])('a start that fails at listing %i of the keys writes nothing at all', async (failing) => {
  seed({ decisions: [buildDecision({ id: 'lisbon' })] });
  await disk.files.writeText('lisbon', 'spare-1.json', disk.values.get('decision/lisbon'));
  damageRecord('lisbon');
  cutShort(KEY);
  const writes = [];
  let listings = 0;
  disk.before = ({ kind, target }) => {
    if (kind === 'write') writes.push(target);
    if (target === '' && listings++ >= failing) throw new Error('I/O');
  };
  await launch();
  expect([useAppStore.getState().phase, writes, await deviceSecrets.get('device-id')]).toEqual([
    'failed',
    [],
    null,
  ]);
});
