import { BackupError } from '../errors';
import type { Checkpoint } from '../job';
import type { ByteSource, Cipher, CipherKey } from '../ports';
import { HEADER_BYTES, readHeader } from './header';
import { FILE_LIMITS, hasBytesAt, MARKER_BYTES, NONCE_BYTES, TAG_BYTES, uint32At } from './layout';

export interface Chunk {
  offset: number;
  kind: number;
  sequence: number;
  payload: Uint8Array;
}

const PREFIX_BYTES = MARKER_BYTES + NONCE_BYTES;
const READ_BYTES = 64 * 1024;
/** How far a whole file may be searched for the chunks that follow its damaged places. */
const MOST_SEARCHED_BYTES = 4 * FILE_LIMITS.chunkBytes;

export class ChunkReader {
  private window: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };
  private searchedBytes = 0;
  private readonly marker: Uint8Array;

  private constructor(
    private readonly source: ByteSource,
    private readonly key: CipherKey,
    /** Whether any byte read so far was not as written. */
    public damaged: boolean,
  ) {
    this.marker = key.bytes.subarray(0, MARKER_BYTES);
  }

  static async open(source: ByteSource, cipher: Cipher): Promise<ChunkReader> {
    const { key, damaged } = readHeader(await source.read(0, HEADER_BYTES));
    return new ChunkReader(source, await cipher.importKey(key), damaged);
  }

  /** Null unless an intact chunk begins there. */
  async chunkAt(offset: number): Promise<Chunk | null> {
    const prefix = await this.bytesAt(offset, PREFIX_BYTES);
    if (prefix.length < PREFIX_BYTES) return null;
    const length = uint32At(prefix, MARKER_BYTES + 8);
    const encryptedBytes = NONCE_BYTES + length + TAG_BYTES;
    const fits = offset + MARKER_BYTES + encryptedBytes <= this.source.size;
    if (length > FILE_LIMITS.chunkBytes || !fits) return null;

    const encrypted = await this.bytesAt(offset + MARKER_BYTES, encryptedBytes);
    const payload = await this.key.decrypt(encrypted).catch(() => null);
    if (!payload) return null;
    // The marker only helps a search, so a chunk is good without it.
    this.damaged ||= !hasBytesAt(prefix, 0, this.marker);
    const [kind, sequence] = [uint32At(prefix, MARKER_BYTES), uint32At(prefix, MARKER_BYTES + 4)];
    return { offset, kind, sequence, payload };
  }

  /** Hands over each intact chunk in order, until the file ends or `visit` says that it has. */
  async scan(visit: (chunk: Chunk) => Promise<'more' | 'end'>, checkpoint: Checkpoint): Promise<void> {
    let offset = HEADER_BYTES;
    let expected = 0;
    let damagedPlaces = 0;
    while (offset < this.source.size && damagedPlaces < FILE_LIMITS.damagedPlaces) {
      await checkpoint(offset / this.source.size);
      const chunk = await this.chunkAt(offset);
      if (!chunk || chunk.sequence < expected) {
        this.damaged = true;
        damagedPlaces++;
        offset = await this.findMarker(offset + 1, checkpoint);
        continue;
      }
      if (chunk.sequence >= FILE_LIMITS.chunks) throw new BackupError('over-limit');
      this.damaged ||= chunk.sequence !== expected;
      if ((await visit(chunk)) === 'end') return;
      expected = chunk.sequence + 1;
      offset += PREFIX_BYTES + chunk.payload.length + TAG_BYTES;
    }
    this.damaged = true;
  }

  /** The offset of the next marker, or the file's size. */
  private async findMarker(from: number, checkpoint: Checkpoint): Promise<number> {
    const { size } = this.source;
    const [first = 0] = this.marker;
    for (let offset = from; offset < size && this.searchedBytes < MOST_SEARCHED_BYTES; offset += READ_BYTES) {
      await checkpoint(offset / size);
      const bytes = await this.bytesAt(offset, READ_BYTES + MARKER_BYTES);
      this.searchedBytes += READ_BYTES;
      for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
        if (hasBytesAt(bytes, at, this.marker)) return offset + at;
      }
    }
    return size;
  }

  private async bytesAt(offset: number, length: number): Promise<Uint8Array> {
    const start = offset - this.window.offset;
    if (start >= 0 && start + length <= this.window.bytes.length) {
      return this.window.bytes.subarray(start, start + length);
    }
    // Reading a little ahead brings the next chunk's prefix, and small chunks whole.
    const bytes = await this.source.read(offset, Math.max(length + PREFIX_BYTES, READ_BYTES));
    // A photo is not kept for the next read, so that it can be collected while it is young.
    const kept = length > READ_BYTES ? Math.min(length, bytes.length) : 0;
    this.window = { offset: offset + kept, bytes: kept > 0 ? bytes.slice(kept) : bytes };
    return bytes.subarray(0, length);
  }
}
