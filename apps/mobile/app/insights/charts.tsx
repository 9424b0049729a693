import { outcomesOverTime, ratingPairs } from '@journal/core/insights';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { OutcomeChart, PairChart } from '@/components/insights';
import { Screen } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import EmptyPage from '@/screens/insights/EmptyPage';
import { openFigure } from '@/screens/insights/openFigure';
import ProOnly from '@/screens/insights/ProOnly';
import { useReviewed } from '@/screens/insights/useReviewed';
import { goBack } from '@/screens/shell/navigation';

export default function ChartsRoute(): ReactNode {
  const { t } = useI18n();
  const reviewed = useReviewed();
  const outcomes = useMemo(() => outcomesOverTime(reviewed), [reviewed]);
  const pairs = useMemo(() => ratingPairs(reviewed), [reviewed]);
  const title = t('insights.pages.charts.title');

  return (
    <ProOnly title={title}>
      {outcomes.length === 0 ? (
        <EmptyPage
          title={title}
          icon="bar-chart-outline"
          message={t('insights.charts.empty')}
          detail={t('insights.charts.unrated')}
        />
      ) : (
        <Screen title={title} onBack={() => goBack('/insights')}>
          <View className="gap-3">
            <OutcomeChart outcomes={outcomes} onOpen={openFigure} />
            <PairChart pairs={pairs} onOpen={openFigure} />
          </View>
        </Screen>
      )}
    </ProOnly>
  );
}
