import { checkCanCompose, type Cycle } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LockedSteps, WaitCard } from '@/components/cycle';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';

import { holdsLetterDraft } from './holdsLetterDraft';

/** The wait for a decision's next review, with the ways to its letter and to that review. */
export default function NextCycleCard({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const skin = useSkin();
  const begunLetter = useDraftStore((state) => holdsLetterDraft(state, cycle.id));
  const go = (page: 'compose' | 'ritual' | 'review') => () => router.push(`/cycle/${cycle.id}/${page}`);
  const writeLetter = {
    label: t(begunLetter ? 'decision.cycle.continueLetter' : 'decision.cycle.writeLetter'),
    onPress: go('compose'),
  };

  return (
    <WaitCard cycle={cycle} today={today} skin={skin}>
      <LockedSteps
        cycle={cycle}
        today={today}
        writeLetter={checkCanCompose(cycle, today) ? undefined : writeLetter}
        onOpenLetter={go('ritual')}
        onStartReview={go('review')}
      />
    </WaitCard>
  );
}
