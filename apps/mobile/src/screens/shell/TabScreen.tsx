import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton, Screen, type ScreenProps } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

/** A tab's page: a bold title with the Settings gear at its right. */
export default function TabScreen({ trailing, ...props }: Omit<ScreenProps, 'onBack'>): ReactNode {
  const { t } = useI18n();
  const gear = (
    <IconButton
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen
      {...props}
      tab
      trailing={
        <>
          {trailing}
          {gear}
        </>
      }
    />
  );
}
