import { isTombstone, type JournalRecord } from '@journal/core';

import { decode, encode, type Decoded, type Versioned } from './codec';
import { RECORD_FORMAT } from './formats';
import type { PrivateFiles } from './ports';

// Both platforms wipe AsyncStorage when it is corrupt, so each record also lies in its decision's folder.

const SPARE_NAME = /^(?:spare|deleted)-(\d+)\.json$/;

export function spareName({ write, value }: Versioned<JournalRecord>): string {
  return `${isTombstone(value) ? 'deleted' : 'spare'}-${write}.json`;
}

export function isSpareName(name: string): boolean {
  return SPARE_NAME.test(name);
}

export function writeOfSpare(name: string): number {
  return Number(SPARE_NAME.exec(name)?.[1] ?? 0);
}

export function writeSpare(files: PrivateFiles, entry: Versioned<JournalRecord>): Promise<void> {
  return files.writeText(entry.value.id, spareName(entry), encode(RECORD_FORMAT, entry));
}

function hasLaterSpare(names: string[], { write }: Versioned<JournalRecord>): boolean {
  return names.some((name) => writeOfSpare(name) > write);
}

/** After a save. Another browser tab may have saved or deleted since, and its spare then stands. */
export async function renewSpare(files: PrivateFiles, entry: Versioned<JournalRecord>): Promise<void> {
  const names = await files.names(entry.value.id);
  if (!hasLaterSpare(names, entry)) await settleFolder(files, entry, names);
}

/** Leaves one current spare. For a deleted decision it leaves nothing else, media included. */
export async function settleFolder(
  files: PrivateFiles,
  entry: Versioned<JournalRecord>,
  listed?: string[],
): Promise<void> {
  const { id } = entry.value;
  const current = spareName(entry);
  const names = listed ?? (await files.names(id));
  if (!names.includes(current)) await writeSpare(files, entry);
  for (const name of names) {
    if (name !== current && (isTombstone(entry.value) || isSpareName(name))) await files.remove(id, name);
  }
}

/** The newest spare that can be read; null where the folder has none. */
export async function readSpare(files: PrivateFiles, id: string): Promise<Decoded<JournalRecord> | null> {
  const names = (await files.names(id)).filter(isSpareName).sort((a, b) => writeOfSpare(b) - writeOfSpare(a));
  for (const name of names) {
    const spare = decode(RECORD_FORMAT, (await files.readText(id, name)) ?? '');
    if (spare.state === 'newer' || (spare.state === 'ok' && spare.value.id === id)) return spare;
  }
  return names.length > 0 ? { state: 'damaged' } : null;
}

/** The spare that is ahead of a stored record. Nothing is ahead of a delete. */
export async function laterSpare(
  files: PrivateFiles,
  entry: Versioned<JournalRecord>,
): Promise<Versioned<JournalRecord> | null> {
  const { id } = entry.value;
  if (isTombstone(entry.value) || !hasLaterSpare(await files.names(id), entry)) return null;
  const spare = await readSpare(files, id);
  return spare?.state === 'ok' && spare.write > entry.write ? spare : null;
}

export async function setAside(files: PrivateFiles, id: string, damagedText: string): Promise<void> {
  const earlier = (await files.names(id)).filter((name) => name.startsWith('damaged-'));
  await files.writeText(id, `damaged-${earlier.length + 1}.txt`, damagedText);
}
