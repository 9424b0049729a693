import { Platform } from 'react-native';

import type { Cloud } from './cloudPort';

const iCloud: Cloud = {
  service: 'icloud',
  askForAccess: () => Promise.resolve(),
  connect: async () => (await import('./cloudApple')).connectToICloud(),
};

const drive: Cloud = {
  service: 'drive',
  askForAccess: async () => (await import('./cloudDrive')).askForDriveAccess(),
  connect: async () => (await import('./cloudDrive')).connectToDrive(),
};

export const cloud: Cloud = Platform.OS === 'ios' ? iCloud : drive;
