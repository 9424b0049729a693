import { buildDecision } from '@journal/core/testing';
import { openValue, RECORD_FORMAT } from '@journal/storage';
import { omit } from 'es-toolkit/object/omit';

import { partOf } from '../../src/cloudFormat';

/** Other decision ids that travel in the same cloud file as `id`. */
export function idsInPartOf(id, count) {
  const ids = [];
  for (let number = 0; ids.length < count; number++)
    if (partOf(`near-${number}`) === partOf(id)) ids.push(`near-${number}`);
  return ids;
}

export async function sealWithPhotos(device, id, text, count = 1) {
  const photos = Array.from({ length: count }, (_, n) => ({
    file: `${n}.jpg`,
    bytes: 6,
    width: 1,
    height: 1,
  }));
  for (const { file } of photos) await device.files.writeText(id, file, 'pixels');
  await device.save(buildDecision({ id, letter: { text, photos } }));
}

export const upgrade = (record) => openValue(RECORD_FORMAT, 1, record).value;

/** The record as release 1.0.0 would hold it. */
export const inFormat1 = (decision) => ({
  ...omit(decision, ['decidedOn', 'notes', 'removedCycleIds', 'atUpgrade']),
  rivalEdits: decision.rivalEdits.map((edit) => ({ ...edit, fields: omit(edit.fields, ['decidedOn']) })),
  cycles: decision.cycles.map((cycle) => ({
    ...omit(cycle, ['reasoning']),
    review: cycle.review && omit(cycle.review, ['asExpected', 'interim']),
  })),
});
