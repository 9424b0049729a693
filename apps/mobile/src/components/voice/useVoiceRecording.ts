import { useEffect, useRef, useState } from 'react';

import {
  beginTake,
  type NoTake,
  type TakeInHand,
  type TakeProgress,
  type VoiceTake,
} from '@/lib/audio/voiceTake';

export type RecordingPhase = 'idle' | 'held' | 'locked' | 'saving';

interface RecordingOptions {
  limitSeconds: number;
  onOutcome(outcome: VoiceTake | NoTake): Promise<void>;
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
  stop(): void;
  cancel(): void;
}

/** A take outlives its component: where the screen closes, the outcome is still handed over. */
export function useVoiceRecording(options: RecordingOptions): VoiceRecording {
  const [phase, setPhase] = useState<RecordingPhase>('idle');
  const [progress, setProgress] = useState<TakeProgress | null>(null);
  // Touches can follow each other faster than renders.
  const now = useRef<{ phase: RecordingPhase; take?: TakeInHand }>({ phase: 'idle' });
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  function enter(next: RecordingPhase): void {
    now.current.phase = next;
    setPhase(next);
  }

  async function run(grip: 'held' | 'locked'): Promise<void> {
    const take = beginTake({
      limitSeconds: options.limitSeconds,
      held: grip === 'held',
      onProgress: setProgress,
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

  function end(how: 'stop' | 'cancel'): void {
    if (!now.current.take) return;
    now.current.take[how]();
    enter('saving');
  }

  return {
    phase,
    progress,
    start: (grip) => now.current.phase === 'idle' && void run(grip),
    lock: () => now.current.phase === 'held' && enter('locked'),
    release: () => now.current.phase === 'held' && end('stop'),
    stop: () => end('stop'),
    cancel: () => end('cancel'),
  };
}
