import type { Refusal } from '@journal/core';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { goBack } from './navigation';

interface RefusedScreenProps {
  title: string;
  refusal: Refusal;
}

/** What a link shows where the rules do not let it through. */
export default function RefusedScreen({ title, refusal }: RefusedScreenProps): ReactNode {
  const words = useI18n();
  return (
    <Screen title={title} onBack={goBack}>
      <EmptyState
        icon={refusal.code === 'not-found' ? 'help-circle-outline' : 'lock-closed-outline'}
        message={words.refusal(refusal)}
        action={{ label: words.t('common.done'), onPress: goBack }}
      />
    </Screen>
  );
}
