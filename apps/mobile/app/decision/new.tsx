import {
  accept,
  addDays,
  checkCycleLength,
  editTemplated,
  PLANS,
  readCycleLength,
  refuse,
  type Decision,
  type Result,
} from '@journal/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { briefDay } from '@/components/cycle';
import { DecisionForm, DraftNotices, type DecisionFormHandle } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { FoldedLesson } from '@/components/lessons';
import { TemplatePicker } from '@/components/templates';
import { Button, Screen } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useTemplates } from '@/hooks/useTemplates';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import CycleSheet from '@/screens/cycle/CycleSheet';
import NewDecisionNotices from '@/screens/decision/NewDecisionNotices';
import { useNewDecisionDraft } from '@/screens/decision/useNewDecisionDraft';
import { usePastLesson } from '@/screens/lessons/usePastLesson';
import AddLabelButton from '@/screens/library/AddLabelButton';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { saveNewDecision } from '@/stores/journal/decisionActions';
import { linkCourseChange } from '@/stores/journal/noteActions';
import { applyTemplate } from '@/stores/library/libraryActions';
import { askForReminders, useReminderStore } from '@/stores/surfaces/reminderStore';
import { showToast } from '@/stores/toastStore';

export default function NewDecisionRoute(): ReactNode {
  const words = useI18n();
  const { t } = words;
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const templates = useTemplates();
  const limits = useLimits();
  const today = useToday();
  const { report } = useRefusalHandler();
  const { draft, restored, unsaved, update, discard } = useNewDecisionDraft();
  const form = useRef<DecisionFormHandle>(null);
  // The picker opens from the question, only to choose the day, and after "Next", to save.
  const [picking, setPicking] = useState<'day' | 'save' | null>(null);
  const [typingBelowTitle, setTypingBelowTitle] = useState(false);
  const past = usePastLesson(draft.fields, typingBelowTitle);
  const length = readCycleLength(draft.cycleDays, today);
  const reviewDay = checkCycleLength(length, PLANS.pro) ? null : addDays(today, length);

  function handleTemplate(id: string | null): void {
    const applied = applyTemplate(draft, id);
    if (applied.ok) update((held) => ({ ...held, ...applied.value }));
    else report(applied.refusal);
  }

  function handlePick(purpose: 'day' | 'save'): void {
    if (purpose === 'save' && !form.current?.validate()) return;
    Keyboard.dismiss();
    setPicking(purpose);
  }

  function checkLength(lengthDays: number): Promise<Result<null>> {
    const refusal = checkCycleLength(lengthDays, limits);
    return Promise.resolve(refusal ? refuse(refusal) : accept(null));
  }

  async function save(cycleDays: number): Promise<Result<Decision>> {
    const saved = await saveNewDecision({ id: draft.decisionId, fields: draft.fields, cycleDays });
    const linked = saved.ok && draft.follows && (await linkCourseChange(draft.follows, draft.decisionId));
    if (linked && !linked.ok) showToast(t('notes.linkFailed'), 'problem');
    return saved;
  }

  function handleSaved({ id }: Decision): void {
    if (useReminderStore.getState().permission === 'undetermined') void askForReminders();
    router.replace(`/decision/${id}`);
  }

  function handleSavedForLetter(decision: Decision): void {
    handleSaved(decision);
    router.push(`/cycle/${decision.cycles[0]?.id}/compose`);
  }

  const picker = {
    title: t('decision.picker.title'),
    days: draft.cycleDays,
    onDaysChange: (cycleDays: string) => update((held) => ({ ...held, cycleDays })),
    onClose: () => setPicking(null),
  };
  const dayButton = (
    <InlineButton
      icon="flag-outline"
      label={
        reviewDay
          ? t('decision.form.reviewOn', { date: briefDay(reviewDay, today, words) })
          : t('decision.form.chooseDay')
      }
      onPress={() => handlePick('day')}
      className="-my-2 ml-auto"
    />
  );

  return (
    <Screen
      // A discarded draft starts the page afresh, focus included.
      key={String(restored)}
      title={t('decision.form.newTitle')}
      keepsFocus={!restored}
      onBack={goBack}
      footer={<Button label={t('decision.form.next')} onPress={() => handlePick('save')} />}
    >
      <DraftNotices restored={restored} unsaved={unsaved} onDiscard={discard} />
      <NewDecisionNotices
        id={draft.decisionId}
        follows={draft.follows}
        onUnlink={() => update((held) => ({ ...held, follows: undefined }))}
      />
      <DecisionForm
        ref={form}
        fresh={!restored}
        fields={draft.fields}
        tags={tags}
        emotions={emotions}
        today={today}
        reviewDay={{ day: reviewDay, control: dayButton }}
        templatePicker={
          <TemplatePicker
            templates={templates}
            chosenId={draft.fields.templateId}
            locked={!limits.templates}
            onChoose={handleTemplate}
            onNeedsPro={() => report({ code: 'needs-pro' })}
          />
        }
        template={templates.find(({ id }) => id === draft.fields.templateId)}
        below={past ? { [past.field]: <FoldedLesson key={past.lesson.cycle.id} lesson={past.lesson} /> } : {}}
        renderAddLabel={(kind, onAdded) => <AddLabelButton kind={kind} onAdded={onAdded} />}
        onTypingBelowTitle={setTypingBelowTitle}
        onChange={(changes) => update((held) => ({ ...held, ...editTemplated(held, changes) }))}
      />
      {picking === 'day' && (
        <CycleSheet {...picker} saveLabel={t('common.done')} save={checkLength} onSaved={picker.onClose} />
      )}
      {picking === 'save' && (
        <CycleSheet {...picker} save={save} onSaved={handleSaved} onSavedForLetter={handleSavedForLetter} />
      )}
    </Screen>
  );
}
