import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSwitch, Welcome } from '@/components/onboarding';
import { Banner, Button, MenuGroup, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import UnfinishedRestoreNotice from '@/screens/backup/UnfinishedRestoreNotice';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import CloudSyncSwitch from '@/screens/sync/CloudSyncSwitch';
import { useBackupStore } from '@/stores/backup/backupStore';
import { updateSettings } from '@/stores/settingsStore';
import { askForReminders } from '@/stores/surfaces/reminderStore';

export default function OnboardingRoute(): ReactNode {
  const { t } = useI18n();
  const { watch } = useRefusalHandler();
  const insets = useSafeAreaInsets();
  const { onboarded } = useSettings();
  const count = useDecisions().length;
  const unfinished = useBackupStore((state) => state.history?.restoring);
  if (onboarded) return <Redirect href="/" />;

  function handleStart(): void {
    // A browser's prompt may stay unanswered for good, so nothing waits for it.
    void askForReminders();
    watch(updateSettings({ onboarded: true }));
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="grow gap-6 px-6 py-4">
        <Welcome />
        <View className="gap-3">
          <LanguageSwitch onChoose={(language) => watch(updateSettings({ language }))} />
          <MenuGroup>
            <CloudSyncSwitch />
          </MenuGroup>
          <UnfinishedRestoreNotice />
          {count > 0 && !unfinished && (
            <Banner
              tone="action"
              icon="checkmark-circle-outline"
              message={t('onboarding.restored', { count })}
            />
          )}
          <Button label={t('onboarding.start')} onPress={handleStart} />
          <Text variant="caption" className="text-center">
            {t('onboarding.note')}
          </Text>
          <Button
            variant="quiet"
            size="small"
            label={t('backup.restore')}
            onPress={() => router.push('/settings/backup')}
          />
        </View>
      </ScrollView>
    </View>
  );
}
