import { recordKey } from '@journal/storage';

import { disk } from './fakeServices';

/** Fails every call of one kind whose key or path matches, until `disk.heal()`. */
export function fail(failingKind, pattern) {
  disk.before = ({ kind, target }) => {
    if (kind === failingKind && pattern.test(target)) throw new Error('I/O');
  };
}

export const cutShort = (key) => disk.values.set(key, disk.values.get(key).slice(0, -1));
export const damageRecord = (id) => cutShort(recordKey(id));
export const filesIn = (folder, pattern = /./) =>
  [...(disk.folders.get(folder)?.keys() ?? [])].filter((name) => pattern.test(name)).sort();

export function pickedPhoto() {
  disk.temporary.set('picked', new TextEncoder().encode('pixels'));
  return { uri: 'picked', width: 4, height: 3, extension: 'jpg' };
}
