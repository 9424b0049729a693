import type { BackupFolder } from '@journal/backup/systemBackup';
import { sumBy } from 'es-toolkit/math/sumBy';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

// plugins/withJournalStorage.js names this folder and this database in Android's backup rules.
const FOLDER = 'backup-media';
const DATABASE_FILES = ['RKStorage', 'RKStorage-wal', 'RKStorage-journal'];

const folder = (): Directory => new Directory(Paths.document, FOLDER);

async function temporaryCopy(source: File): Promise<File> {
  const copy = new File(Paths.cache, FOLDER);
  await source.copy(copy, { overwrite: true });
  return copy;
}

export const systemBackupFolder: BackupFolder | null = {
  async recordBytes() {
    const databases = new Directory(Paths.document, '..', 'databases').uri;
    return sumBy(DATABASE_FILES, (name) => new File(databases, name).size ?? 0);
  },
  async names() {
    const copies = folder();
    return copies.exists ? readDirectoryAsync(copies.uri) : [];
  },
  async add(name, uri) {
    folder().create({ idempotent: true });
    await (await temporaryCopy(new File(uri))).move(new File(folder(), name), { overwrite: true });
  },
  copyOut: async (name) => (await temporaryCopy(new File(folder(), name))).uri,
  remove: async (name) => new File(folder(), name).delete(),
};
