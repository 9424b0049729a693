import type { Billing, Clock, IdSource, Reminders } from '@journal/core';
import type { Disk } from '@journal/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { systemClock } from './clock';
import { privateFiles } from './privateFiles';
import { createReminders } from './reminders';
import { createTestBilling } from './testBilling';

// Every device service that a store uses is wired here. Tests and benchmarks replace this one module.

export { appPresence } from './appPresence';
export { deviceSecrets } from './deviceSecrets';

export const clock: Clock = systemClock;
export const disk: Disk = { keyValue: AsyncStorage, files: privateFiles };
export const newId: IdSource = randomUUID;
export const reminders: Reminders = createReminders(clock);
export const billing: Billing = createTestBilling(disk, clock);
export const systemLanguageTag = (): string => getLocales()[0].languageTag;
