import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** At the default text size. */
const LEAST_HEIGHT = 480;

/** True where the screen holds so few lines of text that a picture or a pinned footer would crowd them out. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height / useFontScale() < LEAST_HEIGHT;
}
