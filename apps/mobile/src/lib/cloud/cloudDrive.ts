import { CloudError } from '@journal/sync';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import type { AndroidAccess } from './cloudAccess';
import { libraryFiles, requireCloudAccess } from './cloudFiles';
import type { CloudConnection } from './cloudPort';
import { fetchAbout, listUniqueFiles } from './driveApi';

// The library's default of three seconds is too short for a mobile network.
const REQUEST_TIMEOUT_MS = 45_000;
// More than any one file that the app sends.
const MIN_FREE_BYTES = 20_000_000;

/** The HTTP status can be on the error, in its code, in its details or in its message. */
function statusOf(error: unknown): number | undefined {
  if (!(error instanceof CloudStorageError)) return (error as { status?: number } | undefined)?.status;
  if (error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED) return 401;
  return error.details ? statusOf(error.details) : Number(/HTTP (\d+)/.exec(error.message)?.[1]);
}

/** Drive answers 403 both when it is full and when it is busy, and a failed upload does not say which. */
async function isFull(token: string): Promise<boolean> {
  const { limit, usage } = (await fetchAbout(token)).storageQuota;
  return Number(limit ?? Infinity) - Number(usage) < MIN_FREE_BYTES;
}

export async function askForDriveAccess(): Promise<void> {
  await requireCloudAccess<AndroidAccess>().driveToken(true);
}

export async function connectToDrive(): Promise<CloudConnection> {
  const access = requireCloudAccess<AndroidAccess>();
  if (!(await access.hasPlayServices())) throw new CloudError('unavailable');
  const token = await access.driveToken(false).catch(() => Promise.reject(new CloudError('unreachable')));
  if (!token) throw new CloudError('signed-out');

  const toCloudError = async (error: unknown): Promise<CloudError> => {
    const status = statusOf(error);
    // Expired or revoked: the next try gets a new token, or learns that consent has gone.
    if (status === 401) await access.forgetToken(token).catch(() => undefined);
    const full = status === 403 && (await isFull(token).catch(() => false));
    return new CloudError(full ? 'full' : 'unreachable');
  };
  const fail = async (error: unknown): Promise<never> => Promise.reject(await toCloudError(error));

  const { user } = await fetchAbout(token).catch(fail);
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    accessToken: token,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return {
    account: user.permissionId,
    folder: {
      ...libraryFiles(storage, 'stored', toCloudError),
      list: () => listUniqueFiles(token).catch(fail),
    },
    // The token belongs to one account.
    isCurrent: () => Promise.resolve(true),
  };
}
