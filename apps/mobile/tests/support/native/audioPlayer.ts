import type { AudioSystem } from './audio';
import { secondsOf } from './audioRecorder';
import type { Fields } from './device';
import { SharedObject } from './sharedObject';

/** expo-audio's player. It loads later, and what the system paused resumes by itself. */
export class Player extends SharedObject {
  readonly uri: string;
  isLoaded = false;
  playing = false;
  currentTime = 0;
  duration = 0;
  private pausedBySystem = false;

  constructor(
    private readonly system: AudioSystem,
    source: { uri: string },
  ) {
    super();
    this.uri = source.uri;
    system.players.push(this);
    system.host.after(0, () => this.load());
  }

  get currentStatus(): Fields {
    const { isLoaded, playing, currentTime, duration } = this;
    return {
      isLoaded,
      playing,
      currentTime,
      duration,
      isBuffering: false,
      didJustFinish: false,
      error: null,
    };
  }

  play(): void {
    this.assertAlive();
    // With audio switched off, both platforms ignore the call.
    if (!this.system.enabled) return;
    this.system.holdsSession = true;
    this.report({ playing: true });
  }

  pause(): void {
    this.assertAlive();
    this.report({ playing: false });
    this.system.releaseSessionIfSilent();
  }

  async seekTo(currentTime: number): Promise<void> {
    this.assertAlive();
    this.report({ currentTime });
  }

  remove(): void {
    this.assertAlive();
  }

  pass(seconds: number): void {
    if (!this.playing || !this.isLoaded) return;
    const currentTime = Math.min(this.duration, this.currentTime + seconds);
    const didJustFinish = currentTime >= this.duration;
    this.report({ currentTime, playing: !didJustFinish }, { didJustFinish });
    if (didJustFinish) this.system.releaseSessionIfSilent();
  }

  pauseForSystem(): void {
    this.pausedBySystem ||= this.playing;
    this.report({ playing: false });
  }

  resumeAfterSystem(): void {
    if (this.pausedBySystem) this.play();
    this.pausedBySystem = false;
  }

  report(change: Partial<Player>, news?: Fields): void {
    Object.assign(this, change);
    const status = { ...this.currentStatus, ...news };
    this.system.host.after(0, () => this.emit('playbackStatusUpdate', status));
  }

  private load(): void {
    const sound = this.system.readSound(this.uri);
    const duration = sound ? secondsOf(sound) : null;
    if (duration === null) this.report({}, { error: 'The file could not be opened' });
    else this.report({ isLoaded: true, duration });
  }
}
