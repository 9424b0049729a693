import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

export const RECORDING_EXTENSION: string = 'm4a';

/** Mono AAC. The low-quality preset would be 3gp on Android, which an iPhone cannot play. */
export function createRecorder(): AudioRecorder {
  const { ios, android } = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    extension: `.${RECORDING_EXTENSION}`,
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios' ? ios : android),
  });
}
