import type { WriteBytes } from '@journal/backup';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { BACKUP_MIME_TYPE, type BackupFiles, type BackupTarget, type PickedBackup } from './backupFilesPort';
import { shareFile, sharedFolder } from '../sharing/shareFile';

/** Android's addresses for a folder in the phone's own storage, or in its Downloads. */
const DEVICE_FOLDER =
  /^content:\/\/com\.android\.(externalstorage\.documents\/tree\/primary|providers\.downloads\.)/;

/** One name for each use, in the folder that every start empties, so that a kill leaves nothing for long. */
function temporaryFile(name: string): File {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function streamInto(file: File, fill: (write: WriteBytes) => Promise<void>): Promise<void> {
  try {
    const handle = file.open(FileMode.WriteOnly);
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function pick(): Promise<PickedBackup | null> {
  // Android would make the picker's copy on its main thread, which a large backup would freeze.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // iOS always hands over a copy. On Android this is the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

async function pickFolder(): Promise<BackupTarget | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return {
      write: async (name, fill) => streamInto(folder.createFile(name, BACKUP_MIME_TYPE), fill),
      onDevice: DEVICE_FOLDER.test(folder.uri),
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export const backupFiles: BackupFiles = {
  freeSpace: async () => Paths.availableDiskSpace,
  pick,
  pickFolder: Platform.OS === 'android' ? pickFolder : null,

  async share(name, fill) {
    const file = temporaryFile('backup');
    await streamInto(file, fill);
    await shareFile({ name, mimeType: BACKUP_MIME_TYPE, uri: file.uri });
  },

  async stage(bytes) {
    const file = temporaryFile('restored-media');
    await streamInto(file, (write) => write(bytes));
    return file.uri;
  },
};
