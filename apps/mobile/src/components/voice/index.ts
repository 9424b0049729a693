export type { VoiceTake } from '@/lib/audio/voiceTake';

export { default as VoicePlayer } from './VoicePlayer';
export { default as VoiceRecorder } from './VoiceRecorder';
