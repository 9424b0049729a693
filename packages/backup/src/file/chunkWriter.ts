import { BackupError } from '../errors';
import type { CipherKey, WriteBytes } from '../ports';
import { writeHeader } from './header';
import { concatBytes, FILE_LIMITS, MARKER_BYTES, uint32Bytes } from './layout';

/** Small chunks are gathered, because each write is a native call. */
const WRITE_BYTES = 256 * 1024;

export class ChunkWriter {
  private pending: Uint8Array[];
  private pendingBytes = 0;
  private sequence = 0;
  /** Holds each payload in turn, which saves a dead copy of every photo. */
  private buffer: ArrayBufferLike | undefined;

  /** The key must be new: the nonces repeat from one file to the next. */
  constructor(
    private readonly key: CipherKey,
    private readonly write: WriteBytes,
  ) {
    this.pending = [writeHeader(key.bytes)];
  }

  async add(kind: number, ...pieces: Uint8Array[]): Promise<void> {
    const payload = concatBytes(pieces, this.buffer);
    this.buffer = payload.buffer;
    // Never make a file that a restore would refuse.
    if (payload.length > FILE_LIMITS.chunkBytes || this.sequence >= FILE_LIMITS.chunks) {
      throw new BackupError('over-limit');
    }
    const encrypted = await this.key.encrypt(uint32Bytes(kind, this.sequence++, payload.length), payload);
    this.pending.push(this.key.bytes.subarray(0, MARKER_BYTES));
    if (encrypted.length >= WRITE_BYTES) {
      await this.flush();
      return this.write(encrypted);
    }
    this.pending.push(encrypted);
    this.pendingBytes += encrypted.length;
    if (this.pendingBytes >= WRITE_BYTES) await this.flush();
  }

  async flush(): Promise<void> {
    const bytes = concatBytes(this.pending);
    this.pending = [];
    this.pendingBytes = 0;
    if (bytes.length > 0) await this.write(bytes);
  }
}
