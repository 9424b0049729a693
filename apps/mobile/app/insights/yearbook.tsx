import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import ProOnly from '@/screens/insights/ProOnly';
import YearbookScreen from '@/screens/insights/YearbookScreen';

export default function YearbookRoute(): ReactNode {
  const { t } = useI18n();
  return (
    <ProOnly title={t('insights.pages.yearbook.title')}>
      <YearbookScreen />
    </ProOnly>
  );
}
