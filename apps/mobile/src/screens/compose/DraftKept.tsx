import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { goBack } from '../shell/navigation';

interface DraftKeptProps {
  cycleId: string;
  /** Why it cannot be sealed. */
  reason: string;
}

/** Takes Compose's place once its draft can no longer be sealed, as when midnight passes on the eve. */
export default function DraftKept({ cycleId, reason }: DraftKeptProps): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={t('compose.title')} onBack={goBack}>
      <EmptyState
        icon="document-text-outline"
        message={t('compose.unsealed.kept')}
        detail={reason}
        action={{
          label: t('compose.unsealed.read'),
          onPress: () => router.replace(`/cycle/${cycleId}/draft`),
        }}
      />
    </Screen>
  );
}
