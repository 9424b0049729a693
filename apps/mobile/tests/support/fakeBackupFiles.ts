import { MemoryBackupFolder, sourceOf } from '@journal/backup/testing';

/** The picker, the share sheet and the folder picker, over a phone's `disk`. */
export function createFakeBackupFiles(disk) {
  const writeInto = (list) => async (name, fill) => {
    const pieces = [];
    await fill(async (bytes) => void pieces.push(bytes));
    list.push({ name, bytes: new Uint8Array(Buffer.concat(pieces)) });
  };
  const files = {
    reset() {
      Object.assign(files, {
        free: Infinity,
        picked: null,
        openFiles: 0,
        shared: [],
        inFolder: [],
        folderOnDevice: true,
      });
    },
    freeSpace: async () => files.free,
    async pick() {
      if (!files.picked) return null;
      files.openFiles++;
      return { ...sourceOf(files.picked), close: () => files.openFiles-- };
    },
    share: (name, fill) => writeInto(files.shared)(name, fill),
    pickFolder: async () => ({ write: writeInto(files.inFolder), onDevice: files.folderOnDevice }),
    async stage(bytes) {
      disk.temporary.set('staged', bytes.slice());
      return 'staged';
    },
  };
  files.reset();
  return files;
}

/** Null, as on iOS, until a test calls `setSystemBackupFolder`. */
export let systemBackupFolder = null;

export function setSystemBackupFolder(disk) {
  return (systemBackupFolder = disk && new MemoryBackupFolder(disk));
}
