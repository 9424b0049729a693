import { Platform } from 'react-native';

import { cloud } from '@/lib/cloud/cloud';
import { connectToICloud } from '@/lib/cloud/cloudApple';
import { askForDriveAccess, connectToDrive } from '@/lib/cloud/cloudDrive';

import { fetchDrive, phone, resetNatives } from '../support/cloudNatives';
import { device, nativeModules, temporaryTexts } from '../support/jestDevice';
import { uriOf } from '../support/native/memoryFiles';

const onApple = Platform.OS === 'ios';
const connect = onApple ? connectToICloud : connectToDrive;
const PHOTO = uriOf(`${device.files.document}/my photo.jpg`);
const COPY = uriOf(`${device.files.cache}/media`);
const { CloudAccess } = nativeModules;
const fails = (call, fault) => expect(call).rejects.toMatchObject({ fault, message: fault });
let folder;

beforeEach(async () => {
  // The library never clears its request timers.
  jest.useFakeTimers();
  globalThis.fetch = fetchDrive;
  resetNatives();
  nativeModules.CloudAccess = CloudAccess;
  device.files.write(decodeURI(PHOTO), Uint8Array.from(Buffer.from('pixels')));
  ({ folder } = await connect());
});
afterEach(() => jest.useRealTimers());

test('text is written, listed with its size, replaced, read and removed', async () => {
  for (const name of ['a', 'b', 'c']) await folder.write(name, 'first');
  expect(await folder.write('c', 'head\n里斯本')).toBe(onApple ? 'queued' : 'stored');
  expect(await folder.read('c')).toBe('head\n里斯本');
  expect(await folder.list()).toEqual(
    Object.entries({ a: 5, b: 5, c: 14 }).map(([name, bytes]) => ({ name, bytes, state: 'stored' })),
  );
  await folder.remove('c');
  expect([...phone.files.keys()]).toEqual(['a', 'b']);
});

test('a file that has gone is no error', async () => {
  const answers = [await folder.read('gone'), await folder.download('gone', 1), await folder.remove('gone')];
  expect(answers).toEqual([null, null, undefined]);
});

test('media moves as a file, twice if need be, and a copy of the wrong size is thrown away', async () => {
  await folder.upload('media', PHOTO);
  for (let run = 0; run < 2; run++) expect(await folder.download('media', 6)).toBe(COPY);
  expect(temporaryTexts()).toEqual(['pixels']);
  expect(await folder.download('media', 7)).toBeNull();
  expect(temporaryTexts()).toEqual([]);
});

test('signed out, or without our module, it says which', async () => {
  phone.signedIn = false;
  await fails(connect(), 'signed-out');
  delete nativeModules.CloudAccess;
  await fails(connect(), 'unavailable');
});

if (onApple) {
  test("the running query's updates reach a listener until it stops", () => {
    const listener = jest.fn();
    const stop = cloud.onChange(listener);
    for (const notify of phone.listeners) notify();
    expect(listener).toHaveBeenCalledTimes(1);
    stop();
    expect(phone.listeners.size).toBe(0);
  });

  test('listening without our module does nothing, and leaves the error to the connection', () => {
    delete nativeModules.CloudAccess;
    cloud.onChange(jest.fn())();
    expect(phone.listeners.size).toBe(0);
  });

  test('a file that iCloud has not brought yet is listed, and left alone', async () => {
    phone.files.set('far', 'text');
    phone.distant.add('far');
    expect(await folder.list()).toHaveLength(1);
    const answers = [await folder.read('far'), await folder.download('far', 4), await folder.remove('far')];
    expect(answers).toEqual([null, null, undefined]);
  });

  test('the listing tells an upload that waits from one that has no room', async () => {
    await folder.write('a', 'text');
    phone.online = false;
    expect(await folder.list()).toMatchObject([{ state: 'queued' }]);
    phone.full = true;
    expect(await folder.list()).toMatchObject([{ state: 'refused' }]);
  });

  test('signing out in the middle is noticed', async () => {
    const { isCurrent } = await connect();
    expect(await isCurrent()).toBe(true);
    phone.signedIn = false;
    expect(await isCurrent()).toBe(false);
    await fails(folder.write('a', 'text'), 'signed-out');
  });
} else {
  test.each([
    ['first', ['', 'pixels']],
    ['last', ['pixels', '']],
    ['on both sides', ['pix', 'pixels', '']],
  ])('a photo arrives though an unfinished file of its name is listed %s', async (_, contents) => {
    contents.forEach((content, index) => phone.files.set(index ? `media#${index + 1}` : 'media', content));
    expect(await folder.list()).toEqual([{ name: 'media', bytes: 6, state: 'stored' }]);
    expect([...phone.files.values()]).toEqual(['pixels']);
    expect(await folder.download('media', 6)).toBe(COPY);
  });

  test('of two whole files of one name, every device keeps the same one', async () => {
    for (const keys of [
      ['a', 'a#2'],
      ['a#2', 'a'],
    ]) {
      phone.files = new Map(keys.map((key) => [key, 'text']));
      await folder.list();
      expect([...phone.files.keys()]).toEqual(['a']);
    }
  });

  test('a second file of one name that cannot be deleted does not stop the listing', async () => {
    phone.files.set('a', 'text').set('a#2', 'te').set('b', 'words');
    globalThis.fetch = (address, options) =>
      options.method === 'DELETE' ? Promise.resolve({ status: 500 }) : fetchDrive(address, options);
    expect(await folder.list()).toMatchObject([
      { name: 'a', bytes: 4 },
      { name: 'b', bytes: 5 },
    ]);
  });

  test('two empty files of one name stay, since an upload may be filling either', async () => {
    phone.files.set('media', '').set('media#2', '');
    expect(await folder.list()).toMatchObject([{ name: 'media', bytes: 0 }]);
    expect(phone.files.size).toBe(2);
  });

  test('a full Drive is named, and the empty file that it leaves shows by its size', async () => {
    phone.full = true;
    await fails(folder.write('a', 'text'), 'full');
    await fails(folder.upload('media', PHOTO), 'full');
    expect(await folder.list()).toMatchObject([{ name: 'media', bytes: 0 }]);
  });

  test('without a connection, a file is not taken for missing', async () => {
    phone.online = false;
    for (const call of [connect, folder.list, () => folder.read('a')]) await fails(call(), 'unreachable');
  });

  test('an expired token is forgotten, so the next try works', async () => {
    phone.token = 'expired';
    await fails(connect(), 'unreachable');
    expect((await connect()).account).toBe('someone');
  });

  test('consent is asked for only on request, and Play services are needed', async () => {
    phone.signedIn = false;
    await askForDriveAccess();
    expect((await connect()).account).toBe('someone');
    phone.playServices = false;
    await fails(connect(), 'unavailable');
  });
}
