import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkinTile } from '@/components/ritual';
import { Screen, Text } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { useProGate } from '@/screens/paywall/useProGate';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { updateSettings } from '@/stores/settingsStore';
import { SKINS } from '@/theme/skins';

export default function SkinSettingsRoute(): ReactNode {
  const { t } = useI18n();
  const { watch } = useRefusalHandler();
  const chosen = useSkin();
  const pro = useLimits().skins;
  const withPro = useProGate();

  return (
    <Screen title={t('ritual.picker.title')} onBack={() => goBack('/settings')}>
      <Text variant="meta">{t('ritual.picker.intro')}</Text>
      <View role="radiogroup" aria-label={t('ritual.picker.title')} className="gap-3">
        {SKINS.map((skin) => {
          const locked = skin.pro && !pro;
          return (
            <SkinTile
              key={skin.id}
              skin={skin}
              selected={skin === chosen}
              locked={locked}
              onSelect={() => withPro(locked, () => watch(updateSettings({ skin: skin.id })))}
              onTry={() => router.push({ pathname: '/practice', params: { skin: skin.id } })}
            />
          );
        })}
      </View>
    </Screen>
  );
}
