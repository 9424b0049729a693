import { byAttention, canAddCycle, type Decision, type Note } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { OutcomeRow } from '@/components/cycle';
import { RivalEdits } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { Banner, Button, IconButton, Screen, Section } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useLargeText } from '@/hooks/useLargeText';
import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { showToast } from '@/stores/toastStore';

import DecisionSummary from './DecisionSummary';
import DecisionTimeline from './DecisionTimeline';
import ExportDecision from './ExportDecision';
import { useFoldedExpectation } from './useFoldedExpectation';
import { useScrollToTimeline } from './useScrollToTimeline';
import NewCycleSheet from '../cycle/NewCycleSheet';
import NextCycleCard from '../cycle/NextCycleCard';
import StrandedLetters from '../cycle/StrandedLetters';
import WrongClockNotice from '../cycle/WrongClockNotice';
import NoteFlow from '../notes/NoteFlow';
import { useProGate } from '../paywall/useProGate';
import HibernationNotice from '../reminders/HibernationNotice';
import { goBack } from '../shell/navigation';

interface DecisionScreenProps {
  decision: Decision;
  /** Opens with the cycle picker up, where the decision has no cycle. */
  startsAdding: boolean;
  onDelete: () => void;
}

/** Where the decision stands, what was chosen and why, then everything since. What can be added stays in view below. */
export default function DecisionScreen({ decision, startsAdding, onDelete }: DecisionScreenProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  // With large text a footer would take a quarter of the screen.
  const large = useLargeText();
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const full = !canAddCycle(decision, useLimits());
  const withPro = useProGate();
  const { folded } = useFoldedExpectation(decision);
  const { scrollRef, summaryRef, scrollToTimeline } = useScrollToTimeline();
  const [adding, setAdding] = useState(startsAdding && decision.cycles.length === 0);
  const [addedId, setAddedId] = useState<string>();
  const [writing, setWriting] = useState<{ note?: Note } | null>(null);
  const alone = useMemo(() => [decision], [decision]);
  const [first] = [...decision.cycles].sort(byAttention);
  const leading = first?.review ? undefined : first;

  const handleEdit = (): void => router.push(`/decision/${decision.id}/edit`);

  function handleAdded(cycleId: string): void {
    setAdding(false);
    setAddedId(cycleId);
    scrollToTimeline();
    showToast(t('decision.detail.cycleAdded'));
  }

  const tools = (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={handleEdit} />
      <IconButton icon="trash-outline" size={22} label={t('common.delete')} onPress={onDelete} />
    </>
  );
  const additions = (
    <View className="flex-row flex-wrap items-center justify-center gap-x-4">
      <Button
        variant="tinted"
        size="small"
        icon="chatbox-outline"
        label={t('notes.add')}
        onPress={() => setWriting({})}
        className="max-w-full grow"
      />
      <InlineButton
        icon="add"
        label={t('decision.detail.addCycle')}
        pro={full}
        onPress={() => withPro(full, () => setAdding(true))}
      />
    </View>
  );

  return (
    <Screen
      title={t('decision.detail.title')}
      onBack={goBack}
      trailing={tools}
      scrollRef={scrollRef}
      footer={!large && additions}
    >
      <View ref={summaryRef} collapsable={false} className="gap-4">
        <WrongClockNotice decisions={alone} />
        <DecisionSummary decision={decision} onEdit={handleEdit}>
          {leading && <NextCycleCard cycle={leading} />}
          {first?.review && (
            <OutcomeRow
              review={first.review}
              today={today}
              onPress={() => router.push(`/cycle/${first.id}/review`)}
            />
          )}
          {large && additions}
        </DecisionSummary>
      </View>
      <Section title={t('decision.detail.timeline')}>
        {decision.cycles.length === 0 && (
          <Banner icon="calendar-outline" message={t('decision.detail.noCycleDetail')} />
        )}
        <HibernationNotice decision={decision} />
        <StrandedLetters decision={decision} />
        <DecisionTimeline
          decision={decision}
          leading={leading}
          addedId={addedId}
          hideExpectation={folded}
          writingNote={writing !== null}
          onCorrectNote={(note) => setWriting({ note })}
        />
      </Section>
      <RivalEdits edits={decision.rivalEdits} tags={tags} emotions={emotions} hideExpectation={folded} />
      <ExportDecision id={decision.id} />
      {adding && <NewCycleSheet decision={decision} onClose={() => setAdding(false)} onAdded={handleAdded} />}
      {writing && (
        <NoteFlow
          decision={decision}
          note={writing.note}
          onSaved={scrollToTimeline}
          onClose={() => setWriting(null)}
        />
      )}
    </Screen>
  );
}
