import { periodId, reportYears } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { periodName } from '@/components/insights';
import { MenuGroup, MenuRow, Screen, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import EmptyPage from '@/screens/insights/EmptyPage';
import ProOnly from '@/screens/insights/ProOnly';
import { goBack } from '@/screens/shell/navigation';

export default function ReportsRoute(): ReactNode {
  const words = useI18n();
  const { t } = words;
  const decisions = useDecisions();
  const years = useMemo(() => reportYears(decisions), [decisions]);
  const title = t('insights.pages.reports.title');

  return (
    <ProOnly title={title}>
      {years.length === 0 ? (
        <EmptyPage
          title={title}
          icon="newspaper-outline"
          message={t('reports.empty')}
          detail={t('reports.emptyDetail')}
        />
      ) : (
        <Screen title={title} onBack={() => goBack('/insights')}>
          {years.map((year) => (
            <MenuGroup key={year.period.year}>
              {[year, ...year.quarters].map(({ period, reviews, openedLetters }) => (
                <MenuRow
                  key={periodId(period)}
                  icon={period.quarter === null ? 'newspaper-outline' : 'pie-chart-outline'}
                  tone={period.quarter === null ? 'notice' : 'neutral'}
                  label={
                    period.quarter === null
                      ? t('reports.wholeYear', { ...period })
                      : periodName(period, words)
                  }
                  value={
                    reviews > 0
                      ? t('insights.reviews', { count: reviews })
                      : t('reports.opened', { count: openedLetters })
                  }
                  onPress={() => router.push(`/insights/report/${periodId(period)}`)}
                />
              ))}
            </MenuGroup>
          ))}
          <Text variant="caption" className="px-1">
            {t('reports.byReviewDay')}
          </Text>
        </Screen>
      )}
    </ProOnly>
  );
}
