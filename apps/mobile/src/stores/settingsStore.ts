import {
  DEFAULT_SETTINGS,
  languageOfTag,
  type Language,
  type Notice,
  type Result,
  type Settings,
} from '@journal/core';
import { openSlot, SETTINGS_SLOT, slotFaults } from '@journal/storage';
import { create } from 'zustand';

import { applyLanguage } from '@/i18n';
import { disk, systemLanguageTag } from '@/lib/services';

import { attemptWrite } from './attempt';

interface SettingsState {
  settings: Settings;
  /** The pick, or what the system's language comes to. */
  language: Language;
}

const slot = openSlot(disk, SETTINGS_SLOT);

export const useSettingsStore = create<SettingsState>(() => ({ settings: DEFAULT_SETTINGS, language: 'en' }));

function adopt(settings: Settings): void {
  const language = settings.language === 'system' ? languageOfTag(systemLanguageTag()) : settings.language;
  applyLanguage(language);
  useSettingsStore.setState({ settings, language });
}

export function refreshLanguage(): void {
  adopt(useSettingsStore.getState().settings);
}

export async function loadSettings(): Promise<void> {
  refreshLanguage();
  const settings = await slot.read();
  // Settings that cannot be changed would hold the user on the welcome screen for good.
  const stuck = slotFaults(disk).some(
    ({ name, cause }) => name === SETTINGS_SLOT.name && cause !== 'damaged',
  );
  adopt(stuck ? { ...settings, onboarded: true } : settings);
}

function changeSettings(change: (current: Settings) => Settings): Promise<Result<void>> {
  return attemptWrite(async () => adopt(await slot.update(change)));
}

export function updateSettings(changes: Partial<Settings>): Promise<Result<void>> {
  return changeSettings((current) => ({ ...current, ...changes }));
}

export function markNoticeSeen(notice: Notice): Promise<Result<void>> {
  return changeSettings((current) => ({
    ...current,
    seenNotices: [...new Set([...current.seenNotices, notice])],
  }));
}
