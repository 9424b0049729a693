import type { Disk } from '@journal/storage';

const SAMPLE_PREFIX = '_sample-journal';

const inside = (name: string): string => `${SAMPLE_PREFIX}/${name}`;
const outside = (name: string): string => name.slice(SAMPLE_PREFIX.length + 1);

// Folders do not nest, so the sample's files share one, and each carries its own folder in its name.
const fileOf = (folder: string, name: string): string => `${folder}--${name}`;
const folderOf = (file: string): string => file.slice(0, file.indexOf('--'));
const nameOf = (file: string): string => file.slice(file.indexOf('--') + 2);

/** A disk within the real one. The real journal takes none of its keys or folders for a decision. */
export function sampleDiskIn({ keyValue, files }: Disk): Disk {
  return {
    keyValue: {
      getAllKeys: async () =>
        (await keyValue.getAllKeys()).filter((key) => key.startsWith(inside(''))).map(outside),
      getItem: (key) => keyValue.getItem(inside(key)),
      multiGet: async (keys) =>
        (await keyValue.multiGet(keys.map(inside))).map(([key, text]) => [outside(key), text]),
      setItem: (key, text) => keyValue.setItem(inside(key), text),
      multiSet: (entries) => keyValue.multiSet(entries.map(([key, text]) => [inside(key), text])),
      removeItem: (key) => keyValue.removeItem(inside(key)),
    },
    files: {
      folders: async () => [...new Set((await files.names(SAMPLE_PREFIX)).map(folderOf))],
      names: async (folder) =>
        (await files.names(SAMPLE_PREFIX)).filter((file) => folderOf(file) === folder).map(nameOf),
      size: (folder, name) => files.size(SAMPLE_PREFIX, fileOf(folder, name)),
      readText: (folder, name) => files.readText(SAMPLE_PREFIX, fileOf(folder, name)),
      readBytes: (folder, name) => files.readBytes(SAMPLE_PREFIX, fileOf(folder, name)),
      writeText: (folder, name, text) => files.writeText(SAMPLE_PREFIX, fileOf(folder, name), text),
      adopt: (folder, name, temporaryUri) => files.adopt(SAMPLE_PREFIX, fileOf(folder, name), temporaryUri),
      uri: (folder, name) => files.uri(SAMPLE_PREFIX, fileOf(folder, name)),
      remove: (folder, name) => files.remove(SAMPLE_PREFIX, fileOf(folder, name)),
    },
  };
}
