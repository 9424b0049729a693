import { EMPTY_LIBRARY } from '@journal/core';
import { buildDecision, contextOn, generateJournal } from '@journal/core/testing';
import { recordKey } from '@journal/storage';

import { act, on } from '../../sync/tests/support/actions';
import { saveBackup } from '../src';
import { webCipher } from '../src/testing';
import {
  deviceWith,
  incompleteIds,
  photo,
  recordsOf,
  restore,
  sampleRecords,
  save,
  watchWrites,
} from './support/journals';

const TAG = { id: 'tag-1', name: 'Family', revision: { phone: 1 }, deleted: false };
const deleted = (id) => ({ id, deletedAt: '2027-01-06T12:00:00.000Z' });

test('a new device gets every record, tombstone, file and tag, and a second restore writes nothing', async () => {
  const old = await deviceWith(sampleRecords());
  await old.changeLibrary(() => ({ ...EMPTY_LIBRARY, tags: [TAG] }));
  const file = await save(old);
  const fresh = await deviceWith();

  expect(await restore(fresh, file)).toMatchObject({
    madeOn: '2027-01-06',
    newDecisions: 4,
    sealedLetters: 2,
    libraryItems: 1,
    damage: null,
  });
  await fresh.start();
  expect(recordsOf(fresh)).toEqual(recordsOf(old));
  expect(fresh.library).toEqual(old.library);
  expect(incompleteIds(fresh)).toEqual([]);

  const writes = await watchWrites(fresh);
  expect(await restore(fresh, file)).toMatchObject({ changesAnything: false, sealedLetters: 0 });
  expect(writes).toEqual([]);
});

test('a large journal comes back equal, with a photo larger than one write', async () => {
  const large = buildDecision({ letter: { photos: [photo('large.jpg', 700_000)] } });
  const old = await deviceWith([...generateJournal(450, '2027-01-06'), large]);
  const fresh = await deviceWith();
  await restore(fresh, await save(old));
  expect(recordsOf(fresh)).toEqual(recordsOf(old));
  expect(incompleteIds(fresh)).toEqual([]);
});

test('the file shows no word, name or media, and no two files share a key', async () => {
  const device = await deviceWith(sampleRecords());
  const [first, second] = [Buffer.from(await save(device)), Buffer.from(await save(device))];
  for (const text of ['Sealed words', '封存', 'Lisbon', 'a.jpg', '<media', '2027-']) {
    expect(first.includes(text)).toBe(false);
  }
  expect(first.subarray(12, 44)).not.toEqual(second.subarray(12, 44));
});

test('an old backup replaces no newer words, brings back no deleted decision, and moves no due day', async () => {
  const [plain, words, full] = sampleRecords();
  const device = await deviceWith([plain, words, full]);
  const file = await save(device);
  const edited = act(plain, 'edit', on('phone'), 'Newer words');
  await device.save(act(act(edited, 'reschedule', on('phone'), '', 3), 'seal', on('phone'), 'Later letter'));
  await device.save(act(words, 'open', on('phone', '2027-02-05')));
  await device.save(deleted('full'));

  const writes = await watchWrites(device);
  expect(await restore(device, file)).toMatchObject({ changesAnything: false, stayDeleted: 1 });
  expect(writes).toEqual([]);
});

test('an old backup is not counted as an update where a shorter cycle was added since', async () => {
  const yearLong = buildDecision({ id: 'lisbon', cycleDays: 365 });
  const device = await deviceWith([yearLong]);
  const file = await save(device);
  await device.save(act(yearLong, 'addCycle', on('phone')));
  expect(await restore(device, file)).toMatchObject({ updatedDecisions: 0, changesAnything: false });
});

test('the preview tells of updates, and of a delete that would destroy a sealed letter', async () => {
  const [plain, words] = sampleRecords();
  const here = await deviceWith([plain, words]);
  const there = await deviceWith([act(plain, 'seal', on('tablet'), 'From the tablet'), deleted('words')]);
  expect(await restore(here, await save(there))).toMatchObject({
    newDecisions: 0,
    updatedDecisions: 1,
    sealedLetters: 1,
    deletedDecisions: 1,
    destroyedLetters: 1,
  });
  expect(recordsOf(here)).toEqual(recordsOf(there));
});

test('a missing or cut photo comes back, and its record is not written', async () => {
  const device = await deviceWith(sampleRecords());
  const file = await save(device);
  await device.files.remove('full', 'a.jpg');
  await device.files.writeText('read', 'd.jpg', 'cut');

  const writes = await watchWrites(device);
  expect(await restore(device, file)).toMatchObject({ repairedLetters: 2, updatedDecisions: 0 });
  expect(writes.sort()).toEqual(['full/a.jpg', 'read/d.jpg']);
  expect(incompleteIds(device)).toEqual([]);
});

test('a photo that was missing when saving is reported then and when restoring, and is not damage', async () => {
  const old = await deviceWith(sampleRecords());
  await old.files.remove('full', 'a.jpg');
  const { now } = contextOn('2027-01-06');
  expect(await saveBackup({ local: old, cipher: webCipher, write: async () => undefined, now })).toEqual({
    unreadRecords: 0,
    incompleteLetters: 1,
  });
  const fresh = await deviceWith();
  expect(await restore(fresh, await save(old))).toMatchObject({
    newDecisions: 4,
    incompleteLetters: 1,
    damage: null,
  });
  expect(await restore(fresh, await save(old))).toMatchObject({ changesAnything: false });
});

test('a photo that is too large for the file costs only itself', async () => {
  const huge = buildDecision({ id: 'huge', letter: { text: 'Kept', photos: [photo('huge.png', 2 ** 24)] } });
  const file = await save(await deviceWith([...sampleRecords(), huge]));
  const fresh = await deviceWith();
  expect(await restore(fresh, file)).toMatchObject({ newDecisions: 5, incompleteLetters: 1 });
  expect(incompleteIds(fresh)).toEqual(['huge']);
});

test('a record that is damaged here, with no spare copy, is healed', async () => {
  const device = await deviceWith(sampleRecords());
  const file = await save(device);
  const before = recordsOf(device);
  await device.idle();
  device.disk.values.set(recordKey('words'), '{"format":');
  device.disk.folders.delete('words');
  await device.start();
  expect(device.holds('words')).toBe(false);

  await restore(device, file);
  expect(recordsOf(await device.start())).toEqual(before);
});

test('a full disk or a kill at any write leaves whole letters, and restoring again finishes', async () => {
  const [plain, words, ...rest] = sampleRecords();
  const old = await deviceWith([act(plain, 'edit', on('old'), 'Edited'), deleted('words'), ...rest]);
  await old.changeLibrary(() => ({ ...EMPTY_LIBRARY, tags: [TAG] }));
  const file = await save(old);

  let failures = 0;
  for (let finished = false; !finished; failures++) {
    const device = await deviceWith([plain, words]);
    await device.idle();
    device.disk.failWritesAfter(failures);
    finished = await restore(device, file).then(
      () => true,
      () => false,
    );
    await device.start();
    await device.audit();
    expect(device.holds('plain')).toBe(true);
    expect(incompleteIds(device)).toEqual([]);

    await restore(device, file);
    expect(recordsOf(await device.start())).toEqual(recordsOf(old));
    expect([device.library, incompleteIds(device)]).toEqual([old.library, []]);
  }
  expect(failures).toBeGreaterThan(8);
});

test('cancelling at any step leaves whole letters and no file without a record', async () => {
  const file = await save(await deviceWith(sampleRecords()));
  let steps = 0;
  for (let outcome; outcome !== 'finished'; steps++) {
    const device = await deviceWith();
    const stopper = new AbortController();
    let left = steps;
    const job = { signal: stopper.signal, onProgress: () => left-- === 0 && stopper.abort() };
    outcome = await restore(device, file, {}, job).then(
      () => 'finished',
      (error) => error.fault,
    );
    expect(['finished', 'cancelled']).toContain(outcome);
    expect(incompleteIds(device)).toEqual([]);
    const folders = [...device.disk.folders].filter(([id, files]) => files.size > 0 && !id.startsWith('_'));
    expect(folders.filter(([id]) => !device.holds(id))).toEqual([]);
  }
  expect(steps).toBeGreaterThan(5);
});

test('saving reports progress that only rises, up to the whole', async () => {
  const shares = [];
  await save(await deviceWith(sampleRecords()), { onProgress: (share) => shares.push(share) });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test('a record that cannot be read is reported, and keeps no other out of the backup', async () => {
  const device = await deviceWith([...generateJournal(250, '2027-01-06'), ...sampleRecords()]);
  await device.idle();
  device.disk.values.set(recordKey('words'), '{"format":');
  device.disk.folders.delete('words');
  const { now } = contextOn('2027-01-06');
  const report = await saveBackup({ local: device, cipher: webCipher, write: async () => undefined, now });
  expect(report).toEqual({ unreadRecords: 1, incompleteLetters: 0 });
});
