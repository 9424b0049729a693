import type { Draft } from '@journal/core';

import { decode, encodeWithinLimit } from './codec';
import { DRAFT_FORMAT } from './formats';
import { draftKey, isDraftKey } from './keys';
import type { KeyValueStore } from './ports';
import { createQueue } from './queue';

interface DraftStorage {
  /** Skips a draft that cannot be read, and leaves its bytes. */
  load(): Promise<Draft[]>;
  /** What a restart would find. Rejects for a draft that cannot be read. */
  read(name: string): Promise<Draft | null>;
  /** `null` erases. Keystrokes that arrive during a write share the next one. */
  put(name: string, draft: Draft | null): Promise<void>;
}

export function openDraftStorage(keyValue: KeyValueStore): DraftStorage {
  const enqueue = createQueue();
  const waiting = new Map<string, { draft: Draft | null; written: Promise<void> }>();

  function write(name: string): Promise<void> {
    const draft = waiting.get(name)?.draft;
    waiting.delete(name);
    const key = draftKey(name);
    return draft
      ? keyValue.setItem(key, encodeWithinLimit(DRAFT_FORMAT, { write: 1, value: draft }))
      : keyValue.removeItem(key);
  }

  async function readKey(key: string): Promise<Draft | null> {
    const text = await keyValue.getItem(key);
    if (text === null) return null;
    const decoded = decode(DRAFT_FORMAT, text);
    if (decoded.state !== 'ok') throw new Error(`The draft is ${decoded.state}`);
    return decoded.value;
  }

  return {
    load: () =>
      enqueue(async () => {
        const keys = (await keyValue.getAllKeys()).filter(isDraftKey);
        const drafts = await Promise.all(keys.map((key) => readKey(key).catch(() => null)));
        return drafts.flatMap((draft) => draft ?? []);
      }),

    read: (name) => enqueue(() => readKey(draftKey(name))),

    put(name, draft) {
      const written = waiting.get(name)?.written ?? enqueue(() => write(name));
      waiting.set(name, { draft, written });
      return written;
    },
  };
}
