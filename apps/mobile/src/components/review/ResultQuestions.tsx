import { SOUNDNESS_ANSWERS, type ReviewFields } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceTile, RatingScale, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ResultQuestionsProps {
  fields: ReviewFields;
  onAnswer: (answers: Partial<ReviewFields>) => void;
}

/** The one-tap questions. Each starts unanswered, and a second tap takes the answer back. */
export default function ResultQuestions({ fields, onAnswer }: ResultQuestionsProps): ReactNode {
  const { t } = useI18n();
  return (
    <>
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
      <View className="gap-2">
        <Text variant="label">{t('review.soundness.question')}</Text>
        <View
          role="radiogroup"
          aria-label={t('review.soundness.question')}
          className="flex-row flex-wrap gap-2"
        >
          {SOUNDNESS_ANSWERS.map((answer) => {
            const selected = fields.soundness === answer;
            return (
              <ChoiceTile
                key={answer}
                selected={selected}
                onPress={() => onAnswer({ soundness: selected ? null : answer })}
                className="grow basis-[5rem] items-center p-1"
              >
                <Text variant="strong" className={selected ? 'text-action' : 'text-muted'}>
                  {t(`review.soundness.${answer}`)}
                </Text>
              </ChoiceTile>
            );
          })}
        </View>
      </View>
    </>
  );
}
