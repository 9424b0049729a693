import type { Decision } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

/** Two devices can each remove a different cycle of a decision. With none left, it would never come up again. */
export default function NoCycleNotice({ decisions }: { decisions: readonly Decision[] }): ReactNode {
  const { t } = useI18n();
  const decision = useMemo(() => decisions.find(({ cycles }) => cycles.length === 0), [decisions]);
  if (!decision) return null;
  return (
    <Banner
      icon="calendar-outline"
      message={t('decision.detail.noCycleNotice', { title: decision.title })}
      action={{
        label: t('decision.detail.addCycle'),
        onPress: () => router.push(`/decision/${decision.id}?add=cycle`),
      }}
    />
  );
}
