import type { CycleEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useStepBack } from '@/hooks/useStepBack';
import { useI18n } from '@/i18n/useI18n';
import { dropDraft } from '@/stores/drafts/draftStore';
import { lastReviewedCycleId } from '@/stores/journal/reviewActions';

import ReviewFormScreen from './ReviewFormScreen';
import ReviewSavedScreen from './ReviewSavedScreen';
import { useHasWaitingDraft } from './useReviewDraft';
import { goBack } from '../shell/navigation';

type Stage = 'writing' | 'correcting' | 'justSaved' | 'reading';

interface ReviewScreenProps {
  entry: CycleEntry;
  /** Opens a saved review in its form. */
  toCorrect: boolean;
}

/** One cycle's review: the form, then Then and Now, and the form again to correct it. */
export default function ReviewScreen({ entry: opened, toCorrect }: ReviewScreenProps): ReactNode {
  const { t } = useI18n();
  const [savedCycleId, setSavedCycleId] = useState('');
  const entry = useCycle(savedCycleId) ?? opened;
  const { cycle } = entry;
  const [stage, setStage] = useState<Stage>(!cycle.review ? 'writing' : toCorrect ? 'correcting' : 'reading');
  const [asking, setAsking] = useState(false);
  const drafted = useHasWaitingDraft(cycle);
  const correcting = stage === 'correcting';
  // A correction that was opened from Then and Now goes back there, and its draft waits.
  const [cameFromSaved, setCameFromSaved] = useState(false);
  const stepsBack = correcting && cameFromSaved;
  const showSaved = (): void => setStage('reading');
  useStepBack(stepsBack, showSaved);

  function handleCorrect(): void {
    setCameFromSaved(true);
    setStage('correcting');
  }

  function handleSaved(): void {
    setSavedCycleId(lastReviewedCycleId());
    setStage('justSaved');
  }

  function discardCorrection(): void {
    void dropDraft('review', cycle.id);
    setAsking(false);
    showSaved();
  }

  if (cycle.review && (stage === 'justSaved' || stage === 'reading')) {
    return (
      <ReviewSavedScreen
        entry={{ ...entry, review: cycle.review }}
        justSaved={stage === 'justSaved'}
        onCorrect={handleCorrect}
      />
    );
  }

  const cancel = {
    label: t('common.cancel'),
    onPress: () => (drafted ? setAsking(true) : discardCorrection()),
  };
  return (
    <>
      <ReviewFormScreen
        entry={entry}
        title={t(correcting ? 'review.correctTitle' : 'review.title')}
        secondary={correcting ? cancel : undefined}
        onBack={stepsBack ? showSaved : goBack}
        onSaved={handleSaved}
      />
      <Sheet
        visible={asking}
        title={t('review.discard.title')}
        onClose={() => setAsking(false)}
        primary={{ label: t('review.discard.keep'), onPress: () => setAsking(false) }}
        secondary={{ label: t('review.discard.confirm'), variant: 'danger', onPress: discardCorrection }}
      >
        <Text>{t('review.discard.detail')}</Text>
      </Sheet>
    </>
  );
}
