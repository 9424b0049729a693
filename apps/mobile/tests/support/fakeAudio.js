/**
 * Stands in for expo-audio, with the habits of its Swift and Kotlin sources: a stopped recorder says 0 seconds,
 * the end comes as a later event, and whatever the system paused resumes by itself.
 */
const { Platform } = require('react-native');

const { soundFile } = require('./soundFile');

const audio = {};

function resetAudio() {
  Object.assign(audio, {
    permission: 'granted',
    /** Resolves with the user's answer to the system's prompt. */
    prompt: async () => 'granted',
    prepare: async () => {},
    decibels: -20,
    mode: {},
    /** An inactive session lets other apps' music play, and ignores `play()`. */
    active: true,
    /** Where recorders put their temporary files. */
    files: new Map(),
    recorders: [],
    players: [],
    /** Lets time pass for every recorder and player. */
    pass: (seconds) => everything().forEach((device) => device.pass(seconds)),
    pauseForSystem: () => everything().forEach((device) => device.pauseForSystem()),
    resumeAfterSystem: () => everything().forEach((device) => device.resumeAfterSystem()),
  });
}
resetAudio();

const everything = () => [...audio.recorders, ...audio.players].filter((device) => !device.released);

class SharedObject {
  listeners = new Set();
  released = false;

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  emit(status) {
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  use() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }

  release() {
    this.released = true;
  }
}

class AudioRecorder extends SharedObject {
  state = 'idle';
  seconds = 0;
  uri = null;

  constructor(options) {
    super();
    this.options = options;
    audio.recorders.push(this);
  }

  async prepareToRecordAsync() {
    this.use();
    if (this.state !== 'idle') throw new Error('AudioRecorder has already been prepared');
    await audio.prepare();
    this.uri = `file:///cache/recording-${audio.recorders.length}${this.options.extension}`;
    audio.files.set(this.uri, Uint8Array.of(1, 2, 3));
    this.state = 'prepared';
  }

  record({ forDuration = Infinity } = {}) {
    this.use();
    if (Platform.OS === 'ios' && !audio.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    this.limit = forDuration;
    this.state = 'recording';
  }

  async stop() {
    this.use();
    const hasError = Platform.OS === 'android' && this.seconds < 0.3;
    // The index is written last, so only now can the file be played.
    if (!hasError) audio.files.set(this.uri, soundFile(this.seconds));
    Object.assign(this, { state: 'idle', seconds: 0 });
    this.emit({ isFinished: true, hasError, url: hasError ? null : this.uri });
  }

  getStatus() {
    this.use();
    return {
      canRecord: this.state !== 'idle',
      isRecording: this.state === 'recording',
      durationMillis: this.seconds * 1000,
      metering: this.options.isMeteringEnabled ? audio.decibels : undefined,
    };
  }

  pass(seconds) {
    if (this.state !== 'recording') return;
    this.seconds = Math.min(this.limit, this.seconds + seconds);
    if (this.seconds >= this.limit) void this.stop();
  }

  pauseForSystem() {
    if (this.state === 'recording') this.state = 'paused';
  }

  resumeAfterSystem() {
    if (this.state === 'paused') this.state = 'recording';
  }
}

class AudioPlayer extends SharedObject {
  isLoaded = false;
  playing = false;
  currentTime = 0;

  constructor({ uri }) {
    super();
    this.uri = uri;
    audio.players.push(this);
    void Promise.resolve().then(() => this.report({ isLoaded: true }));
  }

  get currentStatus() {
    const { isLoaded, playing, currentTime } = this;
    return {
      isLoaded,
      playing,
      currentTime,
      duration: 0,
      isBuffering: false,
      didJustFinish: false,
      error: null,
    };
  }

  report(change, news) {
    Object.assign(this, change);
    this.emit({ ...this.currentStatus, ...news });
  }

  play() {
    this.use();
    if (audio.active) this.report({ playing: true });
  }

  pause() {
    this.use();
    this.report({ playing: false });
  }

  async seekTo(currentTime) {
    this.use();
    this.report({ currentTime });
  }

  remove() {
    this.use();
  }

  pass(seconds) {
    if (this.playing) this.report({ currentTime: this.currentTime + seconds });
  }

  pauseForSystem() {
    this.report({ playing: false, resumes: this.playing });
  }

  resumeAfterSystem() {
    if (this.resumes) this.play();
  }
}

const permission = () => ({ status: audio.permission, granted: audio.permission === 'granted' });

const expoAudio = {
  AudioModule: { AudioRecorder },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4', audioEncoder: 'aac' } },
  },
  createAudioPlayer: (source) => new AudioPlayer(source),
  getRecordingPermissionsAsync: async () => permission(),
  async requestRecordingPermissionsAsync() {
    if (audio.permission === 'undetermined') audio.permission = await audio.prompt();
    return permission();
  },
  async setAudioModeAsync(mode) {
    if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
    audio.mode = mode;
  },
  async setIsAudioActiveAsync(active) {
    audio.active = active;
  },
};

module.exports = { audio, expoAudio, resetAudio };
