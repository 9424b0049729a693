import { buildAgenda } from '@journal/core';
import { createQueue } from '@journal/storage';

import { afterPaint, clock } from '@/lib/services';

import { currentLimits, useEntitlementStore } from '../billing/entitlementStore';
import { useClockStore } from '../clockStore';
import { useReminderStore } from './reminderStore';
import { useJournalStore } from '../journal/journalStore';
import { useSettingsStore } from '../settingsStore';
import type { SurfaceInput, Surface } from './surface';

const enqueue = createQueue();
let surfaces: readonly Surface[] = [];
let waiting: { fromScratch: boolean } | null = null;

async function rebuild(): Promise<void> {
  // The screen answers the tap first.
  await afterPaint();
  const { decisions, faults } = useJournalStore.getState();
  const input: SurfaceInput = {
    ...useSettingsStore.getState(),
    agenda: buildAgenda(decisions),
    complete: faults.length === 0,
    fromScratch: waiting?.fromScratch ?? false,
    now: clock.now(),
    limits: currentLimits(),
  };
  waiting = null;
  // One that fails is put right by the next rebuild, and never fails a save or another surface.
  await Promise.allSettled(surfaces.map((surface) => surface(input)));
}

/** Changes that arrive while a rebuild waits share it. */
export function refreshSurfaces(fromScratch = false): void {
  if (!waiting) void enqueue(rebuild);
  waiting = { fromScratch: fromScratch || (waiting?.fromScratch ?? false) };
}

/** For a long run of writes, such as an import: surfaces are rebuilt once, after it. */
export function withSurfacesPaused<T>(task: () => Promise<T>): Promise<T> {
  return enqueue(task);
}

export async function surfacesIdle(): Promise<void> {
  do await enqueue(() => Promise.resolve());
  while (waiting);
}

/** No action schedules or cancels by hand: each surface is rebuilt when anything that it shows changes. */
export function followJournal(followers: readonly Surface[]): () => void {
  surfaces = followers;
  const refresh = (): void => refreshSurfaces();
  const stops = [
    useJournalStore.subscribe(refresh),
    useSettingsStore.subscribe(refresh),
    useEntitlementStore.subscribe(refresh),
    useClockStore.subscribe(refresh),
    useReminderStore.subscribe(
      (state, before) => before.permission && state.permission !== before.permission && refresh(),
    ),
  ];
  refreshSurfaces(true);
  return () => {
    surfaces = [];
    for (const stop of stops) stop();
  };
}
