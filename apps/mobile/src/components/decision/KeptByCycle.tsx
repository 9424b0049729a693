import { editedFields, isExpectationField, keptFields, type CycleEntry, type Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { Badge, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import FieldsView from './FieldsView';
import Passage from './Passage';

interface KeptByCycleProps {
  entry: CycleEntry;
  emotions: Label[];
  hideExpectation: boolean;
  /** The review, which follows the prediction. */
  children?: ReactNode;
}

/** Whatever a cycle keeps that its decision does not say: its own prediction, and the fields edited since. */
export default function KeptByCycle({
  entry,
  emotions,
  hideExpectation,
  children,
}: KeptByCycleProps): ReactNode {
  const { t } = useI18n();
  const { decision, cycle } = entry;
  const { fresh, outcome, confidence } = cycle.expectation;
  const edited = editedFields(decision, cycle).filter(
    (name) => !hideExpectation || !isExpectationField(name),
  );

  return (
    <>
      {fresh && !hideExpectation && (
        <>
          <Passage label={t('common.fields.expectedOutcome')} text={outcome} />
          <RatingDots inline label={t('common.fields.confidence')} value={confidence} />
        </>
      )}
      {children}
      {edited.length > 0 && (
        <View className="gap-3 border-l-2 border-line pl-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="label" className="shrink">
              {t('decision.cycle.writtenThen')}
            </Text>
            <Badge tone="notice" label={t('common.editedSince')} />
          </View>
          <FieldsView fields={keptFields(decision, cycle)} emotions={emotions} only={edited} />
        </View>
      )}
    </>
  );
}
