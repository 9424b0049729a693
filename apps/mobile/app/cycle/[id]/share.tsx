import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCycle } from '@/hooks/useJournal';
import { useWords } from '@/i18n/useI18n';
import RefusedScreen from '@/screens/shell/RefusedScreen';
import ShareCardScreen from '@/screens/share/ShareCardScreen';

export default function ShareRoute(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCycle(id);
  if (!entry) return <RefusedScreen title={t('share.title')} refusal={{ code: 'not-found' }} />;
  return <ShareCardScreen key={id} entry={entry} />;
}
