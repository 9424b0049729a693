import type { MemoryDisk } from '@journal/storage/testing';

import type { ByteSource } from '../ports';
import type { BackupFolder } from '../systemBackup';

export function sourceOf(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** The folder that Android backs up, beside a disk in memory. */
export class MemoryBackupFolder implements BackupFolder {
  readonly copies = new Map<string, Uint8Array>();
  databaseBytes = 0;

  constructor(private readonly disk: MemoryDisk) {}

  async recordBytes(): Promise<number> {
    return this.databaseBytes;
  }

  async names(): Promise<string[]> {
    return [...this.copies.keys()];
  }

  async add(name: string, uri: string): Promise<void> {
    const [folder = '', file = ''] = uri.split('/').slice(-2);
    const bytes = await this.disk.files.readBytes(folder, file);
    if (!bytes) throw new Error(`No file at ${uri}`);
    this.copies.set(name, bytes);
  }

  async copyOut(name: string): Promise<string> {
    const bytes = this.copies.get(name);
    if (!bytes) throw new Error(`No copy named ${name}`);
    this.disk.temporary.set(name, bytes);
    return name;
  }

  async remove(name: string): Promise<void> {
    if (!this.copies.delete(name)) throw new Error(`No copy named ${name}`);
  }
}
