import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { useAppStore } from '@/stores/appStore';
import { usePalette } from '@/theme';

/** Holds a screen back for the moment in which a large journal has loaded only what Today shows. */
export default function WholeJournalGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const { action } = usePalette();
  const ready = useAppStore((state) => state.phase === 'ready');

  if (ready) return children;
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <ActivityIndicator color={action} aria-label={t('shell.loading')} />
    </View>
  );
}
