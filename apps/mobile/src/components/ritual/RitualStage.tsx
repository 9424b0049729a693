import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';
import type { Stage } from '@/theme/skins';

import StageLight from './StageLight';

interface RitualStageProps extends PropsWithChildren {
  stage: Stage;
  onClose(): void;
  /** Fills the top bar beside Close. */
  accessory?: ReactNode;
}

/** The whole screen in a skin's colours, with the system's bars to match. */
export default function RitualStage({ stage, onClose, accessory, children }: RitualStageProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const { page } = usePalette();

  useFocusEffect(
    useCallback(() => {
      void setBackgroundColorAsync(stage.ground);
      return () => void setBackgroundColorAsync(page);
    }, [stage.ground, page]),
  );

  return (
    <View className="flex-1 overflow-hidden" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {focused && <StatusBar style={stage.statusBar} />}
      <StageLight stage={stage} />
      <View className="min-h-14 flex-row items-center gap-2 pl-1 pr-2">
        <IconButton icon="close" tint={stage.ink} label={t('common.close')} onPress={onClose} />
        <View className="flex-1 flex-row items-center justify-end">{accessory}</View>
      </View>
      {children}
    </View>
  );
}
