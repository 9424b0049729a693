import type { Draft } from '@journal/core';

import { encodeWithinLimit } from './codec';
import { nameOfKey, ownerOf, readDraftRow, readDraftRows, spareOfKey, type DraftRow } from './draftRows';
import { DRAFT_FORMAT } from './formats';
import { DRAFT_FOLDER, draftKey } from './keys';
import type { Disk } from './ports';
import { createQueue } from './queue';
import { setAside, UnreadableError, type FaultCause } from './storedText';

export interface LoadedDrafts {
  drafts: Draft[];
  /** One for each draft that could not be read. Its bytes are kept. */
  faults: FaultCause[];
  /** The drafts that came from their spares. */
  restored: Draft[];
}

interface DraftStorage {
  /** Writes nothing. */
  load(): Promise<LoadedDrafts>;
  /** What a restart would find. Rejects where that cannot be told. */
  read(name: string): Promise<Draft | null>;
  /**
   * `null` erases. Keystrokes that arrive during a write share the next one. Gives false where the draft is stored
   * and its spare is not.
   */
  put(name: string, draft: Draft | null): Promise<boolean>;
  /** Moves damaged bytes into their decision's folder, and removes what is left of a deleted decision's drafts. */
  tidy(deletedIds: ReadonlySet<string>): Promise<void>;
}

export function openDraftStorage(disk: Disk): DraftStorage {
  const { keyValue, files } = disk;
  const enqueue = createQueue();
  const waiting = new Map<string, { draft: Draft | null; written: Promise<boolean> }>();
  /** The key that each form writes to, where that is not its usual one. */
  const keys = new Map<string, string>();
  /** Rows whose bytes must not be written over. `shown` where the form has the same draft from the row's spare. */
  let kept: (DraftRow & { shown: boolean })[] = [];

  const keyOf = (name: string): string => keys.get(name) ?? draftKey(name);

  async function load(): Promise<LoadedDrafts> {
    const rows = await readDraftRows(disk);
    const shown = new Map(rows.filter(({ draft }) => draft).map((row) => [nameOfKey(row.key), row]));
    kept = [];
    keys.clear();
    for (const row of rows) {
      const name = nameOfKey(row.key);
      const isShown = shown.get(name) === row;
      const writable = isShown && row.row.state !== 'damaged';
      if (!writable) kept.push({ ...row, shown: isShown });
      keys.set(name, writable ? row.key : `${row.key}~`);
    }
    const draftsOf = (some: DraftRow[]): Draft[] => some.flatMap(({ draft }) => draft ?? []);
    return {
      drafts: draftsOf([...shown.values()]),
      faults: rows.flatMap(({ fault }) => fault ?? []),
      restored: draftsOf([...shown.values()].filter(({ row }) => row.state !== 'ok')),
    };
  }

  /** The spare goes first, so that it cannot bring the draft back. */
  async function remove(key: string): Promise<void> {
    const spare = spareOfKey(key);
    if (spare) await files.remove(DRAFT_FOLDER, spare);
    await keyValue.removeItem(key);
    kept = kept.filter((row) => row.key !== key);
  }

  async function write(name: string): Promise<boolean> {
    const draft = waiting.get(name)?.draft;
    waiting.delete(name);
    const key = keyOf(name);
    if (!draft) {
      for (const row of kept) if (row.shown && nameOfKey(row.key) === name) await remove(row.key);
      await remove(key);
      return true;
    }
    const text = encodeWithinLimit(DRAFT_FORMAT, { write: 1, value: draft });
    await keyValue.setItem(key, text);
    const spare = spareOfKey(key);
    if (!spare) return true;
    return files.writeText(DRAFT_FOLDER, spare, text).then(
      () => true,
      () => false,
    );
  }

  async function read(name: string): Promise<Draft | null> {
    const [unread] = kept.filter(({ key }) => nameOfKey(key) === name);
    const { draft, fault } = unread ?? (await readDraftRow(disk, keyOf(name)));
    if (unread || fault) throw new UnreadableError(fault ?? 'damaged');
    return draft;
  }

  async function putAway(held: (typeof kept)[number], deletedIds: ReadonlySet<string>): Promise<void> {
    const owner = ownerOf(held);
    if (owner && deletedIds.has(owner)) return remove(held.key);
    if (held.fault === 'newer' || held.fault === 'unreadable') return;
    // Its spare is the only good copy until the form has been written again.
    if (held.shown && !(await readDraftRow(disk, keyOf(nameOfKey(held.key)))).draft) return;
    for (const { text } of [held.row, held.spare])
      if (text) await setAside(files, owner ?? DRAFT_FOLDER, text);
    await remove(held.key);
  }

  return {
    load: () => enqueue(load),
    read: (name) => enqueue(() => read(name)),
    put(name, draft) {
      const written = waiting.get(name)?.written ?? enqueue(() => write(name));
      waiting.set(name, { draft, written });
      return written;
    },
    tidy: (deletedIds) =>
      enqueue(async () => {
        for (const held of kept) await putAway(held, deletedIds).catch(() => undefined);
      }),
  };
}
