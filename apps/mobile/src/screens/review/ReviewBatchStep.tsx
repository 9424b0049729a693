import { useState, type ReactNode } from 'react';

import { BatchProgress, RitualSkip } from '@/components/batch';
import { EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import ReviewFormScreen from './ReviewFormScreen';
import { useReviewGate } from './useReviewGate';
import RitualScreen from '../ritual/RitualScreen';
import { goBack } from '../shell/navigation';

interface ReviewBatchStepProps {
  cycleId: string;
  position: number;
  total: number;
  /** After a save and after a skip alike. */
  onNext: () => void;
}

/** One cycle of the batch: its letter where that is still unread, then its review. */
export default function ReviewBatchStep({
  cycleId,
  position,
  total,
  onNext,
}: ReviewBatchStepProps): ReactNode {
  const words = useI18n();
  const { entry, refusal } = useReviewGate(cycleId);
  const unread = refusal?.code === 'letter-first';
  // Stays on once the letter is on screen, until the user continues.
  const [inRitual, setInRitual] = useState(unread);
  if (unread && !inRitual) setInRitual(true);

  const title = words.t('review.batch.position', { position, total });
  const skip = { label: words.t('review.batch.skip'), onPress: onNext };

  if (entry && inRitual && (unread || !refusal)) {
    return (
      <RitualScreen
        rereading
        cycleId={cycleId}
        onContinue={() => setInRitual(false)}
        onClose={goBack}
        accessory={(ink) => <RitualSkip position={title} skip={skip} ink={ink} />}
      />
    );
  }
  if (refusal) {
    return (
      <Screen title={title} onBack={goBack}>
        <EmptyState icon="lock-closed-outline" message={words.refusal(refusal)} action={skip} />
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
