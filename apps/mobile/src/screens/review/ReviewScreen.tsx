import type { Cycle, CycleEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import { dropDraft } from '@/stores/drafts/draftStore';
import { lastReviewedCycleId } from '@/stores/journal/reviewActions';

import ReviewFormScreen from './ReviewFormScreen';
import ReviewSavedScreen from './ReviewSavedScreen';
import { waitingDraft } from './useReviewDraft';
import { goBack } from '../shell/navigation';

type Stage = 'writing' | 'correcting' | 'justSaved' | 'reading';

interface ReviewScreenProps {
  entry: CycleEntry;
  /** Opens a saved review in its form. */
  toCorrect: boolean;
}

function firstStage(cycle: Cycle, toCorrect: boolean): Stage {
  if (!cycle.review) return 'writing';
  return toCorrect || waitingDraft(cycle) ? 'correcting' : 'reading';
}

/** One cycle's review: the form, then Then and Now, and the form again to correct it. */
export default function ReviewScreen({ entry: opened, toCorrect }: ReviewScreenProps): ReactNode {
  const { t } = useI18n();
  const [cycleId, setCycleId] = useState(opened.cycle.id);
  const entry = useCycle(cycleId) ?? opened;
  const { cycle } = entry;
  const [stage, setStage] = useState(() => firstStage(cycle, toCorrect));
  const [asking, setAsking] = useState(false);

  function handleSaved(): void {
    setCycleId(lastReviewedCycleId());
    setStage('justSaved');
  }

  function discardCorrection(): void {
    void dropDraft('review', cycle.id);
    setAsking(false);
    setStage('reading');
  }

  if (cycle.review && (stage === 'justSaved' || stage === 'reading')) {
    return (
      <ReviewSavedScreen
        entry={{ ...entry, review: cycle.review }}
        justSaved={stage === 'justSaved'}
        onCorrect={() => setStage('correcting')}
      />
    );
  }

  const correcting = stage === 'correcting';
  const cancel = {
    label: t('common.cancel'),
    onPress: () => (waitingDraft(cycle) ? setAsking(true) : discardCorrection()),
  };
  return (
    <>
      <ReviewFormScreen
        entry={entry}
        title={t(correcting ? 'review.correctTitle' : 'review.title')}
        secondary={correcting ? cancel : undefined}
        onBack={goBack}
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
