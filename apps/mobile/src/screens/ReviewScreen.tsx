import { changesReview, type Cycle, type CycleEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import { dropDraft, getDraft } from '@/stores/draftStore';

import { goBack } from './navigation';
import ReviewFormScreen from './ReviewFormScreen';
import ReviewSavedScreen from './ReviewSavedScreen';

type Stage = 'writing' | 'correcting' | 'justSaved' | 'reading';

interface ReviewScreenProps {
  entry: CycleEntry;
}

function hasUnsavedCorrection({ id, review }: Cycle): boolean {
  const draft = getDraft('review', id);
  return review !== null && draft !== undefined && changesReview(draft, review);
}

function firstStage(cycle: Cycle): Stage {
  if (!cycle.review) return 'writing';
  return hasUnsavedCorrection(cycle) ? 'correcting' : 'reading';
}

/** One cycle's review: the form, then Then and Now, and the form again to correct it. */
export default function ReviewScreen({ entry }: ReviewScreenProps): ReactNode {
  const { t } = useWords();
  const { cycle } = entry;
  const [stage, setStage] = useState(() => firstStage(cycle));
  const [asking, setAsking] = useState(false);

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
    onPress: () => (hasUnsavedCorrection(cycle) ? setAsking(true) : discardCorrection()),
  };
  return (
    <>
      <ReviewFormScreen
        entry={entry}
        title={t(correcting ? 'review.correctTitle' : 'review.title')}
        secondary={correcting ? cancel : undefined}
        onBack={goBack}
        onSaved={() => setStage('justSaved')}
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
