import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Only a phone needs asking: in a browser large text widens the rem, and columns sized in it wrap. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
