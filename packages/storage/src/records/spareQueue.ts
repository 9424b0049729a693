import { isTombstone } from '@journal/core';

import { isRecordFile, isRowFile, spareName, writeOfFile, type Entry } from './recordFiles';
import type { PrivateFiles } from '../ports';

interface SpareJob {
  entry: Entry;
  /** The record's other files that `entry` replaces. Null where every earlier one is known to be merged into it. */
  replaces: string[] | null;
  /** Its spare is there already, and only the others have to go. */
  written?: boolean;
}

/** Leaves one current spare. For a deleted decision it leaves nothing else, media included. */
async function renewSpare(files: PrivateFiles, { entry, replaces, written }: SpareJob): Promise<void> {
  const { id } = entry.value;
  const current = spareName(entry);
  const names = await files.names(id);
  const isReplaced = (name: string): boolean =>
    isTombstone(entry.value) ||
    (replaces ? replaces.includes(name) : isRecordFile(name) && writeOfFile(name) < entry.write);

  if (!written) {
    // It comes from another browser tab, or from before a wipe.
    const ahead = names.some(
      (name) => !isRowFile(name) && !isReplaced(name) && writeOfFile(name) >= entry.write,
    );
    if (ahead) throw new Error('A spare has to be merged first');
    await files.writeText(id, current, entry.text);
  }
  for (const name of names) if (name !== current && isReplaced(name)) await files.remove(id, name);
}

/** The spares that saves have left to be written. A save does not wait for its spare, and never fails with it. */
export class SpareQueue {
  /** Records whose folders are not known to match them: waiting here, failed, or doubted by the audit. */
  readonly unsettled = new Set<string>();
  private readonly jobs = new Map<string, SpareJob>();

  constructor(private readonly files: PrivateFiles) {}

  add(job: SpareJob): void {
    this.jobs.set(job.entry.value.id, job);
    this.unsettled.add(job.entry.value.id);
  }

  next(): string | undefined {
    return this.jobs.keys().next().value;
  }

  /** Never rejects. A record whose spare fails stays unsettled. */
  async flush(id: string): Promise<void> {
    const job = this.jobs.get(id);
    if (!job) return;
    this.jobs.delete(id);
    await renewSpare(this.files, job).then(
      () => this.unsettled.delete(id),
      () => undefined,
    );
  }
}
