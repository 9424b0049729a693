import type { Host, StandIns } from './device';

type Reply = (error: unknown, result?: unknown) => void;

/** Android stores a longer value, and then cannot fit it into the cursor that reads it. */
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** @react-native-async-storage/async-storage. */
export function asyncStorage(host: Host): StandIns {
  const { storage, platform, files } = host.device;
  const failure = (message: string): unknown => (platform === 'ios' ? [{ message }] : { message });
  const sizeOf = (text: string | null): number => Buffer.byteLength(text ?? '');

  return {
    RNCAsyncStorage: {
      getAllKeys(reply: Reply) {
        const keys = [...storage.keys()];
        for (const key of keys) host.bytesRead += sizeOf(key);
        reply(null, keys);
      },
      multiGet(keys: string[], reply: Reply) {
        const entries = keys.map((key) => [key, storage.get(key) ?? null] as const);
        for (const [, value] of entries) {
          if (platform === 'android' && sizeOf(value) > ANDROID_ROW_BYTES) {
            return reply(failure('Row too big to fit into CursorWindow'));
          }
          host.bytesRead += sizeOf(value);
        }
        reply(null, entries);
      },
      multiSet(entries: [string, string][], reply: Reply) {
        if (entries.some(([key, value]) => !key || typeof value !== 'string'))
          return reply(failure('Invalid value'));
        if (entries.some(([, value]) => sizeOf(value) > files.freeBytes))
          return reply(failure('The disk is full'));
        for (const [key, value] of entries) storage.set(key, value);
        reply(null);
      },
      multiRemove(keys: string[], reply: Reply) {
        for (const key of keys) storage.delete(key);
        reply(null);
      },
    },
  };
}
