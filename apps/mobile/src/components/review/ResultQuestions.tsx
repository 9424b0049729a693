import type { ReviewFields } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingScale } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import AnswerChoice from './AnswerChoice';

interface ResultQuestionsProps {
  fields: ReviewFields;
  /** Until the card has turned there is no expectation to compare with. */
  revealed: boolean;
  onAnswer: (answers: Partial<ReviewFields>) => void;
}

/** The one-tap questions. Each starts unanswered, and a second tap takes the answer back. */
export default function ResultQuestions({ fields, revealed, onAnswer }: ResultQuestionsProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="gap-5">
      {revealed && (
        <AnswerChoice
          question={t('review.asExpected')}
          value={fields.asExpected}
          onChange={(asExpected) => onAnswer({ asExpected })}
        />
      )}
      <RatingScale
        name={t('common.fields.satisfaction')}
        ends={[t('review.satisfaction.low'), t('review.satisfaction.high')]}
        value={fields.satisfaction}
        onChange={(satisfaction) => onAnswer({ satisfaction })}
      />
      <RatingScale
        name={t('common.fields.regret')}
        lowest={0}
        ends={[t('review.regret.low'), t('review.regret.high')]}
        value={fields.regret}
        onChange={(regret) => onAnswer({ regret })}
      />
      <AnswerChoice
        question={t('review.soundness.question')}
        value={fields.soundness}
        onChange={(soundness) => onAnswer({ soundness })}
      />
    </View>
  );
}
