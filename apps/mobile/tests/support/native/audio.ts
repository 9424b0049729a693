import { Player } from './audioPlayer';
import { Recorder, type RecorderOptions } from './audioRecorder';
import type { Host, StandIns } from './device';
import { pathOf } from './memoryFiles';
import { permissionOf, requestPermission } from './permissions';

interface AudioMode {
  allowsRecording?: boolean;
  playsInSilentMode?: boolean;
}

/** The system's side of expo-audio, with the levers that a test pulls. */
export class AudioSystem {
  readonly recorders: Recorder[] = [];
  readonly players: Player[] = [];
  mode: AudioMode = {};
  enabled = true;
  /** While the app holds the session, the owner's music stays paused. */
  holdsSession = false;
  decibels = -20;
  /** Replace it to make a recorder slow or unable to prepare. */
  preparing = async (): Promise<void> => undefined;

  readSound = (uri: string): Uint8Array | undefined => {
    const { files } = this.host.device;
    return files.isFile(pathOf(uri)) ? files.read(pathOf(uri)) : undefined;
  };

  constructor(readonly host: Host) {}

  pass(seconds: number): void {
    for (const device of this.alive()) device.pass(seconds);
  }

  pauseForSystem(): void {
    for (const device of this.alive()) device.pauseForSystem();
  }

  resumeAfterSystem(): void {
    for (const device of this.alive()) device.resumeAfterSystem();
  }

  releaseSessionIfSilent(): void {
    const sounding = this.alive().some((device) =>
      'playing' in device ? device.playing : device.isRecording,
    );
    if (!sounding) this.holdsSession = false;
  }

  private alive(): (Recorder | Player)[] {
    return [...this.recorders, ...this.players].filter(({ released }) => !released);
  }
}

export function audioModules(system: AudioSystem): StandIns {
  const { host } = system;
  const onApple = host.device.platform === 'ios';
  return {
    ExpoAudio: {
      AudioRecorder: class extends Recorder {
        constructor(options: RecorderOptions) {
          super(system, options);
        }
      },
      AudioPlayer: class extends Player {
        constructor(source: { uri: string }) {
          super(system, source);
        }
      },
      getRecordingPermissionsAsync: async () => permissionOf(host.device, 'microphone'),
      requestRecordingPermissionsAsync: async () => requestPermission(host, 'microphone'),
      async setAudioModeAsync(mode: AudioMode) {
        if (onApple && mode.allowsRecording && !mode.playsInSilentMode)
          throw new Error('Impossible audio mode');
        system.mode = mode;
        if (!onApple || mode.allowsRecording) return;
        for (const recorder of system.recorders) if (recorder.isRecording) recorder.finish();
      },
      async setIsAudioActiveAsync(active: boolean) {
        system.enabled = active;
        if (onApple || !active) system.holdsSession = active;
        if (!active)
          for (const player of system.players) if (player.playing) player.report({ playing: false });
      },
    },
  };
}
