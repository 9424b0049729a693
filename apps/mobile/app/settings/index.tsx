import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { LanguageRow, PlanCard } from '@/components/settings';
import { MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { announcePurchaseEnd } from '@/screens/paywall/announcePurchaseEnd';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { useSyncStatus } from '@/screens/sync/useSyncStatus';
import { useEntitlementStore } from '@/stores/billing/entitlementStore';
import { restorePurchases } from '@/stores/billing/purchaseActions';
import { useJournalStore } from '@/stores/journal/journalStore';
import { updateSettings } from '@/stores/settingsStore';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in release bundles
const DevelopmentSection: ComponentType | null = __DEV__ ? require('@/dev/DevelopmentSection').default : null;

const PAGES = {
  reminders: { icon: 'notifications-outline', tone: 'notice', name: 'reminders.title' },
  skins: { icon: 'color-palette-outline', tone: 'accent', name: 'ritual.picker.title' },
  templates: { icon: 'documents-outline', tone: 'action', name: 'settings.templates' },
  tags: { icon: 'pricetags-outline', tone: 'info', name: 'settings.tags' },
  emotions: { icon: 'heart-outline', tone: 'accent', name: 'settings.emotions' },
  calendar: { icon: 'calendar-outline', tone: 'accent', name: 'systemCalendar.title' },
  data: { icon: 'swap-vertical-outline', tone: 'action', name: 'data.title' },
  backup: { icon: 'archive-outline', tone: 'action', name: 'backup.title' },
  sync: { icon: 'cloud-outline', tone: 'info', name: 'settings.sync' },
  lock: { icon: 'lock-closed-outline', tone: 'notice', name: 'lock.title' },
  privacy: { icon: 'shield-checkmark-outline', tone: 'info', name: 'privacy.title' },
} as const;

export default function SettingsRoute(): ReactNode {
  const { t } = useI18n();
  const { watch } = useRefusalHandler();
  const settings = useSettings();
  const limits = useLimits();
  const source = useEntitlementStore((state) => state.entitlement.source);
  const decisionCount = useJournalStore((state) => state.decisions.length);
  const sync = useSyncStatus();
  const [restoring, run] = useBusy();

  function linkTo(page: keyof typeof PAGES, value?: string): ReactNode {
    const { name, ...look } = PAGES[page];
    return (
      <MenuRow {...look} label={t(name)} value={value} onPress={() => router.push(`/settings/${page}`)} />
    );
  }

  return (
    <Screen title={t('common.settings')} onBack={goBack}>
      <PlanCard
        source={source}
        limits={limits}
        decisionCount={decisionCount}
        onPress={() => router.push('/paywall')}
      />

      <MenuGroup title={t('settings.preferences')}>
        <LanguageRow
          choice={settings.language}
          onChoose={(language) => watch(updateSettings({ language }))}
        />
        {linkTo('reminders')}
        {linkTo('skins')}
      </MenuGroup>

      <MenuGroup title={t('settings.writing')}>
        {linkTo('templates')}
        {linkTo('tags')}
        {linkTo('emotions')}
      </MenuGroup>

      <MenuGroup title={t('settings.journal')}>
        {linkTo('calendar')}
        {linkTo('data')}
        {linkTo('backup')}
        {linkTo('sync', sync.brief)}
        {linkTo('lock')}
      </MenuGroup>

      {DevelopmentSection && <DevelopmentSection />}

      <MenuGroup title={t('settings.about')}>
        <MenuRow
          icon="refresh-outline"
          tone="action"
          label={t('paywall.restore')}
          value={restoring ? t('paywall.loading') : undefined}
          onPress={() => run(() => restorePurchases().then(announcePurchaseEnd))}
        />
        {linkTo('privacy')}
        <MenuRow
          icon="information-circle-outline"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </MenuGroup>
    </Screen>
  );
}
