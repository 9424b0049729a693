import { buildDecision } from '@journal/core/testing';
import { listOf, RECORD_FORMAT } from '@journal/storage';

import { CloudError, EMPTY_BACKLOG } from '../src';
import { pack, partName, partOf } from '../src/cloudFormat';
import { MemoryCloud, TestDevice } from '../src/testing';
import { act, on } from './support/actions';
import { idsInPartOf, sealWithPhotos } from './support/journals';

const [NEIGHBOUR] = idsInPartOf('lisbon', 1);

let cloud, a, b;
const sync = (device, wrap = () => ({})) => {
  const folder = cloud.folderOn(device.disk);
  return device.sync({ ...folder, ...wrap(folder) });
};
const namesOf = (prefix) => [...cloud.files.keys()].filter((name) => name.startsWith(prefix));
const put = (name, text) => cloud.files.set(name, new TextEncoder().encode(text));
const cut = (name) => cloud.files.set(name, cloud.files.get(name).slice(0, -9));
const edit = (device, word, id = 'lisbon') =>
  device.save(act(device.records.get(id), 'edit', on(device.deviceId), word));
const failAlways = (kind, part) => {
  cloud.before = (call) => {
    if (call.kind === kind && call.name.includes(part)) throw new CloudError('unreachable');
  };
};

const cutWrites = (folder) => ({
  async write(name, text) {
    await folder.write(name, text.slice(0, 200));
    throw new CloudError('unreachable');
  },
});

beforeEach(async () => {
  cloud = new MemoryCloud();
  [a, b] = await Promise.all(['a', 'b'].map((id) => new TestDevice(id).start()));
  await sealWithPhotos(a, 'lisbon', 'Dear me');
});

describe('a read that comes back short', () => {
  test('is read again, also where the file has the id of this device', async () => {
    await sync(a);
    b.deviceId = a.deviceId;
    await b.save(buildDecision({ id: NEIGHBOUR }));
    cloud.shortReads = 1;
    expect(await sync(b)).toEqual(EMPTY_BACKLOG);
    expect(b.disk.dump()).toContain('Dear me');
  });

  test('never costs the file, however often it happens', async () => {
    await sync(a);
    b.deviceId = a.deviceId;
    await b.save(buildDecision({ id: NEIGHBOUR }));
    cloud.shortReads = Infinity;
    expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, failedParts: 1 });
    expect(cloud.dump()).toContain('Dear me');
  });
});

describe('an upload that is cut short', () => {
  test('is sent again after a restart', async () => {
    await sync(a, cutWrites).catch(() => undefined);
    expect(await sync(await a.start())).toEqual(EMPTY_BACKLOG);
    await sync(b);
    expect(b.records).toEqual(a.records);
  });

  test('is noticed where the cloud said that it had it all', async () => {
    await sync(a);
    cut(namesOf('part')[0]);
    await sync(await a.start());
    expect(await sync(b)).toEqual(EMPTY_BACKLOG);
    expect(b.records).toEqual(a.records);
  });

  test('is cleared away where the journal has changed since', async () => {
    await sync(a, cutWrites).catch(() => undefined);
    await edit(await a.start(), 'Porto');
    expect(await sync(a)).toEqual(EMPTY_BACKLOG);
    expect(namesOf('part')).toHaveLength(1);
  });

  test('troubles no other device where it left an empty file', async () => {
    put(partName(partOf('lisbon'), 'abc', 'lost-phone'), '');
    expect(await sync(a)).toEqual(EMPTY_BACKLOG);
  });
});

test('a damaged file is not removed for a deleted decision while it holds another', async () => {
  await a.save(buildDecision({ id: NEIGHBOUR }));
  await sync(a);
  cut(namesOf('part')[0]);
  await b.save({ id: NEIGHBOUR, deletedAt: 'now' });
  expect(await sync(b)).toMatchObject({ damagedFiles: 1 });
  expect(cloud.dump()).toContain('Dear me');
});

test('a file is not removed once the record that it was merged into has fallen back', async () => {
  const before = a.records.get('lisbon');
  await edit(a, 'Porto');
  await sync(a);
  await sync(b);
  await b.save(before);
  await b.save(buildDecision({ id: NEIGHBOUR }));
  await sync(b);
  expect([b.records.get('lisbon').title, cloud.dump().includes('Porto')]).toEqual(['Porto', true]);
});

describe('a record that this release refuses', () => {
  const refused = { ...buildDecision({ id: NEIGHBOUR }), title: 'Too long'.repeat(20), unknown: 'Kept' };
  const foreign = partName(partOf('lisbon'), 'abc', 'c');
  beforeEach(() => put(foreign, pack(listOf(RECORD_FORMAT), [a.records.get('lisbon'), refused])));

  test('does not keep its neighbour out, and its file stays as it is', async () => {
    for (const device of [b, b]) expect(await sync(device)).toMatchObject({ refusedRecords: 1 });
    expect([[...b.records.keys()], namesOf('part')]).toEqual([['lisbon'], [foreign]]);
  });

  test('stays untouched in the cloud when its neighbour is deleted', async () => {
    const [, stored] = JSON.parse(cloud.dump().split('\n').at(-1));
    await b.save({ id: 'lisbon', deletedAt: 'now' });
    for (const device of [b, b]) expect(await sync(device)).toEqual({ ...EMPTY_BACKLOG, refusedRecords: 1 });
    expect(cloud.dump()).toContain(JSON.stringify(stored));
    expect(cloud.dump()).not.toContain('Dear me');
  });

  test('stays where the first try at moving it was cut short', async () => {
    await b.save({ id: 'lisbon', deletedAt: 'now' });
    await sync(b, (folder) => ({
      write: (name, text) => (text.includes('Kept') ? cutWrites(folder) : folder).write(name, text),
    }));
    await sync(b);
    expect(cloud.dump()).toContain('Kept');
    expect(cloud.dump()).not.toContain('Dear me');
  });

  test('leaves the cloud when it is deleted itself', async () => {
    await b.save({ id: NEIGHBOUR, deletedAt: 'now' });
    await sync(b);
    expect(cloud.dump()).toContain('Dear me');
    expect(cloud.dump()).not.toContain('Too long');
  });
});

describe('a file that always fails', () => {
  const OTHERS = Array.from({ length: 10 }, (_, number) => `other-${number}`);
  const sealOthers = async (device) => {
    for (const id of OTHERS) await sealWithPhotos(device, id, `Letter of ${id}`);
  };

  test.each([
    ['upload', 'lisbon', () => a],
    ['write', `~${partOf('lisbon')}~`, () => a],
    ['read', `~${partOf('lisbon')}~`, () => sync(a).then(() => b)],
    ['download', 'lisbon', () => sync(a).then(() => b)],
    ['remove', 'lisbon', () => sync(a).then(() => a.save({ id: 'lisbon', deletedAt: 'now' }).then(() => a))],
  ])('to %s costs only itself, is counted, and is tried last', async (kind, part, prepare) => {
    const device = await prepare();
    await sealOthers(device);
    failAlways(kind, part);
    expect(await sync(device)).toMatchObject({ failedParts: 1 });
    expect(namesOf('media~other')).toHaveLength(10);
    for (const id of OTHERS) expect(cloud.dump()).toContain(`Letter of ${id}`);

    await sealWithPhotos(await device.start(), 'late', 'Late');
    const tried = [];
    cloud.before = ({ kind: asked, name }) => void tried.push(asked === kind && name.includes(part));
    cloud.calls = [];
    expect(await sync(device)).toEqual(EMPTY_BACKLOG);
    expect(tried.indexOf(true)).toBeGreaterThan(
      cloud.calls.findLastIndex(({ name }) => name.includes('late')),
    );
  });

  test('does not hold up the rest even where many fail in a row', async () => {
    for (let number = 0; number < 30; number++) await sealWithPhotos(a, `bad-${number}`, 'Bad');
    await sealOthers(a);
    failAlways('upload', 'bad-');
    await expect(sync(a)).rejects.toMatchObject({ fault: 'unreachable' });
    for (let pass = 0; pass < 2; pass++) await sync(a).catch(() => undefined);
    expect(namesOf('media~other')).toHaveLength(10);
  });
});

test('a device that cannot store what arrived sends nothing in its place', async () => {
  await sync(a);
  await sync(b);
  await edit(a, 'Porto');
  await sync(a);
  const before = namesOf('part');
  b.disk.failWritesAfter(0);
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, unsaved: true });
  expect(namesOf('part')).toEqual(before);
});
