import type { GestureResponderEvent, HostInstance } from 'react-native';
import { create } from 'zustand';

export interface Spot {
  x: number;
  y: number;
}

interface TapState {
  /** Where the last tap was, for as long as another could be its double. */
  recent: Spot | null;
  shielded: boolean;
}

const DOUBLE_TAP_MS = 500;
/** How far from the first tap a second still counts as the same spot. */
export const SHIELD_RADIUS = 24;

const useTapStore = create<TapState>(() => ({ recent: null, shielded: false }));
let expiry: ReturnType<typeof setTimeout> | undefined;
let lastControl: HostInstance | null = null;

/** Null for a key, a switch or a screen reader, which press with no position or, in a browser, no click count. */
function spotOf({ nativeEvent }: GestureResponderEvent): Spot | null {
  const { pageX: x, pageY: y, detail } = nativeEvent as { pageX?: number; pageY?: number; detail?: number };
  return x && y && detail !== 0 ? { x, y } : null;
}

const shieldedSpot = ({ recent, shielded }: TapState): Spot | null => (shielded ? recent : null);

/** Records a press, and shields its spot if asked. False for a second tap that came before the shield was drawn. */
export function acceptPress(event: GestureResponderEvent, shields: boolean): boolean {
  const spot = spotOf(event);
  const shield = shieldedSpot(useTapStore.getState());
  if (spot && shield && Math.hypot(spot.x - shield.x, spot.y - shield.y) <= SHIELD_RADIUS) return false;

  lastControl = event.currentTarget as HostInstance;
  clearTimeout(expiry);
  useTapStore.setState({ recent: spot, shielded: shields });
  if (spot) expiry = setTimeout(() => useTapStore.setState({ recent: null }), DOUBLE_TAP_MS);
  return true;
}

/** For a screen or sheet that comes or goes: whatever was just tapped, something else lies there now. */
export function shieldRecentTap(): void {
  useTapStore.setState({ shielded: true });
}

export function lastPressedControl(): HostInstance | null {
  return lastControl;
}

export function useShieldedSpot(): Spot | null {
  return useTapStore(shieldedSpot);
}
