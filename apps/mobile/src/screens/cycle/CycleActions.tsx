import { canReschedule, checkCanCompose, checkCanRemove, type CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CycleLinks } from '@/components/cycle';
import { Button } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { useDraftStore } from '@/stores/drafts/draftStore';
import { changeCycleLength } from '@/stores/journal/decisionActions';

import CycleSheet from './CycleSheet';
import { holdsLetterDraft } from './holdsLetterDraft';
import RemoveCycleSheet from './RemoveCycleSheet';
import { useNeverSealed } from '../compose/useNeverSealed';
import { hrefOfCycle } from '../shell/navigation';

interface CycleActionsProps {
  entry: CycleEntry;
  /** It comes next, so its letter and its review have their buttons elsewhere on the page. */
  leads: boolean;
}

export default function CycleActions({ entry, leads }: CycleActionsProps): ReactNode {
  const { t } = useI18n();
  const { decision, cycle } = entry;
  const today = useToday();
  const begunLetter = useDraftStore((state) => holdsLetterDraft(state, cycle.id));
  const neverSealed = useNeverSealed(cycle);
  const [newDays, setNewDays] = useState<string | null>(null);
  const [removing, setRemoving] = useState(false);

  const go = (page: 'compose' | 'draft' | 'review?to=correct' | 'share') => () =>
    router.push(`/cycle/${cycle.id}/${page}`);

  return (
    <>
      {!leads && !cycle.review && cycle.dueDate <= today && (
        <Button
          variant="tinted"
          size="small"
          label={t('decision.cycle.goToReview')}
          onPress={() => router.push(hrefOfCycle(entry, today))}
        />
      )}
      <CycleLinks
        links={[
          !leads &&
            !checkCanCompose(cycle, today) && {
              icon: 'mail-outline',
              label: t(begunLetter ? 'decision.cycle.continueLetter' : 'decision.cycle.writeLetter'),
              onPress: go('compose'),
            },
          canReschedule(cycle, today) && {
            icon: 'calendar-outline',
            label: t('decision.cycle.changeDay'),
            onPress: () => setNewDays(String(cycle.lengthDays)),
          },
          !checkCanRemove(decision, cycle) && {
            icon: 'remove-circle-outline',
            label: t('decision.cycle.remove'),
            onPress: () => setRemoving(true),
          },
          neverSealed && {
            icon: 'document-text-outline',
            label: t('compose.unsealed.read'),
            onPress: go('draft'),
          },
          cycle.review !== null && {
            icon: 'create-outline',
            label: t('decision.cycle.correct'),
            onPress: go('review?to=correct'),
          },
          Boolean(cycle.letter ?? cycle.review) && {
            icon: 'share-outline',
            label: t('share.title'),
            onPress: go('share'),
          },
        ]}
      />
      {newDays !== null && (
        <CycleSheet
          title={t('decision.picker.changeTitle')}
          changing={cycle}
          days={newDays}
          onDaysChange={setNewDays}
          save={(lengthDays) => changeCycleLength(cycle.id, lengthDays)}
          onSaved={() => setNewDays(null)}
          onClose={() => setNewDays(null)}
        />
      )}
      {removing && <RemoveCycleSheet entry={entry} onClose={() => setRemoving(false)} />}
    </>
  );
}
