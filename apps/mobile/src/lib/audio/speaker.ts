import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { claimAudio } from './audioSession';

const PROGRESS_MS = 100;

export type PlaybackEnd = 'finished' | 'stopped' | 'failed';

interface PlaybackListener {
  onProgress(seconds: number): void;
  onEnd(end: PlaybackEnd): void;
}

/**
 * Plays a file from `fromSeconds` and returns the way to stop. Stopping releases the player, because a paused
 * one resumes by itself after a call or on returning to the app, even behind the app lock.
 */
export function playFile(uri: string, fromSeconds: number, listener: PlaybackListener): () => void {
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_MS });
  const subscription = player.addListener('playbackStatusUpdate', follow);
  const claim = claimAudio(() => end('stopped'));
  let stage: 'loading' | 'starting' | 'sounding' | 'over' = 'loading';

  function end(how: PlaybackEnd): void {
    if (stage === 'over') return;
    stage = 'over';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    claim.release();
    listener.onEnd(how);
  }

  async function start(): Promise<void> {
    await claim.activate('play');
    if (stage === 'starting' && fromSeconds > 0) await player.seekTo(fromSeconds, 0, 0);
    if (stage === 'starting') player.play();
  }

  function follow(status: AudioStatus): void {
    if (status.error) end('failed');
    else if (status.didJustFinish) end('finished');
    else if (stage === 'loading' && status.isLoaded) {
      stage = 'starting';
      start().catch(() => end('failed'));
    } else if (status.playing) {
      stage = 'sounding';
      listener.onProgress(status.currentTime);
    } else if (stage === 'sounding' && !status.isBuffering) {
      // The player falls silent a moment before it says that it has finished.
      const atEnd = status.duration > 0 && status.duration - status.currentTime < PROGRESS_MS / 1000;
      end(atEnd ? 'finished' : 'stopped');
    }
  }

  if (player.isLoaded) follow(player.currentStatus);
  return () => end('stopped');
}
