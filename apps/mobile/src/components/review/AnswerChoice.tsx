import { SOUNDNESS_ANSWERS, type Answer } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Segments, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface AnswerChoiceProps {
  question: string;
  value: Answer | null;
  onChange: (answer: Answer | null) => void;
}

/** Yes, partly or no. */
export default function AnswerChoice({ question, ...choice }: AnswerChoiceProps): ReactNode {
  const { t } = useI18n();
  const options = SOUNDNESS_ANSWERS.map((value) => ({ value, text: t(`review.soundness.${value}`) }));
  return (
    <View className="gap-2">
      <Text variant="label">{question}</Text>
      <Segments wraps label={question} options={options} {...choice} />
    </View>
  );
}
