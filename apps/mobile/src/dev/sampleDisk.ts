import type { Disk } from '@journal/storage';

const SAMPLE_PREFIX = '_sample-journal';

const inside = (name: string): string => `${SAMPLE_PREFIX}/${name}`;
const outside = (name: string): string => name.slice(SAMPLE_PREFIX.length + 1);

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
      // A phone lists the folders in there; a browser lists whole paths.
      folders: async () => [
        ...new Set((await files.names(SAMPLE_PREFIX)).map((path) => path.replace(/\/.*/, ''))),
      ],
      names: (folder) => files.names(inside(folder)),
      size: (folder, name) => files.size(inside(folder), name),
      readText: (folder, name) => files.readText(inside(folder), name),
      readBytes: (folder, name) => files.readBytes(inside(folder), name),
      writeText: (folder, name, text) => files.writeText(inside(folder), name, text),
      adopt: (folder, name, temporaryUri) => files.adopt(inside(folder), name, temporaryUri),
      uri: (folder, name) => files.uri(inside(folder), name),
      remove: (folder, name) => files.remove(inside(folder), name),
    },
  };
}
