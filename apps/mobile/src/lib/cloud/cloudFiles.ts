import { CloudError, type CloudFile, type CloudFolder } from '@journal/sync';
import { requireOptionalNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { CloudStorageError, CloudStorageErrorCode, type CloudStorage } from 'react-native-cloud-storage';

/** Our own module, in modules/cloud-access. Expo Go does not have it. */
export function cloudAccess<Module>(): Module {
  const module = requireOptionalNativeModule<Module>('CloudAccess');
  if (!module) throw new CloudError('unavailable');
  return module;
}

/** The library takes plain paths. */
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

function unlessGone(error: unknown): null {
  if (error instanceof CloudStorageError && error.code === CloudStorageErrorCode.FILE_NOT_FOUND) return null;
  throw error;
}

/** What both clouds do alike. `written` is where a file stands once the library has taken it. */
export function libraryFiles(
  storage: CloudStorage,
  written: CloudFile['state'],
  explain: (error: unknown) => CloudError | Promise<CloudError>,
): Omit<CloudFolder, 'list'> {
  const fail = async (error: unknown): Promise<never> => Promise.reject(await explain(error));

  return {
    read: (name) => storage.readFile(name).catch(unlessGone).catch(fail),
    write: (name, text) => storage.writeFile(name, text).then(() => written, fail),
    upload: (name, uri) =>
      storage
        .uploadFile(name, pathOf(uri), { mimeType: 'application/octet-stream' })
        .then(() => written, fail),
    remove: async (name) => void (await storage.unlink(name).catch(unlessGone).catch(fail)),

    async download(name, bytes) {
      const copy = new File(Paths.cache, name);
      // The library refuses to replace what an earlier try left.
      if (copy.exists) copy.delete();
      await storage.downloadFile(name, pathOf(copy.uri)).catch(unlessGone).catch(fail);
      if (!copy.exists) return null;
      if (copy.size === bytes) return copy.uri;
      copy.delete();
      return null;
    },
  };
}
