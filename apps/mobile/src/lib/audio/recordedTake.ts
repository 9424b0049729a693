import { keptSeconds, waveformOf, type UnfinishedTake } from '@journal/core';

import { RECORDING_EXTENSION } from './recorderDevice';
import { recoverFiles } from './takeRecorder';
import type { RecordedFile } from './takeRecorderPort';
import { discardTemporary } from '../files/temporaryFiles';

/** `uri` is a temporary file, which the receiver stores. */
export interface VoiceTake {
  uri: string;
  extension: string;
  seconds: number;
  waveform: number[];
}

/** Gives each file its share of the levels, and deletes one that is too short to keep. */
export function takesOf(
  files: readonly RecordedFile[],
  levels: readonly number[],
  limit: number,
): VoiceTake[] {
  const levelsASecond = levels.length / files.reduce((sum, { seconds }) => sum + seconds, 0);
  let start = 0;
  return files.flatMap(({ uri, seconds: recorded }) => {
    const share = levels.slice(start, (start += Math.ceil(recorded * levelsASecond)));
    const seconds = keptSeconds(recorded, limit);
    if (seconds !== null)
      return { uri, extension: RECORDING_EXTENSION, seconds, waveform: waveformOf(share) };
    discardTemporary(uri);
    return [];
  });
}

/** What can be kept of a take that the app was killed during. */
export async function recoverTake({
  files,
  waveform,
  limitSeconds,
}: UnfinishedTake): Promise<{ takes: VoiceTake[]; complete: boolean }> {
  const found = await recoverFiles(files);
  return { takes: takesOf(found.files, waveform, limitSeconds), complete: found.complete };
}
