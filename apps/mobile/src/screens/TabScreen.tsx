import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, type ScreenProps } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import { cn } from '@/theme';

/** A tab's page: a bold title with the Settings gear at its right. */
export default function TabScreen(props: Omit<ScreenProps, 'onBack' | 'trailing'>): ReactNode {
  const { t } = useWords();
  const focused = useIsFocused();
  const gear = (
    <IconButton
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => router.push('/settings')}
    />
  );
  // A browser keeps the other tabs in the page, under this one, where they would still be painted and found.
  return (
    <View className={cn('flex-1', !focused && 'web:invisible')}>
      <Screen {...props} tab trailing={gear} />
    </View>
  );
}
