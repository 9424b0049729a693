import { useState } from 'react';

const DEFAULT_REM = 16;

const readScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;

/** react-native-web always reports 1. A browser's text size shows in its rem. */
export function useFontScale(): number {
  return useState(readScale)[0];
}
