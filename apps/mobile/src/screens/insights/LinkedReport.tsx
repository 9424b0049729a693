import { parsePeriod, reportOf, type PeriodReport } from '@journal/core/insights';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import EmptyPage from './EmptyPage';
import ProOnly from './ProOnly';

/** The report of the period that the address names, for those who may see it. */
export default function LinkedReport({ render }: { render: (report: PeriodReport) => ReactNode }): ReactNode {
  const { t } = useI18n();
  const { period: id } = useLocalSearchParams<{ period: string }>();
  const decisions = useDecisions();
  const emotions = useLabels('emotion');
  const today = useToday();
  const report = useMemo(() => {
    const period = parsePeriod(id);
    return period && reportOf(decisions, period, emotions, today);
  }, [decisions, id, emotions, today]);
  const title = t('insights.pages.reports.title');

  return (
    <ProOnly title={title}>
      {report ? (
        render(report)
      ) : (
        <EmptyPage title={title} icon="help-circle-outline" message={t('shell.notFound')} />
      )}
    </ProOnly>
  );
}
