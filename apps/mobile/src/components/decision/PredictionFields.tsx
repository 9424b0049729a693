import type { Day, Prediction } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LongField } from '@/components/form';
import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import ConfidenceScale from './ConfidenceScale';
import { expectationQuestion } from './expectationQuestion';

interface PredictionFieldsProps {
  prediction: Prediction;
  dueDate: Day | null;
  /** Offered while the box is empty. They are never filled in unasked. */
  earlierWords: string;
  onChange: (changes: Partial<Prediction>) => void;
}

/** What a later cycle expects. */
export default function PredictionFields({
  prediction,
  dueDate,
  earlierWords,
  onChange,
}: PredictionFieldsProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  return (
    <>
      <View className="gap-2">
        <LongField
          label={t('common.fields.expectedOutcome')}
          placeholder={expectationQuestion(dueDate, words)}
          value={prediction.outcome}
          onChangeText={(outcome) => onChange({ outcome })}
        />
        {earlierWords !== '' && prediction.outcome === '' && (
          <Touchable
            onPress={() => onChange({ outcome: earlierWords })}
            className="min-h-11 justify-center border-l-2 border-line pl-3"
          >
            <Text variant="label" className="font-medium text-action">
              {t('decision.picker.earlierWords')}
            </Text>
            <Text variant="meta" numberOfLines={2}>
              {earlierWords}
            </Text>
          </Touchable>
        )}
      </View>
      <ConfidenceScale value={prediction.confidence} onChange={(confidence) => onChange({ confidence })} />
    </>
  );
}
