import type { ReviewedEntry } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

export default function RegretRow({
  entry: { decision, cycle, review },
}: {
  entry: ReviewedEntry;
}): ReactNode {
  const { t, day } = useI18n();
  return (
    <Row
      icon="rainy-outline"
      tone="accent"
      title={decision.title}
      status={t('insights.regrets.regret', { value: review.regret })}
      meta={t('insights.confidence', { value: cycle.expectation.confidence })}
      spoken={day(review.reviewedOn)}
      onPress={() => router.push(`/decision/${decision.id}`)}
    />
  );
}
