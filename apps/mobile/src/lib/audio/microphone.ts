import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type RecordingStatus,
} from 'expo-audio';

import { createRecorder } from './recorderDevice';
import { discardTemporary } from '../files/temporaryFiles';

const SILENCE_DECIBELS = -160;
/** iOS may never report the end of a recording that a call interrupted. */
const END_REPORT_MS = 2000;

export interface MicrophoneReading {
  /** False at the limit and during a call. */
  running: boolean;
  seconds: number;
  decibels: number;
}

/** One recorder, writing one file. */
export interface FileRecording {
  /** Null in a browser, which makes the file at the end. */
  uri: string | null;
  read(): MicrophoneReading;
  pause(): void;
  resume(): void;
  /** Gives the temporary file, or null where the device failed to write it. Call it once. */
  finish(): Promise<string | null>;
}

/** `asked` means that the system's prompt came up just now, and the answer was yes. */
export async function microphoneAccess(): Promise<'granted' | 'asked' | 'refused'> {
  if ((await getRecordingPermissionsAsync()).granted) return 'granted';
  return (await requestRecordingPermissionsAsync()).granted ? 'asked' : 'refused';
}

/**
 * Needs an audio session that allows recording. The library's hook is not used, because it releases its recorder
 * when the screen unmounts, which on Android destroys the take before it can be stopped.
 */
export async function recordFile(limitSeconds: number): Promise<FileRecording> {
  const recorder = createRecorder();
  let longest = 0;
  let paused = false;
  let report: RecordingStatus | undefined;
  const reported = new Promise<void>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      report ??= status;
      resolve();
    });
  });

  function close(keepsFile: boolean): void {
    const { uri } = recorder;
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
    if (uri && !keepsFile) discardTemporary(uri);
  }

  async function stop(): Promise<string | null> {
    // A browser's paused recorder says that it cannot record, like a stopped one.
    if (paused || recorder.getStatus().canRecord) await recorder.stop();
    await reported;
    return report && !report.hasError ? report.url : null;
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: limitSeconds });
  } catch (error) {
    close(false);
    throw error;
  }

  return {
    uri: recorder.uri,
    read() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      // A stopped recorder says 0 seconds.
      longest = Math.max(longest, durationMillis / 1000);
      return { running: isRecording && !report, seconds: longest, decibels: metering };
    },
    pause() {
      paused = recorder.getStatus().isRecording;
      if (paused) recorder.pause();
    },
    resume() {
      recorder.record();
      paused = false;
    },
    async finish() {
      const uri = await withTimeout(() => stop().catch(() => null), END_REPORT_MS).catch(() => recorder.uri);
      close(uri !== null);
      return uri;
    },
  };
}
