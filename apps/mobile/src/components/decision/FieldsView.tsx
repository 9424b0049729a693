import type { DecisionFields, Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { Badge, Icon, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import Passage from './Passage';

interface FieldsViewProps {
  fields: DecisionFields;
  emotions: Label[];
}

export function hasDetails(fields: DecisionFields): boolean {
  const { context, options, rationale, expectedOutcome, emotionIds, confidence } = fields;
  return (
    confidence !== null ||
    [context, options, rationale, expectedOutcome, emotionIds].some((part) => part.length > 0)
  );
}

/** What was written under the title, for the inside of a card. */
export default function FieldsView({ fields, emotions }: FieldsViewProps): ReactNode {
  const { t } = useI18n();
  const felt = emotions.filter(({ id }) => fields.emotionIds.includes(id));

  return (
    <>
      <Passage label={t('common.fields.context')} text={fields.context} />
      {fields.options.length > 0 && (
        <View className="gap-1">
          <Text variant="label" className="text-muted">
            {t('common.fields.options')}
          </Text>
          {fields.options.map((option, row) => {
            const chosen = row === fields.chosenOption;
            return (
              <View key={row} accessible className="flex-row gap-2 py-0.5">
                <View className="pt-0.5">
                  <Icon
                    name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                    color={chosen ? 'action' : 'line-strong'}
                  />
                </View>
                <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                  <Text variant={chosen ? 'strong' : 'body'} className="shrink">
                    {option}
                  </Text>
                  {chosen && <Badge tone="action" label={t('decision.detail.chosen')} />}
                </View>
              </View>
            );
          })}
        </View>
      )}
      <Passage label={t('common.fields.rationale')} text={fields.rationale} />
      <Passage label={t('common.fields.expectedOutcome')} text={fields.expectedOutcome} />
      <RatingDots inline label={t('common.fields.confidence')} value={fields.confidence} />
      {felt.length > 0 && (
        <View className="gap-2">
          <Text variant="label" className="text-muted">
            {t('common.fields.emotions')}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {felt.map(({ id, label }) => (
              <Badge key={id} label={label} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}
