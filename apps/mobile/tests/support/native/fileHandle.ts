import type { MemoryFiles } from './memoryFiles';
import { SharedObject } from './sharedObject';

export type FileMode = 'r' | 'rw' | 'w' | 'wa' | 'wt';

/** expo-file-system's `FileSystemFileHandle`. */
export class FileHandle extends SharedObject {
  #offset = 0;
  #closed = false;

  constructor(
    private readonly files: MemoryFiles,
    private readonly path: string,
    private readonly mode: FileMode,
  ) {
    super();
    const { length } = files.read(path);
    if (mode === 'wt') files.write(path, new Uint8Array());
    if (mode === 'wa') this.#offset = length;
  }

  get offset(): number | null {
    return this.#closed ? null : this.#offset;
  }

  set offset(offset: number) {
    this.#offset = offset;
  }

  get size(): number | null {
    return this.#closed ? null : this.files.read(this.path).length;
  }

  readBytesSync(length: number): Uint8Array {
    if (this.mode.startsWith('w')) throw new Error('File opened write-only');
    const bytes = this.content().subarray(this.#offset, this.#offset + length);
    this.#offset += bytes.length;
    return bytes;
  }

  writeBytesSync(bytes: Uint8Array): void {
    if (this.mode === 'r') throw new Error('File opened read-only');
    const before = this.content();
    const after = new Uint8Array(Math.max(before.length, this.#offset + bytes.length));
    after.set(before);
    after.set(bytes, this.#offset);
    this.files.write(this.path, after);
    this.#offset += bytes.length;
  }

  async readBytes(length: number): Promise<Uint8Array> {
    return this.readBytesSync(length);
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.writeBytesSync(bytes);
  }

  close(): void {
    this.#closed = true;
  }

  private content(): Uint8Array {
    if (this.#closed) throw new Error('The file handle is closed');
    return this.files.read(this.path);
  }
}
