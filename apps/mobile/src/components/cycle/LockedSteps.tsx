import { checkCanOpen, checkCanReview, hasSealedLetter, type Cycle, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface LockedStepsProps {
  cycle: Cycle;
  today: Day;
  /** Shares a line with the hint. */
  children: ReactNode;
  onOpenLetter: () => void;
  onStartReview: () => void;
}

/** The letter and then the review, each disabled until the rules let it through. */
export default function LockedSteps({
  cycle,
  today,
  children,
  onOpenLetter,
  onStartReview,
}: LockedStepsProps): ReactNode {
  const words = useI18n();
  const letterLocked = checkCanOpen(cycle, today) !== null;
  const refusal = checkCanReview(cycle, today);
  const hint = refusal ? words.refusal(refusal) : undefined;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        {hasSealedLetter(cycle) && (
          <Button
            label={words.t('decision.cycle.openLetter')}
            icon={letterLocked ? 'lock-closed-outline' : 'mail-open-outline'}
            disabled={letterLocked}
            accessibilityHint={letterLocked ? hint : undefined}
            onPress={onOpenLetter}
            className="min-h-12 max-w-full grow px-3 py-2"
          />
        )}
        <Button
          label={words.t('decision.cycle.startReview')}
          icon={refusal ? 'lock-closed-outline' : 'create-outline'}
          disabled={refusal !== null}
          accessibilityHint={hint}
          onPress={onStartReview}
          className="min-h-12 max-w-full grow px-3 py-2"
        />
      </View>
      <View
        className={cn('flex-row flex-wrap items-center gap-x-3', hint ? 'justify-between' : 'justify-center')}
      >
        {hint !== undefined && (
          <Text variant="meta" className="shrink">
            {hint}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
