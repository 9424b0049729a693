import { labelsAmong, type Label, type Review } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';

import Passage from './Passage';

interface SavedReviewProps {
  review: Review;
  emotions: Label[];
}

export default function SavedReview({ review, emotions }: SavedReviewProps): ReactNode {
  const { t } = useI18n();
  const { muted } = usePalette();
  return (
    <View className="gap-3">
      <Passage label={t('common.fields.actualOutcome')} text={review.actualOutcome} />
      <Passage
        label={t('review.asExpected')}
        text={review.asExpected && t(`review.soundness.${review.asExpected}`)}
        inline
      />
      <Passage label={t('common.fields.lesson')} text={review.lesson} />
      <RatingDots inline label={t('common.fields.satisfaction')} value={review.satisfaction} />
      <RatingDots inline label={t('common.fields.regret')} value={review.regret} color={muted} />
      <RatingDots
        inline
        label={t('review.remembered.name')}
        value={review.rememberedConfidence}
        color={muted}
      />
      <Passage
        inline
        label={t('decision.cycle.sound')}
        text={review.soundness && t(`review.soundness.${review.soundness}`)}
      />
      <Passage
        inline
        label={t('decision.cycle.feltAfter')}
        text={labelsAmong(emotions, [review.emotionId])[0]?.label}
      />
    </View>
  );
}
