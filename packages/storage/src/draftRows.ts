import type { Draft } from '@journal/core';

import { DRAFT_FORMAT } from './formats';
import { DRAFT_FOLDER, draftKey, isDraftKey } from './keys';
import type { Disk } from './ports';
import { faultAmong, readCopy, type Copy, type FaultCause } from './storedText';

// A row that could not be read is never written over. Its form goes on under the same key with a `~` added.

export interface DraftRow {
  key: string;
  row: Copy<Draft>;
  /** Read only where the row is not good. */
  spare: Copy<Draft>;
  draft: Draft | null;
  fault: FaultCause | null;
}

const LETTER_KEY = draftKey('letter:');
const SPARE_SUFFIX = '.json';

export const nameOfKey = (key: string): string => key.slice(draftKey('').length).replace(/~+$/, '');

/** Only a letter's draft has a spare. */
export function spareOfKey(key: string): string | null {
  return key.startsWith(LETTER_KEY) ? key.slice(LETTER_KEY.length) + SPARE_SUFFIX : null;
}

/** The decision that a row belongs to, as far as its bytes tell. */
export function ownerOf({ row, spare }: DraftRow): string | undefined {
  return /"decisionId":"(\w[\w.-]*)"/.exec(`${row.text}${spare.text}`)?.[1];
}

export async function readDraftRow({ keyValue, files }: Disk, key: string): Promise<DraftRow> {
  const row = await readCopy(DRAFT_FORMAT, () => keyValue.getItem(key));
  const file = row.state === 'ok' || row.state === 'newer' ? null : spareOfKey(key);
  const spare = await readCopy(DRAFT_FORMAT, async () => file && files.readText(DRAFT_FOLDER, file));
  const copy = row.state === 'ok' ? row : spare;
  const draft = copy.state === 'ok' ? copy.value : null;
  return { key, row, spare, draft, fault: draft ? null : faultAmong([row, spare]) };
}

/** Every draft's row, with those of which only a spare is left. Of one form's keys, the latest comes last. */
export async function readDraftRows(disk: Disk): Promise<DraftRow[]> {
  const [keys, files] = await Promise.all([
    disk.keyValue.getAllKeys(),
    disk.files.names(DRAFT_FOLDER).catch(() => []),
  ]);
  const spared = files
    .filter((name) => name.endsWith(SPARE_SUFFIX))
    .map((name) => LETTER_KEY + name.slice(0, -SPARE_SUFFIX.length));
  const all = [...new Set([...keys.filter(isDraftKey), ...spared])].sort();
  return Promise.all(all.map((key) => readDraftRow(disk, key)));
}
