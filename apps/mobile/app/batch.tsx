import { dueQueue, nextInBatch } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import ReviewBatchStep from '@/screens/review/ReviewBatchStep';
import ReviewBatchSummary from '@/screens/review/ReviewBatchSummary';
import { goBack } from '@/screens/shell/navigation';
import { useJournalStore } from '@/stores/journal/journalStore';

export default function BatchRoute(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  // Fixed at the start, so that neither a save nor midnight changes "2 of 5".
  const [queue] = useState(() =>
    dueQueue(useJournalStore.getState().decisions, today).map(({ cycle }) => cycle.id),
  );
  const [index, setIndex] = useState(0);
  const cycleId = queue[index];

  if (queue.length === 0) {
    return (
      <Screen title={t('review.batch.title')} onBack={goBack}>
        <EmptyState
          icon="cafe-outline"
          message={t('review.batch.nothingDue')}
          detail={t('review.batch.nothingDueDetail')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (cycleId === undefined) return <ReviewBatchSummary queue={queue} />;

  return (
    <ReviewBatchStep
      key={cycleId}
      cycleId={cycleId}
      position={index + 1}
      total={queue.length}
      onNext={() => setIndex(nextInBatch(queue, index, useJournalStore.getState().decisions))}
    />
  );
}
