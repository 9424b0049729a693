import { getDocumentAsync } from 'expo-document-picker';

import { BACKUP_MIME_TYPE, type BackupFiles } from './backupFilesPort';
import { streamedFile } from '../files/streamedFile';
import { shareFile } from '../sharing/shareFile';

export const backupFiles: BackupFiles = {
  async freeSpace() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async pick() {
    const { file, uri } = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0] ?? {};
    if (!file || !uri) return null;
    URL.revokeObjectURL(uri);
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },

  pickFolder: null,
  share: async (name, fill) =>
    shareFile({ name, mimeType: BACKUP_MIME_TYPE, uri: await streamedFile(BACKUP_MIME_TYPE, fill) }),
  stage: async (bytes) => URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>])),
};
