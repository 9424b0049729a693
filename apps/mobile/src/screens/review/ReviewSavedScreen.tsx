import { canAddCycle, type ReviewedEntry } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DecisionHeading } from '@/components/decision';
import { ThenAndNow } from '@/components/mirror';
import { SavedMark } from '@/components/review';
import { Appear, Button, MenuGroup, MenuRow, Screen, Text } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import { useReviewLetter } from './useReviewLetter';
import AddCycleSheet from '../cycle/AddCycleSheet';
import { goBack } from '../shell/navigation';

interface ReviewSavedScreenProps {
  entry: ReviewedEntry;
  justSaved: boolean;
  onCorrect: () => void;
}

export default function ReviewSavedScreen({
  entry,
  justSaved,
  onCorrect,
}: ReviewSavedScreenProps): ReactNode {
  const { t, day } = useI18n();
  const { decision, cycle, review } = entry;
  const paper = useSkin().paper[useScheme()];
  const emotions = useLabels('emotion');
  const letter = useReviewLetter(entry);
  // Basic is offered nothing here: this is no moment to sell.
  const offersCycle = canAddCycle(decision, useLimits());
  const [addingCycle, setAddingCycle] = useState(false);
  const showDecision = (): void => router.dismissTo(`/decision/${decision.id}`);

  const footer = (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('share.title')}
        onPress={() => router.push(`/cycle/${cycle.id}/share`)}
        className="max-w-full grow"
      />
      <Button label={t('common.done')} onPress={goBack} className="grow-[3]" />
    </View>
  );

  return (
    <Screen title={t('review.saved.title')} onBack={goBack} footer={footer} keepsFocus={justSaved}>
      {justSaved ? (
        <SavedMark headline={t('review.saved.headline')} detail={decision.title} />
      ) : (
        <DecisionHeading title={decision.title}>
          <Text variant="meta">{t('review.saved.reviewedOn', { date: day(review.reviewedOn) })}</Text>
        </DecisionHeading>
      )}
      <Appear rise={justSaved ? 24 : 0} delay={justSaved ? 120 : 0}>
        <ThenAndNow entry={entry} paper={paper} emotions={emotions} />
      </Appear>
      {letter.card}
      <MenuGroup>
        {offersCycle && (
          <MenuRow
            icon="repeat-outline"
            tone="action"
            label={t('review.saved.another')}
            onPress={() => setAddingCycle(true)}
          />
        )}
        <MenuRow icon="create-outline" label={t('decision.cycle.correct')} onPress={onCorrect} />
        <MenuRow icon="document-text-outline" label={t('review.saved.decision')} onPress={showDecision} />
      </MenuGroup>
      <AddCycleSheet
        decisionId={decision.id}
        visible={addingCycle}
        onClose={() => setAddingCycle(false)}
        onAdded={() => {
          setAddingCycle(false);
          showDecision();
        }}
      />
    </Screen>
  );
}
