import { EMPTY_BACKLOG } from '../src';
import { MemoryCloud, TestDevice } from '../src/testing';
import { sealWithPhotos } from './support/journals';

const IDS = Array.from({ length: 40 }, (_, number) => `letter-${number}`);

let cloud, a;
const sync = (device) => device.sync(cloud.folderOn(device.disk));
const hasPhoto = async (device, id) => (await device.files.size(id, '0.jpg')) !== null;

async function fileCallsOfSync(device) {
  let calls = 0;
  device.disk.before = ({ target }) => void (calls += Number(!/^(decision|slot)\//.test(target)));
  await sync(device);
  device.disk.heal();
  return calls;
}

beforeEach(async () => {
  cloud = new MemoryCloud();
  a = await new TestDevice('a').start();
  for (const id of IDS) await sealWithPhotos(a, id, 'Dear me', 2);
});

test('a pass with nothing changed looks at four files, also the first after a start', async () => {
  await sync(a);
  await a.idle();
  expect([await fileCallsOfSync(a), await fileCallsOfSync(await a.start())]).toEqual([4, 4]);
});

test.each(['letter-0', 'letter-9'])('the photo of %s that went missing is fetched in time', async (id) => {
  await sync(a);
  await a.files.remove(id, '0.jpg');
  for (let pass = 0; pass < 20; pass++) await sync(await a.start());
  expect(await hasPhoto(a, id)).toBe(true);
});

test('where one photo has gone missing, all the others are checked at once', async () => {
  await sync(a);
  for (const id of IDS) await a.files.remove(id, '0.jpg');
  await sync(a);
  for (const id of IDS) expect(await hasPhoto(a, id)).toBe(true);
});

test('a journal that was restored to another device is checked at once', async () => {
  await sync(a);
  await a.files.remove('letter-9', '0.jpg');
  a.deviceId = 'restored';
  await sync(await a.start());
  expect(await hasPhoto(a, 'letter-9')).toBe(true);
});

test('media that is nowhere is counted by decision, costs no more file calls, and is fetched if it comes', async () => {
  await sync(a);
  const names = [...cloud.files.keys()].filter((name) => name.startsWith('media~letter-9~'));
  for (const name of names) cloud.files.delete(name);
  const b = await new TestDevice('b').start();
  for (const device of [b, b]) expect(await sync(device)).toEqual({ ...EMPTY_BACKLOG, missingMedia: 1 });
  await b.idle();
  expect(await fileCallsOfSync(b)).toBe(4);

  await sync(a);
  expect(await sync(b)).toEqual(EMPTY_BACKLOG);
  expect(await hasPhoto(b, 'letter-9')).toBe(true);
});

test('a photo that does not fit on the disk does not stop the rest', async () => {
  await sync(a);
  const b = await new TestDevice('b').start();
  b.disk.before = ({ kind, target }) => {
    if (kind === 'write' && target === 'letter-0/0.jpg') throw new Error('No space left on device');
  };
  expect(await sync(b)).toEqual({ ...EMPTY_BACKLOG, unsaved: true });
  for (const id of IDS.slice(1)) expect(await hasPhoto(b, id)).toBe(true);
});
