import type { MemoryDisk } from '@journal/storage/testing';

import type { CloudFile, CloudFolder } from '../ports';

interface CloudCall {
  kind: keyof CloudFolder;
  name: string;
  bytes: number;
}

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** A cloud in memory that several devices share, and that a test can watch, delay or fail. */
export class MemoryCloud {
  readonly files = new Map<string, Uint8Array>();
  /** Files that a device has handed over, but that are not in the cloud yet. */
  readonly queued = new Set<string>();
  calls: CloudCall[] = [];
  queuesWrites = false;
  /** How many of the next reads give only half of the file. */
  shortReads = 0;
  /** Runs before every call. Throw to fail it, or return a promise to delay it. */
  before: (call: CloudCall) => void | Promise<void> = () => undefined;

  /** The folder as the device with this disk sees it. */
  folderOn(disk: MemoryDisk): CloudFolder {
    return {
      list: async () => {
        const listing = [...this.files].map(([name, { length }]) => this.entry(name, length));
        await this.note('list', '', JSON.stringify(listing).length);
        return listing;
      },
      read: async (name) => {
        const bytes = await this.take('read', name);
        if (!bytes) return null;
        return decoder.decode(this.shortReads-- > 0 ? bytes.slice(0, bytes.length / 2) : bytes);
      },
      write: (name, text) => this.put('write', name, encoder.encode(text)),
      download: async (name, size) => {
        const bytes = await this.take('download', name);
        if (bytes?.length !== size) return null;
        disk.temporary.set(`temporary://${name}`, bytes);
        return `temporary://${name}`;
      },
      upload: async (name, uri) => {
        const [folder = '', file = ''] = uri.replace('memory://', '').split('/');
        const bytes = await disk.files.readBytes(folder, file);
        if (!bytes) throw new Error(`No file at ${uri}`);
        return this.put('upload', name, bytes);
      },
      remove: async (name) => {
        await this.note('remove', name, 0);
        this.files.delete(name);
      },
    };
  }

  /** Every name and everything stored, as text, for proving that a word is gone. */
  dump(): string {
    return [...this.files].map(([name, bytes]) => `${name}\n${decoder.decode(bytes)}`).join('\n');
  }

  private entry(name: string, bytes: number): CloudFile {
    return { name, bytes, state: this.queued.has(name) ? 'queued' : 'stored' };
  }

  private async note(kind: CloudCall['kind'], name: string, bytes: number): Promise<void> {
    await this.before({ kind, name, bytes });
    this.calls.push({ kind, name, bytes });
  }

  private async take(kind: CloudCall['kind'], name: string): Promise<Uint8Array | undefined> {
    await this.note(kind, name, this.files.get(name)?.length ?? 0);
    return this.files.get(name);
  }

  private async put(kind: CloudCall['kind'], name: string, bytes: Uint8Array): Promise<CloudFile['state']> {
    await this.note(kind, name, bytes.length);
    this.files.set(name, bytes);
    if (this.queuesWrites) this.queued.add(name);
    return this.entry(name, bytes.length).state;
  }
}
