import { canAddCycle, byAttention, type Decision } from '@journal/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddCycleButton } from '@/components/cycle';
import { DecisionBadges, DecisionHeading, FieldsView, hasDetails, RivalEdits } from '@/components/decision';
import { Button, Card, IconButton, Screen, Section, Text } from '@/components/ui';
import { useDecision } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import AddCycleSheet from '@/screens/cycle/AddCycleSheet';
import CycleCard from '@/screens/cycle/CycleCard';
import DeleteDecisionSheet from '@/screens/decision/DeleteDecisionSheet';
import HibernationNotice from '@/screens/reminders/HibernationNotice';
import { goBack } from '@/screens/shell/navigation';
import RefusedScreen from '@/screens/shell/RefusedScreen';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';

export default function DecisionRoute(): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const limits = useLimits();
  const [adding, setAdding] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  // Held, so that the page stays whole while it slides away after the delete.
  const [deleting, setDeleting] = useState<Decision | null>(null);
  const decision = useDecision(id) ?? deleting;
  // "Seal a letter?" puts this page under Compose, which should be drawn first.
  const drawn = useDeferredValue(true, useIsFocused());
  if (!drawn) return null;
  if (!decision) return <RefusedScreen title={t('decision.detail.title')} refusal={{ code: 'not-found' }} />;

  const full = !canAddCycle(decision, limits);
  const handleEdit = (): void => router.push(`/decision/${id}/edit`);
  const tools = (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={handleEdit} />
      <IconButton
        icon="trash-outline"
        size={22}
        label={t('common.delete')}
        onPress={() => setDeleting(decision)}
      />
    </>
  );

  return (
    <Screen
      // A new cycle goes above the reviewed ones, so the page starts again at its top.
      key={addedId}
      title={t('decision.detail.title')}
      onBack={goBack}
      trailing={tools}
    >
      <DecisionHeading title={decision.title}>
        <DecisionBadges fields={decision} tags={tags} />
      </DecisionHeading>
      <HibernationNotice decision={decision} />
      <View className="gap-3">
        {[...decision.cycles].sort(byAttention).map((cycle, place) => (
          <CycleCard key={cycle.id} entry={{ decision, cycle }} leads={place === 0} />
        ))}
        <AddCycleButton pro={full} onPress={() => (full ? report({ code: 'needs-pro' }) : setAdding(true))} />
      </View>

      <Section title={t('decision.detail.written')}>
        <Card className="gap-4">
          {hasDetails(decision) ? (
            <FieldsView fields={decision} emotions={emotions} />
          ) : (
            <>
              <Text variant="meta">{t('decision.detail.onlyTitle')}</Text>
              <Button
                variant="secondary"
                size="small"
                label={t('decision.detail.addDetails')}
                onPress={handleEdit}
              />
            </>
          )}
        </Card>
      </Section>
      <RivalEdits edits={decision.rivalEdits} tags={tags} emotions={emotions} />

      <AddCycleSheet
        decisionId={id}
        visible={adding}
        onClose={() => setAdding(false)}
        onAdded={(cycleId) => {
          setAdding(false);
          setAddedId(cycleId);
        }}
      />
      {deleting && (
        <DeleteDecisionSheet decision={decision} onDeleted={goBack} onClose={() => setDeleting(null)} />
      )}
    </Screen>
  );
}
