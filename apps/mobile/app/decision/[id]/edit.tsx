import {
  byAttention,
  canReschedule,
  editBasisOf,
  fieldsOf,
  followsEdits,
  sameFields,
  type Decision,
  type EditDraft,
  type Refusal,
  type Result,
} from '@journal/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { DecisionForm, DraftNotices, type DecisionFormHandle } from '@/components/decision';
import { Button, ErrorText, Screen } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDraft } from '@/hooks/useDraft';
import { useDecision } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import CycleSheet from '@/screens/cycle/CycleSheet';
import { useFoldedExpectation } from '@/screens/decision/useFoldedExpectation';
import AddLabelButton from '@/screens/library/AddLabelButton';
import { goBack } from '@/screens/shell/navigation';
import RefusedScreen from '@/screens/shell/RefusedScreen';
import { getDraft } from '@/stores/drafts/draftStore';
import { changeCycleLength, saveDecisionEdit } from '@/stores/journal/decisionActions';
import { templateById } from '@/stores/library/libraryActions';

function EditScreen({ decision }: { decision: Decision }): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { id } = decision;
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const today = useToday();
  const { draft, restored, unsaved, changeFields, discard } = useDraft<EditDraft>({
    waiting: getDraft('edit', id),
    untouched: { kind: 'edit', decisionId: id, fields: fieldsOf(decision), basis: editBasisOf(decision) },
    isUntouched: ({ fields }) => sameFields(decision, fields),
  });
  const { folded, unfold } = useFoldedExpectation(decision);
  const form = useRef<DecisionFormHandle>(null);
  const [busy, run] = useBusy();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [newDays, setNewDays] = useState<string | null>(null);
  const movable = decision.cycles.filter((cycle) => canReschedule(cycle, today)).sort(byAttention)[0];
  const asked = decision.cycles.find((cycle) => followsEdits(cycle, today) && !cycle.expectation.fresh);
  const picking = movable !== undefined && newDays !== null;

  const leave = (): void => goBack(`/decision/${id}`);

  async function handleSave(): Promise<void> {
    if (!form.current?.validate()) return;
    setRefusal(null);
    const saved = await saveDecisionEdit(id, draft.fields, draft.basis);
    if (saved.ok) leave();
    else setRefusal(saved.refusal);
  }

  function handleNext(lengthDays: number): void {
    if (!form.current?.validate()) return;
    Keyboard.dismiss();
    setNewDays(String(lengthDays));
  }

  // The length goes first: where it is refused, nothing has been saved.
  async function saveWithLength(cycleId: string, lengthDays: number): Promise<Result<Decision>> {
    const moved = await changeCycleLength(cycleId, lengthDays);
    return moved.ok ? saveDecisionEdit(id, draft.fields, draft.basis) : moved;
  }

  const footer = (
    <>
      <ErrorText message={refusal && words.refusal(refusal)} />
      {/* The sheet has a Save of its own. */}
      <View aria-hidden={picking} className="flex-row flex-wrap gap-3">
        {movable && (
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t('decision.form.next')}
            accessibilityHint={t('decision.picker.changeTitle')}
            onPress={() => handleNext(movable.lengthDays)}
            className="grow"
          />
        )}
        <Button label={t('common.save')} busy={busy} onPress={() => run(handleSave)} className="grow-[3]" />
      </View>
    </>
  );

  return (
    <Screen
      // A discarded draft starts the page afresh, focus included.
      key={String(restored)}
      title={t('decision.form.editTitle')}
      onBack={leave}
      footer={footer}
    >
      <DraftNotices restored={restored} unsaved={unsaved} onDiscard={discard} />
      <DecisionForm
        ref={form}
        fields={draft.fields}
        tags={tags}
        emotions={emotions}
        today={today}
        writtenOn={decision.createdOn}
        reviewDay={{ day: asked?.dueDate ?? null }}
        expectationNote={asked ? undefined : t('decision.form.pastKept')}
        onUnfold={folded ? unfold : undefined}
        template={templateById(draft.fields.templateId)}
        renderAddLabel={(kind, onAdded) => <AddLabelButton kind={kind} onAdded={onAdded} />}
        onChange={changeFields}
      />
      {picking && (
        <CycleSheet
          title={t('decision.picker.title')}
          changing={movable}
          days={newDays}
          onDaysChange={setNewDays}
          save={(lengthDays) => saveWithLength(movable.id, lengthDays)}
          onSaved={leave}
          onSavedForLetter={() => router.replace(`/cycle/${movable.id}/compose`)}
          onClose={() => setNewDays(null)}
        />
      )}
    </Screen>
  );
}

export default function EditDecisionRoute(): ReactNode {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const decision = useDecision(id);
  if (!decision)
    return <RefusedScreen title={t('decision.form.editTitle')} refusal={{ code: 'not-found' }} />;
  return <EditScreen key={id} decision={decision} />;
}
