import type { UnfinishedTake } from '@journal/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useStopWhenAway } from '@/hooks/useStopWhenAway';
import {
  beginTake,
  type ActiveTake,
  type NoTake,
  type Recorded,
  type TakeEnd,
  type TakeProgress,
} from '@/lib/audio/voiceTake';

/** `locked` records without the finger, and only a locked take can be `paused`. */
export type RecordingPhase = 'idle' | 'held' | 'locked' | 'paused' | 'saving';

interface RecordingOptions {
  limitSeconds: number;
  onOutcome(outcome: Recorded | NoTake): Promise<void>;
  onUnfinished(take: UnfinishedTake): void;
  onRecordingChange(recording: boolean): void;
}

export interface VoiceRecording {
  phase: RecordingPhase;
  /** Null until the microphone is really listening. */
  progress: TakeProgress | null;
  /** Does nothing while a take is under way. */
  start(grip: 'held' | 'locked'): void;
  lock(): void;
  /** The finger lifts, which ends a held take and not a locked one. */
  release(): void;
  pause(): void;
  resume(): void;
  end(how: TakeEnd): void;
}

/** A take outlives its component: where the screen closes, the outcome is still handed over. */
export function useVoiceRecording(options: RecordingOptions): VoiceRecording {
  const [phase, setPhase] = useState<RecordingPhase>('idle');
  const [progress, setProgress] = useState<TakeProgress | null>(null);
  // Touches can follow each other faster than renders.
  const now = useRef<{ phase: RecordingPhase; take?: ActiveTake }>({ phase: 'idle' });
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  function enter(next: RecordingPhase): void {
    now.current.phase = next;
    setPhase(next);
  }

  function end(how: TakeEnd): void {
    if (!now.current.take) return;
    now.current.take.end(how);
    enter('saving');
  }

  function release(): void {
    if (now.current.phase === 'held') end('stop');
  }

  function pause(): void {
    if (now.current.phase !== 'locked') return;
    now.current.take?.pause();
    enter('paused');
  }

  function resume(): void {
    if (now.current.phase !== 'paused') return;
    now.current.take?.resume();
    enter('locked');
  }

  /** A call or leaving the app ends a held take, and pauses a locked one until the user resumes it. */
  function interrupt(): void {
    release();
    pause();
  }

  async function run(grip: 'held' | 'locked'): Promise<void> {
    const take = beginTake({
      limitSeconds: options.limitSeconds,
      held: grip === 'held',
      onProgress: setProgress,
      onInterrupted: interrupt,
      onUnfinished: options.onUnfinished,
    });
    now.current.take = take;
    enter(grip);
    latest.current.onRecordingChange(true);
    const outcome = await take.outcome;
    enter('saving');
    try {
      await latest.current.onOutcome(outcome);
    } finally {
      now.current.take = undefined;
      setProgress(null);
      enter('idle');
      latest.current.onRecordingChange(false);
    }
  }

  useStopWhenAway(interrupt);
  const onUnmount = useEffectEvent(() => end('stop'));
  useEffect(() => () => onUnmount(), []);

  return {
    phase,
    progress,
    start: (grip) => now.current.phase === 'idle' && void run(grip),
    lock: () => now.current.phase === 'held' && enter('locked'),
    release,
    pause,
    resume,
    end,
  };
}
