import { CloudError, type CloudFile } from '@journal/sync';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { cloudAccess, libraryFiles } from './cloudFiles';
import type { CloudConnection } from './cloudPort';

interface AndroidAccess {
  hasPlayServices(): Promise<boolean>;
  /** Null without consent. With `ask`, the system's sheet asks for it. */
  driveToken(ask: boolean): Promise<string | null>;
  forgetToken(token: string): Promise<void>;
}

interface About {
  user: { permissionId: string };
  /** An account without a limit has none. */
  storageQuota: { limit?: string; usage: string };
}

interface FilePage {
  files: { name: string; size?: string }[];
  nextPageToken?: string;
}

const API = 'https://www.googleapis.com/drive/v3';
const ABOUT = '/about?fields=user(permissionId),storageQuota(limit,usage)';
const FILES = '/files?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(name,size)';
// The library's default of three seconds is too short for a mobile network.
const REQUEST_LIMIT_MS = 45_000;
// More than any one file that the app sends.
const LEAST_ROOM_BYTES = 20_000_000;

async function get<Answer>(token: string, path: string): Promise<Answer> {
  const response = await fetch(API + path, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) throw Object.assign(new Error('Drive refused'), { status: response.status });
  return (await response.json()) as Answer;
}

/** The library passes an HTTP status on in four ways. */
function statusOf(error: unknown): number | undefined {
  if (!(error instanceof CloudStorageError)) return (error as { status?: number } | undefined)?.status;
  if (error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED) return 401;
  return error.details ? statusOf(error.details) : Number(/HTTP (\d+)/.exec(error.message)?.[1]);
}

/** Drive answers 403 both when it is full and when it is busy, and a failed upload does not say which. */
async function isFull(token: string): Promise<boolean> {
  const { limit, usage } = (await get<About>(token, ABOUT)).storageQuota;
  return Number(limit ?? Infinity) - Number(usage) < LEAST_ROOM_BYTES;
}

/** The library's own listing has no sizes, which alone tell a whole upload from one that was cut short. */
async function listFiles(token: string): Promise<CloudFile[]> {
  const files = new Map<string, CloudFile>();
  let next = '';
  do {
    const page = await get<FilePage>(token, FILES + next);
    for (const { name, size } of page.files)
      files.set(name, { name, bytes: Number(size ?? 0), state: 'stored' });
    next = page.nextPageToken ? `&pageToken=${encodeURIComponent(page.nextPageToken)}` : '';
  } while (next);
  return [...files.values()];
}

export async function askForDriveAccess(): Promise<void> {
  await cloudAccess<AndroidAccess>().driveToken(true);
}

export async function connectToDrive(): Promise<CloudConnection> {
  const access = cloudAccess<AndroidAccess>();
  if (!(await access.hasPlayServices())) throw new CloudError('unavailable');
  const token = await access.driveToken(false).catch(() => Promise.reject(new CloudError('unreachable')));
  if (!token) throw new CloudError('signed-out');

  const explain = async (error: unknown): Promise<CloudError> => {
    const status = statusOf(error);
    // Expired or revoked: the next try gets a new token, or learns that consent has gone.
    if (status === 401) await access.forgetToken(token).catch(() => undefined);
    const full = status === 403 && (await isFull(token).catch(() => false));
    return new CloudError(full ? 'full' : 'unreachable');
  };
  const fail = async (error: unknown): Promise<never> => Promise.reject(await explain(error));

  const { user } = await get<About>(token, ABOUT).catch(fail);
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    accessToken: token,
    timeout: REQUEST_LIMIT_MS,
  });
  return {
    account: user.permissionId,
    folder: { ...libraryFiles(storage, 'stored', explain), list: () => listFiles(token).catch(fail) },
  };
}
