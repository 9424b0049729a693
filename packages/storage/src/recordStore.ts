import { isTombstone, LIMITS, type JournalRecord, type StoredDecision, type Tombstone } from '@journal/core';

import { encode, type Versioned } from './envelope';
import { recordKey } from './keys';
import { CHUNK_SIZE, decodeRecord, loadRecords, type LoadReport } from './loadRecords';
import type { Disk } from './ports';
import { breathe, chunksOf, createQueue } from './queue';
import { isSpareName, readSpare, settleFolder, spareName, writeOfSpare, writeSpare } from './spares';

export class RecordTooLargeError extends Error {}

/** What a task may do while it has the journal to itself. Each call rejects where storage fails. */
export interface Transaction {
  /** Null where there is no such record. Rejects for one that cannot be read, so that it is never overwritten. */
  read(id: string): Promise<JournalRecord | null>;
  write(decision: StoredDecision): Promise<void>;
  /** For new decisions. Give it at most a few hundred at a time. */
  writeMany(decisions: StoredDecision[]): Promise<void>;
  erase(tombstone: Tombstone): Promise<void>;
}

const MOST_UTF8_BYTES_PER_UNIT = 3;
const AUDIT_CHUNK_SIZE = 25;

function encodeWithinLimit(entry: Versioned<JournalRecord>): string {
  const text = encode(entry);
  const mayExceed = text.length * MOST_UTF8_BYTES_PER_UNIT > LIMITS.recordBytes;
  if (mayExceed && new TextEncoder().encode(text).length > LIMITS.recordBytes)
    throw new RecordTooLargeError();
  return text;
}

/** One decision, one key, one write. Nothing is written before `load` has ended. */
export class RecordStore {
  private readonly enqueue = createQueue();
  private readonly enqueueUpkeep = createQueue();
  /** The spare that each known record should have. */
  private readonly spareNames = new Map<string, string>();
  private faultyIds = new Set<string>();
  private loaded = false;

  constructor(private readonly disk: Disk) {}

  load(keep: (record: JournalRecord) => void): Promise<LoadReport> {
    return this.enqueue(async () => {
      this.spareNames.clear();
      const report = await loadRecords(this.disk, (entry) => {
        this.spareNames.set(entry.value.id, spareName(entry));
        keep(entry.value);
      });
      this.faultyIds = new Set(report.faults.map((fault) => fault.id));
      this.loaded = true;
      return report;
    });
  }

  transact<T>(task: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.enqueue(async () => {
      if (!this.loaded) throw new Error('The journal has not loaded');
      return task(this.transaction);
    });
  }

  /** Resolves once every write so far has its spare copy. */
  async idle(): Promise<void> {
    await this.enqueue(() => Promise.resolve());
    await this.enqueueUpkeep(() => Promise.resolve());
  }

  /**
   * Mends what a kill left behind: stale spares, and deletes that stopped half way. Where a spare is ahead of
   * its record, the record is replaced and `onReplaced` is told. Slow, so it runs after the first screen.
   */
  async audit(onReplaced: (record: JournalRecord) => void): Promise<void> {
    for (const ids of chunksOf([...this.spareNames.keys()], AUDIT_CHUNK_SIZE)) {
      const suspects = await this.enqueueUpkeep(() => this.unsettledAmong(ids));
      for (const id of suspects) {
        // A folder that cannot be mended now is tried again at the next start.
        await this.transact(() => this.enqueueUpkeep(() => this.mend(id, onReplaced))).catch(() => undefined);
      }
      await breathe();
    }
  }

  private readonly transaction: Transaction = {
    read: async (id) => (await this.readEntry(id))?.value ?? null,

    write: async (decision) => {
      const entry = this.nextEntry(decision);
      await this.disk.keyValue.setItem(recordKey(decision.id), encodeWithinLimit(entry));
      this.noteWritten([entry]);
    },

    writeMany: async (decisions) => {
      for (const chunk of chunksOf(decisions, CHUNK_SIZE)) {
        const entries = chunk.map((decision) => this.nextEntry(decision));
        await this.disk.keyValue.multiSet(
          entries.map((entry) => [recordKey(entry.value.id), encodeWithinLimit(entry)]),
        );
        this.noteWritten(entries);
      }
    },

    // The spare goes first, so that a wipe at any point cannot bring the decision back.
    erase: (tombstone) =>
      this.enqueueUpkeep(async () => {
        const { keyValue, files } = this.disk;
        const entry = this.nextEntry(tombstone);
        await writeSpare(files, entry);
        try {
          await keyValue.setItem(recordKey(tombstone.id), encode(entry));
        } catch (error) {
          await files.remove(tombstone.id, spareName(entry));
          throw error;
        }
        this.spareNames.set(tombstone.id, spareName(entry));
        await settleFolder(files, entry).catch(() => undefined);
      }),
  };

  private nextEntry(value: JournalRecord): Versioned<JournalRecord> {
    if (this.faultyIds.has(value.id)) throw new Error('A record that could not be read is never overwritten');
    return { write: writeOfSpare(this.spareNames.get(value.id) ?? '') + 1, value };
  }

  private async readEntry(id: string): Promise<Versioned<JournalRecord> | null> {
    const text = await this.disk.keyValue.getItem(recordKey(id));
    if (text === null && !this.spareNames.has(id) && !this.faultyIds.has(id)) return null;
    const decoded = decodeRecord(id, text ?? '');
    if (decoded.state !== 'ok') throw new Error(`The record is ${decoded.state}`);
    // Another browser tab may have written since the load.
    this.spareNames.set(id, spareName(decoded));
    return decoded;
  }

  /** A save does not wait for its spare, and never fails with it: the next audit writes a missing one. */
  private noteWritten(entries: Versioned<JournalRecord>[]): void {
    for (const entry of entries) this.spareNames.set(entry.value.id, spareName(entry));
    void this.enqueueUpkeep(async () => {
      for (const entry of entries) await settleFolder(this.disk.files, entry).catch(() => undefined);
      if (entries.length > 1) await breathe();
    });
  }

  private async unsettledAmong(ids: string[]): Promise<string[]> {
    const listings = await Promise.all(ids.map((id) => this.disk.files.names(id)));
    return ids.filter((id, index) => {
      const expected = this.spareNames.get(id);
      const names = listings[index] ?? [];
      const owned = expected?.startsWith('deleted') ? names : names.filter(isSpareName);
      return owned.length !== 1 || owned[0] !== expected;
    });
  }

  private async mend(id: string, onReplaced: (record: JournalRecord) => void): Promise<void> {
    let entry = await this.readEntry(id);
    const spare = await readSpare(this.disk.files, id);
    if (!entry || spare?.state === 'newer') return;
    if (spare?.state === 'ok' && spare.write > entry.write && !isTombstone(entry.value)) {
      await this.disk.keyValue.setItem(recordKey(id), encode(spare));
      this.spareNames.set(id, spareName(spare));
      onReplaced(spare.value);
      entry = spare;
    }
    await settleFolder(this.disk.files, entry);
  }
}
