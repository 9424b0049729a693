import { BLANK_DECISION, DEFAULT_SETTINGS } from '@journal/core';
import { unwrap } from '@journal/core/testing';
import { slotRow } from '@journal/storage/testing';

import { startApp, stopApp } from '@/stores/appStore';
import { saveNewDecision } from '@/stores/journal/decisionActions';
import { journalIdle, useJournalStore } from '@/stores/journal/journalStore';
import { surfacesIdle } from '@/stores/surfaces/followJournal';

import { disk, newId } from './fakeServices';
import { resetStores } from './resettableZustand';

const LIFETIME = { pro: true, source: 'lifetime', expiresAt: null, checkedAt: null };

export function seedSlot(name, value) {
  disk.values.set(...slotRow(name, value));
}

/** Puts a used phone's data on the disk, before the app starts. */
export function seed({ decisions = [], pro = false, settings = {} } = {}) {
  disk.seed(decisions);
  seedSlot('settings', { ...DEFAULT_SETTINGS, onboarded: true, ...settings });
  if (settings.cloudSync) seedSlot('cloud-account', { account: 'first', enabledOn: null });
  if (pro) for (const name of ['entitlement', 'test-purchase']) seedSlot(name, LIFETIME);
}

/** Waits for spare copies, reminders and the other work that follows a save. */
export async function settle() {
  await journalIdle();
  await surfacesIdle();
}

/** Ends the app and empties its memory. A disk that was failing works again afterwards. */
export async function quit() {
  stopApp();
  await journalIdle();
  disk.heal();
  resetStores();
}

export async function launch(data) {
  if (data) seed(data);
  await startApp();
  await settle();
}

export async function restart() {
  await quit();
  await launch();
}

export const decisions = () => useJournalStore.getState().decisions;

export async function logDecision({ cycleDays = 30, id = newId(), ...fields } = {}) {
  return unwrap(
    await saveNewDecision({
      id,
      cycleDays,
      fields: { ...BLANK_DECISION, title: 'Move to Lisbon', ...fields },
    }),
  );
}
