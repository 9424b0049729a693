import {
  canReschedule,
  checkCanCompose,
  hasSealedLetter,
  isEditedSince,
  isEmptyLetter,
  statusOf,
  type CycleEntry,
} from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CycleLinks, LockedSteps, STATUS_TONES, Timeline } from '@/components/cycle';
import { PastExpectation, SavedReview } from '@/components/decision';
import { Envelope } from '@/components/envelope';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { changeCycleLength } from '@/stores/journal/decisionActions';

import CycleSheet from './CycleSheet';
import { hrefOfCycle } from '../shell/navigation';

interface CycleCardProps {
  entry: CycleEntry;
  /** Only the cycle that comes next has "Open letter" and "Start review", so that each name is unique. */
  leads: boolean;
}

export default function CycleCard({ entry, leads }: CycleCardProps): ReactNode {
  const { t } = useI18n();
  const { decision, cycle } = entry;
  const today = useToday();
  const skin = useSkin();
  const emotions = useLabels('emotion');
  const letterDraft = useDraftStore((state) => selectDraft(state, 'letter', cycle.id));
  const [newDays, setNewDays] = useState<string | null>(null);
  const status = statusOf(cycle, today);
  const begunLetter = letterDraft && !isEmptyLetter(letterDraft.content);

  const go = (page: 'compose' | 'ritual' | 'letter' | 'review' | 'review?to=correct' | 'share') => () =>
    router.push(`/cycle/${cycle.id}/${page}`);

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" level={3} className="shrink">
          {t('decision.cycle.name', { days: cycle.lengthDays })}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />
      </View>
      {hasSealedLetter(cycle) && (
        <View aria-hidden className="items-center rounded-input bg-sunken py-4">
          <Envelope skin={skin} width={160} />
        </View>
      )}
      <Timeline entry={entry} today={today} />
      {!checkCanCompose(cycle, today) && (
        <Button
          variant="tinted"
          icon="mail-outline"
          label={t(begunLetter ? 'decision.cycle.continueLetter' : 'decision.cycle.writeLetter')}
          onPress={go('compose')}
        />
      )}
      {leads && !cycle.review && (
        <LockedSteps cycle={cycle} today={today} onOpenLetter={go('ritual')} onStartReview={go('review')} />
      )}
      {!leads && (status === 'due' || status === 'overdue') && (
        <Button
          variant="tinted"
          label={t('decision.cycle.goToReview')}
          onPress={() => router.push(hrefOfCycle(entry, today))}
        />
      )}
      {isEditedSince(decision, cycle) && <PastExpectation expectation={cycle.expectation} />}
      {cycle.review && <SavedReview review={cycle.review} emotions={emotions} />}
      <CycleLinks
        links={[
          canReschedule(cycle, today) && {
            icon: 'calendar-outline',
            label: t('decision.cycle.changeDay'),
            onPress: () => setNewDays(String(cycle.lengthDays)),
          },
          cycle.letter?.state === 'opened' && {
            icon: 'mail-open-outline',
            label: t('decision.cycle.readAgain'),
            onPress: go('letter'),
          },
          cycle.review !== null && {
            icon: 'pencil-outline',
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
    </Card>
  );
}
