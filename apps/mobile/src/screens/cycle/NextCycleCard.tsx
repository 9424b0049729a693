import { checkCanCompose, type Cycle } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WaitCard } from '@/components/cycle';
import { Button } from '@/components/ui';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';

import { holdsLetterDraft } from './holdsLetterDraft';

/** The wait for a decision's next review, and the way to its letter while one can still be written. */
export default function NextCycleCard({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const skin = useSkin();
  const begunLetter = useDraftStore((state) => holdsLetterDraft(state, cycle.id));
  return (
    <WaitCard cycle={cycle} today={today} skin={skin}>
      {!checkCanCompose(cycle, today) && (
        <Button
          variant="tinted"
          size="small"
          icon="mail-outline"
          label={t(begunLetter ? 'decision.cycle.continueLetter' : 'decision.cycle.writeLetter')}
          onPress={() => router.push(`/cycle/${cycle.id}/compose`)}
        />
      )}
    </WaitCard>
  );
}
