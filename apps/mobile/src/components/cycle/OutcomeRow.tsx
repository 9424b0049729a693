import type { Day, Review } from '@journal/core';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { briefDay, STATUS_TONES } from './cycleWords';

interface OutcomeRowProps {
  review: Review;
  today: Day;
  onPress: () => void;
}

/** How a decision turned out. It takes the place of the wait once no review is left to come. */
export default function OutcomeRow({ review, today, onPress }: OutcomeRowProps): ReactNode {
  const words = useI18n();
  return (
    <Row
      icon="checkmark"
      tone={STATUS_TONES.reviewed}
      title={words.t('review.saved.title')}
      status={words.t(review.interim ? 'review.interim.label' : 'common.status.reviewed')}
      meta={briefDay(review.reviewedOn, today, words)}
      onPress={onPress}
    />
  );
}
