import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';

/** Shown where something was typed before a large journal was ready to search. */
export default function Searching(): ReactNode {
  const { t } = useI18n();
  return (
    <View className="py-12">
      <ActivityIndicator color={usePalette().action} aria-label={t('shell.loading')} />
    </View>
  );
}
