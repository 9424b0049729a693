import { addDays } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import * as fc from 'fast-check';

import { chooseLetters, updateBackupFolder } from '../src/systemBackup';
import { MemoryBackupFolder } from '../src/testing';
import { deviceWith, incompleteIds, photo, sampleRecords, store } from './support/journals';

const MB = 2 ** 20;
/** Android measures a tar archive: two extended header blocks, a header block, and content padded to a block. */
const inArchive = (bytes) => 3 * 512 + Math.ceil(bytes / 512) * 512;
const archiveSize = (sizes) => sizes.reduce((sum, bytes) => sum + inArchive(bytes), 0);

const withPhoto = (id, megabytes, story) =>
  buildDecision({ id, letter: { photos: [photo('p.jpg', megabytes * MB)] }, ...story });
const copiedIds = ({ copies }) => [...copies.keys()].map((name) => name.split('~')[0]).sort();

test('records and chosen media stay 2 MB under the 25 MB quota, for any journal', async () => {
  const letter = fc.record({
    decisionId: fc.uuid(),
    sealed: fc.boolean(),
    sealedAt: fc.constant('2027-01-06T12:00:00.000Z'),
    dueDate: fc.nat(3650).map((days) => addDays('2027-01-06', days)),
    files: fc.array(fc.record({ bytes: fc.oneof(fc.nat(600), fc.nat(3 * MB)) }), {
      minLength: 1,
      maxLength: 10,
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(letter, { size: 'medium' }), fc.nat(30 * MB), async (letters, recordBytes) => {
      const sizes = chooseLetters(letters, recordBytes).flatMap(({ files }) =>
        files.map(({ bytes }) => bytes),
      );
      expect(sizes.length === 0 || archiveSize([recordBytes, ...sizes]) <= 23 * MB).toBe(true);
    }),
  );
});

test('sealed letters go first, furthest due day first, and a smaller letter fills what is left', async () => {
  const device = await deviceWith([
    withPhoto('opened', 8, { on: '2026-01-01', cycleDays: 3000, opened: true }),
    withPhoto('soon', 8, { cycleDays: 30, on: '2027-01-05' }),
    withPhoto('far', 8, { cycleDays: 365 }),
    withPhoto('later', 8, { cycleDays: 90 }),
    withPhoto('small', 1, { on: '2026-01-01', opened: true }),
  ]);
  const folder = new MemoryBackupFolder(device.disk);
  expect((await updateBackupFolder(device, folder)).leftOut).toHaveLength(2);
  expect(copiedIds(folder)).toEqual(['far', 'later', 'small']);
});

test('media gives way to a further letter and to growing records, and is never over the quota meanwhile', async () => {
  const device = await deviceWith([
    withPhoto('a', 10, { cycleDays: 30 }),
    withPhoto('b', 10, { cycleDays: 90 }),
  ]);
  const folder = new MemoryBackupFolder(device.disk);
  await updateBackupFolder(device, folder);
  await store(device, withPhoto('c', 10, { cycleDays: 365 }));
  const add = folder.add.bind(folder);
  const held = [];
  folder.add = (...copy) => add(...copy).then(() => held.push(folder.copies.size));
  await updateBackupFolder(device, folder);
  expect([copiedIds(folder), held]).toEqual([['b', 'c'], [2]]);

  folder.databaseBytes = 5 * MB;
  await updateBackupFolder(device, folder);
  expect(copiedIds(folder)).toEqual(['c']);
});

test('a phone restored from the cloud gets its media back, even where it no longer fits', async () => {
  const device = await deviceWith(sampleRecords());
  const folder = new MemoryBackupFolder(device.disk);
  await updateBackupFolder(device, folder);
  await device.idle();
  device.disk.folders.clear();
  folder.databaseBytes = 24 * MB;

  await updateBackupFolder(await device.start(), folder);
  expect([incompleteIds(device), copiedIds(folder)]).toEqual([[], []]);
});

test("a deleted decision's copies go, and do not come back into the journal", async () => {
  const device = await deviceWith(sampleRecords());
  const folder = new MemoryBackupFolder(device.disk);
  await updateBackupFolder(device, folder);
  await device.save({ id: 'full', deletedAt: '2027-01-07T00:00:00.000Z' });
  await updateBackupFolder(device, folder);
  expect(copiedIds(folder)).toEqual(['read']);
  expect(device.disk.dump()).not.toContain('<media a.jpg>');
});

test('a letter that cannot be copied is counted as left out', async () => {
  const device = await deviceWith(sampleRecords());
  const folder = new MemoryBackupFolder(device.disk);
  folder.add = () => Promise.reject(new Error('No space left on device'));
  expect((await updateBackupFolder(device, folder)).leftOut).toHaveLength(2);
});

test('with nothing to change, no media file is touched', async () => {
  const device = await deviceWith(sampleRecords());
  const folder = new MemoryBackupFolder(device.disk);
  await updateBackupFolder(device, folder);
  await device.start();
  const touched = [];
  device.disk.before = ({ target }) => void touched.push(target);
  expect(await updateBackupFolder(device, folder)).toEqual({ leftOut: [], complete: true });
  expect(touched.filter((target) => /\.(jpg|m4a)$/.test(target))).toEqual([]);
});

test('a copy is never dropped while it is the only one', async () => {
  const device = await deviceWith(sampleRecords());
  const folder = new MemoryBackupFolder(device.disk);
  await updateBackupFolder(device, folder);
  await device.files.remove('full', 'a.jpg');
  folder.databaseBytes = 24 * MB;
  await updateBackupFolder(device, folder);
  expect([incompleteIds(device), copiedIds(folder)]).toEqual([[], []]);
});

describe('a copy that cannot be read', () => {
  async function restoredWithBadCopy() {
    const device = await deviceWith([withPhoto('a', 10), withPhoto('b', 10)]);
    const folder = new MemoryBackupFolder(device.disk);
    await updateBackupFolder(device, folder);
    await device.idle();
    device.disk.folders.clear();
    const copyOut = jest.spyOn(folder, 'copyOut');
    const working = MemoryBackupFolder.prototype.copyOut.bind(folder);
    copyOut.mockImplementation((name) => (name === 'a~p.jpg' ? Promise.reject(new Error()) : working(name)));
    return { device: await device.start(), folder, copyOut };
  }

  test('keeps no other from coming back, and is tried again', async () => {
    const { device, folder, copyOut } = await restoredWithBadCopy();
    expect((await updateBackupFolder(device, folder)).complete).toBe(false);
    expect(incompleteIds(device)).toEqual(['a']);
    copyOut.mockRestore();
    await updateBackupFolder(device, folder);
    expect(incompleteIds(device)).toEqual([]);
  });

  test('stays, and no other takes its room', async () => {
    const { device, folder } = await restoredWithBadCopy();
    await store(device, withPhoto('far', 15, { cycleDays: 365 }));
    expect((await updateBackupFolder(device, folder)).leftOut).toHaveLength(2);
    expect(copiedIds(folder)).toEqual(['a']);
  });
});
