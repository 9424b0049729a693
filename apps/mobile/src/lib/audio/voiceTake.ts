import { keptSeconds, levelOfDecibels, waveformOf } from '@journal/core';

import { claimAudio } from './audioSession';
import { microphoneAccess, startRecording, type Recording } from './microphone';
import { discardRecording, RECORDING_EXTENSION } from './recorderDevice';

const SAMPLE_MS = 80;

/** `uri` is a temporary file, which the receiver stores. */
export interface VoiceTake {
  uri: string;
  extension: string;
  seconds: number;
  waveform: number[];
}

/** Why there is no take. `allowed`: the press went to the permission prompt, and the next one records. */
export type NoTake = 'refused' | 'allowed' | 'tooShort' | 'failed' | 'cancelled';

export interface TakeProgress {
  seconds: number;
  levels: readonly number[];
}

export interface TakeInHand {
  /** Settles once, however the take ends, and never rejects. */
  outcome: Promise<VoiceTake | NoTake>;
  stop(): void;
  cancel(): void;
}

interface TakeOptions {
  limitSeconds: number;
  /** A finger is on the button. A permission prompt would take its release away, so that press only asks. */
  held: boolean;
  onProgress(progress: TakeProgress): void;
}

/** One attempt at a voice note, from the permission to the file. It can be ended at any moment. */
export function beginTake({ limitSeconds, held, onProgress }: TakeOptions): TakeInHand {
  let ending: 'stop' | 'cancel' | undefined;
  let wake = (): void => undefined;

  function end(how: 'stop' | 'cancel'): void {
    ending ??= how;
    wake();
  }

  async function listen(recording: Recording): Promise<TakeProgress> {
    let heard: TakeProgress = { seconds: 0, levels: [] };
    for (;;) {
      const { running, seconds, decibels } = recording.read();
      heard = {
        seconds: Math.max(heard.seconds, seconds),
        levels: running ? [...heard.levels, levelOfDecibels(decibels)] : heard.levels,
      };
      if (ending || !running) return heard;
      onProgress(heard);
      await new Promise<void>((resolve) => {
        wake = resolve;
        setTimeout(resolve, SAMPLE_MS);
      });
    }
  }

  async function record(): Promise<VoiceTake | NoTake> {
    const access = await microphoneAccess();
    if (access === 'refused') return 'refused';
    if (access === 'asked' && (held || ending)) return 'allowed';
    if (ending) return ending === 'cancel' ? 'cancelled' : 'tooShort';

    const recording = await startRecording(limitSeconds);
    const heard = await listen(recording);
    const uri = await recording.finish();
    const seconds = keptSeconds(heard.seconds, limitSeconds);
    if (uri && seconds !== null && ending !== 'cancel') {
      return { uri, extension: RECORDING_EXTENSION, seconds, waveform: waveformOf(heard.levels) };
    }
    if (uri) discardRecording(uri);
    if (ending === 'cancel') return 'cancelled';
    return seconds === null && ending ? 'tooShort' : 'failed';
  }

  const letGo = claimAudio(() => end('stop'));
  return {
    outcome: record()
      .catch(() => 'failed' as const)
      .finally(letGo),
    stop: () => end('stop'),
    cancel: () => end('cancel'),
  };
}
