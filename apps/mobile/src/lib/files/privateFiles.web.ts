import type { PrivateFiles } from '@journal/storage';
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

const store = createStore('journal-files', 'files');
const objectUrls = new Map<string, string>();

const pathOf = (folder: string, name: string): string => `${folder}/${name}`;
const blobAt = (folder: string, name: string): Promise<Blob | undefined> =>
  get<Blob>(pathOf(folder, name), store);

function pathsIn(range?: IDBKeyRange): Promise<string[]> {
  return store('readonly', async (files) => (await promisifyRequest(files.getAllKeys(range))) as string[]);
}

export const privateFiles: PrivateFiles = {
  folders: async () => [...new Set((await pathsIn()).map((path) => path.slice(0, path.indexOf('/'))))],
  names: async (folder) => {
    const paths = await pathsIn(IDBKeyRange.bound(pathOf(folder, ''), pathOf(folder, '\uffff')));
    return paths.map((path) => path.slice(folder.length + 1));
  },
  size: async (folder, name) => (await blobAt(folder, name))?.size ?? null,
  readText: async (folder, name) => (await blobAt(folder, name))?.text() ?? null,
  readBytes: async (folder, name) => {
    const blob = await blobAt(folder, name);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  uri: async (folder, name) => {
    const blob = await blobAt(folder, name);
    if (!blob) return null;
    const url = objectUrls.get(pathOf(folder, name)) ?? URL.createObjectURL(blob);
    objectUrls.set(pathOf(folder, name), url);
    return url;
  },
  writeText: (folder, name, text) => set(pathOf(folder, name), new Blob([text]), store),
  // A blob: address dies with the page, so its bytes are what is kept.
  adopt: async (folder, name, temporaryUri) => {
    await set(pathOf(folder, name), await (await fetch(temporaryUri)).blob(), store);
    URL.revokeObjectURL(temporaryUri);
  },
  remove: async (folder, name) => {
    await del(pathOf(folder, name), store);
    URL.revokeObjectURL(objectUrls.get(pathOf(folder, name)) ?? '');
    objectUrls.delete(pathOf(folder, name));
  },
};
