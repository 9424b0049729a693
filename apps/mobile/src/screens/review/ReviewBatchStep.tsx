import { checkCanReview } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { BatchProgress, RitualSkip } from '@/components/batch';
import { EmptyState, Screen } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import ReviewFormScreen from './ReviewFormScreen';
import RitualScreen from '../ritual/RitualScreen';
import { goBack } from '../shell/navigation';

interface ReviewBatchStepProps {
  cycleId: string;
  position: number;
  total: number;
  /** After a save and after a skip alike. */
  onNext: () => void;
}

/** One cycle of the batch: its ritual where the letter is still sealed, then its review. */
export default function ReviewBatchStep({
  cycleId,
  position,
  total,
  onNext,
}: ReviewBatchStepProps): ReactNode {
  const words = useI18n();
  const entry = useCycle(cycleId);
  const today = useToday();
  const refusal = entry ? checkCanReview(entry.cycle, today) : { code: 'not-found' as const };
  const sealed = refusal?.code === 'letter-first';
  // Stays on once the seal has broken, until the letter has been read.
  const [inRitual, setInRitual] = useState(sealed);
  if (sealed && !inRitual) setInRitual(true);

  const title = words.t('review.batch.position', { position, total });
  const skip = { label: words.t('review.batch.skip'), onPress: onNext };

  if (entry && inRitual && (sealed || !refusal)) {
    return (
      <RitualScreen
        cycleId={cycleId}
        onContinue={() => setInRitual(false)}
        onClose={goBack}
        accessory={(ink) => <RitualSkip position={title} skip={skip} ink={ink} />}
      />
    );
  }
  if (!entry || refusal) {
    return (
      <Screen title={title} onBack={goBack}>
        <EmptyState
          icon="lock-closed-outline"
          message={words.refusal(refusal ?? { code: 'not-found' })}
          action={skip}
        />
      </Screen>
    );
  }
  return (
    <ReviewFormScreen
      entry={entry}
      title={title}
      progress={<BatchProgress position={position} total={total} />}
      secondary={skip}
      onBack={goBack}
      onSaved={onNext}
    />
  );
}
