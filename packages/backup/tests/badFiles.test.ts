import { EMPTY_LIBRARY } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { LIBRARY_SLOT, RECORD_FORMAT } from '@journal/storage';
import * as fc from 'fast-check';

import { ChunkWriter } from '../src/file/chunkWriter';
import { HEADER_BYTES, writeHeader } from '../src/file/header';
import { CHUNK_KINDS, concatBytes, uint32Bytes } from '../src/file/layout';
import { encodeLine, encodeMedia, SUMMARY_FORMAT } from '../src/file/payloads';
import { webCipher } from '../src/testing';
import {
  deviceWith,
  incompleteIds,
  inspect,
  photo,
  recordsOf,
  restore,
  sampleRecords,
  save,
  watchWrites,
  writtenBy,
} from './support/journals';

const bytesOf = (text) => new TextEncoder().encode(text);
const summary = (records) =>
  encodeLine(SUMMARY_FORMAT, { madeAt: '2027-01-06T12:00:00.000Z', madeOn: '2027-01-06', records });
const recordLine = (story) => encodeLine(RECORD_FORMAT, buildDecision(story));

/** A file that passes every tag, with one good record and then these chunks. */
function crafted(chunks, records = 2) {
  return writtenBy(async (write) => {
    const writer = new ChunkWriter(await webCipher.generateKey(), write);
    for (const [kind, payload] of [
      [CHUNK_KINDS.start, summary(records)],
      [CHUNK_KINDS.library, encodeLine(LIBRARY_SLOT, EMPTY_LIBRARY)],
      [CHUNK_KINDS.records, recordLine({ id: 'good' })],
      ...chunks,
      [CHUNK_KINDS.end, summary(records)],
    ]) {
      await writer.add(kind, typeof payload === 'string' ? bytesOf(payload) : payload);
    }
    await writer.flush();
  });
}

const mediaNamed = (path) => () =>
  crafted([[CHUNK_KINDS.media, concatBytes(encodeMedia(path, bytesOf('x')))]]);

test.each([
  ['an empty file', 'empty-file', () => new Uint8Array()],
  ['a short CSV', 'text-file', () => bytesOf('title,context\nMove,Rent\n')],
  ['a long Markdown file', 'text-file', () => bytesOf('# 搬家\r\n\tWords\n'.repeat(99))],
  ['a ZIP', 'zip-file', () => concatBytes([bytesOf('PK\x03\x04'), new Uint8Array(400)])],
  ['a PDF', 'other-file', () => bytesOf('%PDF-1.7\n'.repeat(99))],
  [
    'a PNG',
    'other-file',
    () => concatBytes([Uint8Array.of(0x89), bytesOf('PNG\r\n\x1a\n'), new Uint8Array(400)]),
  ],
  ['half a header', 'damaged', () => writeHeader(new Uint8Array(32)).subarray(0, 60)],
  ['a header alone', 'damaged', () => writeHeader(new Uint8Array(32))],
  ['a newer file version', 'newer', () => writeHeader(new Uint8Array(32), 2)],
  ['a newer record', 'newer', () => crafted([[CHUNK_KINDS.records, '{"format":99,"value":{}}']])],
  ['a newer library', 'newer', () => crafted([[CHUNK_KINDS.library, '{"format":99,"value":{}}']])],
  ['an unknown kind of chunk', 'newer', () => crafted([[77, 'x']])],
  ['an absurd count', 'over-limit', () => crafted([], 2 ** 40)],
  ['a million lines in a chunk', 'over-limit', () => crafted([[CHUNK_KINDS.records, '\n'.repeat(1e6)]])],
  ['a file name with ../', 'unsafe-name', mediaNamed('good/../../x.jpg')],
  ['a folder named ..', 'unsafe-name', mediaNamed('../x.jpg')],
  ['an absolute path', 'unsafe-name', mediaNamed('/x.jpg')],
  ['an endless name', 'unsafe-name', mediaNamed(`good/${'x'.repeat(9999)}.jpg`)],
])('%s is refused as %s, and nothing is written', async (_name, fault, make) => {
  const device = await deviceWith();
  const writes = await watchWrites(device);
  await expect(restore(device, await make())).rejects.toMatchObject({ fault });
  expect(writes).toEqual([]);
});

test.each([
  ['an id with ../', recordLine({ id: '../x' })],
  ["the id of the app's own folder", recordLine({ id: '_slots' })],
  ['a photo with ../', recordLine({ letter: { photos: [photo('../x.jpg')] } })],
  ['a photo named like a spare copy', recordLine({ letter: { photos: [photo('spare-9.json')] } })],
  ['nesting without end', '['.repeat(1e5)],
  ['null', 'null'],
])('a record with %s is left out as damage', async (_name, line) => {
  const device = await deviceWith();
  const { damage } = await restore(device, await crafted([[CHUNK_KINDS.records, line]]));
  expect(damage).toEqual({ lostRecords: 1, incompleteDecisions: 0 });
  expect([...device.records.keys()]).toEqual(['good']);
});

test('media that no record names is never stored', async () => {
  const device = await deviceWith();
  await restore(device, await mediaNamed('good/stray.jpg')());
  expect(await device.files.names('good')).not.toContain('stray.jpg');
});

test.each([
  ['zeros', () => 0],
  ['lengths of 4 GB', (at) => (at % 20 < 8 ? 7 : 0xff)],
  ['chunks that fail their tags', (at) => (at % 20 < 8 ? 7 : uint32Bytes(3, 0, 99_999)[(at % 20) - 8])],
])('a terabyte of %s is refused after a bounded read', async (_name, byteAt) => {
  const header = writeHeader(new Uint8Array(32).fill(7));
  const pattern = Uint8Array.from({ length: 200_000 }, (_, at) => byteAt(at));
  let readBytes = 0;
  async function read(offset, length) {
    readBytes += length;
    return offset === 0 ? header : pattern.subarray((offset - HEADER_BYTES) % 20).subarray(0, length);
  }
  await expect(inspect(await deviceWith(), { size: 1e12, read })).rejects.toMatchObject({ fault: 'damaged' });
  expect(readBytes).toBeLessThan(70e6);
});

describe('a damaged backup', () => {
  const records = sampleRecords();
  const original = Object.fromEntries(records.map((record) => [record.id, record]));
  let file;
  beforeAll(async () => (file = await save(await deviceWith(records))));
  const flipped = (at) => file.map((byte, index) => (index === at ? byte ^ 0x40 : byte));

  test('loses nothing to a wrong byte anywhere in its header', async () => {
    const device = await deviceWith();
    for (let at = 0; at < HEADER_BYTES; at++) {
      expect(await inspect(device, flipped(at))).toMatchObject({ damaged: true, readRecords: 5 });
    }
  });

  test('loses at most one decision to any one wrong byte, and says so', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(file.length - 1), async (at) => {
        const device = await deviceWith();
        const { damage } = await restore(device, flipped(at));
        expect(device.records.size).toBeGreaterThanOrEqual(4);
        expect(damage.lostRecords + damage.incompleteDecisions).toBe(5 - device.records.size);
      }),
    );
  });

  test('holds back a letter that lost a photo, unless the user asks for it', async () => {
    const cut = file.subarray(0, file.length - 200);
    const device = await deviceWith();
    expect(await restore(device, cut)).toMatchObject({ newDecisions: 3, damage: { incompleteDecisions: 1 } });
    expect(incompleteIds(device)).toEqual([]);
    await restore(device, cut, { includeIncomplete: true });
    expect(incompleteIds(device)).toEqual(['read']);
    await restore(device, file);
    expect(incompleteIds(device)).toEqual([]);
  });

  test('never crashes, corrupts or gives half a letter, and the intact file then finishes the job', async () => {
    const place = fc.nat(file.length - 1);
    const length = fc.integer({ min: 1, max: 1500 });
    const mutation = fc.oneof(
      place.map((at) => (bytes) => bytes.subarray(0, at)),
      fc.tuple(place, length, fc.nat(255)).map(
        ([at, count, byte]) =>
          (bytes) =>
            bytes.slice().fill(byte, at, at + count),
      ),
      fc.tuple(place, length).map(
        ([at, count]) =>
          (bytes) =>
            concatBytes([bytes.subarray(0, at), bytes.subarray(at + count)]),
      ),
      fc.tuple(place, place, length).map(
        ([at, from, count]) =>
          (bytes) =>
            concatBytes([bytes.subarray(0, at), bytes.subarray(from, from + count), bytes.subarray(at)]),
      ),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        fc.subarray(records),
        async (mutations, held) => {
          const device = await deviceWith(held);
          const outcome = await restore(
            device,
            mutations.reduce((bytes, mutate) => mutate(bytes), file),
          ).catch((error) => {
            if (!error.fault) throw error;
            return { damage: error.fault };
          });
          await device.start();
          expect(original).toMatchObject(recordsOf(device));
          expect(held.every(({ id }) => device.holds(id))).toBe(true);
          expect(incompleteIds(device)).toEqual([]);
          expect(outcome.damage !== null || device.records.size === records.length).toBe(true);

          await restore(device, file);
          expect(recordsOf(device)).toEqual(original);
        },
      ),
      { numRuns: 200 },
    );
  });
});
