import { editDecision, fieldsOf } from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { CloudError } from '@journal/sync';
import { partOf, TestDevice } from '@journal/sync/testing';

import { useDeviceStore } from '@/stores/deviceStore';
import { saveDecisionEdit } from '@/stores/journal/decisionActions';
import { discardDamagedCloudFiles, selectSyncNotice, syncNow, useSyncStore } from '@/stores/sync/syncStore';

import { decisions, launch, logDecision, quit, restart } from '../support/app';
import { announceCloudChange, clock, cloudOf, disk, installMark, sky } from '../support/fakeServices';
import { launchSyncing, status } from '../support/syncing';

const plain = buildDecision({ id: 'lisbon' });
const notice = () => selectSyncNotice(useSyncStore.getState(), clock.now());
const lastSynced = () => useSyncStore.getState().syncedAt?.slice(0, 10);
const failEvery = (failing, fault = 'unreachable') =>
  (cloudOf().before = ({ kind }) => kind === failing && Promise.reject(new CloudError(fault)));
const putPart = (text) =>
  cloudOf().files.set(`part~${partOf('porto')}~abc~tablet.txt`, new TextEncoder().encode(text));

async function syncOn(day) {
  clock.set(day);
  await syncNow();
}

afterEach(() => jest.useRealTimers());

describe('Today is told', () => {
  beforeEach(() => launchSyncing([plain]));

  test.each([
    ['signed-out', () => (sky.account = null)],
    ['other-account', () => (sky.account = 'second')],
    ['full', () => failEvery('write', 'full')],
  ])('at once of %s', async (reason, stop) => {
    expect(notice()).toBeNull();
    stop();
    await logDecision();
    await syncNow();
    expect(notice()).toBe(reason);
  });

  test.each(['list', 'write'])('of changes that a failing %s kept back for three days', async (kind) => {
    failEvery(kind);
    await syncOn('2027-01-20');
    expect(notice()).toBeNull();
    await logDecision();
    await syncOn('2027-01-22');
    expect(notice()).toBeNull();

    await restart();
    await syncOn('2027-01-23');
    expect(notice()).toBe('unsent');
    cloudOf().before = () => undefined;
    await syncNow();
    expect(notice()).toBeNull();
  });
});

test.each([
  ['a damaged file', () => putPart('decision-journal 1 abc\n[{'), 'skipped'],
  ['a newer file', () => putPart('decision-journal 99 abc\n[]'), 'skipped'],
  ['a file that fails', () => putPart('Unread') && failEvery('read'), 'failing'],
])('"Last synced" stays where %s was left', async (_, trouble, said) => {
  await launchSyncing([plain]);
  trouble();
  await syncOn('2027-01-09');
  expect([status(), lastSynced()]).toEqual([said, '2027-01-06']);
});

test.each([
  ['holds nothing of its part', []],
  ['holds a decision of its part', [buildDecision({ id: 'porto' })]],
])('a damaged file can be discarded by a device that %s, and no other goes with it', async (_, held) => {
  await launchSyncing([plain, ...held]);
  putPart('decision-journal 1 abc\n[{"title":"ZEBRA');
  await syncOn('2027-01-09');
  const unseen = `part~${partOf('porto')}~def~tablet.txt`;
  cloudOf().files.set(unseen, new TextEncoder().encode('decision-journal 1 def\n[{'));
  await discardDamagedCloudFiles();
  expect([cloudOf().dump().includes('ZEBRA'), cloudOf().files.has(unseen), status()]).toEqual([
    false,
    true,
    'skipped',
  ]);

  await discardDamagedCloudFiles();
  expect([cloudOf().files.has(unseen), status(), lastSynced()]).toEqual([false, 'synced', '2027-01-09']);
  const tablet = await new TestDevice('tablet').start();
  await tablet.sync(cloudOf().folderOn(tablet.disk));
  expect(tablet.records.size).toBe(1 + held.length);
});

test('a photo that is nowhere is called missing, and sync goes on', async () => {
  const photos = [{ file: 'gone.jpg', bytes: 6, width: 1, height: 1 }];
  await launchSyncing([buildDecision({ letter: { photos } })]);
  await syncOn('2027-01-09');
  expect([status(), lastSynced(), notice()]).toEqual(['missing', '2027-01-09', null]);
});

test('a restore onto the same phone, keychain and all, takes a new device id once and is not called synced', async () => {
  await launchSyncing([plain]);
  const ids = [useDeviceStore.getState().deviceId];
  sky.account = null;
  installMark.restored = true;
  while (ids.length < 3) {
    await restart();
    ids.push(useDeviceStore.getState().deviceId);
  }
  await syncNow();
  expect([ids[1] === ids[0], ids[2] === ids[1], lastSynced()]).toEqual([false, true, undefined]);
});

test('signed out, it tries again by itself', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  sky.account = null;
  await launchSyncing([plain]);
  sky.account = 'first';
  await jest.advanceTimersByTimeAsync(60_000);
  expect(status()).toBe('synced');
});

test('files that iCloud announces are fetched', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await launchSyncing();
  const tablet = await new TestDevice('tablet').start();
  await tablet.save(plain);
  await tablet.sync(cloudOf().folderOn(tablet.disk));
  announceCloudChange();
  await jest.advanceTimersByTimeAsync(5000);
  expect(decisions()).toHaveLength(1);
});

test('a record of a newer release on this device is not blamed on free space', async () => {
  await launchSyncing([plain]);
  await quit();
  disk.values.set(recordKey('lisbon'), '{"format":99}');
  await launch();
  await syncNow();
  expect(status()).toBe('unreadable');
});

test('two edits of a record that they take past the size limit both stay, and sync goes on', async () => {
  const long = (word) => `${word}${'决'.repeat(9990)}`;
  const fieldsBy = (who) => ({
    ...fieldsOf(plain),
    ...Object.fromEntries(
      ['context', 'rationale', 'expectedOutcome'].map((name) => [name, long(who + name[0])]),
    ),
    options: Array.from({ length: 10 }, (_, row) => long(who + row)),
  });
  const large = buildDecision({ id: 'lisbon', on: '2027-01-01', ...fieldsBy('A') });
  await launchSyncing([large]);
  const tablet = await new TestDevice('tablet').start();
  await tablet.save(unwrap(editDecision(large, fieldsBy('B'), { ...contextOn('2027-01-06'), editId: 'b' })));
  unwrap(await saveDecisionEdit('lisbon', fieldsBy('C')));
  await tablet.sync(cloudOf().folderOn(tablet.disk));
  await syncNow();
  await tablet.sync(cloudOf().folderOn(tablet.disk));

  expect([status(), decisions()[0].rivalEdits.length]).toEqual(['synced', 1]);
  expect(tablet.view().decisions).toEqual(decisions());
});
