import { Platform } from 'react-native';

import { findCloudAccess, type AppleAccess } from './cloudAccess';
import type { Cloud } from './cloudPort';

const iCloud: Cloud = {
  service: 'icloud',
  askForAccess: () => Promise.resolve(),
  connect: async () => (await import('./cloudApple')).connectToICloud(),
  onChange(listener) {
    const subscription = findCloudAccess<AppleAccess>()?.addListener('onChange', listener);
    return () => subscription?.remove();
  },
};

const drive: Cloud = {
  service: 'drive',
  askForAccess: async () => (await import('./cloudDrive')).askForDriveAccess(),
  connect: async () => (await import('./cloudDrive')).connectToDrive(),
  onChange: () => () => undefined,
};

export const cloud: Cloud = Platform.OS === 'ios' ? iCloud : drive;
