import type { JournalRecord } from '@journal/core';

import { recordRow } from './storedRows';
import type { Disk, KeyValueStore, PrivateFiles } from '../ports';

interface DiskCall {
  kind: 'read' | 'write';
  /** A key, or `folder/name`. */
  target: string;
  bytes?: number;
}

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** A disk in memory that a test can slow down, fill up, damage or cut off. */
export class MemoryDisk implements Disk {
  readonly values = new Map<string, string>();
  readonly folders = new Map<string, Map<string, Uint8Array>>();
  /** Files outside the app's folder, by address: what a picker or recorder hands over. */
  readonly temporary = new Map<string, Uint8Array>();
  /** The most bytes that rows and files may hold together. A write needs room for all of itself. */
  capacity = Infinity;
  /** Runs before every call. Throw to fail it, or return a promise to delay it. */
  before: (call: DiskCall) => void | Promise<void> = () => undefined;

  readonly keyValue: KeyValueStore = {
    getAllKeys: () => this.read('', () => [...this.values.keys()]),
    getItem: (key) => this.read(key, () => this.values.get(key) ?? null),
    multiGet: (keys) =>
      Promise.all(keys.map(async (key) => [key, await this.keyValue.getItem(key)] as const)),
    setItem: (key, value) => this.write(key, () => this.values.set(key, value), encoder.encode(value).length),
    multiSet: async (entries) => {
      for (const [key, value] of entries) await this.keyValue.setItem(key, value);
    },
    removeItem: (key) => this.write(key, () => this.values.delete(key)),
  };

  readonly files: PrivateFiles = {
    folders: () => this.read('/', () => [...this.folders.keys()]),
    names: (folder) => this.read(`${folder}/`, () => [...(this.folders.get(folder)?.keys() ?? [])]),
    readBytes: (folder, name) =>
      this.read(`${folder}/${name}`, () => this.folders.get(folder)?.get(name) ?? null),
    size: async (folder, name) => (await this.files.readBytes(folder, name))?.length ?? null,
    readText: async (folder, name) => {
      const bytes = await this.files.readBytes(folder, name);
      return bytes && decoder.decode(bytes);
    },
    uri: async (folder, name) => (await this.files.readBytes(folder, name)) && `memory://${folder}/${name}`,
    writeText: (folder, name, text) => this.put(folder, name, encoder.encode(text)),
    adopt: async (folder, name, temporaryUri) => {
      const bytes = this.temporary.get(temporaryUri);
      if (!bytes) throw new Error(`No file at ${temporaryUri}`);
      await this.put(folder, name, bytes);
      this.temporary.delete(temporaryUri);
    },
    remove: (folder, name) => this.write(`${folder}/${name}`, () => this.folders.get(folder)?.delete(name)),
  };

  seed(records: readonly JournalRecord[]): void {
    for (const record of records) this.values.set(...recordRow(record));
  }

  /** Lets `allowed` more writes through and fails the rest: a full disk, or a kill. */
  failWritesAfter(allowed: number): void {
    let left = allowed;
    this.before = ({ kind }) => {
      if (kind === 'write' && left-- <= 0) throw new Error('No space left on device');
    };
  }

  /** Leaves no room, until something is removed. */
  fillUp(): void {
    this.capacity = this.usedBytes();
  }

  heal(): void {
    this.capacity = Infinity;
    this.before = () => undefined;
  }

  reset(): void {
    this.heal();
    for (const map of [this.values, this.folders, this.temporary]) map.clear();
  }

  /** Everything stored, as text, for proving that a word is gone. */
  dump(): string {
    const fileTexts = [...this.folders.values()].flatMap((folder) =>
      [...folder.values()].map((bytes) => decoder.decode(bytes)),
    );
    return [...this.values.values(), ...fileTexts].join('\n');
  }

  private usedBytes(): number {
    const rows = [...this.values.values()].map((text) => encoder.encode(text));
    const files = [...this.folders.values()].flatMap((folder) => [...folder.values()]);
    return [...rows, ...files].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  private put(folder: string, name: string, bytes: Uint8Array): Promise<void> {
    return this.write(
      `${folder}/${name}`,
      () => this.folders.set(folder, (this.folders.get(folder) ?? new Map()).set(name, bytes)),
      bytes.length,
    );
  }

  private async read<T>(target: string, get: () => T): Promise<T> {
    await this.before({ kind: 'read', target });
    return get();
  }

  private async write(target: string, change: () => unknown, bytes?: number): Promise<void> {
    await this.before({ kind: 'write', target, bytes });
    if (bytes !== undefined && this.capacity < Infinity && this.usedBytes() + bytes > this.capacity)
      throw new Error('No space left on device');
    change();
  }
}
