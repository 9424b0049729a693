import { useRef, useState } from 'react';

import { playFile } from '@/lib/audio/speaker';

export interface VoicePlayback {
  playing: boolean;
  failed: boolean;
  position: number;
  play(fromSeconds?: number): void;
  pause(): void;
  /** Goes on playing from there if it was playing. */
  seek(seconds: number): void;
}

export function useVoicePlayback(uri: string | null | undefined, lengthSeconds: number): VoicePlayback {
  const [playing, setPlaying] = useState(false);
  const [failed, setFailed] = useState(false);
  const [position, setPosition] = useState(0);
  const stop = useRef<(() => void) | null>(null);
  const within = (seconds: number): number => Math.min(lengthSeconds, Math.max(0, seconds));
  const pause = (): void => stop.current?.();

  function play(fromSeconds = position): void {
    if (!uri) return;
    pause();
    const from = fromSeconds < lengthSeconds ? fromSeconds : 0;
    setPosition(from);
    setFailed(false);
    setPlaying(true);
    stop.current = playFile(uri, from, {
      onProgress: (seconds) => setPosition(within(seconds)),
      onEnd(end) {
        stop.current = null;
        setPlaying(false);
        setFailed(end === 'failed');
        if (end === 'finished') setPosition(0);
      },
    });
  }

  function seek(seconds: number): void {
    if (stop.current && seconds < lengthSeconds) return play(within(seconds));
    pause();
    setPosition(within(seconds));
  }

  return { playing, failed, position, play, pause, seek };
}
