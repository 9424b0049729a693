import { CloudError, type CloudFile, type CloudFolder } from '@journal/sync';
import { File, Paths } from 'expo-file-system';
import { CloudStorageError, CloudStorageErrorCode, type CloudStorage } from 'react-native-cloud-storage';

import { findCloudAccess, type AndroidAccess, type AppleAccess } from './cloudAccess';

export function requireCloudAccess<Module extends AppleAccess | AndroidAccess>(): Module {
  const module = findCloudAccess<Module>();
  if (!module) throw new CloudError('unavailable');
  return module;
}

/** The library takes plain paths. */
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

function nullIfNotFound(error: unknown): null {
  if (error instanceof CloudStorageError && error.code === CloudStorageErrorCode.FILE_NOT_FOUND) return null;
  throw error;
}

/** The calls that are the same for both clouds. `stateAfterWrite` is a file's state once the library has taken it. */
export function libraryFiles(
  storage: CloudStorage,
  stateAfterWrite: CloudFile['state'],
  toCloudError: (error: unknown) => CloudError | Promise<CloudError>,
): Omit<CloudFolder, 'list'> {
  const fail = async (error: unknown): Promise<never> => Promise.reject(await toCloudError(error));

  return {
    read: (name) => storage.readFile(name).catch(nullIfNotFound).catch(fail),
    write: (name, text) => storage.writeFile(name, text).then(() => stateAfterWrite, fail),
    upload: (name, uri) =>
      storage
        .uploadFile(name, pathOf(uri), { mimeType: 'application/octet-stream' })
        .then(() => stateAfterWrite, fail),
    remove: async (name) => void (await storage.unlink(name).catch(nullIfNotFound).catch(fail)),

    async download(name, bytes) {
      const copy = new File(Paths.cache, name);
      // The library refuses to replace what an earlier try left.
      if (copy.exists) copy.delete();
      await storage.downloadFile(name, pathOf(copy.uri)).catch(nullIfNotFound).catch(fail);
      if (!copy.exists) return null;
      if (copy.size === bytes) return copy.uri;
      copy.delete();
      return null;
    },
  };
}
