import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, type TabItem } from '@/components/shell';
import { useI18n } from '@/i18n/useI18n';
import { waitingExcept } from '@/screens/shell/screenLayouts';
import { useSettingsStore } from '@/stores/settingsStore';

const screenLayout = waitingExcept('index');

export default function TabsLayout(): ReactNode {
  const { t } = useI18n();
  const onboarded = useSettingsStore((state) => state.settings.onboarded);
  if (!onboarded) return <Redirect href="/onboarding" />;

  const tabs: TabItem[] = [
    { name: 'index', label: t('common.tabs.today'), icon: 'sunny-outline', selectedIcon: 'sunny' },
    { name: 'letters', label: t('common.tabs.letters'), icon: 'mail-outline', selectedIcon: 'mail' },
    {
      name: 'calendar',
      label: t('common.tabs.calendar'),
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
    {
      name: 'insights',
      label: t('common.tabs.insights'),
      icon: 'stats-chart-outline',
      selectedIcon: 'stats-chart',
    },
  ];

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={({ state, navigateToTab }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name)}
        />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
