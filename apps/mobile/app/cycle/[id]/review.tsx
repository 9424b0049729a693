import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import ReviewScreen from '@/screens/review/ReviewScreen';
import { useReviewGate } from '@/screens/review/useReviewGate';
import RefusedScreen from '@/screens/shell/RefusedScreen';

export default function ReviewRoute(): ReactNode {
  const { t } = useI18n();
  const { id, to } = useLocalSearchParams<{ id: string; to?: string }>();
  const { entry, refusal } = useReviewGate(id);

  if (refusal?.code === 'letter-first') {
    // A seal that is broken already is not held again.
    return (
      <Redirect href={`/cycle/${id}/${entry?.cycle.letter?.state === 'opened' ? 'letter' : 'ritual'}`} />
    );
  }
  if (refusal) return <RefusedScreen title={t('review.title')} refusal={refusal} />;
  return <ReviewScreen key={id} entry={entry} toCorrect={to === 'correct'} />;
}
