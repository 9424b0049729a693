import { hasJudgement, isBlank, type CycleEntry, type Refusal } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type HostInstance } from 'react-native';

import { DecisionHeading } from '@/components/decision';
import { LongField } from '@/components/form';
import { EmotionChoice, ExpectationReveal, InterimToggle, ResultQuestions } from '@/components/review';
import { Banner, Button, ErrorText, Screen, Text, type Action } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLabels } from '@/hooks/useLabels';
import { useSkin } from '@/hooks/useSkin';
import { cycleName } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import { showField } from '@/lib/device/showField';
import { useDraftStore } from '@/stores/drafts/draftStore';
import { saveReview } from '@/stores/journal/reviewActions';
import { useScheme } from '@/theme';

import { useReviewDraft } from './useReviewDraft';
import { useReviewLetter } from './useReviewLetter';
import { useScrollToTop } from './useScrollToTop';
import NoteButton from '../notes/NoteButton';

interface ReviewFormScreenProps {
  entry: CycleEntry;
  title: string;
  /** Above the decision's title. */
  progress?: ReactNode;
  /** Beside "Save review". */
  secondary?: Action;
  onBack: () => void;
  onSaved: () => void;
}

/** The review on one page. It asks what happened before it shows what was expected. */
export default function ReviewFormScreen({
  entry,
  title,
  progress,
  secondary,
  onBack,
  onSaved,
}: ReviewFormScreenProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { decision, cycle } = entry;
  const paper = useSkin().paper[useScheme()];
  const emotions = useLabels('emotion');
  const draftUnsaved = useDraftStore((state) => state.unsaved);
  const { draft, answer, reveal } = useReviewDraft(entry);
  const letter = useReviewLetter(entry, { inForm: true });
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [busy, run] = useBusy();
  const [reviewAtStart] = useState(cycle.review);
  const savedElsewhere = !busy && !reviewAtStart && cycle.review !== null;
  const outcomeInput = useRef<HostInstance>(null);
  const lessonInput = useRef<HostInstance>(null);
  const { scrollRef, onScroll, sectionRef, showTop } = useScrollToTop();
  const { fields } = draft;

  // The button is at the foot of the card, and the expectation appears at its head.
  function handleReveal(): void {
    showTop();
    reveal();
  }

  async function save(): Promise<void> {
    setRefusal(null);
    const saved = await saveReview(cycle.id, fields);
    haptic(saved.ok ? 'success' : 'warning');
    if (saved.ok) {
      Keyboard.dismiss();
      return onSaved();
    }
    setRefusal(saved.refusal);
    const input = (saved.refusal.field === 'lesson' ? lessonInput : outcomeInput).current;
    if (saved.refusal.field && input) showField(input);
  }

  const failure = refusal && !refusal.field ? words.refusal(refusal) : null;
  const footer = (
    <>
      {savedElsewhere && <Banner icon="sync-outline" message={t('review.savedElsewhere')} />}
      <ErrorText message={failure ?? (draftUnsaved ? t('common.draftUnsaved') : null)} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {secondary && (
          <Button
            variant="secondary"
            {...secondary}
            onPress={() => busy || secondary.onPress()}
            className="grow"
          />
        )}
        <Button
          label={t('review.save')}
          busy={busy}
          onPress={() => run(save)}
          className="max-w-full grow-[3]"
        />
      </View>
    </>
  );

  const tools = (
    <>
      {!reviewAtStart && <NoteButton decision={decision} />}
      {letter.shortcut}
    </>
  );

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={footer}
      trailing={tools}
      scrollRef={scrollRef}
      onScroll={onScroll}
    >
      {progress}
      <DecisionHeading title={decision.title}>
        <Text variant="meta">{cycleName(cycle, words)}</Text>
      </DecisionHeading>
      {letter.card}
      <View className="gap-1">
        <LongField
          ref={outcomeInput}
          label={t('common.fields.actualOutcome')}
          placeholder={t(fields.interim ? 'review.interim.outcomePrompt' : 'review.outcomePrompt')}
          value={fields.actualOutcome}
          error={
            refusal?.code === 'outcome-required' && isBlank(fields.actualOutcome)
              ? words.refusal(refusal)
              : null
          }
          onChangeText={(actualOutcome) => answer({ actualOutcome })}
          className="min-h-24"
        />
        <InterimToggle
          on={fields.interim}
          dropsRatings={draft.basis !== null && hasJudgement(draft.basis)}
          onChange={(interim) => answer({ interim })}
        />
      </View>
      <View ref={sectionRef} collapsable={false}>
        <ExpectationReveal
          entry={entry}
          draft={draft}
          paper={paper}
          emotions={emotions}
          onRemember={(rememberedConfidence) => answer({ rememberedConfidence })}
          onReveal={handleReveal}
        />
      </View>
      {!fields.interim && <ResultQuestions fields={fields} revealed={draft.revealed} onAnswer={answer} />}
      <LongField
        ref={lessonInput}
        label={t('common.fields.lesson')}
        placeholder={t('review.lessonPrompt')}
        value={fields.lesson}
        onChangeText={(lesson) => answer({ lesson })}
      />
      <EmotionChoice
        emotions={emotions}
        value={fields.emotionId}
        onChange={(emotionId) => answer({ emotionId })}
      />
    </Screen>
  );
}
