import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every field that is left out, and by default stays quiet while the ringer is off. */
export function setAudioUse(use: 'record' | 'play'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use === 'record',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  });
}

let stopCurrent: (() => void) | null = null;

/** One note is played or recorded at a time: this stops the one before. Returns the way to let go. */
export function claimAudio(stop: () => void): () => void {
  stopCurrent?.();
  stopCurrent = stop;
  return () => {
    if (stopCurrent === stop) stopCurrent = null;
  };
}
