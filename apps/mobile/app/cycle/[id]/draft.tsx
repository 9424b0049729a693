import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, Text } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import UnsealedLetter from '@/screens/compose/UnsealedLetter';
import { useNeverSealed } from '@/screens/compose/useNeverSealed';
import { useOrphanedLetters } from '@/screens/compose/useOrphanedLetters';
import { goBack } from '@/screens/shell/navigation';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

/** A letter that was written and never sealed, because its day came or its decision was lost. */
export default function DraftRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const entry = useCycle(id);
  const draft = useDraftStore((state) => selectDraft(state, 'letter', id));
  const neverSealed = useNeverSealed(entry?.cycle);
  const orphaned = useOrphanedLetters().some(({ cycleId }) => cycleId === id);
  // Compose either goes on with the draft, or says why there can be none.
  if (!draft || !(neverSealed || orphaned)) return <Redirect href={`/cycle/${id}/compose`} />;

  return (
    <Screen
      title={t('compose.unsealed.title')}
      onBack={() => goBack(entry ? `/decision/${entry.decision.id}` : '/')}
    >
      <View className="gap-3">
        <View className="-mt-2">
          {entry && (
            <Text variant="label" numberOfLines={1}>
              {entry.decision.title}
            </Text>
          )}
          <Text variant="meta">{t(entry ? 'compose.unsealed.detail' : 'compose.unsealed.orphanDetail')}</Text>
        </View>
        <UnsealedLetter draft={draft} dueDate={entry?.cycle.dueDate} />
      </View>
    </Screen>
  );
}
