import type { ReactNode } from 'react';

import { useWords } from '@/i18n/useWords';
import JournalNotices from '@/screens/JournalNotices';
import TabScreen from '@/screens/TabScreen';

export default function TodayRoute(): ReactNode {
  const { t } = useWords();
  return (
    <TabScreen title={t('common.tabs.today')}>
      <JournalNotices />
    </TabScreen>
  );
}
