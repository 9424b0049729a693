import { ticksOf } from '../../src/lib/audio/m4a/audioTrack';
import { readM4a } from '../../src/lib/audio/m4a/readM4a';
import { writeM4a } from '../../src/lib/audio/m4a/writeM4a';

/** A true .m4a file of this length. Its one sample is `sound`, which no decoder would accept. */
export function soundFile(seconds: number, sound: Uint8Array = Uint8Array.of(1, 2, 3)): Uint8Array {
  return writeM4a({
    timescale: 1000,
    description: new Uint8Array(8),
    durations: [[1, Math.round(seconds * 1000)]],
    sampleSizes: [sound.length],
    chunks: [sound],
  });
}

export function secondsIn(file: Uint8Array): number {
  const track = readM4a(file);
  return ticksOf(track) / track.timescale;
}
