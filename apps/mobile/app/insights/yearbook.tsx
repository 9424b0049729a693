import type { ReactNode } from 'react';

import { useWords } from '@/i18n/useI18n';
import ProOnly from '@/screens/insights/ProOnly';
import YearbookScreen from '@/screens/insights/YearbookScreen';

export default function YearbookRoute(): ReactNode {
  const { t } = useWords();
  return (
    <ProOnly title={t('insights.pages.yearbook.title')}>
      <YearbookScreen />
    </ProOnly>
  );
}
