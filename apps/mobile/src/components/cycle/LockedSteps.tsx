import { checkCanOpen, checkCanReview, hasSealedLetter, type Cycle, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LockedStepsProps {
  cycle: Cycle;
  today: Day;
  onOpenLetter: () => void;
  onStartReview: () => void;
}

/** The letter and then the review, each disabled until the rules let it through. */
export default function LockedSteps({
  cycle,
  today,
  onOpenLetter,
  onStartReview,
}: LockedStepsProps): ReactNode {
  const words = useI18n();
  const letterLocked = checkCanOpen(cycle, today) !== null;
  const refusal = checkCanReview(cycle, today);
  const hint = refusal ? words.refusal(refusal) : undefined;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {hasSealedLetter(cycle) && (
          <Button
            label={words.t('decision.cycle.openLetter')}
            icon={letterLocked ? 'lock-closed-outline' : 'mail-open-outline'}
            disabled={letterLocked}
            accessibilityHint={letterLocked ? hint : undefined}
            onPress={onOpenLetter}
            className="max-w-full grow px-3"
          />
        )}
        <Button
          label={words.t('decision.cycle.startReview')}
          icon={refusal ? 'lock-closed-outline' : 'create-outline'}
          disabled={refusal !== null}
          accessibilityHint={hint}
          onPress={onStartReview}
          className="max-w-full grow px-3"
        />
      </View>
      {hint !== undefined && (
        <Text variant="meta" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
