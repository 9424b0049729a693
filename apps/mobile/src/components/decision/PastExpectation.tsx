import type { Expectation } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { Badge, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface PastExpectationProps {
  expectation: Expectation;
}

/** The copy that a cycle keeps, for when the decision no longer says the same. */
export default function PastExpectation({ expectation }: PastExpectationProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="gap-2 border-t border-line pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" className="shrink text-muted">
          {t('decision.cycle.expectedThen')}
        </Text>
        <Badge tone="notice" label={t('common.editedSince')} />
      </View>
      {expectation.outcome ? (
        <Text selectable>{expectation.outcome}</Text>
      ) : (
        <Text variant="meta">{t('decision.cycle.nothingExpected')}</Text>
      )}
      <RatingDots inline label={t('common.fields.confidence')} value={expectation.confidence} />
    </View>
  );
}
