import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCycle } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import ShareCardScreen from '@/screens/share/ShareCardScreen';
import RefusedScreen from '@/screens/shell/RefusedScreen';

export default function ShareRoute(): ReactNode {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCycle(id);
  if (!entry) return <RefusedScreen title={t('share.title')} refusal={{ code: 'not-found' }} />;
  return <ShareCardScreen key={id} entry={entry} />;
}
