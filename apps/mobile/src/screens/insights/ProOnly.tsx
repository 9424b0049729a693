import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';

import { goBack } from '../shell/navigation';

/** Guards a page itself and not only the way to it, so a link and a lapse meet the same answer. */
export default function ProOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useI18n();
  if (useLimits().fullReports) return children;

  return (
    <Screen title={title} onBack={() => goBack('/insights')}>
      <EmptyState
        icon="lock-closed-outline"
        message={t('insights.pro.locked')}
        detail={t('insights.pro.lockedDetail')}
        action={{ label: t('insights.pro.see'), onPress: () => router.push('/paywall') }}
      />
    </Screen>
  );
}
