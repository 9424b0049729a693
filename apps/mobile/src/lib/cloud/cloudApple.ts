import { CloudError, type CloudFile, type CloudFolder } from '@journal/sync';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { cloudAccess, libraryFiles } from './cloudFiles';
import type { CloudConnection } from './cloudPort';

interface ICloudItem {
  name: string;
  bytes: number;
  downloaded: boolean;
  uploaded: boolean;
  overQuota: boolean;
}

interface AppleAccess {
  /** Null where nobody is signed in, or iCloud Drive is off for the app. */
  account(): Promise<string | null>;
  /** Also starts to download whatever is not on the device yet. */
  survey(): Promise<ICloudItem[]>;
}

function explain(error: unknown): CloudError {
  const noContainer =
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND;
  return new CloudError(noContainer ? 'signed-out' : 'unreachable');
}

function entryOf({ name, bytes, uploaded, overQuota }: ICloudItem): CloudFile {
  return { name, bytes, state: uploaded ? 'stored' : overQuota ? 'refused' : 'queued' };
}

/** The library sees only what is on the device, and nothing of uploads, so the listing is a metadata query. */
function iCloudFolder(access: AppleAccess): CloudFolder {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
  const files = libraryFiles(storage, 'queued', explain);
  // Touching one of these would fail, or block until it has arrived.
  let distant = new Set<string>();

  return {
    ...files,
    async list() {
      const items = await access.survey().catch((error: unknown) => Promise.reject(explain(error)));
      distant = new Set(items.filter(({ downloaded }) => !downloaded).map(({ name }) => name));
      return items.map(entryOf);
    },
    read: async (name) => (distant.has(name) ? null : files.read(name)),
    download: async (name, bytes) => (distant.has(name) ? null : files.download(name, bytes)),
    async remove(name) {
      // The library reports a file that has gone as a failure to delete.
      const present = await storage.exists(name).catch((error: unknown) => Promise.reject(explain(error)));
      if (present) await files.remove(name);
    },
  };
}

export async function connectToICloud(): Promise<CloudConnection> {
  const access = cloudAccess<AppleAccess>();
  const account = await access.account();
  if (!account) throw new CloudError('signed-out');
  return { account, folder: iCloudFolder(access) };
}
