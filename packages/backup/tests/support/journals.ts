import { isTombstone, mediaOf } from '@journal/core';
import { buildDecision, contextOn, countingIds } from '@journal/core/testing';
import { TestDevice } from '@journal/sync/testing';

import { inspectBackup, previewRestore, restoreBackup, saveBackup } from '../../src';
import { sourceOf, webCipher as cipher } from '../../src/testing';

export const photo = (file, bytes = 300) => ({ file, bytes, width: 4, height: 3 });
export const voice = (file, bytes = 200) => ({ file, bytes, seconds: 10, waveform: [10, 80, 30] });

/** Differs for each name, so that two files cannot be swapped unnoticed. */
export function contentOf({ file, bytes }) {
  return new Uint8Array(Buffer.alloc(bytes, `<media ${file}>`));
}

export function mediaIn(record) {
  return isTombstone(record)
    ? []
    : record.cycles.flatMap(({ letter }) => (letter ? mediaOf(letter.content) : []));
}

export function stager(device) {
  return async (bytes) => {
    device.disk.temporary.set('staged', bytes.slice());
    return 'staged';
  };
}

export async function store(device, record) {
  for (const media of mediaIn(record)) {
    await device.files.adopt(record.id, media.file, await stager(device)(contentOf(media)));
  }
  await device.save(record);
}

export async function deviceWith(records = [], deviceId = 'phone') {
  const device = await new TestDevice(deviceId).start();
  for (const record of records) await store(device, record);
  return device;
}

export function sampleRecords() {
  const ids = countingIds('sample');
  return [
    buildDecision({ id: 'plain', title: 'Take the job' }, ids),
    buildDecision({ id: 'words', letter: { text: 'Sealed words 封存' } }, ids),
    buildDecision(
      {
        id: 'full',
        letter: { text: 'All', photos: [photo('a.jpg'), photo('b.jpg')], voice: voice('c.m4a') },
      },
      ids,
    ),
    buildDecision({ id: 'read', on: '2026-10-01', letter: { photos: [photo('d.jpg')] }, review: {} }, ids),
    { id: 'gone', deletedAt: '2027-01-02T10:00:00.000Z' },
  ];
}

export async function writtenBy(fill) {
  const pieces = [];
  await fill(async (bytes) => void pieces.push(bytes));
  return new Uint8Array(Buffer.concat(pieces));
}

export function save(local, job) {
  return writtenBy((write) => saveBackup({ local, cipher, write, now: contextOn('2027-01-06').now }, job));
}

export function inspect(local, file) {
  return inspectBackup({ local, cipher, source: file instanceof Uint8Array ? sourceOf(file) : file });
}

/** Gives the preview that came before it. */
export async function restore(local, file, options = {}, job = {}) {
  const inspection = await inspect(local, file);
  const preview = previewRestore(inspection, local.library, options);
  await restoreBackup({ local, inspection, stage: stager(local), idle: () => local.idle(), ...options }, job);
  await local.idle();
  return preview;
}

export const recordsOf = (device) => Object.fromEntries(device.records);

/** The ids of decisions that name a file which the device lacks, or holds with other bytes. */
export function incompleteIds({ records, disk }) {
  const holds = (id, media) =>
    Buffer.from(contentOf(media)).equals(disk.folders.get(id)?.get(media.file) ?? Buffer.of());
  return [...records.values()]
    .filter((one) => !mediaIn(one).every((media) => holds(one.id, media)))
    .map(({ id }) => id);
}

/** Counts the writes to a device's disk from now on. */
export async function watchWrites(device) {
  await device.idle();
  const writes = [];
  device.disk.before = ({ kind, target }) => void (kind === 'write' && writes.push(target));
  return writes;
}
