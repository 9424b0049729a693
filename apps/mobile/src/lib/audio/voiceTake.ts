import { levelOfDecibels, LIMITS, waveformOf, type UnfinishedTake } from '@journal/core';

import { claimAudio } from './audioSession';
import { microphoneAccess } from './microphone';
import { takesOf, type VoiceTake } from './recordedTake';
import { createTakeRecorder } from './takeRecorder';
import { discardTemporary } from '../files/temporaryFiles';

const SAMPLE_MS = 80;
/** A recorder that stops by itself this close to the limit has reached it. */
const NEAR_LIMIT_SECONDS = 1;

/** `discard` still hands the take over, to be set aside. `cancel` deletes it. */
export type TakeEnd = 'stop' | 'discard' | 'cancel';

/** Why there is no take. `allowed`: the press went to the permission prompt, and the next one records. */
export type NoTake = 'refused' | 'allowed' | 'tooShort' | 'failed' | 'cancelled';

export interface Recorded {
  /** One, unless the parts between its pauses could not be joined. */
  takes: VoiceTake[];
  /** `broken`: the recorder failed, and this is what came before. */
  end: 'stop' | 'discard' | 'limit' | 'broken';
}

export interface TakeProgress {
  seconds: number;
  levels: readonly number[];
}

export interface ActiveTake {
  /** Settles once, however the take ends, and never rejects. */
  outcome: Promise<Recorded | NoTake>;
  pause(): void;
  resume(): void;
  end(how: TakeEnd): void;
}

interface TakeOptions {
  limitSeconds: number;
  /** A finger is on the button. A permission prompt would take its release away, so that press only asks. */
  held: boolean;
  onProgress(progress: TakeProgress): void;
  /** A call or another sound has taken the microphone. The take is paused until it is resumed or ended. */
  onInterrupted(): void;
  /** What to look for if the app is killed. */
  onUnfinished(take: UnfinishedTake): void;
}

/** One attempt at a voice note, from the permission to the file. It can be paused or ended at any moment. */
export function beginTake(options: TakeOptions): ActiveTake {
  const { limitSeconds, held, onProgress, onInterrupted, onUnfinished } = options;
  let heard: TakeProgress = { seconds: 0, levels: [] };
  let ending: Recorded['end'] | 'cancel' | undefined;
  let paused = false;
  let wake = (): void => undefined;
  const recorder = createTakeRecorder(limitSeconds, (files) =>
    onUnfinished({ files, limitSeconds, waveform: waveformOf(heard.levels) }),
  );

  /** Until the next command, or for `ms` at most. */
  function sleep(ms?: number): Promise<void> {
    return new Promise((resolve) => {
      wake = resolve;
      if (ms) setTimeout(resolve, ms);
    });
  }

  function setPaused(next: boolean): void {
    paused = next;
    wake();
  }

  function interrupt(): void {
    setPaused(true);
    onInterrupted();
  }

  async function listen(): Promise<void> {
    for (;;) {
      const { running, seconds, decibels } = recorder.read();
      heard = { seconds, levels: running ? [...heard.levels, levelOfDecibels(decibels)] : heard.levels };
      onProgress(heard);
      if (seconds > limitSeconds - NEAR_LIMIT_SECONDS && (!running || paused)) ending ??= 'limit';
      else if (!running && !paused && !ending) interrupt();
      if (ending || paused) return;
      await sleep(SAMPLE_MS);
    }
  }

  /** Audio is claimed only while the microphone is on, so the screen may sleep during a pause. */
  async function recordUntilPause(): Promise<void> {
    const claim = claimAudio(interrupt);
    try {
      await claim.activate('record');
      await recorder.record();
      await listen();
      await recorder.pause();
      // A part that the device failed to write no longer counts.
      if (recorder.read().seconds < heard.seconds - LIMITS.shortestVoiceSeconds) ending = 'broken';
    } finally {
      claim.release();
    }
  }

  async function run(): Promise<Recorded | NoTake> {
    const access = await microphoneAccess();
    if (access === 'refused') return 'refused';
    if (access === 'asked' && (held || ending || paused)) return 'allowed';

    while (!ending) {
      if (paused) await sleep();
      else await recordUntilPause().catch(() => (ending ??= 'broken'));
    }
    const takes = takesOf(await recorder.finish(), heard.levels, limitSeconds);
    if (ending !== 'cancel' && takes.length > 0) return { takes, end: ending };
    for (const { uri } of takes) discardTemporary(uri);
    if (ending === 'cancel' || ending === 'discard') return 'cancelled';
    return ending === 'stop' && heard.seconds < LIMITS.shortestVoiceSeconds ? 'tooShort' : 'failed';
  }

  return {
    outcome: run().catch(() => 'failed' as const),
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    end(how) {
      ending ??= how;
      wake();
    },
  };
}
