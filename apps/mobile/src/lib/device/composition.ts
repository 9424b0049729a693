import type { HostInstance } from 'react-native';

export type WatchComposition = (input: HostInstance, listener: (composing: boolean) => void) => () => void;

/** Null on a phone, whose text input does not say when an input method is composing. */
export const watchComposition: WatchComposition | null = null;
