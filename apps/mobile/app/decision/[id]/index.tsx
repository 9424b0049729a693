import type { Decision } from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDecision } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import DecisionScreen from '@/screens/decision/DecisionScreen';
import DeleteDecisionSheet from '@/screens/decision/DeleteDecisionSheet';
import AfterTopScreen from '@/screens/shell/AfterTopScreen';
import { goBack } from '@/screens/shell/navigation';
import RefusedScreen from '@/screens/shell/RefusedScreen';

export default function DecisionRoute(): ReactNode {
  const { t } = useI18n();
  const { id, add } = useLocalSearchParams<{ id: string; add?: string }>();
  // Held, so that the page stays whole while it slides away after the delete.
  const [deleting, setDeleting] = useState<Decision | null>(null);
  const decision = useDecision(id) ?? deleting;
  if (!decision) return <RefusedScreen title={t('decision.detail.title')} refusal={{ code: 'not-found' }} />;

  // "Seal a letter?" puts this page under Compose, which should be drawn first.
  return (
    <AfterTopScreen>
      <DecisionScreen
        key={id}
        decision={decision}
        startsAdding={add === 'cycle'}
        onDelete={() => setDeleting(decision)}
      />
      {deleting && (
        <DeleteDecisionSheet decision={decision} onDeleted={goBack} onClose={() => setDeleting(null)} />
      )}
    </AfterTopScreen>
  );
}
