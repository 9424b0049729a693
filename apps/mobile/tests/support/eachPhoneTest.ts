import { disk, recorder } from './fakeServices';
import { audio, device, resetDevice, temporaryPaths } from './jestDevice';
import { parentOf, pathOf, uriOf } from './native/memoryFiles';

// The stores keep the journal on the test's disk, and native libraries write to the device. These two join them.

const { files } = device;

disk.temporary = {
  get: (uri) => (files.isFile(pathOf(uri)) ? files.read(pathOf(uri)) : undefined),
  set(uri, bytes) {
    files.makeFolder(parentOf(pathOf(uri)), true);
    files.write(pathOf(uri), bytes);
  },
  delete: (uri) => files.remove(pathOf(uri)),
  clear: () => temporaryPaths().forEach((path) => files.remove(path)),
  get size() {
    return temporaryPaths().length;
  },
  *[Symbol.iterator]() {
    for (const path of temporaryPaths()) yield [uriOf(path), files.read(path)];
  },
};

recorder.recoverTake = async (take, store) =>
  (await import('@/lib/audio/recordedTake')).recoverTake(take, store);

beforeEach(() => {
  resetDevice();
  audio.readSound = (uri) => {
    const [folder, name] = uri.split('/').slice(-2);
    return disk.folders.get(folder)?.get(name);
  };
});
