import { keptSeconds, waveformOf, type TakeRecovery, type UnfinishedTake } from '@journal/core';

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

/** Gives whether the take was stored. */
type StoreTake = (take: VoiceTake) => Promise<boolean>;

/** The first part goes in last, so that it is the one in the letter. Gives how many were stored. */
export async function storeTakes(takes: readonly VoiceTake[], store: StoreTake): Promise<number> {
  let stored = 0;
  for (const take of [...takes].reverse()) {
    if (await store(take)) stored++;
    else discardTemporary(take.uri);
  }
  return stored;
}

/** Stores what can be played of a take that the app was killed during. */
export async function recoverTake(
  { files, waveform, limitSeconds }: UnfinishedTake,
  store: StoreTake,
): Promise<TakeRecovery> {
  const found = await recoverFiles(files);
  const takes = takesOf(found.files, waveform, limitSeconds);
  const stored = await storeTakes(takes, store);
  if (stored === 0) return 'lost';
  if (!found.complete || stored < takes.length) return 'partlyLost';
  return stored > 1 ? 'notJoined' : 'recovered';
}
