import { isTombstone, type JournalRecord, type Tombstone } from '@journal/core';
import { partition } from 'es-toolkit/array/partition';

import { commit, highestUnread, namesRead } from './commit';
import { isGood, mergeInto, readCopies, readRow, type Copies, type MergeRecords } from './copies';
import { entryOf, isRecordFile, rowFileName, spareName, writeOfFile, type Entry } from './recordFiles';
import { SpareQueue } from './spareQueue';
import { recordKey } from '../keys';
import type { Disk } from '../ports';
import { UnreadableError } from '../storedText';

/** Reads and writes single records, and remembers what one run of the app knows of each. Calls must take turns. */
export class RecordTable {
  readonly spares: SpareQueue;
  /** How often each record in the journal has been written. */
  readonly writes = new Map<string, number>();
  /** Records that came from a spare, of which the app has been told, and whose main copy is still to be mended. */
  readonly recovered = new Set<string>();
  /** Records that the load found and could not read. Null until it has seen every row and folder. */
  faulty: Set<string> | null = null;
  /** Goes up with each change on disk. */
  changes = 0;
  /** Records whose files have all been merged into their row, so that the row alone is read. */
  private readonly checked = new Set<string>();

  /** Decisions that were removed from a full disk, whose tombstones are still to be written. */
  private readonly unwritten = new Map<string, Tombstone>();

  constructor(
    readonly disk: Disk,
    readonly merge: MergeRecords,
    private readonly onRecovered: (record: JournalRecord) => void,
  ) {
    this.spares = new SpareQueue(disk.files);
  }

  /** True where the load saw no trace of it. Another browser tab may have written its row since. */
  isNew(id: string): boolean {
    return this.faulty !== null && !this.faulty.has(id) && !this.writes.has(id);
  }

  /** True where this run has seen the record's row and spare match. */
  isSettled(id: string): boolean {
    return this.checked.has(id) && !this.spares.unsettled.has(id);
  }

  async inspect(id: string): Promise<Copies> {
    await this.spares.flush(id);
    this.checked.delete(id);
    const found = await readCopies(this.disk, id, this.merge);
    if (found.value && (found.recovered || this.faulty?.has(id)) && !this.recovered.has(id)) {
      this.recovered.add(id);
      this.onRecovered(found.value);
    }
    return found;
  }

  /** Also mends the record where it can. On a full disk it only reads. */
  async read(id: string): Promise<JournalRecord | null> {
    const tombstone = this.unwritten.get(id);
    if (tombstone) return tombstone;
    if (this.checked.has(id) || this.isNew(id)) {
      const row = await readRow(this.disk, id);
      if (row.state === 'absent' && this.isNew(id)) return null;
      if (isGood(row) && this.checked.has(id)) {
        this.writes.set(id, row.write);
        return row.value;
      }
    }
    const found = await this.inspect(id);
    if (found.value) await this.mendFrom(found, found.value);
    else if (found.fault || this.writes.has(id)) throw new UnreadableError(found.fault ?? 'damaged');
    return found.value;
  }

  /** Makes the record's copies match. Gives back whether they did already. */
  async mend(id: string): Promise<boolean> {
    const tombstone = this.unwritten.get(id);
    if (tombstone) await this.write(tombstone).catch(() => undefined);
    const found = await this.inspect(id);
    if (!found.value) return false;
    await this.mendFrom(found, found.value);
    const sound = !found.recovered && !this.spares.unsettled.has(id);
    await this.spares.flush(id);
    return sound;
  }

  /**
   * `value` must hold all that `read` gave. A copy that failed then may answer now, so what it adds is stored too and
   * given back. `check` may refuse the stored text by throwing.
   */
  async write(value: JournalRecord, check?: (text: string) => Promise<void>): Promise<JournalRecord> {
    const { id } = value;
    const found = this.checked.has(id) || this.isNew(id) ? null : await this.inspect(id);
    if (found?.fault === 'newer') throw new UnreadableError('newer');
    const whole = found?.value ? mergeInto(value, found.value, this.merge) : value;
    const entry = entryOf(whole, this.lastWrite(id, found) + 1);
    await check?.(entry.text);
    await this.store(entry, found);
    return whole;
  }

  /** For records that are new here, in one call to the store. */
  async insert(entries: Entry[]): Promise<void> {
    await this.disk.keyValue.multiSet(entries.map(({ value, text }) => [recordKey(value.id), text]));
    for (const entry of entries) this.noteStored(entry, null, 'row');
  }

  /** Removes every trace, and leaves no tombstone: a copy elsewhere may still come back. */
  async remove(id: string): Promise<void> {
    await this.disk.keyValue.removeItem(recordKey(id));
    // Spares go before media, so that a kill cannot bring back a letter without its photos.
    const [spares, others] = partition(await this.disk.files.names(id), isRecordFile);
    for (const name of [...spares, ...others]) await this.disk.files.remove(id, name);
    this.faulty?.delete(id);
  }

  /** For a disk with no room even for a tombstone: the decision goes first, and its tombstone follows when it can. */
  async eraseToMakeRoom(tombstone: Tombstone): Promise<void> {
    const { id } = tombstone;
    await this.spares.flush(id);
    await this.remove(id);
    this.checked.delete(id);
    this.unwritten.set(id, tombstone);
    this.spares.unsettled.add(id);
    await this.mend(id);
  }

  private lastWrite(id: string, found: Copies | null): number {
    const inFiles = [...(found?.files.keys() ?? [])].map(writeOfFile);
    return Math.max(this.writes.get(id) ?? 0, found && isGood(found.row) ? found.row.write : 0, ...inFiles);
  }

  private async mendFrom(found: Copies, value: JournalRecord): Promise<void> {
    const { whole } = found;
    const entry =
      whole && whole.write > highestUnread(found)
        ? whole
        : entryOf(value, this.lastWrite(value.id, found) + 1);
    await this.store(entry, found).catch(() => this.spares.unsettled.add(value.id));
  }

  private async store(entry: Entry, found: Copies | null): Promise<void> {
    this.noteStored(entry, found, await commit(this.disk, entry, found));
  }

  private noteStored(entry: Entry, found: Copies | null, place: 'row' | 'file'): void {
    const { id } = entry.value;
    const deleted = isTombstone(entry.value);
    const read = found && namesRead(found);
    const allMerged = !found || (found.names !== null && read?.length === found.files.size);
    if (entry !== found?.whole) this.changes++;
    this.writes.set(id, entry.write);
    this.recovered.delete(id);
    this.unwritten.delete(id);
    this.faulty?.delete(id);
    if (place === 'row' && (allMerged || deleted)) this.checked.add(id);
    else this.checked.delete(id);

    const current = spareName(entry);
    const written = deleted || found?.files.get(current)?.text === entry.text;
    const replaces = read?.filter((name) => place === 'row' || name !== rowFileName(entry)) ?? null;
    const leftOver = (deleted ? found?.names : replaces)?.some((name) => name !== current) ?? true;
    if (written && !leftOver) this.spares.unsettled.delete(id);
    else this.spares.add({ entry, replaces, written });
  }
}
