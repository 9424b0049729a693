import type { Screen } from '../tests/support/native/device';

/** The smallest phones still in use, and a common one, with the bars that each system draws over the app. */
export const SCREENS: Record<'ios' | 'android', Screen[]> = {
  ios: [
    { width: 320, height: 568, top: 20, bottom: 0 },
    { width: 390, height: 844, top: 47, bottom: 34 },
  ],
  android: [
    { width: 320, height: 568, top: 24, bottom: 48 },
    { width: 390, height: 844, top: 40, bottom: 24 },
  ],
};
