import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** At the default text size. */
const LEAST_HEIGHT = 480;

/** False where a decorative picture would push the words and their button off the screen. */
export function useRoomForPicture(): boolean {
  return useWindowDimensions().height / useFontScale() >= LEAST_HEIGHT;
}
