import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type RecordingStatus,
} from 'expo-audio';

import { setAudioUse } from './audioSession';
import { createRecorder, discardRecording } from './recorderDevice';

const SILENCE_DECIBELS = -160;
/** iOS may never report the end of a recording that a call interrupted. */
const END_REPORT_MS = 2000;

export interface Recording {
  /** `running` turns false at the limit and during a call. A stopped recorder says 0 seconds. */
  read(): { running: boolean; seconds: number; decibels: number };
  /** Gives the temporary file, or null where the device failed to write it. Call it once. */
  finish(): Promise<string | null>;
}

/** `asked` means that the system's prompt came up just now, and the answer was yes. */
export async function microphoneAccess(): Promise<'granted' | 'asked' | 'refused'> {
  if ((await getRecordingPermissionsAsync()).granted) return 'granted';
  return (await requestRecordingPermissionsAsync()).granted ? 'asked' : 'refused';
}

/**
 * Each take has a recorder of its own. The library's hook releases its recorder when the screen unmounts,
 * which on Android destroys the take before it can be stopped.
 */
export async function startRecording(limitSeconds: number): Promise<Recording> {
  const recorder = createRecorder();
  let report: RecordingStatus | undefined;
  const reported = new Promise<void>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      report ??= status;
      resolve();
    });
  });

  async function close(keepsFile: boolean): Promise<void> {
    const { uri } = recorder;
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
    if (uri && !keepsFile) discardRecording(uri);
    // The take is whole by now, and playing sets the mode again.
    await setAudioUse('play').catch(() => undefined);
  }

  async function stop(): Promise<string | null> {
    if (recorder.getStatus().canRecord) await recorder.stop();
    await reported;
    return report && !report.hasError ? report.url : null;
  }

  try {
    await setAudioUse('record');
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: limitSeconds });
  } catch (error) {
    await close(false);
    throw error;
  }

  return {
    read() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return { running: isRecording && !report, seconds: durationMillis / 1000, decibels: metering };
    },
    async finish() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unreported = new Promise<string | null>((resolve) => {
        timer = setTimeout(() => resolve(recorder.uri), END_REPORT_MS);
      });
      const uri = await Promise.race([stop().catch(() => null), unreported]);
      clearTimeout(timer);
      await close(uri !== null);
      return uri;
    },
  };
}
