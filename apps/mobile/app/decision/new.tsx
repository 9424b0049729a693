import { BLANK_DECISION, sameFields, type Decision } from '@journal/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DecisionForm, DraftNotices, type DecisionFormHandle } from '@/components/decision';
import { TemplatePicker } from '@/components/templates';
import { Button, Screen } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useTemplates } from '@/hooks/useTemplates';
import { useI18n } from '@/i18n/useI18n';
import CycleSheet, { DEFAULT_CYCLE_DAYS } from '@/screens/cycle/CycleSheet';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { getDraft } from '@/stores/drafts/draftStore';
import { blankDecisionDraft, saveNewDecision } from '@/stores/journal/decisionActions';
import { applyTemplate } from '@/stores/library/libraryActions';
import { askForReminders, useReminderStore } from '@/stores/surfaces/reminderStore';

export default function NewDecisionRoute(): ReactNode {
  const { t } = useI18n();
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const templates = useTemplates();
  const limits = useLimits();
  const { report } = useRefusalHandler();
  const [blank] = useState(() => blankDecisionDraft(DEFAULT_CYCLE_DAYS));
  const { draft, restored, unsaved, update, changeFields, discard } = useDraft({
    waiting: getDraft('new'),
    untouched: blank,
    isUntouched: ({ fields }) => sameFields(BLANK_DECISION, fields),
  });
  const form = useRef<DecisionFormHandle>(null);
  const [picking, setPicking] = useState(false);

  function handleTemplate(id: string | null): void {
    const applied = applyTemplate(draft.fields, id);
    if (applied.ok) changeFields(applied.value);
    else report(applied.refusal);
  }

  function handleNext(): void {
    if (!form.current?.validate()) return;
    Keyboard.dismiss();
    setPicking(true);
  }

  function handleSaved({ id }: Decision): void {
    setPicking(false);
    if (useReminderStore.getState().permission === 'undetermined') void askForReminders();
    router.replace(`/decision/${id}`);
  }

  function handleSavedForLetter(decision: Decision): void {
    handleSaved(decision);
    router.push(`/cycle/${decision.cycles[0]?.id}/compose`);
  }

  return (
    <Screen
      // A discarded draft starts the page afresh, focus included.
      key={String(restored)}
      title={t('decision.form.newTitle')}
      keepsFocus={!restored}
      onBack={goBack}
      footer={<Button label={t('decision.form.next')} onPress={handleNext} />}
    >
      <DraftNotices restored={restored} unsaved={unsaved} onDiscard={discard} />
      <TemplatePicker
        templates={templates}
        chosenId={draft.fields.templateId}
        locked={!limits.templates}
        onChoose={handleTemplate}
        onNeedsPro={() => report({ code: 'needs-pro' })}
      />
      <DecisionForm
        ref={form}
        fresh={!restored}
        fields={draft.fields}
        tags={tags}
        emotions={emotions}
        onChange={changeFields}
      />
      {picking && (
        <CycleSheet
          title={t('decision.picker.title')}
          days={draft.cycleDays}
          onDaysChange={(cycleDays) => update((held) => ({ ...held, cycleDays }))}
          save={(cycleDays) => saveNewDecision({ id: draft.decisionId, fields: draft.fields, cycleDays })}
          onSaved={handleSaved}
          onSavedForLetter={handleSavedForLetter}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
