import type { Host, StandIns } from './device';

/** What the app has asked of the screen. It ends with the app. */
export class ScreenState {
  splashShown = true;
  captureBlocked = false;
  readonly keepAwakeTags = new Set<string>();
}

const SECURITY_LEVEL = { none: 0, strongBiometrics: 3 };

/** The keychain, the owner check, and the screen's protections. */
export function security(host: Host, screen: ScreenState): StandIns {
  const { device } = host;
  return {
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK: 0,
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key: string) => device.secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void device.secrets.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void device.secrets.delete(key),
    },
    ExpoLocalAuthentication: {
      getEnrolledLevelAsync: async () => SECURITY_LEVEL[device.hasPasscode ? 'strongBiometrics' : 'none'],
      async authenticateAsync() {
        if (!device.hasPasscode) {
          return { success: false, error: device.platform === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
        }
        await host.cover('authentication');
        return device.passesAuthentication ? { success: true } : { success: false, error: 'user_cancel' };
      },
    },
    ExpoScreenCapture: {
      preventScreenCapture: async () => void (screen.captureBlocked = true),
      allowScreenCapture: async () => void (screen.captureBlocked = false),
      async enableAppSwitcherProtection() {},
      async disableAppSwitcherProtection() {},
    },
    ExpoKeepAwake: {
      activate: async (tag: string) => void screen.keepAwakeTags.add(tag),
      deactivate: async (tag: string) => void screen.keepAwakeTags.delete(tag),
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => true,
      internalPreventAutoHideAsync: async () => true,
      // The app has taken over hiding it.
      async internalMaybeHideAsync() {},
      hide: () => void (screen.splashShown = false),
    },
  };
}
