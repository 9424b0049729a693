import { buildDecision, generateJournal } from '@journal/core/testing';
import { listOf, RECORD_FORMAT, recordKey } from '@journal/storage';

import { CloudError, createEngine, EMPTY_BACKLOG } from '../src';
import { pack, partName, partOf } from '../src/cloudFormat';
import { MemoryCloud, TestDevice } from '../src/testing';
import { act, on } from './support/actions';

const PHOTO = { file: 'photo.jpg', bytes: 6, width: 1, height: 1 };
const decision = buildDecision({ id: 'lisbon', letter: { text: 'Dear me', photos: [PHOTO] } });

jest.setTimeout(60_000);

let cloud, a, b;
const sync = (device) => device.sync(cloud.folderOn(device.disk));
const kinds = () => cloud.calls.map(({ kind }) => kind);
const nameOf = (prefix) => [...cloud.files.keys()].find((name) => name.startsWith(prefix));
const put = (name, text) => cloud.files.set(name, new TextEncoder().encode(text));
const foreign = partName(partOf('lisbon'), 'abc', 'c');
const edit = (device, word) =>
  device.save(act(device.records.get('lisbon'), 'edit', on(device.deviceId), word));

beforeEach(async () => {
  cloud = new MemoryCloud();
  [a, b] = await Promise.all(['a', 'b'].map((id) => new TestDevice(id).start()));
  await a.files.writeText('lisbon', PHOTO.file, 'pixels');
  await a.save(decision);
});
afterEach(() => jest.useRealTimers());

test('with nothing new, a sync only lists, also after a restart or under a new device id', async () => {
  await sync(a);
  await sync(b);
  cloud.calls = [];
  b.deviceId = 'restored';
  for (const device of [a, await a.start(), await b.start()])
    expect(await sync(device)).toEqual(EMPTY_BACKLOG);
  expect(kinds()).toEqual(['list', 'list', 'list']);
});

test('a large journal travels in at most 256 files, and an edit moves one of them', async () => {
  a.disk.seed(generateJournal(500, '2027-01-06'));
  await sync(await a.start());
  expect(kinds().filter((kind) => kind === 'write').length).toBeLessThanOrEqual(256);
  await sync(b);
  expect(b.records).toEqual(a.records);

  await edit(a, 'Porto');
  cloud.calls = [];
  await sync(a);
  await sync(b);
  expect(kinds()).toEqual(['list', 'write', 'remove', 'list', 'read']);
});

test('an emptied cloud deletes nothing, and is filled again', async () => {
  await sync(a);
  cloud.files.clear();
  await sync(a);
  await sync(b);
  expect([a, b].map(({ records }) => records.get('lisbon'))).toEqual([decision, decision]);
  expect(await b.files.readText('lisbon', PHOTO.file)).toBe('pixels');
});

test('a device that lost its records gets them back, and does not take them out of the cloud', async () => {
  await sync(a);
  await a.idle();
  a.disk.reset();
  await sync(await a.start());
  expect(a.records.get('lisbon')).toEqual(decision);
});

test('media that has gone from the device is fetched again', async () => {
  await sync(a);
  await a.files.remove('lisbon', PHOTO.file);
  expect(await sync(a)).toEqual(EMPTY_BACKLOG);
  expect(await a.files.readText('lisbon', PHOTO.file)).toBe('pixels');
});

test('half an upload is never taken for the photo, and is sent again', async () => {
  await sync(a);
  put(nameOf('media'), 'pix');
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, missingMedia: 1 });
  expect(await b.files.size('lisbon', PHOTO.file)).toBeNull();
  await sync(a);
  expect(await sync(b)).toEqual(EMPTY_BACKLOG);
});

test('a delete during a download leaves no photo behind', async () => {
  await sync(a);
  cloud.before = ({ kind }) => kind === 'download' && b.save({ id: 'lisbon', deletedAt: 'now' });
  await sync(b);
  expect(await b.files.size('lisbon', PHOTO.file)).toBeNull();
});

test('a damaged file is skipped and reported, until the device that has its content replaces it', async () => {
  await sync(a);
  const name = nameOf('part');
  put(name, new TextDecoder().decode(cloud.files.get(name)).replace('Dear', 'Deer'));
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, damagedFiles: 1 });
  expect(b.records.size).toBe(0);
  await sync(a);
  expect(await sync(b)).toEqual(EMPTY_BACKLOG);
  expect(b.records.get('lisbon')).toEqual(decision);
});

test('a damaged file does not keep a deleted decision in the cloud', async () => {
  put(foreign, pack(listOf(RECORD_FORMAT), [decision]).slice(0, -5));
  await a.save({ id: 'lisbon', deletedAt: 'now' });
  expect(await sync(a)).toEqual(EMPTY_BACKLOG);
  expect(cloud.dump()).not.toContain('Dear me');
});

test('a file from a newer release is reported and left alone', async () => {
  put(foreign, 'decision-journal 99 \nanything');
  expect(await sync(a)).toEqual({ ...EMPTY_BACKLOG, newerFiles: 1 });
  expect(cloud.files.has(foreign)).toBe(true);
});

const withPhoto = (file) => buildDecision({ id: 'lisbon', letter: { photos: [{ ...PHOTO, file }] } });
test.each([
  ['a blank title', { ...decision, title: ' ' }],
  ['a wrong type', { ...decision, cycles: 3 }],
  ['a path for a photo', withPhoto('../photo.jpg')],
  ['a spare copy for a photo', withPhoto('spare-9.json')],
  ['a record of another file', { ...decision, id: 'porto' }],
])('a file that holds %s is refused', async (_, record) => {
  put(foreign, pack({ upgrades: RECORD_FORMAT.upgrades }, [record]));
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, refusedRecords: 1 });
  expect(b.records.size).toBe(0);
});

test('a record that cannot be read here is neither overwritten nor lost from the cloud', async () => {
  await sync(a);
  b.disk.values.set(recordKey('lisbon'), '{"format":99}');
  expect(await sync(await b.start())).toEqual({ ...EMPTY_BACKLOG, unreadable: true });
  expect(b.disk.values.get(recordKey('lisbon'))).toBe('{"format":99}');
  expect(cloud.dump()).toContain('Dear me');
});

test('a file stays until the one that replaces it has really been uploaded', async () => {
  await sync(a);
  const old = nameOf('part');
  cloud.queuesWrites = true;
  await edit(a, 'Porto');
  for (let pass = 0; pass < 2; pass++) expect(await sync(a)).toEqual({ ...EMPTY_BACKLOG, sending: true });
  expect(cloud.files.has(old)).toBe(true);
  cloud.queued.clear();
  expect(await sync(a)).toEqual(EMPTY_BACKLOG);
  expect(cloud.files.has(old)).toBe(false);
});

test('a full cloud still delivers, and says that it is full', async () => {
  await sync(a);
  await b.save(buildDecision({ id: 'porto' }));
  cloud.before = ({ kind }) => {
    if (kind === 'write') throw new CloudError('full');
  };
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, full: true, sending: true });
  expect(await b.files.readText('lisbon', PHOTO.file)).toBe('pixels');
});

test('a call that hangs ends the pass as unreachable', async () => {
  jest.useFakeTimers();
  cloud.before = () => new Promise(() => undefined);
  const ended = expect(sync(a)).rejects.toMatchObject({ fault: 'unreachable' });
  await jest.advanceTimersByTimeAsync(60_000);
  await ended;
});

test('nothing more is sent once sync is stopped', async () => {
  const stopper = new AbortController();
  cloud.before = () => stopper.abort();
  await expect(createEngine(a, stopper.signal)(cloud.folderOn(a.disk))).rejects.toThrow('stopped');
  expect(cloud.files.size).toBe(0);
});

test('names and checksums stay as released', () => {
  expect([partOf('lisbon'), pack({}, ['里斯本'])]).toMatchInlineSnapshot(`
   [
     "f2",
     "decision-journal 1 aa2366161f2d93ca
   ["里斯本"]",
   ]
  `);
});
