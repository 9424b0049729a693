import type { JournalRecord } from '@journal/core';

import { AuditPlan } from './audit';
import type { MergeRecords } from './copies';
import { loadRecords, type LoadReport } from './loadRecords';
import { RecordTable } from './recordTable';
import { transactionOn, type Transaction } from './transaction';
import type { Disk } from '../ports';
import { createQueue } from '../queue';

/** After this many in a row the disk is taken to be full, and the rest wait for the next retry. */
const MOST_FAILURES = 3;

/** One decision, one key, one write. Nothing is written before `load` has ended. */
export class RecordStore {
  private readonly enqueue = createQueue();
  // Background work joins the main queue one record at a time, so that a tap never waits long.
  private readonly enqueueSpares = createQueue();
  private readonly enqueueUpkeep = createQueue();
  private table: RecordTable | null = null;
  private plan: AuditPlan | null = null;

  constructor(
    private readonly disk: Disk,
    private readonly merge: MergeRecords,
  ) {}

  /** Only reads. `onRecovered` is told of a record that later has to be taken from its spare. */
  load(keep: (record: JournalRecord) => void, onRecovered = keep): Promise<LoadReport> {
    return this.enqueue(async () => {
      const table = new RecordTable(this.disk, this.merge, onRecovered);
      const report = await loadRecords(table, keep);
      // Spares that were still to be written when the journal was loaded again.
      for (const id of this.table?.spares.unsettled ?? [])
        if (table.writes.has(id)) table.spares.unsettled.add(id);
      [this.table, this.plan] = [table, null];
      return report;
    });
  }

  transact<T>(task: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.withTable(async (table) => {
      const { changes } = table;
      try {
        return await task(transactionOn(table));
      } finally {
        if (table.changes !== changes || table.spares.next()) this.writeSparesSoon(table);
      }
    });
  }

  /** Whether the record as it stands has two copies. Makes the second now if it is missing. */
  secure(id: string): Promise<boolean> {
    return this.withTable(async (table) => {
      await table.spares.flush(id);
      if (!table.isSettled(id)) await table.mend(id);
      return !table.spares.unsettled.has(id) && table.writes.has(id);
    });
  }

  /** For a record that cannot be read. One that turns out to be readable after all, or is newer, is kept. */
  discard(id: string): Promise<boolean> {
    return this.withTable(async (table) => {
      const { value, fault } = await table.inspect(id);
      if (value) await table.mend(id);
      if (value || fault === 'newer') return false;
      await table.remove(id);
      return true;
    });
  }

  /** Writes the rows that the load took from spares, and the spares that failed. Costs nothing when all is well. */
  repair(): Promise<void> {
    return this.enqueueUpkeep(() => this.mendUnsettled());
  }

  /** Compares records with their spares: those that may be out of step, then a few more in turn. */
  audit(): Promise<void> {
    return this.enqueueUpkeep(async () => {
      const plan = await this.withTable(async (table) => (this.plan = await AuditPlan.open(table)));
      await this.mendUnsettled();
      await plan.checkInTurn((id) => this.withTable((table) => table.mend(id)));
      await this.savePlan();
    });
  }

  /** Resolves once every write so far has had its try at a spare. */
  async idle(): Promise<void> {
    await this.enqueue(() => Promise.resolve());
    await this.enqueueUpkeep(() => Promise.resolve());
    await this.enqueueSpares(() => Promise.resolve());
  }

  private withTable<T>(task: (table: RecordTable) => Promise<T>): Promise<T> {
    return this.enqueue(() =>
      this.table ? task(this.table) : Promise.reject(new Error('The journal has not loaded')),
    );
  }

  private savePlan(): Promise<void> {
    return this.enqueue(async () => this.plan?.save());
  }

  private writeSparesSoon({ spares }: RecordTable): void {
    void this.enqueueSpares(async () => {
      for (let id = spares.next(); id; id = spares.next()) {
        const next = id;
        await this.withTable(() => spares.flush(next));
      }
      await this.savePlan();
    });
  }

  private async mendUnsettled(): Promise<void> {
    const unsettled = this.table?.spares.unsettled;
    if (!unsettled?.size) return;
    let failures = 0;
    for (const id of [...unsettled]) {
      await this.withTable((table) => table.mend(id));
      // One that keeps failing goes to the back, so that it cannot hold up the others.
      failures = unsettled.delete(id) && unsettled.add(id) ? failures + 1 : 0;
      if (failures === MOST_FAILURES) break;
    }
    await this.savePlan();
  }
}
