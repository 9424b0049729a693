import { isTombstone, type JournalRecord, type StoredDecision, type Tombstone } from '@journal/core';

import { encode, encodeWithinLimit, type Versioned } from './codec';
import { RECORD_FORMAT } from './formats';
import { recordKey } from './keys';
import { CHUNK_SIZE, decodeRecord, loadRecords, type LoadReport } from './loadRecords';
import type { Disk } from './ports';
import { yieldToUi, chunksOf, createQueue } from './queue';
import {
  isSpareName,
  laterSpare,
  readSpare,
  renewSpare,
  settleFolder,
  spareName,
  writeOfSpare,
  writeSpare,
} from './spares';

/** What a task may do while it has the journal to itself. Each call rejects where storage fails. */
export interface Transaction {
  /** Null where there is no such record. Rejects for one that cannot be read, so that it is never overwritten. */
  read(id: string): Promise<JournalRecord | null>;
  write(decision: StoredDecision): Promise<void>;
  /** For new decisions. Give it at most a few hundred at a time. */
  writeMany(decisions: StoredDecision[]): Promise<void>;
  erase(tombstone: Tombstone): Promise<void>;
}

const AUDIT_CHUNK_SIZE = 25;

/** One decision, one key, one write. Nothing is written before `load` has ended. */
export class RecordStore {
  private readonly enqueue = createQueue();
  private readonly enqueueUpkeep = createQueue();
  /** The spare that each known record should have. */
  private readonly spareNames = new Map<string, string>();
  /** Loaded records that have not been compared with their spares yet. */
  private readonly unchecked = new Set<string>();
  private onReplaced: (record: JournalRecord) => void = () => undefined;
  private faultyIds = new Set<string>();
  private loaded = false;

  constructor(private readonly disk: Disk) {}

  /** `onReplaced` is told of a record that later turns out to be behind its spare, and gives way to it. */
  load(keep: (record: JournalRecord) => void, onReplaced = keep): Promise<LoadReport> {
    return this.enqueue(async () => {
      this.spareNames.clear();
      this.unchecked.clear();
      this.onReplaced = onReplaced;
      const report = await loadRecords(this.disk, (entry) => {
        this.spareNames.set(entry.value.id, spareName(entry));
        this.unchecked.add(entry.value.id);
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

  /** Mends what a kill left behind: stale spares, and deletes that stopped half way. Slow, so run it late. */
  async audit(): Promise<void> {
    for (const ids of chunksOf([...this.spareNames.keys()], AUDIT_CHUNK_SIZE)) {
      const suspects = await this.enqueueUpkeep(() => this.unsettledAmong(ids));
      for (const id of suspects) {
        // A folder that cannot be mended now is tried again at the next start.
        await this.transact(() => this.enqueueUpkeep(() => this.mend(id))).catch(() => undefined);
      }
      await yieldToUi();
    }
  }

  private readonly transaction: Transaction = {
    read: async (id) => {
      const entry = await this.readEntry(id);
      if (!entry || !this.unchecked.has(id)) return entry?.value ?? null;
      // A save or a sync can come before the audit, and must not build on a record that was rolled back.
      const spare = await laterSpare(this.disk.files, entry);
      // A delete that was cut short is left to the audit, so that a save made since can overrule it.
      const latest = spare && !isTombstone(spare.value) ? await this.replaceWith(spare) : entry;
      this.unchecked.delete(id);
      return latest.value;
    },

    write: async (decision) => {
      const entry = this.nextEntry(decision);
      await this.disk.keyValue.setItem(recordKey(decision.id), encodeWithinLimit(RECORD_FORMAT, entry));
      this.noteWritten([entry]);
    },

    writeMany: async (decisions) => {
      for (const chunk of chunksOf(decisions, CHUNK_SIZE)) {
        const entries = chunk.map((decision) => this.nextEntry(decision));
        await this.disk.keyValue.multiSet(
          entries.map((entry) => [recordKey(entry.value.id), encodeWithinLimit(RECORD_FORMAT, entry)]),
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
          await keyValue.setItem(recordKey(tombstone.id), encode(RECORD_FORMAT, entry));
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
      for (const entry of entries) await renewSpare(this.disk.files, entry).catch(() => undefined);
      if (entries.length > 1) await yieldToUi();
    });
  }

  private async unsettledAmong(ids: string[]): Promise<string[]> {
    const listings = await Promise.all(ids.map((id) => this.disk.files.names(id)));
    return ids.filter((id, index) => {
      const expected = this.spareNames.get(id);
      const names = listings[index] ?? [];
      const owned = expected?.startsWith('deleted') ? names : names.filter(isSpareName);
      const settled = owned.length === 1 && owned[0] === expected;
      if (settled) this.unchecked.delete(id);
      return !settled;
    });
  }

  private async replaceWith(spare: Versioned<JournalRecord>): Promise<Versioned<JournalRecord>> {
    await this.disk.keyValue.setItem(recordKey(spare.value.id), encode(RECORD_FORMAT, spare));
    this.spareNames.set(spare.value.id, spareName(spare));
    this.onReplaced(spare.value);
    return spare;
  }

  private async mend(id: string): Promise<void> {
    const { files } = this.disk;
    const entry = await this.readEntry(id);
    if (!entry || (await readSpare(files, id))?.state === 'newer') return;
    const spare = await laterSpare(files, entry);
    await settleFolder(files, spare ? await this.replaceWith(spare) : entry);
  }
}
