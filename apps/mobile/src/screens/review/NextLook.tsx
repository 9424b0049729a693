import { nextCycleAfter, offersNextLook, type ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';

import { Button, Card, Text } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';

interface NextLookProps {
  entry: ReviewedEntry;
  onAddCycle: () => void;
}

/** After "Too early to tell": when the decision comes up again. Basic is sold nothing, and told how to finish. */
export default function NextLook({ entry, onAddCycle }: NextLookProps): ReactNode {
  const { t, day } = useI18n();
  const offers = offersNextLook(entry, useLimits());
  const next = nextCycleAfter(entry);
  if (next?.review) return null;

  if (!offers) {
    return (
      <Text variant="meta" className="text-center">
        {next ? t('review.interim.nextLook', { date: day(next.dueDate) }) : t('review.interim.comeBack')}
      </Text>
    );
  }
  return (
    <Card>
      <Text className="text-center">{t('review.interim.whenNext')}</Text>
      <Button
        variant="tinted"
        icon="calendar-outline"
        label={t('review.interim.chooseDay')}
        onPress={onAddCycle}
      />
    </Card>
  );
}
