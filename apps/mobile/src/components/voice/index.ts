export { default as VoicePlayer } from './VoicePlayer';
export { default as VoiceRecorder } from './VoiceRecorder';
