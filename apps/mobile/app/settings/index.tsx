import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { LanguageRow, PlanCard } from '@/components/settings';
import { MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useWords } from '@/i18n/useWords';
import { announcePurchaseEnd } from '@/screens/announcePurchaseEnd';
import { goBack } from '@/screens/navigation';
import { useRefusalHandler } from '@/screens/useRefusalHandler';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useJournalStore } from '@/stores/journalStore';
import { restorePurchases } from '@/stores/purchaseActions';
import { updateSettings } from '@/stores/settingsStore';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in release bundles
const DevelopmentSection: ComponentType | null = __DEV__ ? require('@/dev/DevelopmentSection').default : null;

export default function SettingsRoute(): ReactNode {
  const { t } = useWords();
  const { watch } = useRefusalHandler();
  const settings = useSettings();
  const limits = useLimits();
  const source = useEntitlementStore((state) => state.entitlement.source);
  const decisionCount = useJournalStore((state) => state.decisions.length);
  const [restoring, run] = useBusy();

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
        <MenuRow
          icon="notifications-outline"
          tone="notice"
          label={t('reminders.title')}
          onPress={() => router.push('/settings/reminders')}
        />
        <MenuRow
          icon="color-palette-outline"
          tone="accent"
          label={t('settings.skins')}
          onPress={() => router.push('/settings/skins')}
        />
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
        <MenuRow
          icon="information-circle-outline"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </MenuGroup>
    </Screen>
  );
}
