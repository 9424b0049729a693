import type { Settings } from '@journal/core';

import { useSettingsStore } from '@/stores/settingsStore';

export function useSettings(): Settings {
  return useSettingsStore((state) => state.settings);
}
