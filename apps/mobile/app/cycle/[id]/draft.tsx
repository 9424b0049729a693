import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, Text } from '@/components/ui';
import { useCycle } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import DraftPreview from '@/screens/compose/DraftPreview';
import { useNeverSealed } from '@/screens/compose/useNeverSealed';
import { goBack } from '@/screens/shell/navigation';

/** A letter that was written and never sealed. */
export default function DraftRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const entry = useCycle(id);
  const neverSealed = useNeverSealed(entry?.cycle);
  // Compose either goes on with the draft, or says why there can be none.
  if (!entry || !neverSealed) return <Redirect href={`/cycle/${id}/compose`} />;

  return (
    <Screen title={t('compose.unsealed.title')} onBack={() => goBack(`/decision/${entry.decision.id}`)}>
      <View className="gap-3">
        <View className="-mt-2">
          <Text variant="label" numberOfLines={1}>
            {entry.decision.title}
          </Text>
          <Text variant="meta">{t('compose.unsealed.detail')}</Text>
        </View>
        <DraftPreview {...entry} />
      </View>
    </Screen>
  );
}
