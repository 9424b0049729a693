import { createQueue } from '@journal/storage';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { keepAwake } from '@/lib/services';

type AudioUse = 'record' | 'play';

export interface AudioClaim {
  /** Call it just before recording or playing. Other apps fall silent from then on. */
  activate(use: AudioUse): Promise<void>;
  release(): void;
}

const inOrder = createQueue();
let holder: { onDisplaced(): void } | null = null;

/** iOS resets every field that is left out, and by default stays quiet while the ringer is off. */
function setAudioUse(use: AudioUse): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use === 'record',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  });
}

/** Lets the user's music resume. An inactive session ignores `play()`, so every claim activates it again. */
async function giveBack(): Promise<void> {
  if (holder) return;
  await setAudioUse('play');
  await setIsAudioActiveAsync(false);
}

/** One note is played or recorded at a time, and the screen stays on meanwhile. This displaces the one before. */
export function claimAudio(onDisplaced: () => void): AudioClaim {
  const displaced = holder;
  const claim = (holder = { onDisplaced });
  const allowSleep = keepAwake();
  displaced?.onDisplaced();

  return {
    activate: (use) =>
      inOrder(async () => {
        await setAudioUse(use);
        await setIsAudioActiveAsync(true);
      }),
    release() {
      allowSleep();
      if (holder !== claim) return;
      holder = null;
      // During a call iOS refuses, and has taken the session itself.
      inOrder(giveBack).catch(() => undefined);
    },
  };
}
