import { checkCanReview } from '@journal/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCycle } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import ReviewScreen from '@/screens/review/ReviewScreen';
import RefusedScreen from '@/screens/shell/RefusedScreen';

export default function ReviewRoute(): ReactNode {
  const { t } = useI18n();
  const { id, to } = useLocalSearchParams<{ id: string; to?: string }>();
  const entry = useCycle(id);
  const today = useToday();

  if (!entry) return <RefusedScreen title={t('review.title')} refusal={{ code: 'not-found' }} />;
  const refusal = checkCanReview(entry.cycle, today);
  if (refusal?.code === 'letter-first') return <Redirect href={`/cycle/${id}/ritual`} />;
  if (refusal) return <RefusedScreen title={t('review.title')} refusal={refusal} />;
  return <ReviewScreen key={id} entry={entry} toCorrect={to === 'correct'} />;
}
