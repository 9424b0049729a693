import { AudioModule, type AudioRecorder } from 'expo-audio';

// The package's types describe its phone build only.
const { AudioRecorderWeb } = AudioModule as unknown as { AudioRecorderWeb: typeof AudioRecorder };

export const RECORDING_EXTENSION: string = 'webm';

export function createRecorder(): AudioRecorder {
  return new AudioRecorderWeb({ bitRate: 64_000, isMeteringEnabled: true });
}
