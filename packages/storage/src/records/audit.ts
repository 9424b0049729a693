import * as v from 'valibot';

import type { RecordTable } from './recordTable';
import { encode } from '../codec';
import type { Format } from '../format';
import { SLOT_FOLDER } from '../keys';
import { guardOf } from '../schemas';
import { readCopy } from '../storedText';

// Reading every spare at every start is too slow on a phone. So a file remembers, for each of 256 groups of
// records, the sum of their write counts when all their spares were in step. A kill before a spare was written, or
// a store that was rolled back, changes a sum, and only that group is checked. The rest take turns.

interface Checkpoint {
  sums: number[];
  /** The last id whose turn it was. */
  cursor: string;
}

const GROUPS = 256;
const UNSETTLED = -1;
const SLICE_SIZE = 25;
const FILE = 'audit.json';
const FORMAT: Format<Checkpoint> = {
  isValid: guardOf<Checkpoint>(v.object({ sums: v.array(v.number()), cursor: v.string() })),
};

function groupOf(id: string): number {
  const fromEnd = (place: number): number => id.charCodeAt(id.length - place) || 0;
  return (fromEnd(1) + fromEnd(2) * 37 + fromEnd(3) * 101) % GROUPS;
}

/** Chooses the records whose copies are compared after a start. */
export class AuditPlan {
  private cursor = '';
  private savedText: string | undefined;

  private constructor(private readonly table: RecordTable) {}

  /** Marks as unsettled every record that may have changed since its spare was last seen to. */
  static async open(table: RecordTable): Promise<AuditPlan> {
    const plan = new AuditPlan(table);
    const saved = await readCopy(FORMAT, () => table.disk.files.readText(SLOT_FOLDER, FILE));
    if (saved.state !== 'ok') return plan;
    plan.cursor = saved.value.cursor;
    plan.savedText = saved.text;
    const changed = plan.sums().map((sum, group) => sum !== saved.value.sums[group]);
    for (const id of table.writes.keys()) if (changed[groupOf(id)]) table.spares.unsettled.add(id);
    return plan;
  }

  /** Goes on for as long as it finds trouble, since what harmed one record has often harmed many. */
  async checkInTurn(mend: (id: string) => Promise<boolean>): Promise<void> {
    const ids = [...this.table.writes.keys()].sort();
    const start = Math.max(
      0,
      ids.findIndex((id) => id > this.cursor),
    );
    let left = SLICE_SIZE;
    for (const id of [...ids.slice(start), ...ids.slice(0, start)]) {
      left = (await mend(id)) ? left - 1 : SLICE_SIZE;
      this.cursor = id;
      if (left === 0) return;
    }
  }

  /** A checkpoint that cannot be written only makes the next start check more. */
  async save(): Promise<void> {
    const sums = this.sums();
    for (const id of this.table.spares.unsettled) sums[groupOf(id)] = UNSETTLED;
    const text = encode(FORMAT, { write: 1, value: { sums, cursor: this.cursor } });
    if (text === this.savedText) return;
    await this.table.disk.files.writeText(SLOT_FOLDER, FILE, text).then(
      () => (this.savedText = text),
      () => undefined,
    );
  }

  private sums(): number[] {
    const sums = new Array<number>(GROUPS).fill(0);
    this.table.writes.forEach((write, id) => {
      const group = groupOf(id);
      sums[group] = (sums[group] ?? 0) + write;
    });
    return sums;
  }
}
