import type { Draft } from '@journal/core';

import { decode, encode } from './envelope';
import { draftKey, isDraftKey } from './keys';
import type { KeyValueStore } from './ports';
import { createQueue } from './queue';
import { isDraft } from './schemas';

export interface DraftShelf {
  /** Skips a draft that cannot be read, and leaves its bytes. */
  load(): Promise<Draft[]>;
  /** `null` erases. Keystrokes that arrive during a write share the next one. */
  put(name: string, draft: Draft | null): Promise<void>;
}

export function openDraftShelf(keyValue: KeyValueStore): DraftShelf {
  const enqueue = createQueue();
  const waiting = new Map<string, { draft: Draft | null; written: Promise<void> }>();

  function write(name: string): Promise<void> {
    const draft = waiting.get(name)?.draft;
    waiting.delete(name);
    const key = draftKey(name);
    return draft ? keyValue.setItem(key, encode({ write: 1, value: draft })) : keyValue.removeItem(key);
  }

  return {
    load: () =>
      enqueue(async () => {
        const keys = (await keyValue.getAllKeys()).filter(isDraftKey);
        const rows = keys.length > 0 ? await keyValue.multiGet(keys) : [];
        return rows.flatMap(([, text]) => {
          const decoded = decode(text ?? '', isDraft);
          return decoded.state === 'ok' ? [decoded.value] : [];
        });
      }),

    put(name, draft) {
      const written = waiting.get(name)?.written ?? enqueue(() => write(name));
      waiting.set(name, { draft, written });
      return written;
    },
  };
}
