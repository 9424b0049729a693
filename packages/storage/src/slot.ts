import {
  DEFAULT_SETTINGS,
  EMPTY_LIBRARY,
  NO_ENTITLEMENT,
  type Entitlement,
  type Library,
  type Settings,
} from '@journal/core';

import { decode, encode, type Versioned } from './codec';
import type { Format } from './format';
import { SLOT_FOLDER, slotKey } from './keys';
import type { Disk } from './ports';
import { createQueue } from './queue';
import { isEntitlement, isLibrary, isSettings, isText } from './schemas';

export interface SlotSpec<T> extends Format<T> {
  name: string;
  initial: T;
  /** Also kept as a file, so that it outlives a wiped key-value store. */
  spare?: boolean;
}

/** One small stored value. Both calls reject where storage fails or a newer release wrote it. */
interface Slot<T> {
  read(): Promise<T>;
  /** Changes what is stored, not what was last read, so an early change cannot wipe the rest. */
  update(change: (current: T) => T): Promise<T>;
}

export function openSlot<T>({ keyValue, files }: Disk, spec: SlotSpec<T>): Slot<T> {
  const { name, initial, spare } = spec;
  const enqueue = createQueue();
  const key = slotKey(name);
  const spareFile = `${name}.json`;

  function parse(text: string | null): Versioned<T> | null {
    const decoded = decode(spec, text ?? '');
    if (decoded.state === 'newer') throw new Error(`${name} was written by a newer release`);
    return decoded.state === 'ok' ? decoded : null;
  }

  async function current(): Promise<Versioned<T>> {
    const text = await keyValue.getItem(key);
    const stored = parse(text);
    if (stored) return stored;
    if (text !== null) await keyValue.setItem(`${key}/damaged`, text);
    return parse(spare ? await files.readText(SLOT_FOLDER, spareFile) : null) ?? { write: 0, value: initial };
  }

  return {
    read: () => enqueue(async () => (await current()).value),
    update: (change) =>
      enqueue(async () => {
        const before = await current();
        const value = change(before.value);
        if (value === before.value) return value;
        const text = encode(spec, { write: before.write + 1, value });
        await keyValue.setItem(key, text);
        if (spare) await files.writeText(SLOT_FOLDER, spareFile, text).catch(() => undefined);
        return value;
      }),
  };
}

export const SETTINGS_SLOT: SlotSpec<Settings> = {
  name: 'settings',
  isValid: isSettings,
  initial: DEFAULT_SETTINGS,
  spare: true,
};
export const LIBRARY_SLOT: SlotSpec<Library> = {
  name: 'library',
  isValid: isLibrary,
  initial: EMPTY_LIBRARY,
  spare: true,
};
export const ENTITLEMENT_SLOT: SlotSpec<Entitlement> = {
  name: 'entitlement',
  isValid: isEntitlement,
  initial: NO_ENTITLEMENT,
};
/** What the test store has sold. */
export const TEST_PURCHASE_SLOT: SlotSpec<Entitlement> = { ...ENTITLEMENT_SLOT, name: 'test-purchase' };
/** The device that this data was last used on. A backup copies it, but not its twin in the keychain. */
export const DEVICE_SLOT: SlotSpec<string> = { name: 'device', isValid: isText, initial: '' };
