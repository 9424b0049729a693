import {
  DEFAULT_SETTINGS,
  EMPTY_LIBRARY,
  NO_ENTITLEMENT,
  type Entitlement,
  type Library,
  type Settings,
} from '@journal/core';
import { memoize } from 'es-toolkit/function/memoize';

import { encode, type Versioned } from './codec';
import type { Format } from './format';
import { SLOT_FOLDER, slotKey } from './keys';
import type { Disk } from './ports';
import { createQueue } from './queue';
import { isEntitlement, isLibrary, isSettings, isText } from './schemas';
import { faultAmong, readCopy, UnreadableError, type Copy, type FaultCause } from './storedText';

export interface SlotSpec<T> extends Format<T> {
  name: string;
  initial: T;
  /** Also kept as a file, so that it outlives a wiped key-value store. */
  spare?: boolean;
}

/** One small stored value. */
export interface Slot<T> {
  /** Never writes or rejects. A row that cannot be used gives way to its spare, and then to the initial value. */
  read(): Promise<T>;
  /**
   * Changes what is stored, not what was last read, so an early change cannot wipe the rest. Rejects where storage
   * fails, and where it would replace a value that is newer, or unread with no spare.
   */
  update(change: (current: T) => T): Promise<T>;
  /** Writes whichever of the row and the spare has been lost. */
  mend(): Promise<void>;
}

export interface SlotFault {
  name: string;
  cause: FaultCause;
}

interface Held<T> extends Versioned<T> {
  row: Copy<T>;
  /** Why the value is not the one that was last stored. */
  fault: FaultCause | null;
}

/** What the slots of one disk share, however often each is opened. */
const shared = memoize((_: Disk) => ({
  queueOf: memoize((_name: string) => createQueue()),
  faults: new Map<string, FaultCause>(),
}));

/** The slots whose last read lost something that cannot be worked out again. */
export function slotFaults(disk: Disk): SlotFault[] {
  return [...shared(disk).faults].map(([name, cause]) => ({ name, cause }));
}

export function openSlot<T>(disk: Disk, spec: SlotSpec<T>): Slot<T> {
  const { keyValue, files } = disk;
  const { queueOf, faults } = shared(disk);
  const enqueue = queueOf(spec.name);
  const key = slotKey(spec.name);
  const spareFile = `${spec.name}.json`;

  const readSpare = (): Promise<Copy<T>> =>
    readCopy(spec, async () => (spec.spare ? files.readText(SLOT_FOLDER, spareFile) : null));

  async function current(): Promise<Held<T>> {
    const row = await readCopy(spec, () => keyValue.getItem(key));
    const copy = row.state === 'ok' ? row : await readSpare();
    const lost = spec.spare && copy.state !== 'ok' ? faultAmong([row, copy]) : null;
    const fault = row.state === 'newer' ? 'newer' : lost;
    if (fault) faults.set(spec.name, fault);
    else faults.delete(spec.name);
    const { write, value } = copy.state === 'ok' ? copy : { write: 0, value: spec.initial };
    return { row, fault, write, value };
  }

  async function store({ row, fault, write }: Held<T>, value: T): Promise<void> {
    if (fault && fault !== 'damaged') throw new UnreadableError(fault);
    if (row.state === 'damaged') await keyValue.setItem(`${key}/damaged`, row.text);
    const text = encode(spec, { write: write + 1, value });
    await keyValue.setItem(key, text);
    faults.delete(spec.name);
    if (spec.spare) await files.writeText(SLOT_FOLDER, spareFile, text).catch(() => undefined);
  }

  async function mend(): Promise<void> {
    const held = await current();
    const { row } = held;
    if (row.state === 'damaged' || (row.state === 'absent' && held.write > 0)) return store(held, held.value);
    if (row.state !== 'ok' || !spec.spare) return;
    const spare = await readSpare();
    const behind =
      spare.state === 'ok' ? spare.write < row.write : ['absent', 'damaged'].includes(spare.state);
    if (behind) await files.writeText(SLOT_FOLDER, spareFile, row.text);
  }

  return {
    read: () => enqueue(async () => (await current()).value),
    update: (change) =>
      enqueue(async () => {
        const held = await current();
        const value = change(held.value);
        if (value !== held.value) await store(held, value);
        return value;
      }),
    mend: () => enqueue(mend),
  };
}

/** A backup copies one device's slot to another. There, the parts that held only for the first start afresh. */
export function onDevice<T extends { deviceId: string }>(deviceId: string, held: T, afresh: Partial<T>): T {
  return held.deviceId === deviceId ? held : { ...held, ...afresh, deviceId };
}

export const SETTINGS_SLOT: SlotSpec<Settings> = {
  name: 'settings',
  isValid: isSettings,
  // A setting that is missing takes its default, and costs no other.
  fromStored: (stored: object | null) => stored && { ...DEFAULT_SETTINGS, ...stored },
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
