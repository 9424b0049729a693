import { DEFAULT_SETTINGS } from '@journal/core';
import { openSlot, RecordStore, SETTINGS_SLOT, type Disk } from '@journal/storage';
import { mergeRecords } from '@journal/sync/merge';

import { disk } from '@/lib/services';
import { refreshClock } from '@/stores/clockStore';
import { journalIdle } from '@/stores/journal/journalStore';
import { ruleContext } from '@/stores/journal/ruleContext';
import { useSettingsStore } from '@/stores/settingsStore';
import { surfacesIdle } from '@/stores/surfaces/followJournal';

import { sampleDiskIn } from './sampleDisk';
import { buildSampleJournal } from './sampleJournal';
import { moveSampleDate } from './sampleServices';
import { restartApp, writeDaysAhead } from './sampleState';

async function emptySampleDisk(): Promise<Disk> {
  const { keyValue, files } = sampleDiskIn(disk);
  for (const key of await keyValue.getAllKeys()) await keyValue.removeItem(key);
  for (const folder of await files.folders()) {
    for (const name of await files.names(folder)) await files.remove(folder, name);
  }
  return { keyValue, files };
}

async function restartWith(daysAhead: number | null): Promise<void> {
  await Promise.all([journalIdle(), surfacesIdle()]);
  await writeDaysAhead(daysAhead);
  await restartApp();
}

/** Writes a fresh sample, then starts the app again on it. */
export async function enterSample(): Promise<void> {
  const { settings, language } = useSettingsStore.getState();
  const sampleDisk = await emptySampleDisk();
  const records = new RecordStore(sampleDisk, mergeRecords);
  await records.load(() => undefined);
  await records.transact((transaction) => transaction.writeMany(buildSampleJournal(language, ruleContext())));
  await records.idle();
  await openSlot(sampleDisk, SETTINGS_SLOT).update(() => ({
    ...DEFAULT_SETTINGS,
    onboarded: true,
    language: settings.language,
  }));
  await restartWith(0);
}

export function leaveSample(): Promise<void> {
  return restartWith(null);
}

export async function moveDate(days: number): Promise<void> {
  await moveSampleDate(days);
  refreshClock();
}
