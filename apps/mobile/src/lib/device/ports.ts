/** Small values that stay on this device, even when a backup is restored on another. */
export interface DeviceSecrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}

/** Notices a backup that was restored onto the phone that made it, where `DeviceSecrets` come back with it. */
export interface InstallMark {
  /** `none` is a first start, or the first since an update from a release that left no mark. */
  read(): Promise<'placed' | 'none' | 'restored'>;
  place(): Promise<void>;
}

/** `inactive` is iOS between the two: the app switcher, a call, a Face ID prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface AppPresence {
  onChange(listener: (presence: Presence) => void): () => void;
}

export interface Network {
  /** Called when the device has a connection again after being without one. */
  onReconnect(listener: () => void): () => void;
}
