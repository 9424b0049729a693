import type { ReviewedEntry } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { cycleNameAmongOthers } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';

export default function RegretRow({ entry }: { entry: ReviewedEntry }): ReactNode {
  const words = useI18n();
  const { t, day } = words;
  const { decision, cycle, review } = entry;
  const confidence = t('insights.facts.confidence', { value: cycle.expectation.confidence });
  return (
    <Row
      icon="rainy-outline"
      tone="accent"
      title={decision.title}
      status={t('insights.facts.regret', { value: review.regret })}
      meta={[confidence, cycleNameAmongOthers(entry, words)].filter(Boolean).join('\n')}
      spoken={day(review.reviewedOn)}
      onPress={() => router.push(`/decision/${decision.id}`)}
    />
  );
}
