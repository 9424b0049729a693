import { checkCanOpen, checkCanReview, hasSealedLetter, type Cycle, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const STEP = { size: 'small', className: 'max-w-full grow px-3' } as const;

interface LockedStepsProps {
  cycle: Cycle;
  today: Day;
  /** Stands in the letter's place while one can still be written. */
  writeLetter?: Action;
  onOpenLetter: () => void;
  onStartReview: () => void;
}

/** The letter and then the review, each disabled until the rules let it through. */
export default function LockedSteps({
  cycle,
  today,
  writeLetter,
  onOpenLetter,
  onStartReview,
}: LockedStepsProps): ReactNode {
  const words = useI18n();
  const letterLocked = checkCanOpen(cycle, today) !== null;
  const refusal = checkCanReview(cycle, today);
  const hint = refusal ? words.refusal(refusal) : undefined;

  return (
    <View className="flex-row flex-wrap gap-2">
      {writeLetter && <Button {...STEP} {...writeLetter} variant="tinted" icon="mail-outline" />}
      {hasSealedLetter(cycle) && (
        <Button
          {...STEP}
          label={words.t('decision.cycle.openLetter')}
          icon={letterLocked ? 'lock-closed-outline' : 'mail-open-outline'}
          disabled={letterLocked}
          accessibilityHint={letterLocked ? hint : undefined}
          onPress={onOpenLetter}
        />
      )}
      <Button
        {...STEP}
        label={words.t('decision.cycle.startReview')}
        icon={refusal ? 'lock-closed-outline' : 'create-outline'}
        disabled={refusal !== null}
        accessibilityHint={hint}
        onPress={onStartReview}
      />
    </View>
  );
}
