/** The one AAC track of an .m4a file, with all that is needed to write it again. */
export interface AudioTrack {
  /** Ticks in a second. */
  timescale: number;
  /** The body of the `stsd` box, which describes the codec. */
  description: Uint8Array;
  /** Runs of `[samples, ticks in each]`. */
  durations: number[][];
  sampleSizes: number[];
  /** The samples' bytes, in order. */
  chunks: Uint8Array[];
}

export function ticksOf({ durations }: AudioTrack): number {
  return durations.reduce((sum, [samples = 0, ticks = 0]) => sum + samples * ticks, 0);
}

/** AAC frames need no re-encoding to follow each other, as long as one recorder's settings made them all. */
export function joinTracks(tracks: readonly AudioTrack[]): AudioTrack {
  const [first] = tracks;
  if (!first || tracks.some(({ timescale }) => timescale !== first.timescale)) {
    throw new Error('The recordings have different sample rates');
  }
  return {
    ...first,
    durations: tracks.flatMap(({ durations }) => durations),
    sampleSizes: tracks.flatMap(({ sampleSizes }) => sampleSizes),
    chunks: tracks.flatMap(({ chunks }) => chunks),
  };
}
