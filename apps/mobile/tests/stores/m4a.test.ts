import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { joinTracks, ticksOf } from '@/lib/audio/m4a/audioTrack';
import { readM4a } from '@/lib/audio/m4a/readM4a';
import { writeM4a } from '@/lib/audio/m4a/writeM4a';

// Two tones that FFmpeg encoded, one with its index last and one with it first. FFmpeg decodes joined.m4a without
// a warning, as 89 frames: 440 Hz and then 880 Hz.
const fixture = (name) => new Uint8Array(readFileSync(join(__dirname, `../fixtures/voice/${name}.m4a`)));
const soundOf = ({ chunks }) => Buffer.concat(chunks);

test('two recordings are joined into the file that FFmpeg plays', () => {
  const parts = [readM4a(fixture('low')), readM4a(fixture('high'))];
  expect(parts.map(({ sampleSizes }) => sampleSizes.length)).toEqual([53, 36]);

  const joined = writeM4a(joinTracks(parts));
  expect(joined).toEqual(fixture('joined'));
  expect(ticksOf(readM4a(joined)) / 44_100).toBeCloseTo(2.046);
  expect(soundOf(readM4a(joined))).toEqual(Buffer.concat(parts.map(soundOf)));
});

test("a phone's layout is read: 64-bit sizes and offsets, and chunks of several lengths with gaps between", () => {
  const words = (...values) =>
    Buffer.from(values.map((value) => value.toString(16).padStart(8, '0')).join(''), 'hex');
  const box = (type, ...body) => {
    const content = Buffer.concat(body);
    return Buffer.concat([words(content.length + 8), Buffer.from(type), content]);
  };
  const tables = box(
    'stbl',
    box('stsd', words(0, 0)),
    box('stts', words(0, 1, 5, 1024)),
    box('stsc', words(0, 2, 1, 2, 1, 3, 1, 1)),
    box('stsz', words(0, 0, 5, 1, 2, 1, 1, 3)),
    box('co64', words(0, 3, 0, 16, 0, 20, 0, 23)),
  );
  const header = box('mdhd', words(0x100_0000, 0, 0, 0, 0, 48_000, 0, 5120, 0));
  const file = Buffer.concat([
    words(1),
    Buffer.from('mdat'),
    words(0, 26),
    Buffer.from('abb.cd.eee'),
    box('moov', box('trak', box('mdia', header, box('minf', tables)))),
  ]);

  const track = readM4a(file);
  expect([track.timescale, ticksOf(track), soundOf(track).toString()]).toEqual([48_000, 5120, 'abbcdeee']);
});

test('a recording that is cut short anywhere is refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('low', 'high'), fc.nat(), async (name, cut) => {
      const whole = fixture(name);
      expect(() => readM4a(whole.subarray(0, cut % whole.length))).toThrow();
    }),
    { seed: 18 },
  );
});

test('recordings of different sample rates are not joined', () => {
  const track = readM4a(fixture('low'));
  expect(() => joinTracks([track, { ...track, timescale: 16_000 }])).toThrow('different sample rates');
});
