import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const holders = new Set<string>();
// Android blanks the app switcher along with capture; iOS needs it asked for, and has one switch for all callers.
const blursSwitcher = Platform.OS === 'ios';

export async function blockCapture(holder: string): Promise<void> {
  holders.add(holder);
  await Promise.all([
    ScreenCapture.preventScreenCaptureAsync(holder),
    blursSwitcher && holders.size === 1 && ScreenCapture.enableAppSwitcherProtectionAsync(1),
  ]);
}

export async function allowCapture(holder: string): Promise<void> {
  holders.delete(holder);
  await Promise.all([
    ScreenCapture.allowScreenCaptureAsync(holder),
    blursSwitcher && holders.size === 0 && ScreenCapture.disableAppSwitcherProtectionAsync(),
  ]);
}

/** For the app's own picture of a view. iOS blocks capture by hiding the window in a secure layer, which may come out blank. */
export async function withCaptureAllowed<T>(task: () => Promise<T>): Promise<T> {
  if (Platform.OS !== 'ios') return task();
  await Promise.allSettled([...holders].map((holder) => ScreenCapture.allowScreenCaptureAsync(holder)));
  try {
    return await task();
  } finally {
    await Promise.allSettled([...holders].map((holder) => ScreenCapture.preventScreenCaptureAsync(holder)));
  }
}
