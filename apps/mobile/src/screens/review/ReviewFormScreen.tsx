import { checkLength, daysBetween, isBlank, type CycleEntry, type Refusal } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type HostInstance } from 'react-native';

import { DecisionHeading } from '@/components/decision';
import { EmotionChoice, ExpectationReveal, ResultQuestions } from '@/components/review';
import { Banner, Button, ErrorText, Screen, Text, TextField, type Action } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLabels } from '@/hooks/useLabels';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import { useDraftStore } from '@/stores/drafts/draftStore';
import { saveReview } from '@/stores/journal/reviewActions';
import { useScheme } from '@/theme';

import { useReviewDraft } from './useReviewDraft';
import { useReviewLetter } from './useReviewLetter';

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
  const age = Math.max(daysBetween(cycle.startDate, useToday()), 0);
  const draftUnsaved = useDraftStore((state) => state.unsaved);
  const { draft, answer, reveal } = useReviewDraft(entry);
  const letter = useReviewLetter(entry);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [busy, run] = useBusy();
  const [reviewAtStart] = useState(cycle.review);
  const savedElsewhere = !busy && !reviewAtStart && cycle.review !== null;
  const outcomeInput = useRef<HostInstance>(null);
  const lessonInput = useRef<HostInstance>(null);
  const { fields } = draft;
  const option = decision.chosenOption === null ? undefined : decision.options[decision.chosenOption];

  function errorAt(field: 'actualOutcome' | 'lesson'): string | null {
    const stillBlank = refusal?.field === field && isBlank(fields[field]);
    const problem = stillBlank ? refusal : checkLength(field, fields[field]);
    return problem && words.refusal(problem);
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
    if (saved.refusal.field) (saved.refusal.field === 'lesson' ? lessonInput : outcomeInput).current?.focus();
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

  return (
    <Screen title={title} onBack={onBack} footer={footer} trailing={letter.shortcut}>
      {progress}
      <DecisionHeading title={decision.title}>
        <Text variant="meta">
          {t('review.begun', { date: words.day(cycle.startDate), days: t('common.days', { count: age }) })}
        </Text>
        {option !== undefined && (
          <Text variant="meta" numberOfLines={3}>
            {t('review.chose', { option })}
          </Text>
        )}
      </DecisionHeading>
      {letter.card}
      <TextField
        ref={outcomeInput}
        multiline
        label={t('common.fields.actualOutcome')}
        placeholder={t('review.outcomePrompt')}
        value={fields.actualOutcome}
        error={errorAt('actualOutcome')}
        onChangeText={(actualOutcome) => answer({ actualOutcome })}
      />
      <ExpectationReveal
        entry={entry}
        paper={paper}
        revealed={draft.revealed}
        remembered={fields.rememberedConfidence}
        onRemember={(rememberedConfidence) => answer({ rememberedConfidence })}
        onReveal={reveal}
      />
      <ResultQuestions fields={fields} onAnswer={answer} />
      <TextField
        ref={lessonInput}
        multiline
        label={t('common.fields.lesson')}
        placeholder={t('review.lessonPrompt')}
        value={fields.lesson}
        error={errorAt('lesson')}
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
