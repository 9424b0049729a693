import { recordFile, type FileRecording } from './microphone';
import type { CreateTakeRecorder, RecoverFiles } from './takeRecorderPort';

/** A browser pauses in place, and holds the take in the page's memory until it ends. */
export const createTakeRecorder: CreateTakeRecorder = (limitSeconds, onFiles) => {
  let recording: FileRecording | null = null;

  return {
    async record() {
      if (recording) return recording.resume();
      recording = await recordFile(limitSeconds);
      onFiles([]);
    },
    read: () => recording?.read() ?? { running: false, seconds: 0, decibels: -Infinity },
    pause: async () => recording?.pause(),
    async finish() {
      if (!recording) return [];
      const { seconds } = recording.read();
      const uri = await recording.finish();
      return uri ? [{ uri, seconds }] : [];
    },
  };
};

export const recoverFiles: RecoverFiles = async () => ({ files: [], complete: false });
