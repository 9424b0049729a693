import {
  conceal,
  EMPTY_LIBRARY,
  isTombstone,
  type Decision,
  type JournalRecord,
  type Library,
} from '@journal/core';
import { LIBRARY_SLOT, openSlot, RecordStore, SYNC_PROGRESS_SLOT, type Transaction } from '@journal/storage';
import { MemoryDisk } from '@journal/storage/testing';

import { createEngine, type SyncEngine } from '../engine';
import { mergeRecords } from '../merge/records';
import type { JournalView, LocalJournal } from '../ports';

/** Another phone: the real storage and engine, without the app around them. */
export class TestDevice implements LocalJournal {
  readonly disk = new MemoryDisk();
  readonly files = this.disk.files;
  readonly progress = openSlot(this.disk, SYNC_PROGRESS_SLOT);
  /** What is stored, sealed content included. */
  readonly records = new Map<string, JournalRecord>();
  library = EMPTY_LIBRARY;
  sync: SyncEngine = createEngine(this);
  private store = new RecordStore(this.disk, mergeRecords);
  private readonly shown = new Map<string, Decision>();
  private readonly slot = openSlot(this.disk, LIBRARY_SLOT);

  constructor(public deviceId: string) {}

  /** Starts, or starts again with empty memory. */
  async start(): Promise<this> {
    await this.idle();
    this.disk.heal();
    this.records.clear();
    this.shown.clear();
    this.store = new RecordStore(this.disk, mergeRecords);
    await this.store.load((record) => this.applyToStore([record]));
    this.library = await this.slot.read();
    this.sync = createEngine(this);
    return this;
  }

  idle(): Promise<void> {
    return this.store.idle();
  }

  audit(): Promise<void> {
    return this.store.audit();
  }

  save(record: JournalRecord): Promise<void> {
    return this.transact(async (transaction) => {
      await (isTombstone(record) ? transaction.erase(record) : transaction.write(record));
      this.applyToStore([record]);
    });
  }

  view(): JournalView {
    const deletedIds = new Set([...this.records.keys()].filter((id) => !this.shown.has(id)));
    return { decisions: [...this.shown.values()], deletedIds, library: this.library };
  }

  holds(id: string): boolean {
    return this.records.has(id);
  }

  transact<T>(task: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.store.transact(task);
  }

  applyToStore(written: JournalRecord[]): void {
    for (const record of written) {
      this.records.set(record.id, record);
      if (isTombstone(record)) this.shown.delete(record.id);
      else this.shown.set(record.id, conceal(record));
    }
  }

  async changeLibrary(change: (library: Library) => Library): Promise<void> {
    this.library = await this.slot.update(change);
  }

  inBulk(task: () => Promise<void>): Promise<void> {
    return task();
  }
}
