import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { CloudError, type CloudFolder } from './ports';

const CALL_TIMEOUT_MS = 60_000;
const MEDIA_TIMEOUT_MS = 300_000;

export class SyncStoppedError extends Error {}

/** Calls to iCloud can hang. One that finishes after its timeout does no harm, since a name has one content. */
export function callCloud<T>(call: () => Promise<T>, timeoutMs = CALL_TIMEOUT_MS): Promise<T> {
  return withTimeout(call, timeoutMs).catch((error: unknown) => {
    throw error instanceof CloudError ? error : new CloudError('unreachable');
  });
}

export interface FolderGuards {
  /** No call starts once it is aborted. */
  signal?: AbortSignal;
  /** Whether the phone is still in the account that the folder was opened for. */
  isSameAccount?(this: void): Promise<boolean>;
}

/** The same folder, but every call times out, and rejects only with a `CloudError` or because sync was stopped. */
export function guardedFolder(cloud: CloudFolder, { signal, isSameAccount }: FolderGuards): CloudFolder {
  async function checkAccount(): Promise<void> {
    if (isSameAccount && !(await callCloud(isSameAccount))) throw new CloudError('other-account');
  }

  // iCloud's folder follows the signed-in account, so nothing is sent, or accepted, without checking it.
  async function guard<T>(call: () => Promise<T>, timeoutMs?: number): Promise<T> {
    await checkAccount();
    if (signal?.aborted) throw new SyncStoppedError('Sync was stopped');
    const result = await callCloud(call, timeoutMs);
    await checkAccount();
    return result;
  }

  return {
    list: () => guard(() => cloud.list()),
    read: (name) => guard(() => cloud.read(name)),
    write: (name, text) => guard(() => cloud.write(name, text)),
    remove: (name) => guard(() => cloud.remove(name)),
    download: (name, bytes) => guard(() => cloud.download(name, bytes), MEDIA_TIMEOUT_MS),
    upload: (name, uri) => guard(() => cloud.upload(name, uri), MEDIA_TIMEOUT_MS),
  };
}
