import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

export default function YearHeading({ year }: { year: string }): ReactNode {
  const { t } = useI18n();
  return (
    <Text variant="label" level={2} className="-mb-1 px-1 pt-1 tabular-nums text-muted">
      {t('reports.year', { year })}
    </Text>
  );
}
