import { isTombstone } from '@journal/core';

import type { Copies } from './copies';
import { rowFileName, spareName, writeOfFile, type Entry } from './recordFiles';
import { fitsInRow } from './sizeLimit';
import { recordKey } from '../keys';
import type { Disk } from '../ports';
import { setAside, type Copy } from '../storedText';

// `found` is what was read of the record just before. It is null where the row is known to hold everything.

const isUnread = ({ state }: Copy<unknown>): boolean => state === 'newer' || state === 'unreadable';

/** The files that the next write replaces: they were merged into it, or have been set aside. */
export function namesRead({ files }: Copies): string[] {
  return [...files].flatMap(([name, copy]) => (isUnread(copy) ? [] : [name]));
}

/** The highest write among the files that could not be read. A new spare must be named above it. */
export function highestUnread({ files }: Copies): number {
  return Math.max(0, ...[...files].map(([name, copy]) => (isUnread(copy) ? writeOfFile(name) : 0)));
}

/** The spare goes first, so that a wipe at any point cannot bring the decision back. */
async function commitDelete({ keyValue, files }: Disk, entry: Entry, found: Copies | null): Promise<void> {
  const { id } = entry.value;
  const hadSpare = found?.files.get(spareName(entry))?.text === entry.text;
  if (!hadSpare) await files.writeText(id, spareName(entry), entry.text);
  try {
    if (found?.row.text !== entry.text) await keyValue.setItem(recordKey(id), entry.text);
  } catch (error) {
    if (!hadSpare) await files.remove(id, spareName(entry));
    throw error;
  }
}

async function keepDamaged({ files }: Disk, id: string, found: Copies): Promise<void> {
  if (found.row.state === 'damaged') await setAside(files, id, found.row.text);
  for (const copy of found.files.values())
    if (copy.state === 'damaged' && copy.text) await setAside(files, id, copy.text);
}

/** Stores the main copy, and says where. A row that could not be read is left as it is, for a later merge. */
export async function commit(disk: Disk, entry: Entry, found: Copies | null): Promise<'row' | 'file'> {
  const { id } = entry.value;
  if (isTombstone(entry.value)) {
    await commitDelete(disk, entry, found);
    return 'row';
  }

  if (found) await keepDamaged(disk, id, found);
  const rowState = found?.row.state ?? 'ok';
  if (rowState !== 'unreadable' && fitsInRow(entry.text)) {
    if (found?.row.text !== entry.text) await disk.keyValue.setItem(recordKey(id), entry.text);
    return 'row';
  }

  const name = rowFileName(entry);
  if (found?.files.get(name)?.text !== entry.text) await disk.files.writeText(id, name, entry.text);
  // A row that stays is only an older copy, which the next read merges.
  if (rowState === 'ok' || rowState === 'damaged')
    await disk.keyValue.removeItem(recordKey(id)).catch(() => undefined);
  return 'file';
}
