import { canAddCycle, eventsBefore, hasReasoning, offersNextLook, type ReviewedEntry } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DecisionHeading } from '@/components/decision';
import { ThenAndNow } from '@/components/mirror';
import { CycleStory, SavedMark } from '@/components/review';
import { ShareAndDone } from '@/components/share';
import { Appear, Banner, MenuGroup, MenuRow, Screen, Sheet, Text } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useSkin } from '@/hooks/useSkin';
import { cycleName } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import NextLook from './NextLook';
import { useHasWaitingDraft } from './useReviewDraft';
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
  const words = useI18n();
  const { t } = words;
  const { decision, cycle, review } = entry;
  const paper = useSkin().paper[useScheme()];
  const emotions = useLabels('emotion');
  const limits = useLimits();
  const letter = useReviewLetter(entry);
  const drafted = useHasWaitingDraft(cycle);
  const [sheet, setSheet] = useState<'story' | 'addCycle' | null>(null);
  // Basic is offered nothing here: this is no moment to sell. After an interim review, `NextLook` asks.
  const offersCycle = canAddCycle(decision, limits) && !offersNextLook(entry, limits);
  const hasStory = hasReasoning(entry) || eventsBefore(entry).length > 0;
  const name = cycleName(cycle, words);
  const closeSheet = (): void => setSheet(null);
  const showDecision = (): void => router.dismissTo(`/decision/${decision.id}`);

  function handleCycleAdded(): void {
    closeSheet();
    if (!review.interim) showDecision();
  }

  return (
    <Screen
      title={t('review.saved.title')}
      onBack={goBack}
      footer={<ShareAndDone onShare={() => router.push(`/cycle/${cycle.id}/share`)} onDone={goBack} />}
      keepsFocus={justSaved}
    >
      {drafted && (
        <Banner
          tone="info"
          icon="create-outline"
          message={t('review.saved.draft')}
          action={{ label: t('review.saved.resume'), onPress: onCorrect }}
        />
      )}
      {justSaved ? (
        <SavedMark headline={t('review.saved.headline')} detail={decision.title} caption={name} />
      ) : (
        <DecisionHeading title={decision.title}>
          <Text variant="meta">{name}</Text>
        </DecisionHeading>
      )}
      {review.interim && <NextLook entry={entry} onAddCycle={() => setSheet('addCycle')} />}
      <Appear rise={justSaved ? 24 : 0} delay={justSaved ? 120 : 0}>
        <ThenAndNow entry={entry} paper={paper} emotions={emotions} />
      </Appear>
      {letter.card}
      <MenuGroup>
        {hasStory && (
          <MenuRow
            icon="git-commit-outline"
            label={t('review.story.title')}
            onPress={() => setSheet('story')}
          />
        )}
        {offersCycle && (
          <MenuRow
            icon="repeat-outline"
            label={t('review.saved.another')}
            onPress={() => setSheet('addCycle')}
          />
        )}
        <MenuRow icon="create-outline" label={t('decision.cycle.correct')} onPress={onCorrect} />
        <MenuRow icon="document-text-outline" label={t('review.saved.decision')} onPress={showDecision} />
      </MenuGroup>
      <Sheet visible={sheet === 'story'} title={t('review.story.title')} onClose={closeSheet}>
        <CycleStory
          entry={entry}
          emotions={emotions}
          className="rounded-card border border-line bg-card p-4"
        />
      </Sheet>
      <AddCycleSheet
        decisionId={decision.id}
        visible={sheet === 'addCycle'}
        onClose={closeSheet}
        onAdded={handleCycleAdded}
      />
    </Screen>
  );
}
