import { batchOutcome, offersNextLook } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LessonCard } from '@/components/batch';
import { SavedMark } from '@/components/review';
import { Button, List, Screen } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import { goBack } from '../shell/navigation';

interface ReviewBatchSummaryProps {
  queue: readonly string[];
}

export default function ReviewBatchSummary({ queue }: ReviewBatchSummaryProps): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const today = useToday();
  const limits = useLimits();
  const { reviewed, stillDue } = useMemo(
    () => batchOutcome(queue, decisions, today),
    [queue, decisions, today],
  );
  const headline = t('review.batch.summary', { reviewed: reviewed.length, due: stillDue });

  return (
    <Screen
      title={t('review.batch.title')}
      onBack={goBack}
      scrolls={false}
      keepsFocus
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <List
        data={reviewed}
        keyExtractor={({ cycle }) => cycle.id}
        ListHeaderComponent={
          <View className="pb-6 pt-4">
            <SavedMark
              icon={reviewed.length > 0 ? 'checkmark' : 'time-outline'}
              headline={headline}
              detail={t(stillDue > 0 ? 'review.batch.someLeft' : 'review.batch.allDone')}
            />
          </View>
        }
        renderItem={({ item }) => (
          <LessonCard
            entry={item}
            offersNextLook={offersNextLook(item, limits)}
            onPress={() => router.push(`/cycle/${item.cycle.id}/review`)}
          />
        )}
      />
    </Screen>
  );
}
