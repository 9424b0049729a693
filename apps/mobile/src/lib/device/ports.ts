/** Small values that stay on this device, even when a backup is restored on another. */
export interface DeviceSecrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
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
