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
