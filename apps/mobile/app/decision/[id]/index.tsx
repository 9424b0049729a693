import type { Decision } from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import { use, useDeferredValue, useState, type ReactNode } from 'react';

import { ScreenPlaceContext } from '@/hooks/ScreenPlaceContext';
import { useDecision } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import DecisionScreen from '@/screens/decision/DecisionScreen';
import DeleteDecisionSheet from '@/screens/decision/DeleteDecisionSheet';
import { goBack } from '@/screens/shell/navigation';
import RefusedScreen from '@/screens/shell/RefusedScreen';

export default function DecisionRoute(): ReactNode {
  const { t } = useI18n();
  const { id, add } = useLocalSearchParams<{ id: string; add?: string }>();
  // Held, so that the page stays whole while it slides away after the delete.
  const [deleting, setDeleting] = useState<Decision | null>(null);
  const decision = useDecision(id) ?? deleting;
  // "Seal a letter?" puts this page under Compose, which should be drawn first.
  const drawn = useDeferredValue(true, use(ScreenPlaceContext).current() === 'top');
  if (!drawn) return null;
  if (!decision) return <RefusedScreen title={t('decision.detail.title')} refusal={{ code: 'not-found' }} />;

  return (
    <>
      <DecisionScreen
        key={id}
        decision={decision}
        startsAdding={add === 'cycle'}
        onDelete={() => setDeleting(decision)}
      />
      {deleting && (
        <DeleteDecisionSheet decision={decision} onDeleted={goBack} onClose={() => setDeleting(null)} />
      )}
    </>
  );
}
