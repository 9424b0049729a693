import { buildDecision } from '@journal/core/testing';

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
