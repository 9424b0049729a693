import { randomBytes } from 'node:crypto';

import type { AudioSystem } from './audio';
import type { Fields } from './device';
import { pathOf } from './memoryFiles';
import { assertGranted } from './permissions';
import { SharedObject } from './sharedObject';
import { secondsIn, soundFile } from '../soundFile';

export interface RecorderOptions {
  extension: string;
  isMeteringEnabled?: boolean;
  directory?: 'cache' | 'document';
}

/** Android's recorder fails to stop before it has any sound. */
const SHORTEST_ANDROID_TAKE_SECONDS = 0.3;

/** A true MP4 around noise. A recorder's file becomes one only when it is stopped, which writes its index. */
export const soundOf = (seconds: number): Uint8Array => soundFile(seconds, randomBytes(2000));

export function secondsOf(sound: Uint8Array): number | null {
  try {
    return secondsIn(sound);
  } catch {
    return null;
  }
}

/** expo-audio's recorder. Once stopped it says 0 seconds, and the end comes as a later event. */
export class Recorder extends SharedObject {
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  seconds = 0;
  uri = '';
  private limit = Infinity;
  private pausedBySystem = false;

  constructor(
    private readonly system: AudioSystem,
    readonly options: RecorderOptions,
  ) {
    super();
    system.recorders.push(this);
  }

  get isRecording(): boolean {
    return this.state === 'recording';
  }

  get currentTime(): number {
    return this.seconds;
  }

  async prepareToRecordAsync(): Promise<void> {
    this.assertAlive();
    const { files, platform } = this.system.host.device;
    if (platform === 'android') this.assertUsable();
    if (platform === 'android' && this.state !== 'idle')
      throw new Error('AudioRecorder has already been prepared');
    await this.system.preparing();
    const root = this.options.directory === 'document' ? files.document : files.cache;
    const folder = platform === 'ios' ? 'ExpoAudio' : 'Audio';
    this.uri = files.writeTemporary(folder, this.options.extension, new Uint8Array(28), root);
    this.state = 'prepared';
    if (platform === 'ios') this.system.holdsSession = true;
  }

  record({ forDuration }: { forDuration?: number } = {}): void {
    this.assertUsable();
    const onApple = this.system.host.device.platform === 'ios';
    if (onApple && !this.system.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state === 'idle') return;
    this.limit = forDuration ?? this.limit;
    this.pausedBySystem = false;
    this.state = 'recording';
  }

  pause(): void {
    this.assertUsable();
    this.pausedBySystem = false;
    if (this.isRecording) this.state = 'paused';
  }

  async stop(): Promise<void> {
    this.assertUsable();
    const started = this.state === 'recording' || this.state === 'paused';
    if (started || this.system.host.device.platform === 'android') this.finish();
  }

  getStatus(): Fields {
    this.assertAlive();
    return {
      canRecord: this.state !== 'idle',
      isRecording: this.isRecording,
      durationMillis: Math.round(this.seconds * 1000),
      url: this.uri,
      ...(this.options.isMeteringEnabled && { metering: this.system.decibels }),
    };
  }

  pass(seconds: number): void {
    if (!this.isRecording) return;
    this.seconds = Math.min(this.limit, this.seconds + seconds);
    if (this.seconds >= this.limit) this.finish();
  }

  pauseForSystem(): void {
    if (!this.isRecording) return;
    this.state = 'paused';
    this.pausedBySystem = true;
  }

  resumeAfterSystem(): void {
    if (this.pausedBySystem && this.state === 'paused') this.state = 'recording';
  }

  finish(): void {
    const { host } = this.system;
    const { files, platform } = host.device;
    const hasError = platform === 'android' && this.seconds < SHORTEST_ANDROID_TAKE_SECONDS;
    const path = pathOf(this.uri);
    if (!hasError && files.isFile(path)) files.write(path, soundOf(this.seconds));
    Object.assign(this, { state: 'idle', seconds: 0, limit: Infinity });
    const status = { isFinished: true, hasError, url: hasError ? null : this.uri };
    host.after(0, () => this.emit('recordingStatusUpdate', status));
  }

  private assertUsable(): void {
    this.assertAlive();
    assertGranted(this.system.host.device, 'microphone');
  }
}
