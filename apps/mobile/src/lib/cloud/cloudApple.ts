import { CloudError, type CloudFile, type CloudFolder } from '@journal/sync';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import type { AppleAccess, ICloudItem } from './cloudAccess';
import { libraryFiles, requireCloudAccess } from './cloudFiles';
import type { CloudConnection } from './cloudPort';

function toCloudError(error: unknown): CloudError {
  const noContainer =
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND;
  return new CloudError(noContainer ? 'signed-out' : 'unreachable');
}

function toCloudFile({ name, bytes, uploaded, overQuota }: ICloudItem): CloudFile {
  return { name, bytes, state: uploaded ? 'stored' : overQuota ? 'refused' : 'queued' };
}

/** The library sees only what is on the device, and nothing of uploads, so the listing is a metadata query. */
function iCloudFolder(access: AppleAccess): CloudFolder {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
  const files = libraryFiles(storage, 'queued', toCloudError);
  // Reading one of these would fail, or block until it has downloaded.
  let notDownloaded = new Set<string>();

  return {
    ...files,
    async list() {
      const items = await access.listItems().catch((error: unknown) => Promise.reject(toCloudError(error)));
      notDownloaded = new Set(items.filter(({ downloaded }) => !downloaded).map(({ name }) => name));
      return items.map(toCloudFile);
    },
    read: async (name) => (notDownloaded.has(name) ? null : files.read(name)),
    download: async (name, bytes) => (notDownloaded.has(name) ? null : files.download(name, bytes)),
    async remove(name) {
      // The library reports a file that has gone as a failure to delete.
      const present = await storage
        .exists(name)
        .catch((error: unknown) => Promise.reject(toCloudError(error)));
      if (present) await files.remove(name);
    },
  };
}

export async function connectToICloud(): Promise<CloudConnection> {
  const access = requireCloudAccess<AppleAccess>();
  const account = await access.account();
  if (!account) throw new CloudError('signed-out');
  return {
    account,
    folder: iCloudFolder(access),
    isCurrent: async () => (await access.account()) === account,
  };
}
