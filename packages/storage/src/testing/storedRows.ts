import type { JournalRecord } from '@journal/core';

import * as storage from '..';

type Row = [key: string, text: string];

export function recordRow(value: JournalRecord): Row {
  return [storage.recordKey(value.id), storage.encode(storage.RECORD_FORMAT, { write: 1, value })];
}

export function slotRow(name: string, value: unknown): Row {
  const spec = Object.values<object | number | string>(storage).find(
    (exported): exported is storage.SlotSpec<unknown> =>
      typeof exported === 'object' && 'name' in exported && exported.name === name,
  );
  if (!spec) throw new Error(`No slot is called ${name}`);
  return [storage.slotKey(name), storage.encode(spec, { write: 1, value })];
}
