import { CloudError, type CloudFolder } from './ports';

const CALL_LIMIT_MS = 60_000;
const MEDIA_LIMIT_MS = 300_000;

/** Calls to iCloud can hang. One that lands after its time does no harm, since a name has one content. */
export function withinTime<T>(call: Promise<T>, limitMs = CALL_LIMIT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudError('unreachable')), limitMs);
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** The same folder, but no call waits for ever, and none starts once `signal` has ended the sync. */
export function guardedFolder(cloud: CloudFolder, signal?: AbortSignal): CloudFolder {
  async function guard<T>(call: () => Promise<T>, limitMs?: number): Promise<T> {
    if (signal?.aborted) throw new Error('Sync was stopped');
    return withinTime(call(), limitMs);
  }
  return {
    list: () => guard(() => cloud.list()),
    read: (name) => guard(() => cloud.read(name)),
    write: (name, text) => guard(() => cloud.write(name, text)),
    remove: (name) => guard(() => cloud.remove(name)),
    download: (name, bytes) => guard(() => cloud.download(name, bytes), MEDIA_LIMIT_MS),
    upload: (name, uri) => guard(() => cloud.upload(name, uri), MEDIA_LIMIT_MS),
  };
}
