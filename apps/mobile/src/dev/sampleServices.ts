import { reminderId, type Reminders } from '@journal/core';

import { createTestBilling } from '@/lib/billing/testBilling';
import { absentCloud } from '@/lib/cloud/cloudAbsent';
import type { JournalServices } from '@/lib/device/journalServices';

import { sampleDiskIn } from './sampleDisk';
import { readDaysAhead, writeDaysAhead } from './sampleState';
import { shiftMoment } from './shiftMoment';

let daysAhead: number | null = null;

export function inSample(): boolean {
  return daysAhead !== null;
}

export async function moveSampleDate(days: number): Promise<void> {
  if (daysAhead === null) throw new Error('Only the sample has a date that moves');
  daysAhead += days;
  await writeDaysAhead(daysAhead);
}

/** Plans as usual, but tells the system nothing, so the real reminders stay as they are. */
function rehearsed(real: Reminders): Reminders {
  return {
    ...real,
    schedule: async (_cycleId, fireAt) => ({ status: 'scheduled', id: reminderId(fireAt) }),
    cancel: async () => undefined,
    pendingIds: async () => [],
    onTap: () => () => undefined,
  };
}

/**
 * Chosen once for each start of the app, and all together: the moved clock never meets the real disk, not even
 * in a write that was under way.
 */
export function realOrSample(real: JournalServices): JournalServices {
  daysAhead = readDaysAhead();
  if (daysAhead === null) return real;

  const disk = sampleDiskIn(real.disk);
  const clock = { now: () => shiftMoment(real.clock.now(), daysAhead ?? 0) };
  return {
    disk,
    clock,
    reminders: rehearsed(real.reminders),
    billing: createTestBilling(disk, clock),
    cloud: absentCloud,
    homeWidgets: { ...real.homeWidgets, available: false },
    systemCalendar: { ...real.systemCalendar, available: false },
    systemBackupFolder: null,
    deviceSecrets: {
      get: (name) => real.deviceSecrets.get(`sample.${name}`),
      set: (name, value) => real.deviceSecrets.set(`sample.${name}`, value),
    },
  };
}
