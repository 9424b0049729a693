import { periodId, spanOf, type PeriodReport } from '@journal/core/insights';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AverageRow, BiasCard, Counters, periodName, RateRow, type OpenFigure } from '@/components/insights';
import { Button, MenuGroup, Screen, Section } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import LinkedReport from '@/screens/insights/LinkedReport';
import { openFigure } from '@/screens/insights/openFigure';
import ReportHighlights from '@/screens/insights/ReportHighlights';
import { goBack } from '@/screens/shell/navigation';

const COUNTERS = ['decisions', 'reviews', 'openedLetters'] as const;

export default function ReportRoute(): ReactNode {
  const words = useI18n();
  const { t, day } = words;
  const today = useToday();

  function renderReport(report: PeriodReport): ReactNode {
    const { from, to } = spanOf(report.period);
    const open: OpenFigure = (name) => openFigure(name, { period: periodId(report.period) });
    return (
      <Screen
        title={periodName(report.period, words)}
        subtitle={`${day(from, 'short')} – ${day(to, 'short')}`}
        onBack={() => goBack('/insights/reports')}
        footer={
          <Button
            icon="share-outline"
            label={t('share.title')}
            onPress={() => router.push(`/insights/report/${periodId(report.period)}/share`)}
          />
        }
      >
        <View className="gap-3">
          <ReportHighlights period={report.period} />
          <MenuGroup>
            <Counters
              counters={COUNTERS.map((name) => ({
                name,
                value: report[name],
                onPress: () => open(name),
              }))}
            />
            <RateRow kind="onTime" rate={report.onTime} onOpen={open} />
            <AverageRow kind="satisfaction" average={report.satisfaction} onOpen={open} />
            <AverageRow kind="regret" average={report.regret} onOpen={open} />
          </MenuGroup>
        </View>
        <Section title={t('insights.bias')}>
          <BiasCard
            bias={report.bias}
            reviews={report.fullReviews}
            hasInterim={report.fullReviews < report.reviews}
            ended={to < today}
            onOpen={open}
          />
        </Section>
      </Screen>
    );
  }

  return <LinkedReport render={renderReport} />;
}
