import { useSettingsStore } from '@/stores/settingsStore';
import { CLASSIC_SKIN, SKINS, type Skin } from '@/theme/skins';

import { useLimits } from './usePlan';

export function useSkin(): Skin {
  const id = useSettingsStore((state) => state.settings.skin);
  const { skins } = useLimits();
  return SKINS.find((skin) => skin.id === id && (skins || !skin.pro)) ?? CLASSIC_SKIN;
}
