import { isCopied } from '@journal/backup/coverage';
import { sourceOf } from '@journal/backup/testing';
import { buildDecision, unwrap } from '@journal/core/testing';

import { useBackupStore } from '@/stores/backup/backupStore';
import { refreshBackupFolder } from '@/stores/backup/followMedia';
import { checkBackup, runRestore } from '@/stores/backup/restoreActions';
import { makeBackup } from '@/stores/backup/saveActions';
import { switchLock } from '@/stores/lock/lockStore';

import { decisions, launch, quit, restart, settle } from '../support/app';
import { setSystemBackupFolder } from '../support/fakeBackupFiles';
import { authenticator, backupFiles, disk, reminders, resetPhone, wakeLocks } from '../support/fakeServices';

const SECRET = 'Only for February';
const PHOTO = { file: 'p.jpg', bytes: 4, width: 4, height: 3 };
const history = () => useBackupStore.getState().history;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
const restore = async (file) => runRestore(unwrap(await checkBackup(sourceOf(file))));

async function launchWithLetter(data = {}) {
  await disk.files.writeText('lisbon', PHOTO.file, 'JPEG');
  const sealed = buildDecision({ id: 'lisbon', letter: { text: SECRET, photos: [PHOTO] } });
  await launch({ ...data, decisions: [sealed, ...(data.decisions ?? [])] });
}

/** Makes a backup, and starts the app on a new phone. */
async function moveToNewPhone(data) {
  await launchWithLetter(data);
  unwrap(await makeBackup('share'));
  const [{ bytes }] = backupFiles.shared;
  await quit();
  resetPhone();
  await launch({});
  return bytes;
}

test('a Pro journal moves to a Basic phone past the cap, still sealed, and its reminders follow', async () => {
  const file = await moveToNewPhone({
    pro: true,
    decisions: Array.from({ length: 39 }, () => buildDecision()),
  });
  expect(unwrap(await restore(file))).toMatchObject({ newDecisions: 40, sealedLetters: 1 });
  await settle();

  expect(decisions()).toHaveLength(40);
  expect(JSON.stringify(decisions())).not.toContain(SECRET);
  expect(await disk.files.readText('lisbon', PHOTO.file)).toBe('JPEG');
  expect(await reminders.pendingIds()).toHaveLength(1);
  expect(history()).toMatchObject({ madeOn: '2027-01-06', restoring: false });
});

test('the file is named after the day, which is remembered, and the screen stays awake meanwhile', async () => {
  await launchWithLetter();
  const awake = [];
  unwrap(await makeBackup('folder', { onProgress: () => awake.push(wakeLocks.size) }));
  expect(backupFiles.inFolder.map(({ name }) => name)).toEqual(['decision-journal-2027-01-06.djbackup']);
  expect([new Set(awake), wakeLocks.size]).toEqual([new Set([1]), 0]);
  await restart();
  expect(history().madeOn).toBe('2027-01-06');
});

test('a backup that is cancelled or has no room shares nothing and counts for nothing', async () => {
  await launchWithLetter();
  const stopper = new AbortController();
  const cancelled = await makeBackup('share', {
    signal: stopper.signal,
    onProgress: (share) => share > 0 && stopper.abort(),
  });
  backupFiles.free = 1e6;
  expect([cancelled.refusal, (await makeBackup('share')).refusal]).toEqual([
    { code: 'cancelled' },
    { code: 'no-space', limit: 5 },
  ]);
  expect([backupFiles.shared, history().madeOn]).toEqual([[], null]);
});

test('a folder on the phone itself needs free space first, and one on a card cannot be asked', async () => {
  await launchWithLetter();
  backupFiles.free = 1e6;
  expect([(await makeBackup('folder')).refusal, backupFiles.inFolder]).toEqual([
    { code: 'no-space', limit: 5 },
    [],
  ]);
  backupFiles.folderOnDevice = false;
  unwrap(await makeBackup('folder'));
});

test('a letter sealed under a clock that was ahead does not make later letters count as backed up', async () => {
  const ahead = buildDecision({ on: '2030-01-06', letter: { text: 'From a wrong clock' } });
  await launchWithLetter({ decisions: [ahead] });
  unwrap(await makeBackup('share'));
  const copies = { fileUntil: history().fileUntil, cloudUntil: null };
  const { sealedAt } = decisions().find(({ id }) => id === 'lisbon').cycles[0].letter;
  expect([isCopied(sealedAt, copies), isCopied('2027-03-01T12:00:00.000Z', copies)]).toEqual([true, false]);
});

test('with the app lock on, saving asks for the owner', async () => {
  await launchWithLetter({ pro: true });
  const answering = async (task, check) =>
    (await Promise.all([task, nextTurn().then(() => authenticator.answer(check))]))[0];
  await answering(switchLock(true), 'passed');

  expect((await answering(makeBackup('share'), 'failed')).refusal).toEqual({ code: 'not-owner' });
  expect((await answering(makeBackup('share'), 'cancelled')).refusal).toEqual({ code: 'cancelled' });
  expect(backupFiles.shared).toEqual([]);
  expect((await answering(makeBackup('share'), 'passed')).ok).toBe(true);
});

test('a restore without room writes nothing, and one that fails is remembered until it is finished', async () => {
  const file = await moveToNewPhone();
  backupFiles.free = 0;
  const before = disk.dump();
  expect((await restore(file)).refusal.code).toBe('no-space');
  expect(disk.dump()).toBe(before);

  backupFiles.free = Infinity;
  disk.failWritesAfter(1);
  expect((await restore(file)).refusal.code).toBe('restore-failed');
  await restart();
  expect(history().restoring).toBe(true);
  unwrap(await restore(file));
  expect([decisions().length, history().restoring]).toEqual([1, false]);
});

test('restored letters count as backed up, up to the first letter here that the file lacks', async () => {
  const file = await moveToNewPhone({
    decisions: [buildDecision({ on: '2026-09-01', letter: { text: 'Old' } })],
  });
  await quit();
  await launch({ decisions: [buildDecision({ on: '2026-10-01', letter: { text: 'Only here' } })] });
  unwrap(await restore(file));
  expect([history().fileUntil?.slice(0, 10), history().madeOn]).toEqual(['2026-09-01', null]);
});

test('a restore that took two tries counts as a backup of all its letters', async () => {
  const file = await moveToNewPhone({
    decisions: [buildDecision({ on: '2026-09-01', letter: { text: 'Old' } })],
  });
  const stopper = new AbortController();
  const job = { signal: stopper.signal, onProgress: () => decisions().length > 0 && stopper.abort() };
  await runRestore(unwrap(await checkBackup(sourceOf(file))), {}, job);
  expect(decisions()).toHaveLength(1);
  unwrap(await restore(file));
  expect([history().fileUntil?.slice(0, 10), history().madeOn]).toEqual(['2027-01-06', '2027-01-06']);
});

test("Android's backup gets a letter's media, and a phone restored from it gets the media back", async () => {
  const folder = setSystemBackupFolder(disk);
  await launchWithLetter();
  await refreshBackupFolder();
  expect([folder.copies.size, useBackupStore.getState().leftOut]).toEqual([1, []]);

  await quit();
  disk.folders.clear();
  await launch();
  await refreshBackupFolder();
  expect(await disk.files.readText('lisbon', PHOTO.file)).toBe('JPEG');
});
