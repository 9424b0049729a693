import { Linking, Platform } from 'react-native';

/** Opens this app's page in the phone's settings. Null in a browser, which has no such link. */
export const openSystemSettings: (() => void) | null =
  Platform.OS === 'web' ? null : () => void Linking.openSettings();

/** Android stops the alarms of an app that has not been opened for a few months. */
export const pausesUnusedApps: boolean = Platform.OS === 'android';
