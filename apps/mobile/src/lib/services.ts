import type { IdSource } from '@journal/core';
import type { Disk } from '@journal/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type * as recordedTake from './audio/recordedTake';
import { systemBackupFolder as platformBackupFolder } from './backup/systemBackupFolder';
import { createBilling } from './billing/billing';
import { systemCalendar as platformCalendar } from './calendar/systemCalendar';
import { cloud as platformCloud } from './cloud/cloud';
import { systemClock } from './device/clock';
import type { JournalServices } from './device/journalServices';
import { privateFiles } from './files/privateFiles';
import { homeWidgets as platformWidgets } from './homeWidgets/homeWidgets';
import { createReminders } from './reminders/reminders';
import { deviceSecrets as systemSecrets } from './security/deviceSecrets';

// Every device service that a store uses is wired here. Tests and benchmarks replace this one module.

const systemDisk: Disk = { keyValue: AsyncStorage, files: privateFiles };

const real: JournalServices = {
  clock: systemClock,
  disk: systemDisk,
  deviceSecrets: systemSecrets,
  reminders: createReminders(systemClock),
  billing: createBilling(systemDisk, systemClock),
  cloud: platformCloud,
  homeWidgets: platformWidgets,
  systemCalendar: platformCalendar,
  systemBackupFolder: platformBackupFolder,
};

export const {
  clock,
  disk,
  deviceSecrets,
  reminders,
  billing,
  cloud,
  homeWidgets,
  systemCalendar,
  systemBackupFolder,
}: JournalServices = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in release bundles
    require('@/dev/sampleServices').realOrSample(real)
  : real;

export { backupFiles } from './backup/backupFiles';
export { cipher } from './backup/cipher';
export { appPresence } from './device/appPresence';
export { authenticator } from './security/authenticator';
export { installMark } from './device/installMark';
export { keepAwake } from './device/keepAwake';
export { network } from './device/network';
export { sweepSharedFiles } from './sharing/shareFile';
/** Only a start after a kill needs it, so the audio code stays off every other. */
export const recoverTake: typeof recordedTake.recoverTake = async (take, store) =>
  (await import('./audio/recordedTake')).recoverTake(take, store);
export const newId: IdSource = randomUUID;
export const systemLanguageTag = (): string => getLocales()[0].languageTag;
/** A timer and not a frame, because frames stop when the app leaves the screen. */
export const afterPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 120));
