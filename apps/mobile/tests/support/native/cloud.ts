import { cloudAccess, cloudKit, fetchDrive, phone, resetNatives, transfers } from '../cloudNatives';
import type { Host, StandIns } from './device';
import type { MemoryFiles } from './memoryFiles';
import { SharedObject } from './sharedObject';

interface RequestOptions {
  method: string;
  headers: [string, string][];
}

resetNatives();
/** The one cloud account of this process: every phone in a test shares it. */
export const cloudAccount = phone as { files: Map<string, string | Uint8Array>; disk: MemoryFiles };
export const resetCloud: () => void = resetNatives;

/** Every method of these modules answers with a promise. */
const answeringLater = (module: Record<string, (...args: never[]) => unknown>): object =>
  Object.fromEntries(
    Object.entries(module).map(([name, method]) => [name, async (...args: never[]) => method(...args)]),
  );

/** iCloud and Drive, and the `fetch` that reaches Drive. Any other address fails as if offline. */
export function cloud({ device: { files, platform } }: Host): StandIns {
  cloudAccount.disk = files;

  class NativeResponse extends SharedObject {
    status = 0;
    body = '';
    readonly statusText = '';
    readonly bodyUsed = false;
    readonly _rawHeaders = [];
    async text(): Promise<string> {
      return this.body;
    }
  }

  class NativeRequest extends SharedObject {
    constructor(private readonly response: NativeResponse) {
      super();
    }
    async start(url: string, { method, headers }: RequestOptions, body?: Uint8Array): Promise<void> {
      if (new URL(url).hostname !== 'www.googleapis.com')
        throw new Error(`Unable to resolve the host of ${url}`);
      const request = { method, headers: Object.fromEntries(headers), body: new TextDecoder().decode(body) };
      const answer = await fetchDrive(url, request);
      const content: unknown = await answer.text();
      const text = typeof content === 'string' ? content : JSON.stringify(content ?? '');
      Object.assign(this.response, { status: answer.status, body: text });
    }
    // A request is answered at once, so there is never one to cancel.
    async cancel(): Promise<void> {}
  }

  return {
    CloudAccess: cloudAccess,
    ...(platform === 'ios' && { CloudStorageCloudKit: answeringLater(cloudKit) }),
    CloudStorageLocalFileSystem: answeringLater(transfers),
    ExpoFetchModule: { NativeRequest, NativeResponse },
  };
}
