import { randomUUID } from 'node:crypto';
import type { Script } from 'node:vm';

import { Bridge } from './bridge';
import { declaredApi } from './declaredApi';
import { EventLoop } from './eventLoop';
import { installGlobals, runtimeModules } from './globals';
import { copyInto, createRealm, type Realm } from './realm';
import { WorkletRuntime } from './worklets';
import { deviceModules } from '../../tests/support/native';
import { audioModules, AudioSystem } from '../../tests/support/native/audio';
import type { Device, Host, Presence, StandIns } from '../../tests/support/native/device';
import { reactNative } from '../../tests/support/native/reactNative';
import { ScreenState, security } from '../../tests/support/native/security';
import { EventEmitter, SharedObject } from '../../tests/support/native/sharedObject';
import { system } from '../../tests/support/native/system';
import { Gestures } from '../ui/gestures';
import { ROOT_TAG, Surface } from '../ui/surface';

export interface Launch {
  bundle: Script;
  appConfig: object;
  startedAt: number;
  url: string | null;
  /** Android starts the app with no screen to run a task, such as drawing a widget. */
  task?: { name: string; data: object };
  onFault(fault: unknown): void;
}

interface AppRegistry {
  runApplication(name: string, parameters: object): void;
  startHeadlessTask(id: number, name: string, data: object): void;
}

const AUDIO_TICK_MS = 50;
const SYSTEM_SCREEN_MS = 400;
/** How the app's presence changes while the system shows something over it. */
const WHILE_COVERED = {
  ios: { prompt: 'inactive', authentication: 'inactive', picker: 'active' },
  android: { prompt: 'background', authentication: 'active', picker: 'background' },
} as const;

/** One process of the app: the bundle in a runtime of its own, over stand-ins for all that is native. */
export class RunningApp implements Host {
  readonly loop: EventLoop;
  readonly bridge: Bridge;
  readonly surface: Surface;
  readonly gestures: Gestures;
  readonly audio = new AudioSystem(this);
  readonly screen = new ScreenState();
  bytesRead = 0;
  private presence: Presence = 'active';
  private readonly realm: Realm;
  private readonly expoModules: Record<string, EventEmitter> = {};

  constructor(
    readonly device: Device,
    private readonly launch: Launch,
  ) {
    const { onFault, url } = launch;
    // Hermes, too, keeps the zone that the app started in.
    process.env.TZ = device.zone;
    this.loop = new EventLoop(onFault);
    this.realm = createRealm(() => this.now());
    this.bridge = new Bridge(this.realm, this.loop, onFault);
    this.surface = new Surface(this.realm, this.loop, device, onFault);
    const worklets = new WorkletRuntime(this.realm, this.loop);
    this.gestures = new Gestures(this.surface, worklets, this.loop);
    installGlobals(this.realm, this.loop, onFault);
    this.link(
      {
        ...deviceModules(this),

        ...audioModules(this.audio),
        ...reactNative(this, url, () => this.presence),
        ...security(this, this.screen),
        ...system(this, launch.appConfig, url),
      },
      {
        ...runtimeModules(this.loop),
        ...worklets.modules,
        ...this.surface.modules,
        ...this.gestures.modules,
      },
    );
    this.loop.every(AUDIO_TICK_MS, () => this.bridge.native(() => this.audio.pass(AUDIO_TICK_MS / 1000)));
    this.after(0, () => this.runBundle());
  }

  private runBundle(): void {
    this.launch.bundle.runInContext(this.realm);
    const registry = this.realm.RN$AppRegistry as AppRegistry;
    const { task } = this.launch;
    if (task) registry.startHeadlessTask(1, task.name, task.data);
    else registry.runApplication('main', { rootTag: ROOT_TAG, initialProps: {}, fabric: true });
  }

  now(): number {
    return this.launch.startedAt + Math.floor(this.loop.elapsed);
  }

  after(ms: number, task: () => void): void {
    this.loop.after(ms, task);
  }

  emit(module: string, event: string, payload?: unknown): void {
    this.after(0, () => this.expoModules[module]?.emit(event, copyInto(this.realm, payload)));
  }

  /** Sends one of React Native's own events, such as a link or Android's Back. */
  emitDeviceEvent(event: string, payload?: unknown): void {
    this.after(0, () =>
      (this.realm.__rctDeviceEventEmitter as EventEmitter).emit(event, copyInto(this.realm, payload)),
    );
  }

  become(presence: Presence): void {
    if (presence === this.presence) return;
    if (presence === 'background') this.bridge.native(() => this.audio.pauseForSystem());
    else if (this.presence === 'background') this.bridge.native(() => this.audio.resumeAfterSystem());
    this.presence = presence;
    this.emitDeviceEvent('appStateDidChange', { app_state: presence });
  }

  async cover(by: 'prompt' | 'authentication' | 'picker'): Promise<void> {
    this.become(WHILE_COVERED[this.device.platform][by]);
    await new Promise<void>((resolve) => this.after(SYSTEM_SCREEN_MS, resolve));
    this.become('active');
  }

  private link(standIns: StandIns, direct: StandIns): void {
    const declared = declaredApi(this.device.platform);
    const turboModules = { ...direct };
    for (const [name, api] of declared) {
      this.expoModules[name] = this.bridge.expoModule(name, api, standIns[name] as Record<string, unknown>);
    }
    for (const [name, standIn] of Object.entries(standIns)) {
      if (!declared.has(name) && !name.startsWith('Expo'))
        turboModules[name] = this.bridge.turboModule(name, standIn);
    }
    Object.assign(this.realm, {
      nativeModuleProxy: turboModules,
      expo: {
        EventEmitter,
        SharedObject,
        SharedRef: class extends SharedObject {},
        NativeModule: class extends EventEmitter {},
        modules: this.expoModules,
        uuidv4: randomUUID,
        getViewConfig: (module: string) => ({
          validAttributes: Object.fromEntries(
            (declared.get(module)?.props ?? []).map((prop) => [prop, true]),
          ),
          directEventTypes: Object.fromEntries(
            ['Load', 'Display', 'Error'].map((event) => [`top${event}`, { registrationName: `on${event}` }]),
          ),
        }),
      },
    });
  }
}
