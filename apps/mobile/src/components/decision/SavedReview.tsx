import type { Label, Review } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/i18n/useWords';

import Passage from './Passage';
import RatingLine from './RatingLine';

interface SavedReviewProps {
  review: Review;
  emotions: Label[];
}

export default function SavedReview({ review, emotions }: SavedReviewProps): ReactNode {
  const { t } = useWords();
  return (
    <View className="gap-4 border-t border-line pt-4">
      <Passage label={t('common.fields.actualOutcome')} text={review.actualOutcome} />
      <Passage label={t('common.fields.lesson')} text={review.lesson} />
      <RatingLine label={t('common.fields.satisfaction')} value={review.satisfaction} />
      <RatingLine label={t('common.fields.regret')} value={review.regret} fill="bg-notice" />
      <RatingLine label={t('decision.cycle.remembered')} value={review.rememberedConfidence} fill="bg-info" />
      <Passage
        label={t('decision.cycle.sound')}
        text={review.soundness && t(`decision.cycle.soundness.${review.soundness}`)}
      />
      <Passage
        label={t('decision.cycle.feltAfter')}
        text={emotions.find(({ id }) => id === review.emotionId)?.label}
      />
    </View>
  );
}
